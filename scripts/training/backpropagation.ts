import { computeDotProduct } from '../../src/audio/arrays';
import {
  computeActivations,
  type EncoderWeights,
} from '../../src/audio/frameEncoder';
import type { FeatureFrame } from '../../src/audio/speechFeatures';

/** The derivative of the loss with respect to the outputs of one frame. */
export interface FrameGradient {
  embedding: number[];
  speechScore: number;
}

/** Adds the derivative of the loss with respect to `weights` to `gradient`. */
export function backpropagate(
  weights: EncoderWeights,
  frames: FeatureFrame[],
  frameGradients: FrameGradient[],
  gradient: EncoderWeights,
): void {
  frameGradients.forEach((frameGradient, index) => {
    const { input, hidden, output } = computeActivations(
      weights,
      frames,
      index,
    );
    const hiddenGradient = hidden.map(() => 0);
    getOutputGradient(output, frameGradient).forEach((derivative, row) => {
      addScaled(gradient.outputLayer[row], hidden, derivative);
      addScaled(hiddenGradient, weights.outputLayer[row], derivative);
    });
    gradient.hiddenLayer.forEach((rowGradient, row) => {
      if (hidden[row] > 0) {
        addScaled(rowGradient, input, hiddenGradient[row]);
      }
    });
  });
}

/** Differentiates the sigmoid and the normalization of encodeFrames. */
function getOutputGradient(
  [logit, ...vector]: number[],
  { embedding, speechScore }: FrameGradient,
): number[] {
  const sigmoidSlope = 1 / (2 + 2 * Math.cosh(logit));
  const norm = Math.hypot(...vector);
  const projection = computeDotProduct(embedding, vector) / norm ** 2;
  return [
    speechScore * sigmoidSlope,
    ...vector.map(
      (value, index) => (embedding[index] - projection * value) / norm,
    ),
  ];
}

export function addScaled(
  target: number[],
  values: number[],
  factor: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index] += factor * values[index];
  }
}
