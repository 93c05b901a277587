import { computeDotProduct } from './arrays';
import type { Scheduler } from './scheduler';
import type { FeatureFrame } from './speechFeatures';

// A two-layer neural network that maps the same sound from different speakers
// to nearby vectors. scripts/training produces its weights.

/** The frames that the encoder sees, relative to the one it encodes: 40 ms each way shows how the spectrum moves. */
export const CONTEXT_OFFSETS = [-2, 0, 2];

/** One row for each output of a layer. A row has a weight for each input, and then the bias. */
export type Layer = number[][];

export interface EncoderWeights {
  hiddenLayer: Layer;
  /** The first output is the logit of speechScore, and the others are the embedding. */
  outputLayer: Layer;
}

export interface SpeechFrame {
  /** A unit vector, so that a dot product is the similarity of two sounds. */
  embedding: number[];
  /** From 0 to 1, and higher in a word than in silence, breath or noise. It is not a calibrated probability. */
  speechScore: number;
  loudness: number;
}

/** The values of each layer for one frame. input and hidden end in a 1, which multiplies the bias. */
export interface Activations {
  input: number[];
  hidden: number[];
  output: number[];
}

export async function encodeFrames(
  weights: EncoderWeights,
  frames: FeatureFrame[],
  scheduler: Scheduler,
): Promise<SpeechFrame[]> {
  const speechFrames: SpeechFrame[] = [];
  await scheduler.forEachIndex(frames.length, index => {
    const [logit, ...vector] = computeActivations(
      weights,
      frames,
      index,
    ).output;
    const norm = Math.hypot(...vector);
    speechFrames.push({
      embedding: vector.map(value => value / norm),
      speechScore: 1 / (1 + Math.exp(-logit)),
      loudness: frames[index].loudness,
    });
  });
  return speechFrames;
}

export function computeActivations(
  { hiddenLayer, outputLayer }: EncoderWeights,
  frames: FeatureFrame[],
  index: number,
): Activations {
  const input: number[] = [];
  for (const offset of CONTEXT_OFFSETS) {
    input.push(...(frames[index + offset] ?? frames[index]).features);
  }
  input.push(1);
  const hidden = hiddenLayer.map(row =>
    Math.max(0, computeDotProduct(row, input)),
  );
  hidden.push(1);
  const output = outputLayer.map(row => computeDotProduct(row, hidden));
  return { input, hidden, output };
}
