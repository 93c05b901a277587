export function concatenateArrays(arrays: Float32Array[]): Float32Array {
  const result = new Float32Array(
    arrays.reduce((length, array) => length + array.length, 0),
  );
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

/** Returns the nearest-rank percentile (0 to 100) of values, or NaN for none. */
export function getPercentile(
  values: ArrayLike<number>,
  percentile: number,
): number {
  const sorted = new Float32Array(values).sort();
  return sorted[Math.round(((sorted.length - 1) * percentile) / 100)] ?? NaN;
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeDotProduct(first: number[], second: number[]): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}
