export const BAR_WIDTH = 3;
/** The distance between the centers of two bars. */
const BAR_PITCH = 5.5;

export function countBars(width: number): number {
  return Math.floor((width - BAR_WIDTH) / BAR_PITCH) + 1;
}

/** Returns an SVG path of one vertical line per amplitude (0 to 1), to be stroked with round caps. */
export function createBarPath(amplitudes: number[], height: number): string {
  'worklet';
  return amplitudes
    .map((amplitude, index) => {
      const length = Math.max(0.1, amplitude * (height - BAR_WIDTH));
      const x = BAR_WIDTH / 2 + index * BAR_PITCH;
      return `M${x} ${(height - length) / 2}v${length}`;
    })
    .join('');
}

/** Returns `barCount` amplitudes, each the largest of the source values that it covers. */
export function resampleAmplitudes(
  amplitudes: number[],
  barCount: number,
): number[] {
  const ratio = amplitudes.length / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor(index * ratio);
    const endIndex = Math.max(startIndex + 1, Math.floor((index + 1) * ratio));
    return Math.max(0, ...amplitudes.slice(startIndex, endIndex));
  });
}
