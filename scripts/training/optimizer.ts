import type { EncoderWeights } from '../../src/audio/frameEncoder';

// The constants of Adam (Kingma and Ba, 2015).
const MEAN_DECAY = 0.9;
const SQUARE_DECAY = 0.999;
const EPSILON = 1e-8;

/** Keeps the weights small, which helps on unfamiliar voices. */
const WEIGHT_DECAY = 0.02;

export function mapWeights(
  { hiddenLayer, outputLayer }: EncoderWeights,
  mapWeight: (weight: number) => number,
): EncoderWeights {
  return {
    hiddenLayer: hiddenLayer.map(row => row.map(mapWeight)),
    outputLayer: outputLayer.map(row => row.map(mapWeight)),
  };
}

/** Returns a function that moves `weights` in place by one AdamW step. */
export function createOptimizer(
  weights: EncoderWeights,
): (gradient: EncoderWeights, learningRate: number) => void {
  const means = listRows(mapWeights(weights, () => 0));
  const squares = listRows(mapWeights(weights, () => 0));
  let stepCount = 0;
  return (gradient, learningRate) => {
    stepCount++;
    const meanScale = 1 - MEAN_DECAY ** stepCount;
    const squareScale = 1 - SQUARE_DECAY ** stepCount;
    const gradientRows = listRows(gradient);
    listRows(weights).forEach((row, rowIndex) => {
      const mean = means[rowIndex];
      const square = squares[rowIndex];
      gradientRows[rowIndex].forEach((derivative, index) => {
        mean[index] += (1 - MEAN_DECAY) * (derivative - mean[index]);
        square[index] += (1 - SQUARE_DECAY) * (derivative ** 2 - square[index]);
        const deviation = Math.sqrt(square[index] / squareScale) + EPSILON;
        const step = mean[index] / meanScale / deviation;
        row[index] -= learningRate * (step + WEIGHT_DECAY * row[index]);
      });
    });
  };
}

function listRows({ hiddenLayer, outputLayer }: EncoderWeights): number[][] {
  return [...hiddenLayer, ...outputLayer];
}
