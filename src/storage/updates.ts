import type {
  AudioItem,
  AudioItemFields,
  Library,
  RecordReference,
  TopicData,
} from '../types/library';
import type { Exemplar, Recording } from '../types/records';

/** Like Array.map, but returns `items` itself when no element changed. */
export function mapChanged<T>(items: T[], update: (item: T) => T): T[] {
  const updated = items.map(update);
  return updated.some((item, index) => item !== items[index]) ? updated : items;
}

/** Like Array.filter, but returns `items` itself when no element is removed. */
export function filterChanged<T>(
  items: T[],
  isKept: (item: T) => boolean,
): T[] {
  const kept = items.filter(isKept);
  return kept.length < items.length ? kept : items;
}

/** Returns the elements of `items` that `otherItems` does not hold. */
export function listChanged<T>(items: T[], otherItems: T[]): T[] {
  const others = new Set(otherItems);
  return items.filter(item => !others.has(item));
}

/** Like object spread, but returns `record` itself when no field changed. */
export function mergeChanged<T extends object>(
  record: T,
  changes: Partial<T>,
): T {
  const fieldNames = Object.keys(changes) as (keyof T)[];
  return fieldNames.some(name => changes[name] !== record[name])
    ? { ...record, ...changes }
    : record;
}

export function updateAllTopics(
  library: Library,
  update: (topicData: TopicData) => TopicData,
): Library {
  return mergeChanged(library, { topics: mapChanged(library.topics, update) });
}

/** Returns `library` itself when the topic does not exist. */
export function updateTopicData(
  library: Library,
  topicId: string,
  update: (topicData: TopicData) => TopicData,
): Library {
  return updateAllTopics(library, topicData =>
    topicData.topic.id === topicId ? update(topicData) : topicData,
  );
}

export function updateById<T extends { id: string }>(
  records: T[],
  id: string,
  getChanges: (record: T) => Partial<T>,
): T[] {
  return mapChanged(records, record =>
    record.id === id ? mergeChanged(record, getChanges(record)) : record,
  );
}

/** Changes a recording or an exemplar. Returns `library` itself when it does not exist. */
export function updateItem(
  library: Library,
  { topicId, id }: RecordReference,
  getChanges: (item: AudioItem) => Partial<AudioItemFields>,
): Library {
  return updateTopicData(library, topicId, topicData =>
    mergeChanged(topicData, {
      recordings: updateById<Recording>(topicData.recordings, id, getChanges),
      exemplars: updateById<Exemplar>(topicData.exemplars, id, getChanges),
    }),
  );
}

/** Returns the sortIndex of a record that goes before `first`, so that no other record changes. */
export function getLeadingSortIndex(
  first: { sortIndex: number } | undefined,
): number {
  return first ? first.sortIndex - 1 : 0;
}

/** Returns `items` itself when either index is -1. */
export function moveElement<T>(
  items: T[],
  fromIndex: number,
  toIndex: number,
): T[] {
  if (fromIndex < 0 || toIndex < 0) {
    return items;
  }
  const moved = [...items];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

/** Rewrites sortIndex contiguously from 0. */
export function renumberRecords<T extends { sortIndex: number }>(
  records: T[],
): T[] {
  return records.map((record, sortIndex) =>
    record.sortIndex === sortIndex ? record : { ...record, sortIndex },
  );
}
