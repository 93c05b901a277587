import {
  applyGain,
  padWithSilence,
  synthesizeSpeech,
  type SyntheticWord,
} from '../../test/fixtures/syntheticSpeech';
import { alignWords } from './alignment';
import { compareIntonation } from './intonation';
import { findObservation } from './observation';
import { trackPitch } from './pitch';

const TEXTS = ['sai', 'ous', 'isu', 'eao'];
const RISE: Partial<SyntheticWord> = { pitchHz: [120, 190] };
const FALL: Partial<SyntheticWord> = { pitchHz: [170, 105] };

/** Synthesizes the sentence, with `change` applied to the word at wordIndex or to every word. */
function synthesizeSentence(
  change: Partial<SyntheticWord> = {},
  wordIndex?: number,
) {
  return synthesizeSpeech(
    TEXTS.map((text, index) =>
      (wordIndex ?? index) === index ? { text, ...change } : { text },
    ),
  );
}

async function runComparison(
  exemplar: ReturnType<typeof synthesizeSpeech>,
  take: { samples: Float32Array },
) {
  const samples = padWithSilence(take.samples, 400, 400);
  const alignment = await alignWords(exemplar, samples);
  return findObservation(
    compareIntonation(
      { pitchHz: await trackPitch(exemplar.samples), words: exemplar.words },
      { pitchHz: await trackPitch(samples), words: alignment?.words ?? [] },
    ),
  );
}

test.each([0, -20, 6])('returns null for a copy at %d dB', async gainDb => {
  const exemplar = synthesizeSentence(FALL, 3);
  expect(
    await runComparison(exemplar, {
      samples: applyGain(exemplar.samples, gainDb),
    }),
  ).toBeNull();
});

test.each([
  ['rise', FALL, RISE],
  ['fall', RISE, FALL],
])(
  'reports a %s against the opposite movement',
  async (takeDirection, exemplarChange, takeChange) => {
    expect(
      await runComparison(
        synthesizeSentence(exemplarChange, 3),
        synthesizeSentence(takeChange, 3),
      ),
    ).toEqual({ kind: 'pitch_direction', wordIndex: 3, takeDirection });
  },
);

test.each([
  [
    'an extra pause',
    { pauseBeforeMs: 700 },
    2,
    { kind: 'extra_pause', wordIndex: 2 },
  ],
  [
    'a longer word',
    { durationMs: 1000 },
    1,
    { kind: 'longer_word', wordIndex: 1 },
  ],
  [
    'a slower pace',
    { durationMs: 780 },
    undefined,
    { kind: 'pace', direction: 'slower' },
  ],
  [
    'a faster pace',
    { durationMs: 210 },
    undefined,
    { kind: 'pace', direction: 'faster' },
  ],
])('reports %s', async (_name, change, wordIndex, expected) => {
  expect(
    await runComparison(
      synthesizeSentence(),
      synthesizeSentence(change, wordIndex),
    ),
  ).toEqual(expected);
});

test.each<[string, Partial<SyntheticWord>, number | undefined]>([
  ['a higher voice', { pitchHz: [230, 230] }, undefined],
  ['a rise against a level pitch', RISE, 3],
  ['a brief pause', { pauseBeforeMs: 150 }, 2],
  ['a slightly slower pace', { durationMs: 450 }, undefined],
])('returns null for %s', async (_name, change, wordIndex) => {
  expect(
    await runComparison(
      synthesizeSentence(),
      synthesizeSentence(change, wordIndex),
    ),
  ).toBeNull();
});

test('does not report a pause where the exemplar also pauses', async () => {
  expect(
    await runComparison(
      synthesizeSentence({ pauseBeforeMs: 300 }, 2),
      synthesizeSentence({ pauseBeforeMs: 800 }, 2),
    ),
  ).toBeNull();
});

test('does not report a word that is longer only by unvoiced audio', () => {
  const words = [0, 1000, 2000].map(startMs => ({
    text: 'it',
    exemplarRange: { startMs, endMs: startMs + 200 },
    takeRange: { startMs, endMs: startMs + (startMs === 2000 ? 800 : 200) },
    exemplarSemitones: Array(8).fill(0),
    takeSemitones: Array(8)
      .fill(0)
      .fill(null, startMs === 2000 ? 2 : 8),
  }));
  expect(findObservation(words)).toBeNull();
});

test('does not report opposite pitch for one melody with different fragments at its ends', () => {
  const melody = Array(9).fill(0);
  const range = { startMs: 0, endMs: 300 };
  const word = {
    text: 'off',
    exemplarRange: range,
    takeRange: range,
    exemplarSemitones: [null, null, ...melody, 8, 8],
    takeSemitones: [8, 8, ...melody, null, null],
  };
  expect(findObservation([word])).toBeNull();
});

test('returns null for no words', () => {
  expect(findObservation([])).toBeNull();
});
