import { formatDateTime, formatRelativeTime, formatShortDate } from './dates';

/** Parses a time without a zone as local time. */
const parseTime = (text: string) => new Date(text).getTime();

test.each([
  ['2026-04-15T09:38', 'Today 9:38', 'Today, 9:38'],
  ['2026-04-14T23:59', 'Yesterday', 'Yesterday, 23:59'],
  ['2026-04-12T07:55', 'Apr 12', 'Apr 12, 7:55'],
  ['2025-12-31T07:55', 'Dec 31, 2025', 'Dec 31, 2025, 7:55'],
])('formats %s as "%s" and "%s"', (time, shortDate, dateTime) => {
  const nowMs = parseTime('2026-04-15T12:00');
  expect(formatShortDate(parseTime(time), nowMs)).toBe(shortDate);
  expect(formatDateTime(parseTime(time), nowMs)).toBe(dateTime);
});

test.each([
  ['2026-04-15T12:00', '2026-04-15T12:00:30', 'just now'],
  ['2026-04-15T11:55', '2026-04-15T12:00', '5 minutes ago'],
  ['2026-04-15T00:10', '2026-04-15T23:30', '23 hours ago'],
  ['2026-04-14T00:10', '2026-04-15T23:30', 'yesterday'],
  ['2026-04-13T23:00', '2026-04-15T01:00', '2 days ago'],
])('describes %s at %s as "%s"', (time, now, expected) => {
  expect(formatRelativeTime(parseTime(time), parseTime(now))).toBe(expected);
});
