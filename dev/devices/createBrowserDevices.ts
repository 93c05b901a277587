import type { UseStore } from 'idb-keyval';
import type { DeviceServices, Timer } from '../../src/types/devices';
import type { Dictionary } from '../../src/types/speechDevices';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { createFakeKeepAwake } from '../../test/fakes/keepAwake';
import { createFakeZip } from '../../test/fakes/zip';
import { createBrowserDecoder } from './decoder';
import { createBrowserFilePicker } from './filePicker';
import { openFileSystem } from './fileSystem';
import { openKeyValueStore } from './keyValueStore';
import { createBrowserLifecycle } from './lifecycle';
import { PlaceholderWebView } from './PlaceholderWebView';
import { createBrowserPlayer } from './player';
import { createBrowserRecorder } from './recorder';
import { createBrowserShareSheet } from './shareSheet';
import { showDialog } from './showDialog';
import {
  type BrowserTranscriber,
  createBrowserTranscriber,
} from './transcriber';
import { createBrowserTrimmer } from './trimmer';
import { createBrowserTts } from './tts';

export interface BrowserDevices extends DeviceServices {
  fileSystem: FakeFileSystem;
  transcriber: BrowserTranscriber;
}

const timer: Timer = {
  getTime: () => Date.now(),
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

function createBrowserDictionary(): Dictionary {
  return {
    canDefineOffline: async () => true,
    async openDefinition(term) {
      showDialog(term, 'On a phone, the system dictionary opens here.');
      return 'opened';
    },
  };
}

export async function createBrowserDevices(stores: {
  values: UseStore;
  files: UseStore;
}): Promise<BrowserDevices> {
  const fileSystem = await openFileSystem(stores.files);
  const keyValueStore = await openKeyValueStore(stores.values);
  const storage = { fileSystem, keyValueStore };
  const decoder = createBrowserDecoder(fileSystem);
  return {
    ...storage,
    timer,
    decoder,
    recorder: await createBrowserRecorder(storage, timer),
    // A separate decoder, so that playback does not change lastDecodedRange.
    player: createBrowserPlayer(createBrowserDecoder(fileSystem)),
    trimmer: createBrowserTrimmer(fileSystem),
    transcriber: createBrowserTranscriber(storage, decoder, timer),
    tts: createBrowserTts(fileSystem),
    dictionary: createBrowserDictionary(),
    zip: createFakeZip(fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    shareSheet: createBrowserShareSheet(fileSystem),
    network: { isConnected: async () => navigator.onLine },
    keepAwake: createFakeKeepAwake(),
    lifecycle: createBrowserLifecycle(),
    WebView: PlaceholderWebView,
  };
}
