import { ANALYSIS_SAMPLE_RATE, type TimeRange } from '../../src/types/audio';
import type { AudioDecoder } from '../../src/types/audioDevices';
import {
  getAudioDurationMs,
  type MonoAudio,
  sliceAudio,
} from '../../test/fakes/audioFile';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';

export interface BrowserDecoder extends AudioDecoder {
  lastDecodedRange: (TimeRange & { path: string }) | null;
}

/** Enough for both files of a comparison. */
const CACHED_FILE_COUNT = 2;

interface CacheEntry {
  bytes: Uint8Array;
  audio: MonoAudio;
}

async function decodeToMono(
  bytes: Uint8Array,
  sampleRate: number,
): Promise<MonoAudio> {
  // decodeAudioData detaches its argument.
  const buffer = await new OfflineAudioContext(
    1,
    1,
    sampleRate,
  ).decodeAudioData(bytes.slice().buffer);
  const samples = new Float32Array(buffer.length);
  for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
    buffer.getChannelData(channel).forEach((sample, index) => {
      samples[index] += sample / buffer.numberOfChannels;
    });
  }
  return { samples, sampleRate };
}

/** Unlike the phone's decoder, it holds a whole file in memory whatever its duration. */
export function createBrowserDecoder(
  fileSystem: FakeFileSystem,
): BrowserDecoder {
  let cache: CacheEntry[] = [];

  async function readAudio(
    path: string,
    sampleRate: number,
  ): Promise<MonoAudio> {
    const bytes = fileSystem.getFileBytes(path);
    const cached = cache.find(
      entry => entry.bytes === bytes && entry.audio.sampleRate === sampleRate,
    );
    if (cached) {
      return cached.audio;
    }
    const audio = await decodeToMono(bytes, sampleRate);
    cache = [{ bytes, audio }, ...cache].slice(0, CACHED_FILE_COUNT);
    return audio;
  }

  const decoder: BrowserDecoder = {
    lastDecodedRange: null,

    getDurationMs: async path =>
      getAudioDurationMs(await readAudio(path, ANALYSIS_SAMPLE_RATE)),

    async decodeRange(path, range, sampleRate) {
      const audio = await readAudio(path, sampleRate);
      decoder.lastDecodedRange = { ...range, path };
      return sliceAudio(audio, range).samples;
    },
  };
  return decoder;
}
