import moment from 'moment';
import { memoizeByReference } from '../storage/memoize';
import type { Library } from '../types/library';
import type { Recording } from '../types/records';
import { countByDay, getDayIndex } from './calendarDays';

/** 15 weeks. */
const ACTIVITY_DAY_COUNT = 105;

/** Focus attempts count as takes. */
export interface LibraryStatistics {
  streakDayCount: number;
  takeCount: number;
  starredCount: number;
  /** The takes of each of the last ACTIVITY_DAY_COUNT days, ending with today. */
  dailyTakeCounts: number[];
}

const summarizeRecordings = memoizeByReference((recordings: Recording[]) => {
  const timesMs = recordings.map(({ createdAt }) => createdAt);
  return {
    timesMs,
    latestTimeMs: timesMs.reduce((max, time) => (time > max ? time : max), 0),
    starredCount: recordings.filter(({ starred }) => starred).length,
  };
});

/** Scans only the topics that were practiced today. */
export function countTakesToday(library: Library, nowMs: number): number {
  const startMs = moment(nowMs).startOf('day').valueOf();
  const endMs = moment(nowMs).endOf('day').valueOf();
  return library.topics
    .map(({ recordings }) => summarizeRecordings(recordings))
    .filter(({ latestTimeMs }) => latestTimeMs >= startMs)
    .reduce(
      (count, { timesMs }) =>
        count + timesMs.filter(time => time >= startMs && time <= endMs).length,
      0,
    );
}

/** A streak that reached yesterday still stands, since today is not over. */
function countStreakDays(
  countsByDay: Map<number, number>,
  todayIndex: number,
): number {
  const lastDayIndex = countsByDay.has(todayIndex)
    ? todayIndex
    : todayIndex - 1;
  let dayCount = 0;
  while (countsByDay.has(lastDayIndex - dayCount)) {
    dayCount++;
  }
  return dayCount;
}

export function getLibraryStatistics(
  library: Library,
  nowMs: number,
): LibraryStatistics {
  const summaries = library.topics.map(({ recordings }) =>
    summarizeRecordings(recordings),
  );
  // Without a JIT, concat copies in bulk and flatMap element by element.
  const timesMs = ([] as number[]).concat(
    ...summaries.map(summary => summary.timesMs),
  );
  const countsByDay = countByDay(timesMs);
  const todayIndex = getDayIndex(nowMs);
  const firstDayIndex = todayIndex - ACTIVITY_DAY_COUNT + 1;
  return {
    streakDayCount: countStreakDays(countsByDay, todayIndex),
    takeCount: timesMs.length,
    starredCount: summaries.reduce(
      (count, { starredCount }) => count + starredCount,
      0,
    ),
    dailyTakeCounts: Array.from(
      { length: ACTIVITY_DAY_COUNT },
      (_, offset) => countsByDay.get(firstDayIndex + offset) ?? 0,
    ),
  };
}
