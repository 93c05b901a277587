import { createServices } from '../src/services/createServices';
import { createFakeWebView, type FakeWebView } from '../test/fakes/webView';
import { seedLargeLibrary } from '../test/fixtures/largeLibrary';
import type { BrowserDevices } from './devices/createBrowserDevices';
import { seedSampleLibrary } from './sample/seedSampleLibrary';

export interface Scenario {
  /** Fills the scenario's storage on its first use. */
  seed?(devices: BrowserDevices): Promise<void>;
  /** Changes the devices at each launch, after seeding. */
  configure?(devices: BrowserDevices): void;
}

type ConfigureDevices = NonNullable<Scenario['configure']>;

/** The sample library is created normally, and `configure` affects what follows. */
function configureAfterSeeding(configure: ConfigureDevices): Scenario {
  return { seed: seedSampleLibrary, configure };
}

/** The sample library also shows the effect of `configure`. */
function configureBeforeSeeding(configure: ConfigureDevices): Scenario {
  return {
    configure,
    seed(devices) {
      configure(devices);
      return seedSampleLibrary(devices);
    },
  };
}

function replaceWebView(outcome: FakeWebView['outcome']): ConfigureDevices {
  return devices => {
    devices.WebView = Object.assign(createFakeWebView(), { outcome });
  };
}

async function seedDamagedStore(devices: BrowserDevices): Promise<void> {
  await seedSampleLibrary(devices);
  const keys = await devices.keyValueStore.getAllKeys();
  const recordingKeys = keys.filter(key => key.includes('/recordings/'));
  await devices.keyValueStore.setMany({ [recordingKeys[0]]: '[{"id":' });
}

async function seedYearOfTakes(devices: BrowserDevices): Promise<void> {
  const services = createServices(devices);
  await services.store.loadLibrary();
  await seedLargeLibrary(services, 20000);
}

/** Selected with `?scenario=NAME`. Each has its own storage. */
export const SCENARIOS: Record<string, Scenario> = {
  default: { seed: seedSampleLibrary },
  empty: {},
  large: { seed: seedYearOfTakes },
  'microphone-denied': configureAfterSeeding(({ recorder }) => {
    recorder.requestPermission = async () => 'denied';
  }),
  'no-voices': configureAfterSeeding(({ tts }) => {
    tts.listVoices = async () => [];
  }),
  'no-recognition': configureBeforeSeeding(({ transcriber }) => {
    transcriber.errorCode = 'unavailable';
  }),
  'no-timings': configureBeforeSeeding(({ transcriber }) => {
    transcriber.hasTimings = false;
  }),
  misheard: configureBeforeSeeding(({ transcriber }) => {
    transcriber.misheardWords.set('rather', 'lather');
  }),
  'slow-recognition': configureAfterSeeding(({ transcriber }) => {
    transcriber.delayMs = 15000;
  }),
  offline: configureAfterSeeding(({ network, dictionary }) => {
    network.isConnected = async () => false;
    dictionary.canDefineOffline = async () => false;
  }),
  'video-loading': configureAfterSeeding(replaceWebView('pending')),
  'video-failed': configureAfterSeeding(replaceWebView('failed')),
  'render-error': configureAfterSeeding(devices => {
    devices.WebView = () => {
      throw new Error('WebView throws in this scenario');
    };
  }),
  'disk-full': configureAfterSeeding(({ fileSystem, keyValueStore }) => {
    fileSystem.capacityBytes = fileSystem.getUsedBytes();
    keyValueStore.setMany = async () => {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    };
  }),
  'damaged-store': { seed: seedDamagedStore },
};
