import { getRegionName } from './voiceLabels';

test.each([
  ['en-GB', 'UK'],
  ['en-sg', 'SG'],
  ['en', 'English'],
])('names the region of %s "%s"', (locale, expected) => {
  expect(getRegionName(locale)).toBe(expected);
});
