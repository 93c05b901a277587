/** Stands in for sayback-native. */
import { readMockAudio, writeMockAudio } from './mockAudioFiles';

export const outputDisconnectListeners = new Set<{ listener(): void }>();

export const NativeAudioRoute = {
  startObserving: jest.fn(),
  onOutputDisconnect(listener: () => void): { remove(): void } {
    const entry = { listener };
    outputDisconnectListeners.add(entry);
    return { remove: () => outputDisconnectListeners.delete(entry) };
  },
};

export const NativeConverter = {
  convertRange: jest.fn(
    async (input: string, output: string, startMs: number, endMs: number) => {
      const audio = readMockAudio(input);
      const range = { startMs, endMs: Math.min(audio.endMs, endMs) };
      writeMockAudio(output, { ...audio, ...range });
    },
  ),
};

export const NativeRecognizer = {
  prepareRecognition: jest.fn(),
  transcribeFile: jest.fn(),
  cancelTranscription: jest.fn(),
};

export const NativeSynthesizer = {
  listVoices: jest.fn(),
  synthesizeSpeech: jest.fn(),
};

export const NativeDictionary = { openDefinition: jest.fn() };
