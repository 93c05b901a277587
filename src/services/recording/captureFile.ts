import type { FileSystem } from '../../types/fileDevices';

/** What a capture becomes when it is saved. */
export interface CaptureTarget {
  topicId: string;
  /** Set for a Focus attempt. */
  segmentId: string | null;
  /** Set for a take of one sentence of the topic text. */
  sentenceIndex: number | null;
}

/** All of it is in the file name, so a capture can be saved after a crash. */
export interface Capture extends CaptureTarget {
  recordingId: string;
  startedAt: number;
}

const ABSENT = 'none';
const FILE_NAME_PATTERN =
  /^([0-9a-f-]{36})_([0-9a-f-]{36})_([0-9a-f-]{36}|none)_(\d+|none)_(\d+)\.wav$/;

export function getCapturesDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/captures`;
}

export function getCapturePath(
  fileSystem: FileSystem,
  capture: Capture,
): string {
  const fields = [
    capture.topicId,
    capture.recordingId,
    capture.segmentId ?? ABSENT,
    capture.sentenceIndex ?? ABSENT,
    Math.round(capture.startedAt),
  ];
  return `${getCapturesDirectory(fileSystem)}/${fields.join('_')}.wav`;
}

export function parseCaptureFileName(fileName: string): Capture | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) {
    return null;
  }
  const [, topicId, recordingId, segmentId, sentenceIndex, startedAt] = match;
  return {
    topicId,
    recordingId,
    segmentId: segmentId === ABSENT ? null : segmentId,
    sentenceIndex: sentenceIndex === ABSENT ? null : Number(sentenceIndex),
    startedAt: Number(startedAt),
  };
}
