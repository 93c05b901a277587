import {
  formatClockTime,
  formatCount,
  formatDuration,
  formatIpa,
} from './labels';

test.each([
  [0, '0 takes'],
  [1, '1 take'],
  [1204, '1,204 takes'],
])('formats the count %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'take')).toBe(expected);
});

test.each([
  [2640, '0:02.6'],
  [59960, '1:00.0'],
])('formats the position %i ms as "%s"', (timeMs, expected) => {
  expect(formatClockTime(timeMs)).toBe(expected);
});

test.each([
  [2640, '2.6 s'],
  [59960, '1:00'],
  [185000, '3:05'],
])('formats the duration %i ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['wɔːm', '/wɔːm/'],
  ['/wɔːm/', '/wɔːm/'],
  ['[wɔːm]', '[wɔːm]'],
])('formats the IPA %s as %s', (ipa, expected) => {
  expect(formatIpa(ipa)).toBe(expected);
});
