import { createTimedWords } from '../../test/fixtures/timedWords';
import { findSentenceRanges, splitSentences } from './sentences';

describe('splitSentences', () => {
  test.each([
    ['terminators', ['It is warm.', 'Is it?!', 'Yes']],
    ['lowercase text', ['it is warm.', 'go out.']],
    ['titles', ['Mr. Lee met Dr. Day.', 'They talked.']],
    ['initials', ['J. R. R. Tolkien wrote it.', 'So did I.', 'Good.']],
    [
      'initialisms',
      [
        'The U.S. Army left at 5 p.m. today.',
        'I live in the U.S.',
        'It is big.',
      ],
    ],
    ['decimals', ['It rose 3.5 points.', 'See No. 4 now.']],
    ['ellipses', ['Well... maybe… I think . . . so...', 'Next one.']],
    [
      'closing quotes',
      ['“Stop!” she said.', 'He said, "Go."', '(We went.)', 'Done.'],
    ],
    ['list numbers', ['1. Breathe.', '2. Speak.']],
  ])('handles %s', (_, sentences) => {
    expect(splitSentences(sentences.join(' '))).toEqual(sentences);
  });

  test('ends a sentence at a blank line and not at a hard wrap', () => {
    expect(
      splitSentences('A title\r\n \r\nIt is\r\nRather warm.\nYes.'),
    ).toEqual(['A title', 'It is Rather warm.', 'Yes.']);
  });

  test('returns no sentence for text without words', () => {
    expect(splitSentences(' \n\n* * *\n\n')).toEqual([]);
  });
});

describe('findSentenceRanges', () => {
  const SENTENCES = [
    'The train left at noon.',
    'The weather was warm.',
    'She opened the window.',
  ];

  function findWordIndexes(speech: string, sentences = SENTENCES) {
    return findSentenceRanges(sentences, createTimedWords(speech)).map(
      range => range && [range.startMs / 100, range.endMs / 100],
    );
  }

  test.each([
    [
      'finds each sentence',
      'the train left at noon the weather was warm she opened the window',
      [
        [0, 5],
        [5, 9],
        [9, 13],
      ],
    ],
    [
      'tolerates misheard, missing and extra words',
      'the train left moon a weather um was warm okay she opened the widow',
      [
        [0, 4],
        [4, 9],
        [10, 14],
      ],
    ],
    [
      'returns null for the sentences that a take lacks',
      'the weather was warm',
      [null, [0, 4], null],
    ],
    [
      'includes misheard edge words of a lone sentence',
      'a weather was on',
      [null, [0, 4], null],
    ],
    [
      'returns null for a skipped sentence',
      'the train left at noon she opened the window',
      [[0, 5], null, [5, 9]],
    ],
    [
      'prefers the complete attempt to a false start',
      'the train left the train left at noon',
      [[3, 8], null, null],
    ],
    [
      'takes the first of two complete attempts',
      'the weather was warm the weather was warm',
      [null, [0, 4], null],
    ],
    [
      'returns null for unrelated speech',
      'buy the milk today',
      [null, null, null],
    ],
  ])('%s', (_, speech, expected) => {
    expect(findWordIndexes(speech)).toEqual(expected);
  });

  test('gives identical sentences their own occurrences', () => {
    expect(
      findWordIndexes('yes we can it is hard yes we can', [
        'Yes we can.',
        'It is hard.',
        'Yes we can.',
      ]),
    ).toEqual([
      [0, 3],
      [3, 6],
      [6, 9],
    ]);
  });
});
