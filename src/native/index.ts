import type { DeviceServices } from '../types/devices';
import { createAudioSession } from './audio/audioSession';
import { createDecoder } from './audio/decoder';
import { createPlayer } from './audio/player';
import { createRecorder } from './audio/recorder';
import { trimmer } from './audio/trimmer';
import { dictionary } from './dictionary';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { IncognitoWebView } from './IncognitoWebView';
import { keepAwake } from './keepAwake';
import { createKeyValueStore } from './keyValueStore';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { shareSheet } from './shareSheet';
import { timer } from './timer';
import { createTranscriber } from './transcriber';
import { tts } from './tts';
import { createZip } from './zip';

export function createNativeDevices(): DeviceServices {
  const audioSession = createAudioSession();
  const decoder = createDecoder();
  return {
    recorder: createRecorder(audioSession),
    player: createPlayer(audioSession, decoder),
    decoder,
    trimmer,
    transcriber: createTranscriber(),
    tts,
    dictionary,
    keyValueStore: createKeyValueStore(),
    fileSystem,
    zip: createZip(),
    filePicker,
    shareSheet,
    network: createNetwork(),
    timer,
    keepAwake,
    lifecycle,
    WebView: IncognitoWebView,
  };
}
