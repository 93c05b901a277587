import { parseCaptureFileName } from '../../src/services/recording/captureFile';
import type { StorageDevices } from '../../src/storage/cleanup';
import { openLibrary } from '../../src/storage/persistence';
import {
  findById,
  findTopicData,
  getIntendedText,
} from '../../src/storage/queries';
import { splitSentences } from '../../src/text/sentences';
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

/** Returns the intended text and duration of the stored item whose file is at `path`. */
export async function readItemText(
  storage: StorageDevices,
  path: string,
): Promise<{ text: string; durationMs: number } | null> {
  const { library } = await openLibrary(storage);
  for (const topicData of library.topics) {
    const item = [...topicData.recordings, ...topicData.exemplars].find(
      ({ filePath }) => path.endsWith(filePath),
    );
    if (item) {
      const text = getIntendedText(topicData, item);
      return { text, durationMs: item.durationMs };
    }
  }
  return null;
}
