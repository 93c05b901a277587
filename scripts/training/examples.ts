import { randomInt, randomUniform } from 'd3-random';
import {
  padWithBackground,
  shiftWords,
  type Reading,
} from '../../benchmark/speech/corpus';
import { extractReferenceFeatures } from '../../src/audio/referenceFeatures';
import { convertMsToSamples } from '../../src/audio/sampleTime';
import type { Scheduler } from '../../src/audio/scheduler';
import { extractFeatureFrames } from '../../src/audio/speechFeatures';
import { addNoise, padWithSilence } from '../../test/fixtures/syntheticSpeech';
import type { Example } from './loss';

/** An exemplar may be a person, and estimated timings also align synthesized speech. */
const SWAP_PROBABILITY = 0.15;

/** Focus compares clips of a few words, whose statistics differ from a sentence's. */
const CLIP_PROBABILITY = 0.25;
const MAX_CLIP_WORD_COUNT = 3;
const CLIP_MARGIN_MS = 100;

/** An untrimmed take has silence around it, and some microphones start with digital silence. */
const BACKGROUND_PADDING_PROBABILITY = 0.2;
const DIGITAL_PADDING_PROBABILITY = 0.15;
const MAX_PADDING_MS = 1500;

/** White noise, with levels in dBFS from a quiet room to a noisy one. */
const NOISE_PROBABILITY = 0.4;
const MIN_NOISE_DB = -70;
const MAX_NOISE_DB = -38;

/** Pairs an utterance with one of its references, under random conditions. Returns null when a side has no speech. */
export async function createExample(
  utterance: Reading,
  references: Reading[],
  random: () => number,
  scheduler: Scheduler,
): Promise<Example | null> {
  const drawInteger = (count: number): number =>
    randomInt.source(random)(count)();
  let reference = references[drawInteger(references.length)];
  let take = utterance;
  if (random() < SWAP_PROBABILITY) {
    [reference, take] = [take, reference];
  }
  const drawPaddingMs = (): number => drawInteger(MAX_PADDING_MS);
  if (random() < CLIP_PROBABILITY) {
    const start = drawInteger(take.words.length);
    const end = start + 1 + drawInteger(MAX_CLIP_WORD_COUNT);
    reference = cutWords(reference, start, end, CLIP_MARGIN_MS);
    take = padWithZeros(cutWords(take, start, end, 0), drawPaddingMs());
  } else if (random() < BACKGROUND_PADDING_PROBABILITY) {
    take = padWithBackground(take, drawPaddingMs(), drawPaddingMs());
  }
  if (random() < NOISE_PROBABILITY) {
    const noiseDb = randomUniform.source(random)(MIN_NOISE_DB, MAX_NOISE_DB)();
    const seed = 1 + drawInteger(2 ** 30);
    take = { ...take, samples: addNoise(take.samples, noiseDb, seed) };
  }
  if (random() < DIGITAL_PADDING_PROBABILITY) {
    take = padWithZeros(take, drawPaddingMs());
  }
  const referenceFeatures = await extractReferenceFeatures(
    reference,
    scheduler,
  );
  const takeFrames = await extractFeatureFrames(take.samples, scheduler);
  return (
    referenceFeatures &&
    takeFrames && {
      reference: referenceFeatures,
      takeFrames,
      expectedWords: take.words,
    }
  );
}

/** Returns the words from `start` up to, but excluding, `end`, with marginMs of audio on each side. */
function cutWords(
  reading: Reading,
  start: number,
  end: number,
  marginMs: number,
): Reading {
  const words = reading.words.slice(start, end);
  const startMs = Math.max(0, words[0].startMs - marginMs);
  const endMs = words[words.length - 1].endMs + marginMs;
  return {
    ...reading,
    samples: reading.samples.subarray(
      convertMsToSamples(startMs),
      convertMsToSamples(endMs),
    ),
    words: shiftWords(words, -startMs),
  };
}

function padWithZeros(reading: Reading, paddingMs: number): Reading {
  return {
    ...reading,
    samples: padWithSilence(reading.samples, paddingMs, paddingMs),
    words: shiftWords(reading.words, paddingMs),
  };
}
