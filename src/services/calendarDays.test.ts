/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { countByDay, formatDayIndex, getDayIndex } from './calendarDays';

declare function setTimeZone(timeZone: string): void;

const HOUR_MS = 60 * 60 * 1000;

describe('countByDay', () => {
  test.each([
    ['America/New_York', '2026-03-07T00:00-05:00', 23],
    ['America/New_York', '2026-10-31T00:00-04:00', 25],
    // These changes skip or repeat the hour next to midnight.
    ['America/Santiago', '2026-09-05T00:00-04:00', 23],
    ['America/Santiago', '2026-04-03T00:00-03:00', 25],
    ['America/Havana', '2026-10-31T00:00-04:00', 25],
  ])(
    'gives consecutive days their real length in %s after %s',
    (timeZone, startText, hourCount) => {
      setTimeZone(timeZone);
      const startMs = Date.parse(startText);
      const timesMs = Array.from(
        { length: 48 + hourCount },
        (_, index) => startMs + index * HOUR_MS,
      );
      const dayIndex = getDayIndex(startMs);

      expect([...countByDay(timesMs.reverse())]).toEqual([
        [dayIndex, 24],
        [dayIndex + 1, hourCount],
        [dayIndex + 2, 24],
      ]);
    },
  );

  test('splits days at local midnight, not at UTC midnight', () => {
    setTimeZone('Asia/Kathmandu');
    const midnightMs = Date.parse('2026-04-15T00:00+05:45');

    const counts = countByDay([
      midnightMs - 1,
      midnightMs,
      midnightMs + 7 * HOUR_MS,
    ]);

    expect([...counts.values()]).toEqual([1, 2]);
  });
});

describe('formatDayIndex', () => {
  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'returns the local date in %s',
    timeZone => {
      setTimeZone(timeZone);
      const dayIndex = getDayIndex(new Date(2026, 11, 29, 0, 30).getTime());

      expect(formatDayIndex(dayIndex, dayIndex + 13)).toBe('Dec 29');
    },
  );

  test('adds the year to a date that is a year old', () => {
    expect(formatDayIndex(0, 365)).toBe('Jan 1, 1970');
  });
});
