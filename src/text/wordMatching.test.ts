import { findWordRuns } from './wordMatching';

function findRunIndexes(text: string, phrase: string): number[][] {
  return findWordRuns(text.split(' '), phrase.split(' ')).map(run => [
    run.startIndex,
    run.endIndex,
  ]);
}

test.each([
  ['the first word', 'Rather warm today', 'rather', [[0, 1]]],
  ['the last word, despite punctuation', 'rather warm.', 'Warm', [[1, 2]]],
  [
    'each occurrence of a repeated word',
    'no yes no',
    'no',
    [
      [0, 1],
      [2, 3],
    ],
  ],
  [
    'overlapping runs',
    'had had had',
    'had had',
    [
      [0, 2],
      [1, 3],
    ],
  ],
  ['a curly apostrophe', 'so it’s warm', "It's warm", [[1, 3]]],
  ['a contraction and not its homograph', "well we'll go", 'we’ll', [[1, 2]]],
  [
    'the parts of a hyphenated word',
    'a well known fact',
    'well-known',
    [[1, 3]],
  ],
  [
    'a hyphenated word by its parts',
    'a well-known fact',
    'well known',
    [[1, 2]],
  ],
  [
    'a number in all three forms',
    '21 twenty-one twenty one',
    '21',
    [
      [0, 1],
      [1, 2],
      [2, 4],
    ],
  ],
  ['an ordinal', 'the 21st day', 'twenty first', [[1, 2]]],
  ['a run across a dash', 'yes — no', 'yes no', [[0, 3]]],
])('finds %s', (_, text, phrase, expected) => {
  expect(findRunIndexes(text, phrase)).toEqual(expected);
});

test.each([
  ['part of a word', 'twenty-one warmer', 'one'],
  ['a phrase that runs past the last word', 'rather warm', 'warm today'],
  ['an ordinal for a cardinal', '21st', '21'],
  ['a phrase without words', 'rather — warm', '—'],
])('does not match %s', (_, text, phrase) => {
  expect(findRunIndexes(text, phrase)).toEqual([]);
});
