import { findLatest, listTakes } from '../storage/queries';
import type { TopicData } from '../types/library';
import type { Recording } from '../types/records';
import { countByDay, getDayIndex } from './calendarDays';

export type ProgressRange = 'twoWeeks' | 'threeMonths' | 'all';

const RANGE_DAY_COUNTS = { twoWeeks: 14, threeMonths: 91 };
/** More bars than this would be under 2 points wide on a small phone. */
const MAX_BAR_COUNT = 91;
const WEEK_DAY_COUNT = 7;

export interface ProgressBucket {
  takeCount: number;
  /** The takes that are starred now and were starred by the end of the bucket. */
  favoriteTotal: number;
}

export interface TopicProgress {
  firstDayIndex: number;
  todayIndex: number;
  /** 1, or a whole number of weeks when the range has more than MAX_BAR_COUNT days. */
  bucketDayCount: number;
  /** Oldest first. The last one ends with today. */
  buckets: ProgressBucket[];
}

function getBucketDayCount(dayCount: number): number {
  return dayCount <= MAX_BAR_COUNT
    ? 1
    : Math.ceil(dayCount / WEEK_DAY_COUNT / MAX_BAR_COUNT) * WEEK_DAY_COUNT;
}

/** Focus attempts count as takes. */
export function getTopicProgress(
  recordings: Recording[],
  range: ProgressRange,
  nowMs: number,
): TopicProgress {
  const takeCounts = countByDay(recordings.map(({ createdAt }) => createdAt));
  const starCounts = countByDay(
    recordings
      .filter(({ starred }) => starred)
      .map(({ starredAt, createdAt }) => starredAt ?? createdAt),
  );
  const todayIndex = getDayIndex(nowMs);
  const dayCount =
    range === 'all'
      ? Math.max(
          RANGE_DAY_COUNTS.twoWeeks,
          todayIndex - Math.min(...takeCounts.keys()) + 1,
        )
      : RANGE_DAY_COUNTS[range];
  const bucketDayCount = getBucketDayCount(dayCount);
  const bucketCount = Math.ceil(dayCount / bucketDayCount);
  const firstDayIndex = todayIndex - bucketCount * bucketDayCount + 1;

  /** A date after today, which a change of time zone can leave, counts as today. */
  function getBucketIndex(dayIndex: number): number {
    const dayOffset = Math.min(dayIndex, todayIndex) - firstDayIndex;
    return Math.floor(dayOffset / bucketDayCount);
  }

  const buckets = Array.from({ length: bucketCount }, () => ({
    takeCount: 0,
    favoriteTotal: 0,
  }));
  takeCounts.forEach((count, dayIndex) => {
    if (dayIndex >= firstDayIndex) {
      buckets[getBucketIndex(dayIndex)].takeCount += count;
    }
  });
  starCounts.forEach((count, dayIndex) => {
    for (const bucket of buckets.slice(Math.max(0, getBucketIndex(dayIndex)))) {
      bucket.favoriteTotal += count;
    }
  });
  return { firstDayIndex, todayIndex, bucketDayCount, buckets };
}

/** Returns the oldest and the newest take, or null when there are fewer than two. */
export function findFirstAndLatestTakes(
  topicData: TopicData,
): [Recording, Recording] | null {
  const takes = listTakes(topicData);
  const latest = findLatest(takes);
  if (!latest || takes.length < 2) {
    return null;
  }
  // Among equal times this picks the last in the list, so it is never `latest`.
  const first = takes.reduce((oldest, take) =>
    take.createdAt <= oldest.createdAt ? take : oldest,
  );
  return [first, latest];
}
