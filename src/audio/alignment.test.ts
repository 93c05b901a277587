import fc from 'fast-check';
import { createSilence } from '../../test/fixtures/audio';
import {
  addNoise,
  applyGain,
  createNoise,
  padWithSilence,
  synthesizeSpeech,
  type SyntheticWord,
} from '../../test/fixtures/syntheticSpeech';
import type { TimedWord } from '../types/audio';
import { alignWords, type WordAlignment } from './alignment';
import { convertSamplesToMs } from './sampleTime';

const TEXTS = ['sai', 'ous', 'ea', 'isu', 'aso'];
const SCRIPT: SyntheticWord[] = TEXTS.map(text => ({ text }));
const reference = synthesizeSpeech(SCRIPT);

function expectWords(
  alignment: WordAlignment | null,
  expectedWords: TimedWord[],
): void {
  const words = alignment?.words ?? [];
  expect(words.map(({ text }) => text)).toEqual(
    expectedWords.map(({ text }) => text),
  );
  const errorsMs = words.flatMap(({ startMs, endMs }, index) => [
    Math.abs(startMs - expectedWords[index].startMs),
    Math.abs(endMs - expectedWords[index].endMs),
  ]);
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(60);
}

test('finds the words at any pace, pitch, gain and pause length', async () => {
  const deliveries = fc.array(
    fc.record({
      durationMs: fc.integer({ min: 260, max: 600 }),
      pauseBeforeMs: fc.constantFrom(0, 200, 900),
    }),
    { minLength: TEXTS.length, maxLength: TEXTS.length },
  );
  await fc.assert(
    fc.asyncProperty(
      deliveries,
      fc.integer({ min: 100, max: 240 }),
      fc.integer({ min: -25, max: 6 }),
      async (delivery, hz, gainDb) => {
        const take = synthesizeSpeech(
          TEXTS.map((text, index) => ({
            text,
            pitchHz: [hz, hz],
            ...delivery[index],
          })),
        );
        const samples = applyGain(
          addNoise(padWithSilence(take.samples, 0, 500), -65),
          gainDb,
        );
        const alignment = await alignWords(reference, samples);
        expectWords(alignment, take.words);
        expect(alignment?.matchQuality).toBe('aligned');
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('finds a one-word clip in an attempt with seconds of silence around it', async () => {
  const clip = synthesizeSpeech([{ text: 'sai', durationMs: 500 }]);
  const attempt = synthesizeSpeech([
    { text: 'sai', durationMs: 650, pitchHz: [200, 180], pauseBeforeMs: 3000 },
  ]);
  const alignment = await alignWords(
    clip,
    addNoise(padWithSilence(attempt.samples, 0, 4000), -60),
  );
  expectWords(alignment, attempt.words);
  expect(alignment?.matchQuality).toBe('aligned');
});

test('ignores reference audio outside the given words', async () => {
  const take = synthesizeSpeech(SCRIPT.slice(2));
  const excerpt = { ...reference, words: reference.words.slice(2) };
  expectWords(
    await alignWords(excerpt, padWithSilence(take.samples, 0, 500)),
    take.words,
  );
});

test('excludes from the words a sound that the reference timings exclude', async () => {
  const { samples, words } = synthesizeSpeech([
    ...SCRIPT.slice(0, 2),
    { text: 'a', durationMs: 400 },
    ...SCRIPT.slice(2),
  ]);
  const timedWords = words.filter(({ text }) => text !== 'a');
  expectWords(
    await alignWords({ samples, words: timedWords }, samples),
    timedWords,
  );
});

test('excludes from the last word speech that follows the reference timings', async () => {
  const { samples, words } = synthesizeSpeech([
    ...SCRIPT,
    { text: 'oiaeu', durationMs: 1000 },
  ]);
  const timedWords = words.slice(0, -1);
  expectWords(
    await alignWords({ samples, words: timedWords }, samples),
    timedWords,
  );
});

test('reports a take at over twice the pace of the reference as aligned', async () => {
  const slow = synthesizeSpeech(TEXTS.map(text => ({ text, durationMs: 840 })));
  const alignment = await alignWords(
    slow,
    padWithSilence(reference.samples, 300, 300),
  );
  expect(alignment?.matchQuality).toBe('aligned');
});

test('stays aligned through a passage that is several times longer than the band', async () => {
  const texts = fc
    .sample(
      fc.shuffledSubarray([...'aeious'], { minLength: 3, maxLength: 3 }),
      { seed: 1, numRuns: 120 },
    )
    .map(letters => letters.join(''));
  const passage = synthesizeSpeech(
    texts.map(text => ({ text, pauseBeforeMs: 60 })),
  );
  const take = synthesizeSpeech(
    texts.map((text, index) => ({
      text,
      durationMs: index < 60 ? 480 : 300,
      pauseBeforeMs: index === 40 ? 10000 : 100,
    })),
  );
  expectWords(await alignWords(passage, take.samples), take.words);
});

test('reports a mismatch for other words', async () => {
  const other = synthesizeSpeech(
    ['uo', 'i', 'ssa', 'o'].map(text => ({ text })),
  );
  const alignment = await alignWords(
    reference,
    padWithSilence(other.samples, 300, 300),
  );
  expect(alignment?.matchQuality).toBe('mismatch');
});

test('reports a mismatch for a recording that is too short to hold the words', async () => {
  const { samples } = synthesizeSpeech([{ text: 'sai' }]);
  const alignment = await alignWords(reference, samples);
  expect(alignment?.matchQuality).toBe('mismatch');
  expect(alignment?.words).toHaveLength(TEXTS.length);
});

test.each([
  ['no samples', createSilence(0)],
  ['digital silence', createSilence(2000)],
  ['steady noise', createNoise(2000, -40)],
  ['NaN samples', createSilence(2000).fill(NaN)],
])('returns null for a recording of %s', async (_name, samples) => {
  expect(await alignWords(reference, samples)).toBeNull();
});

test.each([
  ['no words', { words: [] }],
  ['no samples', { samples: createSilence(0) }],
  ['silent samples', { samples: createSilence(2000) }],
  ['a NaN time', { words: [{ text: 'sai', startMs: NaN, endMs: 100 }] }],
])('returns null for a reference with %s', async (_name, override) => {
  expect(
    await alignWords({ ...reference, ...override }, reference.samples),
  ).toBeNull();
});

test('tolerates samples that are not finite', async () => {
  const samples = reference.samples.slice();
  samples.set([NaN, Infinity, -1e30], 9000);
  expectWords(await alignWords(reference, samples), reference.words);
});

test('returns null or ordered words inside the recording for any word timings', async () => {
  const timeMs = fc.integer({ min: -500, max: 2500 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({ text: fc.string(), startMs: timeMs, endMs: timeMs }),
      ),
      fc.nat(reference.samples.length),
      async (words, start) => {
        const samples = reference.samples.subarray(start);
        const alignment = await alignWords({ ...reference, words }, samples);
        fc.pre(alignment !== null);
        const timesMs = [
          0,
          ...alignment.words.flatMap(({ startMs, endMs }) => [startMs, endMs]),
          convertSamplesToMs(samples.length),
        ];
        expect(alignment.words.map(({ text }) => text)).toEqual(
          words.map(({ text }) => text),
        );
        expect(timesMs.every(Number.isFinite)).toBe(true);
        expect(timesMs).toEqual(
          [...timesMs].sort((first, second) => first - second),
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
