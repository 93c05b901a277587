/** Filters consecutive blocks of one signal in place. */
export type BlockFilter = (block: Float32Array) => void;

/** A second-order Butterworth filter: 12 dB per octave beyond cutoffHz. */
export function createFilter(
  type: 'lowPass' | 'highPass',
  cutoffHz: number,
  sampleRate: number,
): BlockFilter {
  const tangent = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * tangent + tangent ** 2);
  const b0 = type === 'lowPass' ? tangent ** 2 * scale : scale;
  const b1 = type === 'lowPass' ? 2 * b0 : -2 * b0;
  const a1 = 2 * (tangent ** 2 - 1) * scale;
  const a2 = (1 - Math.SQRT2 * tangent + tangent ** 2) * scale;
  let state1 = 0;
  let state2 = 0;
  return block => {
    for (let index = 0; index < block.length; index++) {
      const input = block[index];
      const output = b0 * input + state1;
      // `|| 0` lets the filter recover from a sample that is not finite.
      state1 = b1 * input - a1 * output + state2 || 0;
      state2 = b0 * input - a2 * output;
      block[index] = output;
    }
  };
}
