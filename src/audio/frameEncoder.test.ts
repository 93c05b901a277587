import {
  addNoise,
  padWithSilence,
  synthesizeSpeech,
} from '../../test/fixtures/syntheticSpeech';
import { computeDotProduct } from './arrays';
import { CONTEXT_OFFSETS, encodeFrames } from './frameEncoder';
import weights from './frameEncoderWeights.json';
import { SPECTRUM_FRAME_MS } from './melSpectrogram';
import { createScheduler } from './scheduler';
import { extractFeatureFrames, FEATURE_COUNT } from './speechFeatures';

/** Returns the middle frame of each sound of "saiu", and of the pause before it. */
async function encodeSounds(pitchHz) {
  const scheduler = createScheduler();
  const { samples } = synthesizeSpeech([
    { text: 'saiu', durationMs: 800, pitchHz: [pitchHz, pitchHz] },
  ]);
  const features = await extractFeatureFrames(
    addNoise(padWithSilence(samples, 200, 200), -60),
    scheduler,
  );
  const frames = await encodeFrames(weights, features!, scheduler);
  const [pause, s, a, i, u] = [100, 300, 500, 700, 900].map(
    timeMs => frames[timeMs / SPECTRUM_FRAME_MS],
  );
  return { pause, s, a, i, u };
}

test('the weights have one column for each input and one for the bias', () => {
  expect(weights.hiddenLayer[0]).toHaveLength(
    CONTEXT_OFFSETS.length * FEATURE_COUNT + 1,
  );
  expect(weights.outputLayer[0]).toHaveLength(weights.hiddenLayer.length + 1);
});

test('a vowel is nearest to the same vowel an octave higher', async () => {
  const low = await encodeSounds(110);
  const high = await encodeSounds(220);
  const getSimilarity = frame =>
    computeDotProduct(low.a.embedding, frame.embedding);
  expect(getSimilarity(high.a)).toBeGreaterThan(
    Math.max(...[high.pause, high.s, high.i, high.u].map(getSimilarity)),
  );
});

test('speechScore is higher for a vowel than for background noise', async () => {
  const { a, pause } = await encodeSounds(140);
  expect(a.speechScore).toBeGreaterThan(pause.speechScore);
});
