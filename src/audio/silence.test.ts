import fc from 'fast-check';
import { createSilence } from '../../test/fixtures/audio';
import {
  addNoise,
  applyGain,
  createNoise,
  padWithSilence,
  synthesizeSpeech,
  synthesizeVowel,
} from '../../test/fixtures/syntheticSpeech';
import { concatenateArrays } from './arrays';
import { findSpeechRange, findSpeechRangeInChunks } from './silence';

const THRESHOLD_DB = -45;
const SPEECH_MS = 1080;
const speech = synthesizeSpeech([
  { text: 'sai' },
  { text: 'ou' },
  { text: 'eas' },
]).samples;

/** Matches a time within two level frames. */
function matchTime(expectedMs: number): number {
  return expect.closeTo(expectedMs, -Math.log10(2 * 21));
}

describe('findSpeechRange', () => {
  test('drops 1.9 s of 2 s of leading digital silence', () => {
    expect(
      findSpeechRange(padWithSilence(speech, 2000, 0), THRESHOLD_DB),
    ).toEqual({ startMs: 1900, endMs: 2000 + SPEECH_MS });
  });

  test.each([
    ['speech', speech],
    ['quiet speech', applyGain(speech, -30)],
    ['a steady vowel', synthesizeVowel('a', SPEECH_MS, [120, 120])],
  ])('keeps all of a file that is %s throughout', (_name, samples) => {
    expect(findSpeechRange(samples, THRESHOLD_DB)).toEqual({
      startMs: 0,
      endMs: SPEECH_MS,
    });
  });

  test('trims a silence of 300 ms and keeps a shorter one', () => {
    expect(
      findSpeechRange(padWithSilence(speech, 300, 290), THRESHOLD_DB),
    ).toEqual({ startMs: 200, endMs: 590 + SPEECH_MS });
  });

  test('keeps speech that is below thresholdDb', () => {
    const samples = addNoise(
      applyGain(padWithSilence(speech, 1000, 1000), -30),
      -85,
    );
    expect(findSpeechRange(samples, THRESHOLD_DB)).toEqual({
      startMs: matchTime(900),
      endMs: matchTime(1100 + SPEECH_MS),
    });
  });

  test('drops faint clicks that follow the speech', () => {
    const click = padWithSilence(createNoise(10, -48), 140, 0);
    const samples = concatenateArrays([
      speech,
      ...Array(6).fill(click),
      createSilence(1000),
    ]);
    expect(findSpeechRange(samples, THRESHOLD_DB)).toEqual({
      startMs: 0,
      endMs: matchTime(100 + SPEECH_MS),
    });
  });

  test('keeps noise that is above thresholdDb', () => {
    const samples = addNoise(padWithSilence(speech, 1000, 1000), -42);
    expect(findSpeechRange(samples, THRESHOLD_DB)).toEqual({
      startMs: 0,
      endMs: 2000 + SPEECH_MS,
    });
  });

  test('keeps a pause between words', () => {
    const samples = concatenateArrays([speech, createSilence(2000), speech]);
    expect(findSpeechRange(samples, THRESHOLD_DB)).toEqual({
      startMs: 0,
      endMs: 2000 + 2 * SPEECH_MS,
    });
  });

  test.each([
    ['no samples', createSilence(0)],
    ['digital silence', createSilence(1000)],
    ['quiet steady noise', createNoise(1000, -60)],
  ])('returns null for %s', (_name, samples) => {
    expect(findSpeechRange(samples, THRESHOLD_DB)).toBeNull();
  });

  test('contains the speech at any gain, padding and threshold', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -40, max: 6 }),
        fc.nat(1500),
        fc.nat(1500),
        fc.integer({ min: -70, max: -10 }),
        (gainDb, leadingMs, trailingMs, thresholdDb) => {
          const samples = applyGain(
            padWithSilence(speech, leadingMs, trailingMs),
            gainDb,
          );
          const range = findSpeechRange(samples, thresholdDb);
          expect(range?.startMs).toBeLessThanOrEqual(leadingMs);
          expect(range?.endMs).toBeGreaterThanOrEqual(leadingMs + SPEECH_MS);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('findSpeechRangeInChunks', () => {
  test('equals findSpeechRange for any chunk length', async () => {
    const samples = addNoise(padWithSilence(speech, 700, 900), -70);
    function* listChunks(chunkLength: number) {
      for (let start = 0; start < samples.length; start += chunkLength) {
        yield Promise.resolve(samples.subarray(start, start + chunkLength));
      }
    }
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 100, max: 50000 }), async length => {
        expect(
          await findSpeechRangeInChunks(listChunks(length), THRESHOLD_DB),
        ).toEqual(findSpeechRange(samples, THRESHOLD_DB));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('returns null for no chunks', async () => {
    expect(await findSpeechRangeInChunks([], THRESHOLD_DB)).toBeNull();
  });
});
