import { DISK_FULL_MESSAGE, isDiskFullError } from '../errors';
import type { Notice } from '../notices';
import type { CaptureEndReason } from './captureAudio';

const END_CAUSES: Partial<Record<CaptureEndReason, string>> = {
  left_topic: 'Recording stopped when you left the topic',
  interrupted: 'Recording was interrupted',
  backgrounded: 'Recording stopped when you left the app',
  time_limit: 'Recording reached 60 minutes',
  disk_full: DISK_FULL_MESSAGE,
  microphone_failed: 'The microphone could not record',
};

/** Returns null when the capture ended as the user asked and was saved. */
export function createCaptureNotice(
  reason: CaptureEndReason,
  isSaved: boolean,
): Notice | null {
  const cause = END_CAUSES[reason];
  const isFailure = reason === 'disk_full' || reason === 'microphone_failed';
  const kind = isFailure ? 'error' : 'info';
  if (isSaved) {
    return cause ? { kind, message: `${cause}. Your take was saved.` } : null;
  }
  return {
    kind,
    message: isFailure
      ? `${cause}. Nothing was saved.`
      : 'Too short to save. Record at least half a second.',
  };
}

export function createSaveFailureNotice(error: unknown): Notice {
  const cause = isDiskFullError(error)
    ? `${DISK_FULL_MESSAGE}. Free some space`
    : 'Could not save the take. Its audio is kept';
  return {
    kind: 'error',
    message: `${cause}, and Sayback adds the take when you next open it.`,
  };
}
