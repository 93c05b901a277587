import fc from 'fast-check';
import { createTimedWords } from '../../test/fixtures/timedWords';
import { alignToIntendedText } from './intendedWords';

const PASSAGE =
  'The train left at noon. We watched the fields go by. The weather was rather warm. She opened the window and the wind came in.';

/** Writes a misheard chip as `intended<heard>`. */
function formatChips(speech: string, intendedText: string): string {
  return alignToIntendedText(createTimedWords(speech), intendedText)
    .map(({ text, heardText }) =>
      heardText === null ? text : `${text}<${heardText}>`,
    )
    .join(' ');
}

describe('a short text', () => {
  test.each([
    ['takes the intended spelling', "it's Rather warm", 'It’s rather warm'],
    ['marks a misheard word', "it's lather warm", 'It’s rather<lather> warm'],
    [
      'marks a misheard first word',
      'eats rather warm',
      'It’s<eats> rather warm',
    ],
    ['marks a misheard last word', "it's rather one", 'It’s rather warm<one>'],
    [
      'marks similar words when few match',
      'eats lather warm',
      'It’s<eats> rather<lather> warm',
    ],
    [
      'joins two words heard for one',
      "it's rat her warm",
      'It’s rather<rat her> warm',
    ],
    [
      'keeps extra words',
      "um it's rather very warm okay",
      'um It’s rather very warm okay',
    ],
    [
      'keeps a filler beside a misheard word',
      "it's um lather warm",
      'It’s um rather<lather> warm',
    ],
    ['gives an omitted word no chip', "it's warm", 'It’s warm'],
    [
      'aligns each repetition',
      "it's lather warm it's rather worm",
      'It’s rather<lather> warm It’s rather warm<worm>',
    ],
    [
      'aligns a false start',
      "it's rather it's rather warm",
      'It’s rather It’s rather warm',
    ],
    ['leaves unrelated speech as recognized', 'buy some milk', 'buy some milk'],
    [
      'ignores one word in common',
      "it's time for lunch",
      "it's time for lunch",
    ],
  ])('%s', (_, speech, expected) => {
    expect(formatChips(speech, 'It’s rather warm.')).toBe(expected);
  });
});

describe('a one-word text', () => {
  test.each([
    ['marks any one other word as misheard', 'cup', 'Rather<cup>'],
    ['marks two similar words as misheard', 'rat her', 'Rather<rat her>'],
    [
      'aligns mixed repetitions',
      'lather rather lather rather',
      'Rather<lather> Rather Rather<lather> Rather',
    ],
    [
      'aligns repetitions that are all misheard',
      'lather lather',
      'Rather<lather> Rather<lather>',
    ],
    [
      'leaves an unrelated sentence as recognized',
      'buy some milk',
      'buy some milk',
    ],
  ])('%s', (_, speech, expected) => {
    expect(formatChips(speech, 'Rather')).toBe(expected);
  });
});

describe('a passage', () => {
  test.each([
    [
      'aligns a take of one sentence',
      'the leather was rather worm',
      'The weather<leather> was rather warm<worm>',
    ],
    [
      'keeps fillers around one sentence',
      'okay we watched the fields go by done',
      'okay We watched the fields go by done',
    ],
    [
      'aligns a sentence said twice',
      'we watched the fields go by we washed the fields go by',
      'We watched the fields go by We watched<washed> the fields go by',
    ],
    [
      'aligns sentences out of order',
      'the weather was lather warm the train left at moon',
      'The weather was rather<lather> warm The train left at noon<moon>',
    ],
    [
      'skips an omitted sentence',
      'the train left at noon the weather was rather warm',
      'The train left at noon The weather was rather warm',
    ],
    [
      'leaves unrelated speech as recognized',
      'the cat sat on the mat and the dog was in the yard',
      'the cat sat on the mat and the dog was in the yard',
    ],
  ])('%s', (_, speech, expected) => {
    expect(formatChips(speech, PASSAGE)).toBe(expected);
  });

  test('finds the text inside a 9,000-word transcript and changes nothing else', () => {
    const filler = 'so the plan was that we go in at the end '.repeat(409);
    expect(
      formatChips(
        `${filler}she opened the widow and the wind came in ${filler}bye`,
        PASSAGE,
      ),
    ).toBe(
      `${filler}She opened the window<widow> and the wind came in ${filler}bye`,
    );
  });
});

test.each([
  ['I am 21 today', 'I am twenty-one today'],
  ['I am twenty one today', 'I am 21 today'],
  ['I am 21 today', 'I am twenty one today'],
  ['room 105 please', 'room one hundred and five please'],
  ['send an email now', 'send an e-mail now'],
])('treats %j as a match for %j', (speech, text) => {
  expect(formatChips(speech, text)).toBe(text);
});

test('marks a different number as misheard', () => {
  expect(formatChips('I am 22 today', 'I am twenty-one today')).toBe(
    'I am twenty-one<22> today',
  );
});

test('spans the time of two words heard for one', () => {
  const chips = alignToIntendedText(
    createTimedWords("don't four get it"),
    "Don't forget it",
  );
  expect(chips[1]).toEqual({
    text: 'forget',
    heardText: 'four get',
    startMs: 100,
    endMs: 300,
  });
});

test('divides the time of one word heard for two', () => {
  const chips = alignToIntendedText(
    createTimedWords('it is nowhere today'),
    'It is no hair today',
  );
  expect(chips.slice(2, 4)).toEqual([
    { text: 'no', heardText: 'nowhere', startMs: 200, endMs: 233 },
    { text: 'hair', heardText: 'nowhere', startMs: 233, endMs: 300 },
  ]);
});

test('returns no chips for no speech', () => {
  expect(alignToIntendedText([], 'Rather')).toEqual([]);
});

test('covers the speech with consecutive chips, whatever the words', () => {
  const text = fc
    .array(
      fc.constantFrom(
        'a',
        'the',
        'rather',
        'lather',
        '21',
        'twenty',
        'one',
        'twenty-one',
        '—',
      ),
      { minLength: 1, maxLength: 25, size: 'max' },
    )
    .map(words => words.join(' '));
  fc.assert(
    fc.property(text, text, (speech, intendedText) => {
      const words = createTimedWords(speech);
      const chips = alignToIntendedText(words, intendedText);
      expect([...chips.map(chip => chip.startMs), words.length * 100]).toEqual([
        0,
        ...chips.map(chip => chip.endMs),
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
