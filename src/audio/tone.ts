/** Returns a sine tone under a raised-sine envelope, which starts and ends without a click. */
export function createTone(
  frequencyHz: number,
  durationMs: number,
  sampleRate: number,
): Float32Array {
  const length = Math.round((durationMs / 1000) * sampleRate);
  return Float32Array.from(
    { length },
    (_, index) =>
      Math.sin((Math.PI * index) / length) ** 2 *
      Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}
