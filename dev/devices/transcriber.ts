import type { StorageDevices } from '../../src/storage/cleanup';
import { isExemplar } from '../../src/storage/queries';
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
import { readStoredItem } from './intendedText';
import { spreadWords } from './spreadWords';

export interface BrowserTranscriber extends FakeTranscriber {
  /** Maps an intended word to the word that is recognized instead in a recording. */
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
    const stored = range && (await readStoredItem(storage, range.path));
    if (!stored) {
      return [];
    }
    const chunk = decodeWav(storage.fileSystem.getFileBytes(chunkPath));
    const { item, text } = stored;
    const heardText = isExemplar(item)
      ? text
      : text.replace(/\p{L}+/gu, word => misheardWords.get(word) ?? word);
    const words = heardText
      .split(/\s+/)
      .filter(word => splitWords(word).length > 0);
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
      fake.words = await readChunkWords(path);
      return transcribeFile(path);
    },
  });
}
