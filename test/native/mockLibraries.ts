/** Replaces the native libraries that several adapters share. Import it before any adapter. */
import { resetMockAudio } from './mockAudioApi';
import { resetMockDisk } from './mockFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mockFs'));
jest.mock('react-native-audio-api', () => require('./mockAudioApi'));
jest.mock('sayback-native', () => require('./mockSaybackNative'));
jest.mock('react-native-background-timer', () => ({
  setTimeout: (callback: () => void, delayMs: number) =>
    setTimeout(callback, delayMs),
  clearTimeout: (timeoutId: number) => clearTimeout(timeoutId),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetMockDisk();
  resetMockAudio();
});

afterEach(() => {
  jest.clearAllTimers();
});
