import type { Contour, WordIntonation } from '../../../audio/intonation';

export const CHART_HEIGHT = 132;
export const PLOT_HEIGHT = 104;
export const COLUMN_GAP = 3;

/** Keeps the thick stroke inside its column. */
const PLOT_INSET = 9;
const MIN_COLUMN_WIDTH = 44;
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_PADDING = 14;
const WIDTH_PER_MS = 0.14;
/** A flat voice is not magnified to look expressive, and an outlier does not flatten the rest. */
const MIN_SEMITONE_RANGE = 4;
const MAX_SEMITONE_RANGE = 12;

/** Widths follow the exemplar's timing, fit their word, and stretch to fill `availableWidth`. */
export function computeColumnWidths(
  words: WordIntonation[],
  availableWidth: number,
  fontScale: number,
): number[] {
  const widths = words.map(({ text, exemplarRange }) =>
    Math.max(
      MIN_COLUMN_WIDTH,
      text.length * LABEL_CHARACTER_WIDTH * fontScale + LABEL_PADDING,
      (exemplarRange.endMs - exemplarRange.startMs) * WIDTH_PER_MS,
    ),
  );
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  const gapWidth = COLUMN_GAP * (words.length - 1);
  const scale = Math.max(1, (availableWidth - gapWidth) / totalWidth);
  return widths.map(width => width * scale);
}

/** Returns the semitones from the middle of the plot to its top. */
export function computeSemitoneRange(words: WordIntonation[]): number {
  const largest = words
    .flatMap(word => [...word.exemplarSemitones, ...word.takeSemitones])
    .reduce<number>((max, value) => Math.max(max, Math.abs(value ?? 0)), 0);
  return Math.min(MAX_SEMITONE_RANGE, Math.max(MIN_SEMITONE_RANGE, largest));
}

/** Returns an SVG path with one line per voiced run. */
export function createContourPath(
  contour: Contour,
  width: number,
  semitoneRange: number,
): string {
  const stepX = (width - 2 * PLOT_INSET) / Math.max(1, contour.length - 1);
  const middleY = PLOT_HEIGHT / 2;
  return contour
    .map((semitones, index) => {
      if (semitones === null) {
        return '';
      }
      const level = Math.min(1, Math.max(-1, semitones / semitoneRange));
      const x = PLOT_INSET + index * stepX;
      const y = middleY - level * (middleY - PLOT_INSET);
      const isRunStart = index === 0 || contour[index - 1] === null;
      return `${isRunStart ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}
