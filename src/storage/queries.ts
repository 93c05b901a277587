import type {
  AudioItem,
  Library,
  PlayableClip,
  RecordReference,
  TopicData,
} from '../types/library';
import type { Exemplar, FocusSegment, Recording } from '../types/records';
import { memoizeByReference } from './memoize';

export function findById<T extends { id: string }>(
  records: T[],
  id: string | null,
): T | undefined {
  return records.find(record => record.id === id);
}

export function findTopicData(
  library: Library,
  topicId: string,
): TopicData | undefined {
  return library.topics.find(({ topic }) => topic.id === topicId);
}

export function findItem(
  library: Library,
  { topicId, id }: RecordReference,
): AudioItem | undefined {
  const topicData = findTopicData(library, topicId);
  return (
    topicData &&
    (findById(topicData.exemplars, id) ?? findById(topicData.recordings, id))
  );
}

export function isExemplar(item: AudioItem): item is Exemplar {
  return 'label' in item;
}

export function getItemName(item: AudioItem): string {
  return isExemplar(item) ? item.label : item.name;
}

/** Returns the recordings that are not Focus attempts, in the user's order. */
export const listTakes = memoizeByReference(
  ({ recordings, segments }: TopicData): Recording[] => {
    const attemptIds = new Set(segments.flatMap(({ attempts }) => attempts));
    return attemptIds.size === 0
      ? recordings
      : recordings.filter(({ id }) => !attemptIds.has(id));
  },
);

/** Returns the attempts of `segment`, newest first. */
export function listAttempts(
  { recordings }: TopicData,
  segment: FocusSegment,
): Recording[] {
  const attemptIds = new Set(segment.attempts);
  return recordings
    .filter(({ id }) => attemptIds.has(id))
    .sort((first, second) => second.createdAt - first.createdAt);
}

export function findSegmentOfAttempt(
  { segments }: TopicData,
  recordingId: string,
): FocusSegment | undefined {
  return segments.find(({ attempts }) => attempts.includes(recordingId));
}

export function listPlayableClips(segment: FocusSegment): PlayableClip[] {
  return segment.clips.filter(clip => clip.status === 'ok');
}

/** Returns the most recently created record; among equals, the first in the list. */
export function findLatest<T extends { createdAt: number }>(
  records: T[],
): T | undefined {
  return records.reduce<T | undefined>(
    (latest, record) =>
      latest && latest.createdAt >= record.createdAt ? latest : record,
    undefined,
  );
}

/** Returns the text that `item` is meant to say. */
export function getIntendedText(topicData: TopicData, item: AudioItem): string {
  const ownText = isExemplar(item)
    ? item.ttsText
    : findSegmentOfAttempt(topicData, item.id)?.words ?? item.sentenceText;
  return ownText ?? topicData.topic.text;
}
