import weights from '../../src/audio/frameEncoderWeights.json';
import { extractReferenceFeatures } from '../../src/audio/referenceFeatures';
import { createScheduler } from '../../src/audio/scheduler';
import { extractFeatureFrames } from '../../src/audio/speechFeatures';
import {
  addNoise,
  synthesizeSpeech,
} from '../../test/fixtures/syntheticSpeech';
import { accumulateLoss } from './loss';
import { createOptimizer, mapWeights } from './optimizer';

const scheduler = createScheduler();

/** The labels put the pause inside the first word, so the weights get them wrong. */
async function createMislabelledExample() {
  const reference = synthesizeSpeech([{ text: 'sai' }, { text: 'ous' }]);
  const take = synthesizeSpeech([
    { text: 'sai', pauseBeforeMs: 200 },
    { text: 'ous', pauseBeforeMs: 200 },
  ]);
  return {
    reference: (await extractReferenceFeatures(reference, scheduler))!,
    takeFrames: (await extractFeatureFrames(
      addNoise(take.samples, -60),
      scheduler,
    ))!,
    expectedWords: [{ ...take.words[0], endMs: 760 }, take.words[1]],
  };
}

async function computeLoss(currentWeights, example) {
  const gradient = mapWeights(currentWeights, () => 0);
  const loss = await accumulateLoss(
    currentWeights,
    example,
    gradient,
    scheduler,
  );
  return { loss, gradient };
}

test.each(['hiddenLayer', 'outputLayer'])(
  'the gradient of each bias in %s matches a finite difference of the loss',
  async layer => {
    const step = 1e-7;
    const example = await createMislabelledExample();
    const { loss, gradient } = await computeLoss(weights, example);
    const slopes = [];
    for (const [rowIndex, row] of weights[layer].entries()) {
      const changedWeights = mapWeights(weights, weight => weight);
      changedWeights[layer][rowIndex][row.length - 1] += step;
      slopes.push(
        ((await computeLoss(changedWeights, example)).loss - loss) / step,
      );
    }
    expect(slopes.some(slope => Math.abs(slope) > 0.01)).toBe(true);
    expect(slopes).toEqual(
      gradient[layer].map(row => expect.closeTo(row.at(-1), 3)),
    );
  },
);

test('optimizer steps lower the loss of an example', async () => {
  const example = await createMislabelledExample();
  const trainedWeights = mapWeights(weights, weight => weight);
  const applyGradient = createOptimizer(trainedWeights);
  const losses = [];
  for (let step = 0; step < 30; step++) {
    const { loss, gradient } = await computeLoss(trainedWeights, example);
    applyGradient(gradient, 0.01);
    losses.push(loss);
  }
  expect(losses.at(-1)).toBeLessThan(losses[0] / 2);
});
