import fc from 'fast-check';
import { compareIntonation, type PitchedSpeech } from './intonation';

/** One word that spans runs of [Hz, frame count]. */
function createSpeech(...runs: [number, number][]): PitchedSpeech {
  const pitchHz = Float32Array.from(
    runs.flatMap(([hz, frameCount]) => Array<number>(frameCount).fill(hz)),
  );
  return {
    pitchHz,
    words: [{ text: 'warm', startMs: 0, endMs: pitchHz.length * 10 }],
  };
}

function getContour(speech: PitchedSpeech) {
  return compareIntonation(speech, speech)[0].takeSemitones;
}

test('gives both speakers one point per 20 ms of the exemplar word', () => {
  expect(
    compareIntonation(createSpeech([100, 20]), createSpeech([220, 55])),
  ).toEqual([
    {
      text: 'warm',
      exemplarRange: { startMs: 0, endMs: 200 },
      takeRange: { startMs: 0, endMs: 550 },
      exemplarSemitones: Array(10).fill(0),
      takeSemitones: Array(10).fill(0),
    },
  ]);
});

test('measures semitones from the median, with null where unvoiced', () => {
  const contour = getContour(createSpeech([100, 20], [0, 10], [150, 10]));
  expect([contour[0], contour[12], contour[19]]).toEqual([
    0,
    null,
    expect.closeTo(7.02),
  ]);
});

test.each([50, 200])('removes an octave error at %d Hz', errorHz => {
  const contour = getContour(createSpeech([100, 20], [errorHz, 6], [100, 20]));
  expect(new Set(contour)).toEqual(new Set([0, null]));
});

test('returns only null for a speaker with no voiced frame', () => {
  expect(new Set(getContour(createSpeech([0, 20])))).toEqual(new Set([null]));
});

test('returns no isolated or non-finite point for any track', () => {
  const run = fc.tuple(
    fc.oneof(fc.constant(0), fc.integer({ min: 60, max: 600 })),
    fc.integer({ min: 1, max: 12 }),
  );
  fc.assert(
    fc.property(fc.array(run), runs => {
      const contour = getContour(createSpeech(...runs));
      const invalidPoints = contour.filter(
        (point, index) =>
          point !== null &&
          !(
            Number.isFinite(point) &&
            Number.isFinite(contour[index - 1] ?? contour[index + 1])
          ),
      );
      expect(invalidPoints).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('throws when the word counts differ', () => {
  const speech = createSpeech([100, 20]);
  expect(() => compareIntonation(speech, { ...speech, words: [] })).toThrow(
    'take.words.length (0) must equal exemplar.words.length (1)',
  );
});
