import { findById } from '../storage/queries';
import {
  filterChanged,
  mapChanged,
  mergeChanged,
  updateAllTopics,
} from '../storage/updates';
import type { RecordReference, TopicData } from '../types/library';
import type { Exemplar, FocusSegment, SegmentClip } from '../types/records';
import type { ServiceContext } from './context';

export function deleteTopics(
  { store }: ServiceContext,
  topicIds: string[],
): Promise<void> {
  const deletedIds = new Set(topicIds);
  return store.commit(library =>
    mergeChanged(library, {
      topics: filterChanged(
        library.topics,
        ({ topic }) => !deletedIds.has(topic.id),
      ),
    }),
  );
}

function markClipsRemoved(
  segment: FocusSegment,
  deletedExemplars: Exemplar[],
): SegmentClip[] {
  return mapChanged(segment.clips, clip => {
    const exemplar = findById(deletedExemplars, clip.exemplarId);
    return exemplar
      ? {
          status: 'removed',
          exemplarId: exemplar.id,
          exemplarLabel: exemplar.label,
        }
      : clip;
  });
}

function removeRecords(topicData: TopicData, ids: Set<string>): TopicData {
  const { recordings, exemplars, segments } = topicData;
  const isKept = ({ id }: { id: string }): boolean => !ids.has(id);
  const deletedExemplars = exemplars.filter(({ id }) => ids.has(id));
  const deletedAttemptIds = new Set(
    segments
      .filter(({ id }) => ids.has(id))
      .flatMap(({ attempts }) => attempts),
  );
  return mergeChanged(topicData, {
    recordings: filterChanged(
      recordings,
      recording => isKept(recording) && !deletedAttemptIds.has(recording.id),
    ),
    exemplars: filterChanged(exemplars, isKept),
    segments: mapChanged(filterChanged(segments, isKept), segment =>
      mergeChanged(segment, {
        clips: markClipsRemoved(segment, deletedExemplars),
        attempts: filterChanged(segment.attempts, id => !ids.has(id)),
      }),
    ),
  });
}

/** Deletes recordings, exemplars and segments in one commit. A segment takes its attempts with it. */
export function deleteRecords(
  { store }: ServiceContext,
  records: RecordReference[],
): Promise<void> {
  const topicIds = new Set(records.map(({ topicId }) => topicId));
  const ids = new Set(records.map(({ id }) => id));
  return store.commit(library =>
    updateAllTopics(library, topicData =>
      topicIds.has(topicData.topic.id)
        ? removeRecords(topicData, ids)
        : topicData,
    ),
  );
}
