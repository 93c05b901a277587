import type { LayoutRectangle } from 'react-native';
import type { TimeRange } from '../../../types/audio';

export interface WordRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export function createRangeBetween(
  firstIndex: number,
  secondIndex: number,
): WordRange {
  return {
    startIndex: Math.min(firstIndex, secondIndex),
    endIndex: Math.max(firstIndex, secondIndex) + 1,
  };
}

export function isInRange(range: WordRange | null, index: number): boolean {
  return range !== null && index >= range.startIndex && index < range.endIndex;
}

/** A tap outside extends the range to that word. A tap inside ends the range before it, which may empty it. */
export function adjustRange(range: WordRange, index: number): WordRange | null {
  const { startIndex, endIndex } = range;
  if (!isInRange(range, index)) {
    return {
      startIndex: Math.min(startIndex, index),
      endIndex: Math.max(endIndex, index + 1),
    };
  }
  if (index > startIndex) {
    return { startIndex, endIndex: index };
  }
  return endIndex - startIndex > 1
    ? { startIndex: startIndex + 1, endIndex }
    : null;
}

/** Returns -1 between words and when nothing plays. */
export function findCurrentWordIndex(
  ranges: TimeRange[],
  playheadMs: number | null,
): number {
  return playheadMs === null
    ? -1
    : ranges.findIndex(
        ({ startMs, endMs }) => playheadMs >= startMs && playheadMs < endMs,
      );
}

/** Returns -1 when the point is on no chip. */
export function findChipIndex(
  layouts: (LayoutRectangle | undefined)[],
  pointX: number,
  pointY: number,
): number {
  return layouts.findIndex(
    layout =>
      layout &&
      pointX >= layout.x &&
      pointX <= layout.x + layout.width &&
      pointY >= layout.y &&
      pointY <= layout.y + layout.height,
  );
}
