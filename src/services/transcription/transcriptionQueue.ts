import { createHolds } from '../../storage/holds';
import { memoizeByReference } from '../../storage/memoize';
import { findItem, findLatest } from '../../storage/queries';
import { updateItem } from '../../storage/updates';
import type { Unsubscribe } from '../../types/devices';
import type {
  AudioItem,
  AudioItemFields,
  Library,
  TopicData,
} from '../../types/library';
import type { Transcript } from '../../types/records';
import type { ServiceContext } from '../context';
import { createTranscript } from './createTranscript';
import { createTimingEstimator } from './timingEstimator';
import { getTranscriptError } from './transcriptFailure';

/** Waits after a result could not be stored, so that a full disk causes no busy loop. */
const RETRY_DELAY_MS = 60 * 1000;

/** Works through the items whose stored status is "pending", so it resumes after a relaunch. */
export interface TranscriptionQueue {
  /** Starts watching the store, until the returned function is called. */
  startTranscription(): Unsubscribe;
  /** Aborts the running job and starts none until the returned function is called. */
  suspendTranscription(): Unsubscribe;
}

function isPending({ transcriptStatus }: AudioItem): boolean {
  return transcriptStatus === 'pending';
}

/** Exemplars go first, because Comparison and Focus depend on their words. */
const findPendingInTopic = memoizeByReference(
  ({ exemplars, recordings }: TopicData): AudioItem | undefined =>
    exemplars.find(isPending) ?? findLatest(recordings.filter(isPending)),
);

function findNextPending({ topics }: Library): AudioItem | undefined {
  return findLatest(
    topics.flatMap(topicData => findPendingInTopic(topicData) ?? []),
  );
}

export function createTranscriptionQueue(
  context: ServiceContext,
): TranscriptionQueue {
  const { store, devices, notices } = context;
  const estimator = createTimingEstimator(context);
  const suspensions = createHolds(isSuspended =>
    isSuspended ? job?.controller.abort() : runNextJob(),
  );
  let isStarted = false;
  let job: { item: AudioItem; controller: AbortController } | null = null;

  /** False once the item was deleted, its audio trimmed or regenerated, or its transcript restored. */
  function isCurrent(library: Library, item: AudioItem): boolean {
    const current = findItem(library, item);
    return current?.filePath === item.filePath && isPending(current);
  }

  function storeResult(
    item: AudioItem,
    changes: Partial<AudioItemFields>,
    transcripts: Transcript[],
  ): Promise<void> {
    return store.commit(
      library =>
        isCurrent(library, item)
          ? updateItem(library, item, () => changes)
          : library,
      { transcripts },
    );
  }

  async function transcribeItem(
    item: AudioItem,
    signal: AbortSignal,
  ): Promise<void> {
    let transcript: Transcript;
    try {
      transcript = await createTranscript(context, estimator, item, signal);
    } catch (error) {
      if (!signal.aborted) {
        const transcriptError = getTranscriptError(error);
        await storeResult(
          item,
          { transcriptStatus: 'failed', transcriptError },
          [],
        );
      }
      return;
    }
    await storeResult(
      item,
      {
        transcriptStatus: 'done',
        transcriptError: null,
        transcriptId: transcript.id,
        transcriptText: transcript.words.map(({ text }) => text).join(' '),
      },
      [transcript],
    );
  }

  async function runNextJob(): Promise<void> {
    if (job || !isStarted || suspensions.isHeld()) {
      return;
    }
    const item = findNextPending(store.getLibrary());
    if (!item) {
      return;
    }
    job = { item, controller: new AbortController() };
    try {
      await transcribeItem(item, job.controller.signal);
    } catch (error) {
      notices.showError(error, 'Could not save the transcript');
      devices.timer.startTimeout(suspensions.acquireHold(), RETRY_DELAY_MS);
    }
    job = null;
    runNextJob();
  }

  return {
    suspendTranscription: suspensions.acquireHold,

    startTranscription() {
      isStarted = true;
      const unsubscribe = store.state.subscribe(({ library }) => {
        if (job && !isCurrent(library, job.item)) {
          job.controller.abort();
        }
        runNextJob();
      });
      runNextJob();
      return () => {
        isStarted = false;
        job?.controller.abort();
        unsubscribe();
      };
    },
  };
}
