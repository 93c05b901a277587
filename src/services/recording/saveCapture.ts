import { parseWavLayout, resizeWavHeader } from '../../audio/wav';
import { findById, findItem, findTopicData } from '../../storage/queries';
import { updateById } from '../../storage/updates';
import { splitSentences } from '../../text/sentences';
import type { TimeRange } from '../../types/audio';
import type { FileSystem } from '../../types/fileDevices';
import type { AudioItemFields, TopicData } from '../../types/library';
import {
  HEADER_READ_BYTES,
  stageAudioFile,
  type StagedAudio,
} from '../audioFiles';
import type { ServiceContext } from '../context';
import {
  commitStagedAudio,
  createItemFields,
  prependRecording,
} from '../newItems';
import { withTemporaryDirectory } from '../temporaryFiles';
import { createTopic } from '../topics';
import { getCapturePath, type Capture } from './captureFile';
import { getNextRecordingName } from './recordingNames';

const MIN_TAKE_MS = 500;

/**
 * Makes the header cover the whole file, because a killed recorder leaves any
 * earlier size in it. Returns false when the file holds no samples.
 */
async function finalizeCapture(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (!sizeBytes) {
    return false;
  }
  const header = await fileSystem.readBytes(path, 0, HEADER_READ_BYTES);
  const layout = parseWavLayout(header);
  if (!layout || sizeBytes < layout.dataOffset + layout.blockBytes) {
    return false;
  }
  const resizedHeader = resizeWavHeader(header, layout, sizeBytes);
  await fileSystem.overwriteBytes(path, 0, resizedHeader);
  return true;
}

/** Converts to the configured format, or copies the WAV when that fails. The capture itself is left in place. */
async function stageCapture(
  context: ServiceContext,
  capturePath: string,
  range: TimeRange,
  directory: string,
): Promise<StagedAudio> {
  const { trimmer, fileSystem } = context.devices;
  const format = context.store.getLibrary().settings.recordFormat;
  const convertedPath = `${directory}/converted.${format}`;
  try {
    await trimmer.convertRange(capturePath, convertedPath, range, format);
    return await stageAudioFile(context, convertedPath, format);
  } catch {
    const copyPath = `${directory}/copy.wav`;
    await fileSystem.removePath(convertedPath);
    await fileSystem.copyFile(capturePath, copyPath);
    return stageAudioFile(context, copyPath, 'wav');
  }
}

/** Adds an attempt when the capture's segment still exists, and a take otherwise. */
function addCapturedRecording(
  topicData: TopicData,
  { segmentId, sentenceIndex }: Capture,
  fields: AudioItemFields,
): TopicData {
  const { topic, segments } = topicData;
  const segment = findById(segments, segmentId);
  const withRecording = prependRecording(topicData, {
    ...fields,
    name: getNextRecordingName(topicData, segmentId),
    source: 'mic',
    sentenceText:
      sentenceIndex === null
        ? null
        : splitSentences(topic.text)[sentenceIndex] ?? null,
    ...(sentenceIndex !== null && { sentenceIndex }),
    trimmedAt: null,
  });
  return {
    ...withRecording,
    topic: {
      ...topic,
      nextTakeNumber: topic.nextTakeNumber + (segment ? 0 : 1),
      lastPracticedAt: Math.max(topic.lastPracticedAt ?? 0, fields.createdAt),
    },
    segments: segment
      ? updateById(segments, segment.id, () => ({
          attempts: [...segment.attempts, fields.id],
          nextAttemptNumber: segment.nextAttemptNumber + 1,
        }))
      : segments,
  };
}

async function commitCapture(
  context: ServiceContext,
  capture: Capture,
  staged: StagedAudio,
): Promise<void> {
  const { topicId } = capture;
  if (!findTopicData(context.store.getLibrary(), topicId)) {
    const text = 'The topic of this take is no longer in the library.';
    const input = { title: 'Recovered take', text, ipa: '', tagIds: [] };
    await createTopic(context, input, topicId);
  }
  const fields = {
    ...createItemFields(context, topicId, staged.audio),
    id: capture.recordingId,
    createdAt: capture.startedAt,
  };
  await commitStagedAudio(context, topicId, staged, topicData =>
    addCapturedRecording(topicData, capture, fields),
  );
}

/**
 * Saves the capture from `startMs` on, and returns false when it is too short
 * or already saved. After a rejection the capture file remains for a retry.
 */
export async function saveCapture(
  context: ServiceContext,
  capture: Capture,
  startMs: number,
): Promise<boolean> {
  const { fileSystem, decoder } = context.devices;
  const path = getCapturePath(fileSystem, capture);
  const reference = { topicId: capture.topicId, id: capture.recordingId };
  const isCommitted = !!findItem(context.store.getLibrary(), reference);

  let endMs = 0;
  if (!isCommitted && (await finalizeCapture(fileSystem, path))) {
    endMs = await decoder.getDurationMs(path);
  }
  const isLongEnough = endMs - startMs >= MIN_TAKE_MS;
  if (isLongEnough) {
    await withTemporaryDirectory(fileSystem, async directory => {
      const range = { startMs, endMs };
      const staged = await stageCapture(context, path, range, directory);
      await commitCapture(context, capture, staged);
    });
  }
  await fileSystem.removePath(path).catch(() => {
    // The next recovery finds the id committed, and removes the file then.
  });
  return isLongEnough;
}
