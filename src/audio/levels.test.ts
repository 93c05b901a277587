import fc from 'fast-check';
import { createSilence } from '../../test/fixtures/audio';
import { createNoise } from '../../test/fixtures/syntheticSpeech';
import { concatenateArrays } from './arrays';
import { createFilter } from './filters';
import { createLevelMeter, measureFrameLevels, MIN_LEVEL_DB } from './levels';

describe('measureFrameLevels', () => {
  test('returns the RMS level of each frame, including a partial last frame', () => {
    const samples = new Float32Array(200).fill(1).fill(0.1, 160);
    expect([...measureFrameLevels(samples)]).toEqual([0, expect.closeTo(-20)]);
  });

  test('returns a finite level for digital silence', () => {
    expect([...measureFrameLevels(createSilence(10))]).toEqual([MIN_LEVEL_DB]);
  });
});

describe('createLevelMeter', () => {
  const samples = createNoise(200, -30);
  const createMeter = () =>
    createLevelMeter([createFilter('highPass', 200, 16000)]);

  test('returns the same levels wherever the stream is split', () => {
    const expectedLevelsDb = createMeter().pushSamples(samples);
    fc.assert(
      fc.property(fc.nat(samples.length), splitIndex => {
        const meter = createMeter();
        const levelsDb = concatenateArrays([
          meter.pushSamples(samples.subarray(0, splitIndex)),
          meter.pushSamples(samples.subarray(splitIndex)),
        ]);
        expect(levelsDb).toEqual(expectedLevelsDb);
      }),
      { seed: 1 },
    );
  });

  test('leaves the input buffer unmodified', () => {
    const buffer = samples.slice();
    createMeter().pushSamples(buffer);
    expect(buffer).toEqual(samples);
  });

  test('recovers from a NaN sample', () => {
    const levelsDb = createMeter().pushSamples(samples.slice().fill(NaN, 5, 6));
    expect(levelsDb[1]).toBeGreaterThan(-35);
  });
});
