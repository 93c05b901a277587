import type { RecognitionResult } from '../../types/speechDevices';
import {
  appendRecognition,
  mergeResults,
  type Recognition,
} from './mergeResults';

const WORD_MS = 300;

/** Speech at 500–1400 ms, 4000–4900 ms and 8000–8900 ms. */
const THREE_UTTERANCES = {
  durationMs: 10000,
  pauses: [
    { startMs: 0, endMs: 500 },
    { startMs: 1400, endMs: 4000 },
    { startMs: 4900, endMs: 8000 },
    { startMs: 8900, endMs: 10000 },
  ],
};

/** Speech at 500–1400 ms. */
const ONE_UTTERANCE = {
  durationMs: 3000,
  pauses: [
    { startMs: 0, endMs: 500 },
    { startMs: 1400, endMs: 3000 },
  ],
};

function createIosResult(text: string, startMs: number): RecognitionResult {
  const segments = text.split(' ').map((word, index) => ({
    text: word,
    startMs: startMs + index * WORD_MS,
    durationMs: WORD_MS,
    confidence: 0.8,
  }));
  return { text, segments, isComplete: true };
}

function createAndroidResult(text: string, startMs: number): RecognitionResult {
  const result = createIosResult(text, startMs);
  const segments = result.segments.map(segment => ({
    ...segment,
    durationMs: null,
    confidence: null,
  }));
  return { ...result, segments };
}

function createZeroTimeResult(text: string): RecognitionResult {
  const segments = text
    .split(' ')
    .map(word => ({ text: word, startMs: 0, durationMs: 0, confidence: 0 }));
  return { text, segments, isComplete: true };
}

function createPartialResult(text: string): RecognitionResult {
  return { ...createZeroTimeResult(text), isComplete: false };
}

function createTextResult(text: string): RecognitionResult {
  return { text, segments: [], isComplete: true };
}

function joinResults(...results: RecognitionResult[]): RecognitionResult {
  return {
    text: results.map(({ text }) => text).join(' '),
    segments: results.flatMap(({ segments }) => segments),
    isComplete: true,
  };
}

function formatStarts(recognition: Recognition): string {
  return recognition.kind === 'timed'
    ? recognition.words
        .map(({ text, startMs }) => `${text}@${startMs}`)
        .join(' ')
    : `untimed: ${recognition.text}`;
}

describe('iOS', () => {
  const FIRST = createIosResult('it is warm', 500);
  const SECOND = createIosResult('open the door', 4000);
  const FIRST_STARTS = 'it@500 is@800 warm@1100';
  const BOTH_STARTS = `${FIRST_STARTS} open@4000 the@4300 door@4600`;
  const TWICE_STARTS = `${FIRST_STARTS} it@4000 is@4300 warm@4600`;

  test.each([
    [
      'ignores partial results',
      [createPartialResult('eat'), FIRST],
      FIRST_STARTS,
    ],
    [
      'keeps the utterance before a reset',
      [FIRST, createPartialResult('open'), SECOND],
      BOTH_STARTS,
    ],
    [
      'drops a final result that repeats the last utterance',
      [FIRST, SECOND, SECOND],
      BOTH_STARTS,
    ],
    [
      'drops the repeated part of a cumulative result',
      [
        FIRST,
        createPartialResult('it is warm open'),
        joinResults(FIRST, SECOND),
      ],
      BOTH_STARTS,
    ],
    [
      'drops a cumulative final result after a reset',
      [FIRST, createPartialResult('open'), SECOND, joinResults(FIRST, SECOND)],
      BOTH_STARTS,
    ],
    [
      'prefers the later revision',
      [createIosResult('it is worm', 480), FIRST],
      FIRST_STARTS,
    ],
    [
      'ignores an empty final result',
      [FIRST, createTextResult('')],
      FIRST_STARTS,
    ],
    [
      'ignores a repeat with zero times',
      [FIRST, createZeroTimeResult('It is warm.')],
      FIRST_STARTS,
    ],
    [
      'keeps a sentence that is said twice',
      [FIRST, createIosResult('it is warm', 4000)],
      TWICE_STARTS,
    ],
    [
      'moves restarted times to the next speech',
      [FIRST, createIosResult('open the door', 100)],
      BOTH_STARTS,
    ],
    [
      'keeps a sentence said twice when times restart',
      [FIRST, createPartialResult('it'), FIRST],
      TWICE_STARTS,
    ],
    [
      'drops the repeat of an utterance whose times restarted',
      [
        FIRST,
        createIosResult('open the door', 0),
        createIosResult('open the door', 0),
      ],
      BOTH_STARTS,
    ],
    [
      'drops a cumulative final result after restarted times',
      [FIRST, createIosResult('open the door', 0), joinResults(FIRST, SECOND)],
      BOTH_STARTS,
    ],
    [
      'follows times that restart twice',
      [
        FIRST,
        createIosResult('open the door', 0),
        createIosResult('thank you', 0),
      ],
      `${BOTH_STARTS} thank@8000 you@8300`,
    ],
  ])('%s', (_, results, expected) => {
    expect(formatStarts(mergeResults(results, THREE_UTTERANCES))).toBe(
      expected,
    );
  });

  test('replaces an utterance with a different one when no speech follows it', () => {
    const results = [createIosResult('eat his worm', 500), FIRST];
    expect(formatStarts(mergeResults(results, ONE_UTTERANCE))).toBe(
      FIRST_STARTS,
    );
  });

  test('splits a multi-word segment and drops punctuation', () => {
    const segments = [
      { text: 'New York,', startMs: 500, durationMs: 700, confidence: 0.5 },
      { text: '?', startMs: 1200, durationMs: 0, confidence: 0 },
    ];
    expect(
      mergeResults(
        [{ text: 'New York,?', segments, isComplete: true }],
        ONE_UTTERANCE,
      ),
    ).toEqual({
      kind: 'timed',
      words: [
        { text: 'New', startMs: 500, endMs: 800, confidence: 0.5 },
        { text: 'York', startMs: 800, endMs: 1200, confidence: 0.5 },
      ],
    });
  });

  test('clamps a word to the end of the chunk', () => {
    expect(
      mergeResults([createIosResult('warm', 2900)], ONE_UTTERANCE),
    ).toMatchObject({
      words: [{ startMs: 2900, endMs: 3000 }],
    });
  });
});

