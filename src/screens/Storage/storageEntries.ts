import { getSegmentBytes, getTopicUsage } from '../../services/storageUsage';
import { memoizeByReference } from '../../storage/memoize';
import {
  getItemName,
  listAttempts,
  listPlayableClips,
  listTakes,
} from '../../storage/queries';
import { formatShortDate } from '../../text/dates';
import {
  formatCount,
  formatDuration,
  formatCountList,
  formatCounts,
} from '../../text/labels';
import type { AudioItem, TopicData } from '../../types/library';
import type { FocusSegment } from '../../types/records';

/** More would not fit one line. */
const MAX_SUBTITLE_COUNTS = 2;

export interface StorageEntry {
  id: string;
  title: string;
  sizeBytes: number;
  isStarred: boolean;
  /** A function, so that only the rows on screen format their dates. */
  getSubtitle(nowMs: number): string;
}

export interface StorageSection {
  key: string;
  title: string;
  data: StorageEntry[];
}

/** Returns "That includes 3 takes and 1 exemplar.", or null when all counts are 0. */
export function describeContents(
  countsByNoun: Record<string, number>,
): string | null {
  const list = formatCountList(countsByNoun);
  return list ? `That includes ${list}.` : null;
}

export function countContents(topics: TopicData[]): Record<string, number> {
  const sumCounts = (getCount: (topicData: TopicData) => number): number =>
    topics.reduce((sum, topicData) => sum + getCount(topicData), 0);
  return {
    take: sumCounts(topicData => listTakes(topicData).length),
    exemplar: sumCounts(({ exemplars }) => exemplars.length),
    segment: sumCounts(({ segments }) => segments.length),
  };
}

const createTopicEntry = memoizeByReference(
  (topicData: TopicData): StorageEntry => ({
    id: topicData.topic.id,
    title: topicData.topic.title,
    sizeBytes: getTopicUsage(topicData).totalBytes,
    isStarred: topicData.topic.favorite,
    getSubtitle: () =>
      formatCounts(countContents([topicData]))
        .slice(0, MAX_SUBTITLE_COUNTS)
        .join(' · ') || 'No audio yet',
  }),
);

function createItemEntry(item: AudioItem): StorageEntry {
  return {
    id: item.id,
    title: getItemName(item),
    sizeBytes: item.sizeBytes,
    isStarred: item.starred,
    getSubtitle: nowMs =>
      [
        formatDuration(item.durationMs),
        formatShortDate(item.createdAt, nowMs),
      ].join(' · '),
  };
}

function createSegmentEntry(segment: FocusSegment): StorageEntry {
  return {
    id: segment.id,
    title: segment.words,
    sizeBytes: getSegmentBytes(segment),
    isStarred: false,
    getSubtitle: () =>
      [
        formatCount(listPlayableClips(segment).length, 'clip'),
        formatCount(segment.attempts.length, 'attempt'),
      ].join(' · '),
  };
}

function createSections(
  entriesByTitle: Record<string, StorageEntry[]>,
): StorageSection[] {
  return Object.entries(entriesByTitle)
    .filter(([, entries]) => entries.length > 0)
    .map(([title, entries]) => ({
      key: title,
      title,
      data: entries.sort((first, second) => second.sizeBytes - first.sizeBytes),
    }));
}

/** Lists the topics, largest first. */
export function listTopicSections(topics: TopicData[]): StorageSection[] {
  return createSections({ 'By topic': topics.map(createTopicEntry) });
}

/** Lists each kind of item, largest first. Takes come last, because thousands of them would bury the rest. */
export function listItemSections(topicData: TopicData): StorageSection[] {
  const { exemplars, segments } = topicData;
  return createSections({
    Exemplars: exemplars.map(createItemEntry),
    Segments: segments.map(createSegmentEntry),
    Attempts: segments.flatMap(segment =>
      listAttempts(topicData, segment).map(attempt => ({
        ...createItemEntry(attempt),
        title: `${attempt.name} · ${segment.words}`,
      })),
    ),
    Takes: listTakes(topicData).map(createItemEntry),
  });
}
