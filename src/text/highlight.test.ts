import { foldText } from './fold';
import { findMatchRange } from './highlight';

test.each([
  ['It’s RATHER warm', 'rather', 'RATHER'],
  ['Große Straße', 'strasse', 'Straße'],
  ['Straße', 'se', 'ße'],
  ['un cafe\u0301 noir', 'café', 'cafe\u0301'],
  ['ɪts təˈdeɪ', 'təd', 'təˈd'],
  ['🎤🎤 take 🎤', 'e 🎤', 'e 🎤'],
  ['one  \r\n two three', 'one two', 'one  \r\n two'],
  ['한국어'.normalize('NFD'), '한국', '한국'.normalize('NFD')],
])('locates in %j the query %j', (text, query, expected) => {
  const range = findMatchRange(text, foldText(query));
  expect(text.slice(range?.startIndex, range?.endIndex)).toBe(expected);
});

test('returns the first of several matches', () => {
  expect(findMatchRange('a Warm warm day', 'warm')).toEqual({
    startIndex: 2,
    endIndex: 6,
  });
});

test.each(['cold', ''])('returns null for the query %j', query => {
  expect(findMatchRange('warm', query)).toBeNull();
});
