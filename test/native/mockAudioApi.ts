/** Stands in for react-native-audio-api, whose own mock has no events, session or decoder. */
import { readMockAudio, type MockAudio } from './mockAudioFiles';
import { MockBuffer, mockSystem } from './mockAudioGraph';
import { outputDisconnectListeners } from './mockSaybackNative';

export { AudioContext } from './mockAudioGraph';
export const FileDirectory = { Document: 0, Cache: 1 };
export const FileFormat = { Wav: 0, M4A: 2 };
export const BitDepth = { Bit16: 0, Bit24: 1 };
export const FilePreset = { High: { bitDepth: BitDepth.Bit24 } };

type Listener = (event: object) => void;
type Result = { status: 'success' } | { status: 'error'; message: string };

const SUCCESS: Result = { status: 'success' };
const systemListeners = new Set<{ name: string; listener: Listener }>();

export const mockMicrophone = {
  isRecording: false,
  onAudioReady: null as Listener | null,
  onError: null as Listener | null,
  enableFileOutput: jest.fn((_options: object): Result => SUCCESS),
  start: jest.fn(async (_options: object): Promise<Result> => SUCCESS),
  stop: jest.fn(async (): Promise<Result> => SUCCESS),
};

export function resetMockAudio(): void {
  Object.assign(mockSystem, {
    category: 'playback',
    isActive: false,
    sources: [],
    contexts: [],
  });
  Object.assign(mockMicrophone, {
    isRecording: false,
    onAudioReady: null,
    onError: null,
  });
  systemListeners.clear();
  outputDisconnectListeners.clear();
}

export function countListeners(): number {
  const callbacks = [
    mockMicrophone.onAudioReady,
    mockMicrophone.onError,
    ...mockSystem.sources.map(source => source.onBufferEnded),
  ];
  return (
    systemListeners.size +
    outputDisconnectListeners.size +
    callbacks.filter(Boolean).length
  );
}

export function emitSystemEvent(name: string, event: object): void {
  if (name === 'interruption') {
    mockSystem.contexts.forEach(context => context.suspend());
    if (!mockSystem.isObserving) {
      return;
    }
  }
  [...systemListeners]
    .filter(entry => entry.name === name)
    .forEach(entry => entry.listener(event));
}

export const AudioManager = {
  checkRecordingPermissions: jest.fn(async () => 'Granted'),
  requestRecordingPermissions: jest.fn(async () => 'Granted'),

  /** A change on an active session can fail, and the library discards that error. */
  setAudioSessionOptions(options: {
    iosCategory: string;
    iosOptions: string[];
  }): void {
    if (!mockSystem.isActive) {
      mockSystem.category = options.iosCategory;
      mockSystem.options = options.iosOptions;
    }
  },

  async setAudioSessionActivity(isActive: boolean): Promise<void> {
    mockSystem.isActive = isActive;
    mockMicrophone.isRecording &&= isActive;
  },

  observeAudioInterruptions(isObserving: boolean): void {
    mockSystem.isObserving = isObserving;
  },

  addSystemEventListener(name: string, listener: Listener): object {
    const entry = { name, listener };
    systemListeners.add(entry);
    return { remove: () => systemListeners.delete(entry) };
  },
};

export class AudioRecorder {
  enableFileOutput = mockMicrophone.enableFileOutput;

  async start(options: object): Promise<Result> {
    if (mockSystem.category !== 'playAndRecord') {
      return { status: 'error', message: 'The session has no input' };
    }
    const result = await mockMicrophone.start(options);
    mockMicrophone.isRecording = result.status === 'success';
    return result;
  }

  async stop(): Promise<Result> {
    if (!mockMicrophone.isRecording) {
      return {
        status: 'error',
        message: 'Recorder is not in recording state.',
      };
    }
    mockMicrophone.isRecording = false;
    return mockMicrophone.stop();
  }

  onAudioReady(_options: object, listener: Listener): Result {
    mockMicrophone.onAudioReady = listener;
    return SUCCESS;
  }

  onError(listener: Listener): void {
    mockMicrophone.onError = listener;
  }

  clearOnAudioReady(): void {
    mockMicrophone.onAudioReady = null;
  }

  clearOnError(): void {
    mockMicrophone.onError = null;
  }
}

/** An Android release build reads any other string as a resource name. */
function readAudioUrl(url: string): MockAudio {
  if (!url.startsWith('file://')) {
    throw new Error(`Resource ${url} not found`);
  }
  return readMockAudio(decodeURIComponent(url.slice('file://'.length)));
}

export async function getAudioDuration(url: string): Promise<number> {
  const { startMs, endMs } = readAudioUrl(url);
  return (endMs - startMs) / 1000;
}

/** Only the first channel has sound. */
export const decodeAudioData = jest.fn(async (url: string, rate: number) => {
  const { startMs, endMs, channelCount } = readAudioUrl(url);
  const length = Math.round(((endMs - startMs) * rate) / 1000);
  const buffer = new MockBuffer(channelCount, length, rate);
  const samples = buffer.getChannelData(0);
  for (let index = 0; index < length; index++) {
    samples[index] = startMs / 1000 + index / rate;
  }
  return buffer;
});
