import { findById } from '../../storage/queries';
import {
  filterChanged,
  mapChanged,
  mergeChanged,
  renumberRecords,
} from '../../storage/updates';
import type { Library, TopicData } from '../../types/library';
import type {
  FocusSegment,
  Recording,
  SegmentClip,
  Topic,
} from '../../types/records';
import { unifyTags, type UnifiedTags } from './unifyTags';

/** Returns the id of each topic, recording, exemplar and segment. */
export function listRecordIds({ topics }: Library): string[] {
  return topics
    .flatMap(({ topic, recordings, exemplars, segments }) => [
      topic,
      ...recordings,
      ...exemplars,
      ...segments,
    ])
    .map(({ id }) => id);
}

function appendRecords<T>(records: T[], added: T[]): T[] {
  return added.length > 0 ? [...records, ...added] : records;
}

/** Places each added recording above the first older local one. Both lists keep their order. */
function interleaveByDate(local: Recording[], added: Recording[]): Recording[] {
  const merged: Recording[] = [];
  let localIndex = 0;
  for (const recording of added) {
    while (local[localIndex]?.createdAt >= recording.createdAt) {
      merged.push(local[localIndex++]);
    }
    merged.push(recording);
  }
  return renumberRecords([...merged, ...local.slice(localIndex)]);
}

/** False when the exemplar that exists on both sides was regenerated, or was deleted on one side only. */
function isClipCurrent(
  { exemplarId, status }: SegmentClip,
  merged: TopicData,
  incoming: TopicData,
): boolean {
  const exemplar = findById(merged.exemplars, exemplarId);
  if (!exemplar || status === 'removed') {
    return !exemplar && status === 'removed';
  }
  const source = findById(incoming.exemplars, exemplarId);
  return (
    source?.ttsText === exemplar.ttsText &&
    source.sizeBytes === exemplar.sizeBytes
  );
}

/** Gives a local segment the clips and attempts of the added records, in place of their "removed" marks. */
function extendSegment(
  segment: FocusSegment,
  incoming: FocusSegment | undefined,
  addedIds: Set<string>,
): FocusSegment {
  const isAdded = (clip: SegmentClip): boolean => addedIds.has(clip.exemplarId);
  const attempts = incoming?.attempts.filter(id => addedIds.has(id)) ?? [];
  return mergeChanged(segment, {
    clips: appendRecords(
      filterChanged(segment.clips, clip => !isAdded(clip)),
      incoming?.clips.filter(isAdded) ?? [],
    ),
    attempts: appendRecords(segment.attempts, attempts),
    nextAttemptNumber: Math.max(
      segment.nextAttemptNumber,
      incoming?.nextAttemptNumber ?? 0,
    ),
  });
}

function advanceTopic(topic: Topic, incoming: Topic): Topic {
  return mergeChanged(topic, {
    nextTakeNumber: Math.max(topic.nextTakeNumber, incoming.nextTakeNumber),
    lastPracticedAt:
      (incoming.lastPracticedAt ?? 0) > (topic.lastPracticedAt ?? 0)
        ? incoming.lastPracticedAt
        : topic.lastPracticedAt,
  });
}

function mergeTopic(
  local: TopicData,
  incoming: TopicData,
  skippedIds: Set<string>,
  { retagRecord }: UnifiedTags,
): TopicData {
  const isNew = ({ id }: { id: string }): boolean => !skippedIds.has(id);
  const recordings = incoming.recordings.filter(isNew).map(retagRecord);
  const exemplars = incoming.exemplars.filter(isNew).map(retagRecord);
  const segments = incoming.segments.filter(isNew);
  if (recordings.length + exemplars.length + segments.length === 0) {
    return local;
  }
  const addedIds = new Set([...recordings, ...exemplars].map(({ id }) => id));
  const merged = {
    ...local,
    topic: advanceTopic(local.topic, incoming.topic),
    recordings: interleaveByDate(local.recordings, recordings),
    exemplars: renumberRecords([...local.exemplars, ...exemplars]),
  };
  return {
    ...merged,
    segments: [
      ...local.segments.map(segment =>
        extendSegment(
          segment,
          findById(incoming.segments, segment.id),
          addedIds,
        ),
      ),
      ...segments.map(segment => ({
        ...segment,
        clips: segment.clips.filter(clip =>
          isClipCurrent(clip, merged, incoming),
        ),
        attempts: segment.attempts.filter(id => addedIds.has(id)),
      })),
    ],
  };
}

/**
 * Adds to `local` the records of `incoming` whose id is not in `skippedIds`,
 * which must hold every local id. Returns `local` itself when there are none.
 */
export function mergeLibraries(
  local: Library,
  incoming: Library,
  skippedIds: Set<string> = new Set(listRecordIds(local)),
): Library {
  const unifiedTags = unifyTags(local.tags, incoming.tags);
  const incomingById = new Map(
    incoming.topics.map(topicData => [topicData.topic.id, topicData]),
  );
  const firstSortIndex = (local.topics.at(-1)?.topic.sortIndex ?? -1) + 1;
  const addedTopics = incoming.topics
    .filter(({ topic }) => !skippedIds.has(topic.id))
    .map(({ topic }, index) => ({
      topic: {
        ...unifiedTags.retagRecord(topic),
        sortIndex: firstSortIndex + index,
      },
      recordings: [],
      exemplars: [],
      segments: [],
    }));
  const topics = mapChanged(
    appendRecords(local.topics, addedTopics),
    topicData => {
      const incomingData = incomingById.get(topicData.topic.id);
      return incomingData
        ? mergeTopic(topicData, incomingData, skippedIds, unifiedTags)
        : topicData;
    },
  );
  return mergeChanged(local, { topics, tags: unifiedTags.tags });
}
