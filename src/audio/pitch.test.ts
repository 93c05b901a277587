import fc from 'fast-check';
import { createSilence } from '../../test/fixtures/audio';
import {
  addNoise,
  applyGain,
  createNoise,
  padWithSilence,
  synthesizeVowel,
} from '../../test/fixtures/syntheticSpeech';
import { concatenateArrays } from './arrays';
import { trackPitch } from './pitch';

/** The largest relative error, leaving out the three frames at each end. */
function measureMaxError(
  pitchHz: Float32Array,
  [startHz, endHz]: [number, number],
): number {
  const errors = pitchHz.map((hz, frame) =>
    Math.abs(hz / (startHz + ((endHz - startHz) * frame) / pitchHz.length) - 1),
  );
  return Math.max(...errors.subarray(3, -3));
}

test('tracks any vowel from 70 to 500 Hz at any gain within 3%', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...'aeiou'),
      fc.integer({ min: 70, max: 500 }),
      fc.integer({ min: -40, max: 6 }),
      async (vowel, hz, gainDb) => {
        const samples = applyGain(
          synthesizeVowel(vowel, 300, [hz, hz]),
          gainDb,
        );
        expect(
          measureMaxError(await trackPitch(samples), [hz, hz]),
        ).toBeLessThan(0.03);
      },
    ),
    { seed: 1 },
  );
});

test('follows a glide over an octave in noise', async () => {
  const samples = addNoise(synthesizeVowel('a', 600, [110, 220]), -35);
  expect(measureMaxError(await trackPitch(samples), [110, 220])).toBeLessThan(
    0.03,
  );
});

test('places frame i at i × 10 ms', async () => {
  const pitchHz = await trackPitch(
    padWithSilence(synthesizeVowel('a', 300, [150, 150]), 500, 200),
  );
  expect(pitchHz).toHaveLength(100);
  expect(Math.abs(pitchHz.findIndex(hz => hz > 0) - 50)).toBeLessThanOrEqual(1);
  expect(
    Math.abs(pitchHz.findLastIndex(hz => hz > 0) - 80),
  ).toBeLessThanOrEqual(1);
});

test('tracks quiet speech after a loud click', async () => {
  const vowel = applyGain(synthesizeVowel('a', 1000, [150, 150]), -30);
  const pitchHz = await trackPitch(
    concatenateArrays([createNoise(10, -6), createSilence(490), vowel]),
  );
  expect(measureMaxError(pitchHz.subarray(50), [150, 150])).toBeLessThan(0.03);
});

test('tracks the frames after a NaN sample', async () => {
  const samples = synthesizeVowel('a', 500, [150, 150]).fill(NaN, 100, 101);
  expect(measureMaxError(await trackPitch(samples), [150, 150])).toBeLessThan(
    0.03,
  );
});

test.each([
  ['no samples', createSilence(0)],
  ['digital silence', createSilence(500)],
  ['white noise', createNoise(2000, -20)],
])('finds no voiced frame in %s', async (_name, samples) => {
  expect((await trackPitch(samples)).filter(hz => hz !== 0)).toHaveLength(0);
});
