import type { TimeRange } from '../../src/types/audio';
import type { AudioDecoder } from '../../src/types/audioDevices';
import {
  decodeAudioFile,
  getAudioDurationMs,
  type MonoAudio,
  resampleAudio,
  sliceAudio,
} from './audioFile';
import type { FakeFileSystem } from './fileSystem';

export interface FakeDecoder extends AudioDecoder {
  /** The arguments of each decodeRange call, before clamping. */
  decodedRanges: (TimeRange & { path: string })[];
}

export function createFakeDecoder(fileSystem: FakeFileSystem): FakeDecoder {
  // A long file is read in many consecutive ranges.
  let cache: { bytes: Uint8Array; audio: MonoAudio } | null = null;

  function readAudio(path: string): MonoAudio {
    const bytes = fileSystem.getFileBytes(path);
    if (cache?.bytes !== bytes) {
      cache = { bytes, audio: decodeAudioFile(bytes) };
    }
    return cache.audio;
  }

  const decoder: FakeDecoder = {
    decodedRanges: [],

    getDurationMs: async path => getAudioDurationMs(readAudio(path)),

    async decodeRange(path, { startMs, endMs }, sampleRate) {
      decoder.decodedRanges.push({ path, startMs, endMs });
      const audio = sliceAudio(readAudio(path), { startMs, endMs });
      return resampleAudio(audio, sampleRate);
    },
  };
  return decoder;
}
