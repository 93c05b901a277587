import type { TranscriptError } from '../../types/library';
import { TranscriberError } from '../../types/speechDevices';
import { NO_VOICE_MESSAGE } from '../voices';

export const TRANSCRIPT_ERROR_MESSAGES: Record<TranscriptError, string> = {
  unavailable: 'On-device English recognition unavailable',
  permission_denied: 'Speech recognition is not allowed in system settings',
  dictation_disabled: 'Turn on Dictation in system settings to get words',
  no_voice: NO_VOICE_MESSAGE,
  too_long: 'Word timings can be estimated for up to 5 minutes of audio',
  text_mismatch: 'This does not seem to match the text',
  failed: 'Could not transcribe this audio',
};

export class EstimationError extends Error {
  constructor(readonly code: TranscriptError, message: string) {
    super(message);
  }
}

export function getTranscriptError(error: unknown): TranscriptError {
  return error instanceof TranscriberError || error instanceof EstimationError
    ? error.code
    : 'failed';
}

/** True when the recognizer cannot run at all, so estimating from the text is the way forward. */
export function isRecognizerMissing(error: TranscriptError | null): boolean {
  return (
    error === 'unavailable' ||
    error === 'permission_denied' ||
    error === 'dictation_disabled'
  );
}
