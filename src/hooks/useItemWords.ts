import { useCallback } from 'react';
import {
  loadItemWords,
  type ItemWords,
} from '../services/transcription/transcripts';
import { findItem, findTopicData } from '../storage/queries';
import type { AudioItem } from '../types/library';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useLibrary } from './useLibrary';
import { useServices } from './useServices';

/** Loads again when the transcript or the topic text changes, but not for a star or a rename. */
export function useItemWords(
  item: AudioItem | undefined,
): AsyncValue<ItemWords | null> {
  const services = useServices();
  const { topicId = '', id = '', transcriptId } = item ?? {};
  const topicText = useLibrary(
    library => findTopicData(library, topicId)?.topic.text,
  );
  return useAsyncValue(
    useCallback(async () => {
      const current = findItem(services.store.getLibrary(), { topicId, id });
      return current && transcriptId && topicText
        ? loadItemWords(services, current)
        : null;
    }, [services, topicId, id, transcriptId, topicText]),
  );
}
