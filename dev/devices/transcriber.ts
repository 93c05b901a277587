import type { StorageDevices } from '../../src/storage/cleanup';
import { splitWords } from '../../src/text/tokens';
import type { Timer } from '../../src/types/devices';
import { getAudioDurationMs } from '../../test/fakes/audioFile';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import {
  createFakeTranscriber,
  type FakeTranscriber,
} from '../../test/fakes/transcriber';
import { decodeWav } from '../../test/fixtures/decodeWav';
import type { BrowserDecoder } from './decoder';
import { readItemText } from './intendedText';
import { spreadWords } from './spreadWords';

export interface BrowserTranscriber extends FakeTranscriber {
  /** Maps an intended word to the word that is recognized instead. */
  misheardWords: Map<string, string>;
}

/**
 * A browser has no offline recognizer, so this one reports the intended text of
 * the stored item that was decoded last, whatever was said.
 */
export function createBrowserTranscriber(
  storage: StorageDevices & { fileSystem: FakeFileSystem },
  decoder: BrowserDecoder,
  timer: Timer,
): BrowserTranscriber {
  const fake = createFakeTranscriber(storage.fileSystem, timer, spreadWords);
  const { transcribeFile } = fake;
  const misheardWords = new Map<string, string>();

  /** A chunk of a long file gets the words in proportion to its position and duration. */
  async function readChunkWords(chunkPath: string): Promise<string[]> {
    const range = decoder.lastDecodedRange;
    const item = range && (await readItemText(storage, range.path));
    if (!item) {
      return [];
    }
    const chunk = decodeWav(storage.fileSystem.getFileBytes(chunkPath));
    const words = splitWords(item.text);
    const getIndex = (timeMs: number): number =>
      Math.round((words.length * timeMs) / item.durationMs);
    return words.slice(
      getIndex(range.startMs),
      getIndex(range.startMs + getAudioDurationMs(chunk)),
    );
  }

  return Object.assign(fake, {
    misheardWords,
    async transcribeFile(path: string) {
      const words = await readChunkWords(path);
      fake.words = words.map(word => misheardWords.get(word) ?? word);
      return transcribeFile(path);
    },
  });
}
