import { getIntendedText } from '../../storage/queries';
import {
  mapChanged,
  mergeChanged,
  updateItem,
  updateTopicData,
} from '../../storage/updates';
import { alignToIntendedText, type ChipWord } from '../../text/intendedWords';
import type { AudioItem, RecordReference } from '../../types/library';
import type { ServiceContext } from '../context';
import { requireTopicData } from '../newItems';
import { isRecognizerMissing } from './transcriptFailure';

const PENDING_FIELDS = {
  transcriptStatus: 'pending',
  transcriptError: null,
} as const;

export interface ItemWords {
  words: ChipWord[];
  isEstimated: boolean;
}

/** Loads the transcript of `item`, aligned to its intended text. Returns null when it has no readable one. */
export async function loadItemWords(
  { store }: ServiceContext,
  item: AudioItem,
): Promise<ItemWords | null> {
  if (!item.transcriptId) {
    return null;
  }
  const topicData = requireTopicData(store.getLibrary(), item.topicId);
  const [transcript] = await store.readTranscripts([item.transcriptId]);
  return (
    transcript && {
      words: alignToIntendedText(
        transcript.words,
        getIntendedText(topicData, item),
      ),
      isEstimated: transcript.isEstimated,
    }
  );
}

export function requestTranscript(
  { store }: ServiceContext,
  item: RecordReference,
): Promise<void> {
  return store.commit(library =>
    updateItem(library, item, () => PENDING_FIELDS),
  );
}

function retryWithoutRecognizer<T extends AudioItem>(items: T[]): T[] {
  return mapChanged(items, item =>
    isRecognizerMissing(item.transcriptError)
      ? { ...item, ...PENDING_FIELDS }
      : item,
  );
}

/** Turns on estimated timings for good, and retries `item` and the exemplars of its topic. */
export function enableEstimatedTimings(
  { store }: ServiceContext,
  item: RecordReference,
): Promise<void> {
  return store.commit(library => ({
    ...updateTopicData(
      updateItem(library, item, () => PENDING_FIELDS),
      item.topicId,
      topicData =>
        mergeChanged(topicData, {
          exemplars: retryWithoutRecognizer(topicData.exemplars),
        }),
    ),
    settings: { ...library.settings, estimateTimings: true },
  }));
}
