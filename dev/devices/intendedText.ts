import { parseCaptureFileName } from '../../src/services/recording/captureFile';
import type { StorageDevices } from '../../src/storage/cleanup';
import { openLibrary } from '../../src/storage/persistence';
import {
  findById,
  findTopicData,
  getIntendedText,
} from '../../src/storage/queries';
import { splitSentences } from '../../src/text/sentences';
import type { AudioItem } from '../../src/types/library';
import { getBaseName } from '../../test/fakes/fileTree';

/** Returns the text that the learner is asked to say in the capture at `path`. */
export async function readCaptureText(
  storage: StorageDevices,
  path: string,
): Promise<string> {
  const { library } = await openLibrary(storage);
  const capture = parseCaptureFileName(getBaseName(path));
  const topicData = capture && findTopicData(library, capture.topicId);
  if (!topicData) {
    throw new Error(`path (${path}) names no stored topic`);
  }
  const { text } = topicData.topic;
  return capture.sentenceIndex === null
    ? findById(topicData.segments, capture.segmentId)?.words ?? text
    : splitSentences(text)[capture.sentenceIndex];
}

/** Returns the stored item whose file is at `path`, with its intended text. */
export async function readStoredItem(
  storage: StorageDevices,
  path: string,
): Promise<{ item: AudioItem; text: string } | null> {
  const { library } = await openLibrary(storage);
  for (const topicData of library.topics) {
    const item = [...topicData.recordings, ...topicData.exemplars].find(
      ({ filePath }) => path.endsWith(filePath),
    );
    if (item) {
      return { item, text: getIntendedText(topicData, item) };
    }
  }
  return null;
}
