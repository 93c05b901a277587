import { findSpeechRangeInChunks } from '../../audio/silence';
import type { TimeRange } from '../../types/audio';
import type { Recording } from '../../types/records';
import { decodeForAnalysis } from '../audioFiles';
import type { ServiceContext } from '../context';

/** Bounds memory, and the delay before a cancellation takes effect. */
const CHUNK_MS = 10 * 1000;
const MIN_RESULT_MS = 200;
/** A smaller difference is codec padding: any silence that trim removes is longer. */
const MIN_REMOVED_MS = 150;

export type SkipReason = 'no_speech' | 'no_silence' | 'too_short';

export type SilenceMeasurement =
  | { status: 'trimmable'; keptRange: TimeRange; removedMs: number }
  | { status: SkipReason };

function* decodeChunks(
  context: ServiceContext,
  { filePath, durationMs }: Recording,
  signal?: AbortSignal,
): Generator<Promise<Float32Array>> {
  const path = context.store.resolvePath(filePath);
  for (let startMs = 0; startMs < durationMs; startMs += CHUNK_MS) {
    if (signal?.aborted) {
      throw new Error(`signal was aborted at startMs (${startMs})`);
    }
    const endMs = Math.min(durationMs, startMs + CHUNK_MS);
    yield decodeForAnalysis(context, path, { startMs, endMs });
  }
}

/** Finds what trim would keep of `recording`. Rejects when the file is unreadable or `signal` is aborted. */
export async function measureSilence(
  context: ServiceContext,
  recording: Recording,
  signal?: AbortSignal,
): Promise<SilenceMeasurement> {
  const keptRange = await findSpeechRangeInChunks(
    decodeChunks(context, recording, signal),
    context.store.getLibrary().settings.silenceThresholdDb,
  );
  if (!keptRange) {
    return { status: 'no_speech' };
  }
  const keptMs = keptRange.endMs - keptRange.startMs;
  const removedMs = recording.durationMs - keptMs;
  if (removedMs < MIN_REMOVED_MS) {
    return { status: 'no_silence' };
  }
  return keptMs < MIN_RESULT_MS
    ? { status: 'too_short' }
    : { status: 'trimmable', keptRange, removedMs };
}
