/** The number of bars in a stored waveform. */
export const PEAK_COUNT = 48;
const RADIX = 36;

/** Encodes amplitudes as one base-36 digit each, relative to the largest. */
export function encodePeaks(amplitudes: number[]): string {
  const scale = (RADIX - 1) / (Math.max(...amplitudes) || 1);
  return amplitudes
    .map(amplitude => Math.round(amplitude * scale).toString(RADIX))
    .join('');
}

/** Returns amplitudes from 0 to 1. */
export function decodePeaks(peaks: string): number[] {
  return Array.from(peaks, digit => parseInt(digit, RADIX) / (RADIX - 1));
}
