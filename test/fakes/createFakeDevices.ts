import type { DeviceServices } from '../../src/types/devices';
import { createFakeDecoder, type FakeDecoder } from './decoder';
import { createFakeDictionary, type FakeDictionary } from './dictionary';
import { createFakeFilePicker, type FakeFilePicker } from './filePicker';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
} from './keyValueStore';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePlayer, type FakePlayer } from './player';
import { createFakeRecorder, type FakeRecorder } from './recorder';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet';
import { createFakeTimer, type FakeTimer } from './timer';
import { createFakeTranscriber, type FakeTranscriber } from './transcriber';
import { createFakeTrimmer } from './trimmer';
import { createFakeTts, type FakeTts } from './tts';
import { createFakeWebView, type FakeWebView } from './webView';
import { createFakeZip } from './zip';

export interface FakeDevices extends DeviceServices {
  recorder: FakeRecorder;
  player: FakePlayer;
  decoder: FakeDecoder;
  transcriber: FakeTranscriber;
  tts: FakeTts;
  dictionary: FakeDictionary;
  keyValueStore: FakeKeyValueStore;
  fileSystem: FakeFileSystem;
  filePicker: FakeFilePicker;
  shareSheet: FakeShareSheet;
  network: FakeNetwork;
  timer: FakeTimer;
  keepAwake: FakeKeepAwake;
  lifecycle: FakeLifecycle;
  WebView: FakeWebView;
}

function assembleDevices(
  keyValueStore: FakeKeyValueStore,
  fileSystem: FakeFileSystem,
  timer: FakeTimer,
): FakeDevices {
  return {
    keyValueStore,
    fileSystem,
    timer,
    recorder: createFakeRecorder(fileSystem, timer),
    player: createFakePlayer(fileSystem, timer),
    decoder: createFakeDecoder(fileSystem),
    trimmer: createFakeTrimmer(fileSystem),
    transcriber: createFakeTranscriber(fileSystem, timer),
    tts: createFakeTts(fileSystem),
    dictionary: createFakeDictionary(),
    zip: createFakeZip(fileSystem),
    filePicker: createFakeFilePicker(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    network: createFakeNetwork(),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    WebView: createFakeWebView(),
  };
}

/** Returns the devices of a fresh install. */
export function createFakeDevices(): FakeDevices {
  return assembleDevices(
    createFakeKeyValueStore(),
    createFakeFileSystem(),
    createFakeTimer(),
  );
}

/**
 * Returns the devices after the process is killed and launched again: copies of
 * the stored keys, files and clock time, with every control at its default.
 */
export function restartDevices(devices: FakeDevices): FakeDevices {
  return assembleDevices(
    createFakeKeyValueStore(devices.keyValueStore.entries),
    devices.fileSystem.cloneFileSystem(),
    createFakeTimer(devices.timer.getTime()),
  );
}