describe('Android 14', () => {
  test('ends a word at the earlier of the next start and the next silence', () => {
    const results = [
      createAndroidResult('so warm', 500),
      createAndroidResult('yes', 4000),
    ];
    expect(mergeResults(results, THREE_UTTERANCES)).toEqual({
      kind: 'timed',
      words: [
        { text: 'so', startMs: 500, endMs: 800, confidence: null },
        { text: 'warm', startMs: 800, endMs: 1400, confidence: null },
        { text: 'yes', startMs: 4000, endMs: 4900, confidence: null },
      ],
    });
  });

  test('does not end a word in the silence before it when its start is early', () => {
    expect(
      mergeResults([createAndroidResult('warm', 420)], ONE_UTTERANCE),
    ).toMatchObject({
      words: [{ startMs: 420, endMs: 1400 }],
    });
  });

  test('keeps a word that is said twice and drops one that is reported twice', () => {
    const results = [500, 4000, 4000].map(startMs =>
      createAndroidResult('warm', startMs),
    );
    expect(formatStarts(mergeResults(results, THREE_UTTERANCES))).toBe(
      'warm@500 warm@4000',
    );
  });
});

describe('results without times', () => {
  test.each([
    [
      'joins the segments of Android 13',
      [createTextResult('it is warm'), createTextResult('open it')],
      'it is warm open it',
    ],
    [
      'treats all-zero times as none',
      [createZeroTimeResult('it is warm')],
      'it is warm',
    ],
    [
      'keeps a sentence that the audio has twice',
      [createTextResult('go on'), createTextResult('go on')],
      'go on go on',
    ],
    [
      'drops the repeated part of a cumulative result',
      [createTextResult('go on'), createTextResult('go on now')],
      'go on now',
    ],
    [
      'takes the last partial result when none is complete',
      [
        createPartialResult('eat'),
        createPartialResult('it is warm'),
        createTextResult(''),
      ],
      'it is warm',
    ],
    [
      'takes the last partial result before each reset',
      ['it', 'it is warm', 'open', 'open it'].map(createPartialResult),
      'it is warm open it',
    ],
    [
      'keeps all text when only some of it has times',
      [createIosResult('it is warm', 500), createTextResult('open it')],
      'it is warm open it',
    ],
  ])('%s', (_, results, text) => {
    expect(mergeResults(results, THREE_UTTERANCES)).toEqual({
      kind: 'untimed',
      text,
    });
  });

  test('drops a repeated result when the audio has one utterance', () => {
    const results = [createTextResult('go on'), createTextResult('go on')];
    expect(mergeResults(results, ONE_UTTERANCE)).toEqual({
      kind: 'untimed',
      text: 'go on',
    });
  });

  test('keeps the words of timed chunks beside an untimed one', () => {
    const timed = mergeResults(
      [createIosResult('it is warm', 500)],
      ONE_UTTERANCE,
    );
    expect(
      appendRecognition(timed, { kind: 'untimed', text: 'open it' }, 3000),
    ).toEqual({
      kind: 'untimed',
      text: 'it is warm open it',
    });
  });
});
