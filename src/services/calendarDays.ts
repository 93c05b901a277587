import moment, { type Moment } from 'moment';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function toDayIndex(time: Moment): number {
  return Math.floor((time.valueOf() + time.utcOffset() * MINUTE_MS) / DAY_MS);
}

/**
 * Returns the local calendar date of `timeMs` as days since 1970-01-01.
 * Consecutive dates differ by 1, also when a DST change shortens one of them.
 */
export function getDayIndex(timeMs: number): number {
  return toDayIndex(moment(timeMs));
}

/** Returns the number of `timesMs` on each local date, by day index. */
export function countByDay(timesMs: number[]): Map<number, number> {
  const counts = new Map<number, number>();
  // Sorted input needs one time zone lookup per date instead of one per time.
  const sortedTimesMs = new Float64Array(timesMs).sort();
  let endIndex = 0;
  while (endIndex < sortedTimesMs.length) {
    const startIndex = endIndex++;
    const dayEnd = moment(sortedTimesMs[startIndex]).endOf('day');
    const dayEndMs = dayEnd.valueOf();
    while (sortedTimesMs[endIndex] <= dayEndMs) {
      endIndex++;
    }
    counts.set(toDayIndex(dayEnd), endIndex - startIndex);
  }
  return counts;
}

/** Returns "Dec 29", with the year when the date is a year or more before `todayIndex`. */
export function formatDayIndex(dayIndex: number, todayIndex: number): string {
  return moment
    .utc(dayIndex * DAY_MS)
    .format(todayIndex - dayIndex < 365 ? 'MMM D' : 'MMM D, YYYY');
}
