import { shuffler } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import {
  listReferences,
  loadCorpus,
  type Corpus,
} from '../benchmark/speech/corpus';
import {
  CONTEXT_OFFSETS,
  type EncoderWeights,
  type Layer,
} from '../src/audio/frameEncoder';
import { createScheduler } from '../src/audio/scheduler';
import { FEATURE_COUNT } from '../src/audio/speechFeatures';
import { createExample } from './training/examples';
import { accumulateLoss } from './training/loss';
import { createOptimizer, mapWeights } from './training/optimizer';

// Trains the frame encoder on a labelled corpus. All randomness comes from one fixed seed.

const OUTPUT_PATH = 'src/audio/frameEncoderWeights.json';

/** The time to encode a frame is proportional to this. More units did not improve the boundaries. */
const HIDDEN_UNIT_COUNT = 64;
const EMBEDDING_LENGTH = 10;

const EPOCH_COUNT = 24;
const BATCH_SIZE = 8;

/** It falls linearly to 0 over the epochs. */
const INITIAL_LEARNING_RATE = 0.01;

/** Keeps the file small. */
const WEIGHT_DECIMAL_COUNT = 3;

const random = randomLcg(1);

function createLayer(inputCount: number, outputCount: number): Layer {
  const drawWeight = randomNormal.source(random)(
    0,
    0.5 / Math.sqrt(inputCount),
  );
  return Array.from({ length: outputCount }, () =>
    Array.from({ length: inputCount + 1 }, drawWeight),
  );
}

async function trainWeights(corpus: Corpus): Promise<EncoderWeights> {
  const weights = {
    hiddenLayer: createLayer(
      CONTEXT_OFFSETS.length * FEATURE_COUNT,
      HIDDEN_UNIT_COUNT,
    ),
    outputLayer: createLayer(HIDDEN_UNIT_COUNT, 1 + EMBEDDING_LENGTH),
  };
  const applyGradient = createOptimizer(weights);
  const scheduler = createScheduler();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const utterances = shuffler(random)([...corpus.utterances]);
    let loss = 0;
    for (let start = 0; start < utterances.length; start += BATCH_SIZE) {
      const gradient = mapWeights(weights, () => 0);
      for (const utterance of utterances.slice(start, start + BATCH_SIZE)) {
        const references = listReferences(corpus, utterance);
        const example = await createExample(
          utterance,
          references,
          random,
          scheduler,
        );
        if (example) {
          loss += await accumulateLoss(weights, example, gradient, scheduler);
        }
      }
      const progress = (epoch + start / utterances.length) / EPOCH_COUNT;
      applyGradient(gradient, INITIAL_LEARNING_RATE * (1 - progress));
    }
    console.log(
      `Epoch ${epoch + 1}: mean loss ${(loss / utterances.length).toFixed(2)}`,
    );
  }
  return weights;
}

function saveWeights(weights: EncoderWeights): void {
  const rounded = mapWeights(weights, weight =>
    Number(weight.toFixed(WEIGHT_DECIMAL_COUNT)),
  );
  writeFileSync(OUTPUT_PATH, JSON.stringify(rounded));
  execFileSync('npx', ['prettier', '--write', OUTPUT_PATH]);
}

const [corpusDirectory] = process.argv.slice(2);
if (corpusDirectory) {
  trainWeights(loadCorpus(corpusDirectory)).then(saveWeights);
} else {
  console.error('Usage: npm run train:encoder -- DIRECTORY');
  process.exitCode = 2;
}
