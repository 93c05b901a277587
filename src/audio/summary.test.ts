import {
  concatenateSamples,
  createSilence,
  createSpeechSamples,
} from '../../test/fixtures/audio';
import { decodePeaks, PEAK_COUNT } from './peaks';
import {
  findSpeechStartMs,
  measureMeterLevel,
  splitIntoPeakWindows,
  summarizeWindows,
} from './summary';

const SPEECH = createSpeechSamples(1000);

function summarizeSamples(...parts: Float32Array[]) {
  const { peaks, loudnessDb } = summarizeWindows(
    splitIntoPeakWindows(concatenateSamples(...parts)),
  );
  return { peaks: decodePeaks(peaks), loudnessDb };
}

test('measures the loudness of the speech, whatever silence surrounds it', () => {
  expect(summarizeSamples(createSilence(5000), SPEECH).loudnessDb).toBe(-20);
});

test('draws bars only where there is sound, the tallest at full height', () => {
  const { peaks } = summarizeSamples(createSilence(1000), SPEECH);
  expect(peaks.findIndex(peak => peak > 0)).toBe(PEAK_COUNT / 2);
  expect(Math.max(...peaks)).toBe(1);
});

test.each([1, 16000])(
  'summarizes %i silent samples with finite numbers',
  length => {
    expect(summarizeSamples(new Float32Array(length))).toEqual({
      peaks: Array(PEAK_COUNT).fill(0),
      loudnessDb: -120,
    });
  },
);

test.each([60, 250, 1000])(
  'finds the first word after %i ms of silence',
  silenceMs => {
    expect(
      findSpeechStartMs(
        concatenateSamples(
          createSilence(silenceMs),
          SPEECH,
          createSilence(400),
        ),
      ),
    ).toBe(silenceMs);
  },
);

test('moves the meter from 0 in silence to 1 at full scale', () => {
  expect(measureMeterLevel(createSilence(50))).toBe(0);
  expect(measureMeterLevel(createSilence(50).fill(1))).toBe(1);
});
