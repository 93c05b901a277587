import type { TimeRange } from '../../types/audio';
import type { Recording } from '../../types/records';
import type { ServiceContext } from '../context';
import { isDiskFullError } from '../errors';
import type { WakeLock } from '../wakeLock';
import { applyTrim, isAudioCurrent } from './applyTrim';
import { measureSilence } from './measureSilence';

type BulkContext = ServiceContext & { wakeLock: WakeLock };

export interface BulkProgress {
  processedCount: number;
  totalCount: number;
  /** The files that could not be read or converted. They are left unchanged. */
  failedCount: number;
  /** The silence that was found while measuring, or removed while trimming. */
  silenceMs: number;
}

export interface BulkOptions {
  signal: AbortSignal;
  onProgress(progress: BulkProgress): void;
}

export interface BulkOutcome extends BulkProgress {
  status: 'completed' | 'cancelled' | 'disk_full';
}

/** After a cancellation it holds the recordings that were measured until then. */
export interface BulkTrimPlan extends BulkOutcome {
  entries: { recording: Recording; keptRange: TimeRange }[];
}

export interface BulkTrimResult extends BulkOutcome {
  trimmedCount: number;
  /** Negative when the new files are larger, as a WAV made from an mp3 is. */
  freedBytes: number;
}

/** Runs `processEntry`, which returns milliseconds of silence, on each entry whose audio is unchanged. */
async function processEntries<Entry extends { recording: Recording }>(
  { store, wakeLock }: BulkContext,
  entries: Entry[],
  { signal, onProgress }: BulkOptions,
  processEntry: (entry: Entry) => Promise<number>,
): Promise<BulkOutcome> {
  const progress: BulkProgress = {
    processedCount: 0,
    totalCount: entries.length,
    failedCount: 0,
    silenceMs: 0,
  };
  const releaseWakeLock = wakeLock.acquireWakeLock();
  try {
    for (const entry of entries) {
      onProgress({ ...progress });
      if (signal.aborted) {
        return { ...progress, status: 'cancelled' };
      }
      try {
        if (isAudioCurrent(store.getLibrary(), entry.recording)) {
          progress.silenceMs += await processEntry(entry);
        }
      } catch (error) {
        if (signal.aborted) {
          return { ...progress, status: 'cancelled' };
        }
        if (isDiskFullError(error)) {
          return { ...progress, status: 'disk_full' };
        }
        progress.failedCount += 1;
      }
      progress.processedCount += 1;
    }
    return { ...progress, status: 'completed' };
  } finally {
    releaseWakeLock();
  }
}

/**
 * Measures the silence in all takes and attempts. It leaves out those that were
 * trimmed before, so that repeated runs stay quick and never put a file through
 * a lossy encoder again.
 */
export async function planBulkTrim(
  context: BulkContext,
  options: BulkOptions,
): Promise<BulkTrimPlan> {
  const candidates = context.store
    .getLibrary()
    .topics.flatMap(({ recordings }) => recordings)
    .filter(({ trimmedAt }) => trimmedAt === null)
    .map(recording => ({ recording }));
  const entries: BulkTrimPlan['entries'] = [];
  const outcome = await processEntries(
    context,
    candidates,
    options,
    async ({ recording }) => {
      const measurement = await measureSilence(
        context,
        recording,
        options.signal,
      );
      if (measurement.status !== 'trimmable') {
        return 0;
      }
      entries.push({ recording, keptRange: measurement.keptRange });
      return measurement.removedMs;
    },
  );
  return { ...outcome, entries };
}

/** Trims the recordings of `plan` with one commit each, so those that are done stay trimmed. */
export async function runBulkTrim(
  context: BulkContext,
  plan: BulkTrimPlan,
  options: BulkOptions,
): Promise<BulkTrimResult> {
  let trimmedCount = 0;
  let freedBytes = 0;
  const outcome = await processEntries(
    context,
    plan.entries,
    options,
    async ({ recording, keptRange }) => {
      const trim = await applyTrim(context, recording, keptRange);
      if (!trim) {
        return 0;
      }
      trimmedCount += 1;
      freedBytes += recording.sizeBytes - trim.after.sizeBytes;
      return recording.durationMs - trim.after.durationMs;
    },
  );
  return { ...outcome, trimmedCount, freedBytes };
}
