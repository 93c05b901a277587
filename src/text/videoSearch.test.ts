import { createVideoSearchUrl } from './videoSearch';

test.each([
  ['“It’s  rather warm!”', "It's%20rather%20warm"],
  ['../a?b#c', 'a%20b%20c'],
  ['café & 50%', 'caf%C3%A9%20%26%2050%25'],
  ['warm\ud83c', 'warm'],
])('encodes %j as one path segment', (phrase, segment) => {
  expect(createVideoSearchUrl(phrase)).toBe(
    `https://youglish.com/pronounce/${segment}/english`,
  );
});

test('returns null for a phrase without words', () => {
  expect(createVideoSearchUrl(' ?! ')).toBeNull();
});
