import { encodeWav } from '../../audio/wav';
import { ANALYSIS_SAMPLE_RATE } from '../../types/audio';
import type { DeviceServices, Unsubscribe } from '../../types/devices';
import {
  type RecognitionResult,
  TranscriberError,
} from '../../types/speechDevices';
import { type Chunk, decodeChunk } from './chunks';
import {
  appendRecognition,
  mergeResults,
  type Recognition,
} from './mergeResults';

/** Covers loading the speech model on first use. */
const BASE_TIMEOUT_MS = 30000;
/** Recognizers run faster than real time; this allows half of real time on a slow phone. */
const TIMEOUT_MS_PER_AUDIO_MS = 2;

type RecognitionDevices = Pick<
  DeviceServices,
  'decoder' | 'fileSystem' | 'transcriber' | 'timer'
>;

export interface RecognitionRequest {
  path: string;
  durationMs: number;
  /** An existing directory for the chunk files, which are removed again. */
  temporaryDirectory: string;
  signal: AbortSignal;
}

/** Runs `operation` unless `signal` is aborted, and rejects on abort without waiting for it. */
function runUntilAborted<Result>(
  signal: AbortSignal,
  operation: () => Promise<Result>,
  onAbort?: () => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void =>
      reject(new Error('Recognition was aborted'));
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }
    function handleAbort(): void {
      rejectAsAborted();
      onAbort?.();
    }
    signal.addEventListener('abort', handleAbort);
    operation()
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

function transcribeWithTimeout(
  { transcriber, timer }: RecognitionDevices,
  path: string,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<RecognitionResult[]> {
  let cancelTimeout: Unsubscribe | undefined;
  return runUntilAborted(
    signal,
    () =>
      new Promise<RecognitionResult[]>((resolve, reject) => {
        cancelTimeout = timer.startTimeout(() => {
          reject(
            new TranscriberError(
              'failed',
              `Recognition exceeded timeoutMs (${timeoutMs})`,
            ),
          );
          transcriber.cancelTranscription();
        }, timeoutMs);
        transcriber.transcribeFile(path).then(resolve, reject);
      }),
    () => transcriber.cancelTranscription(),
  ).finally(() => cancelTimeout?.());
}

async function recognizeChunk(
  devices: RecognitionDevices,
  chunk: Chunk,
  chunkPath: string,
  signal: AbortSignal,
): Promise<Recognition> {
  const timeoutMs =
    BASE_TIMEOUT_MS + chunk.durationMs * TIMEOUT_MS_PER_AUDIO_MS;
  try {
    await devices.fileSystem.writeBytes(
      chunkPath,
      encodeWav(chunk.samples, ANALYSIS_SAMPLE_RATE),
    );
    const results = await transcribeWithTimeout(
      devices,
      chunkPath,
      timeoutMs,
      signal,
    );
    return mergeResults(results, chunk);
  } finally {
    await devices.fileSystem.removePath(chunkPath);
  }
}

/**
 * Recognizes the speech in an audio file of any length, one chunk at a time.
 * Run one call at a time: the transcriber has a single session. Rejects with a
 * TranscriberError when recognition fails, and with a plain Error on abort.
 */
export async function recognizeAudio(
  devices: RecognitionDevices,
  { path, durationMs, temporaryDirectory, signal }: RecognitionRequest,
): Promise<Recognition> {
  await runUntilAborted(signal, () => devices.transcriber.prepareRecognition());
  let recognition: Recognition = { kind: 'timed', words: [] };
  let startMs = 0;
  let chunk: Chunk;
  do {
    chunk = await runUntilAborted(signal, () =>
      decodeChunk(devices.decoder, path, startMs, durationMs),
    );
    if (chunk.durationMs > 0) {
      const chunkPath = `${temporaryDirectory}/recognition-${startMs}.wav`;
      recognition = appendRecognition(
        recognition,
        await recognizeChunk(devices, chunk, chunkPath, signal),
        startMs,
      );
    }
    startMs += chunk.durationMs;
  } while (!chunk.isLast);
  return recognition;
}
