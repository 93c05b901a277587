import { Platform } from 'react-native';
import { NativeRecognizer } from 'sayback-native';
import {
  TranscriberError,
  type RecognitionResult,
  type Transcriber,
  type TranscriberErrorCode,
} from '../types/speechDevices';
import { requestMicrophonePermission } from './microphonePermission';
import { getErrorCode, getErrorMessage } from './nativeErrors';
import { timer } from './timer';

/** A recognizer stays busy for a moment after its previous session. */
const BUSY_RETRY_DELAY_MS = 300;
const MAX_BUSY_RETRY_COUNT = 2;

const SPECIFIC_ERROR_CODES: TranscriberErrorCode[] = [
  'unavailable',
  'permission_denied',
  'dictation_disabled',
];

function toTranscriberError(error: unknown): TranscriberError {
  const code = SPECIFIC_ERROR_CODES.find(item => item === getErrorCode(error));
  return new TranscriberError(code ?? 'failed', getErrorMessage(error));
}

async function prepareRecognition(): Promise<void> {
  try {
    await NativeRecognizer.prepareRecognition();
    // Android requires the microphone permission even to recognize a file.
    if (Platform.OS === 'android' && !(await requestMicrophonePermission())) {
      throw new TranscriberError('permission_denied', 'RECORD_AUDIO is denied');
    }
  } catch (error) {
    throw toTranscriberError(error);
  }
}

export function createTranscriber(): Transcriber {
  let cancelCount = 0;

  async function transcribeFile(path: string): Promise<RecognitionResult[]> {
    const initialCancelCount = cancelCount;
    for (let retryCount = 0; cancelCount === initialCancelCount; retryCount++) {
      try {
        return JSON.parse(await NativeRecognizer.transcribeFile(path));
      } catch (error) {
        const isBusy = getErrorCode(error) === 'busy';
        if (!isBusy || retryCount === MAX_BUSY_RETRY_COUNT) {
          throw toTranscriberError(error);
        }
      }
      await new Promise<void>(resolve => {
        timer.startTimeout(resolve, BUSY_RETRY_DELAY_MS);
      });
    }
    throw new TranscriberError('failed', 'Transcription was cancelled');
  }

  return {
    prepareRecognition,
    transcribeFile,
    cancelTranscription() {
      cancelCount++;
      NativeRecognizer.cancelTranscription();
    },
  };
}
