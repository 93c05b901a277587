import type { ProgressBucket } from '../../../services/topicProgress';

const BAR_WIDTH_RATIO = 0.62;
/** Keeps a day with one take visible beside a day with hundreds. */
const MIN_BAR_HEIGHT = 2;

export interface ChartGeometry {
  bars: { x: number; y: number; width: number; height: number }[];
  /** The `points` of the favorites polyline. */
  linePoints: string;
}

/** Returns an even upper bound, so that the middle grid line has a whole label. */
export function getAxisMax(buckets: ProgressBucket[]): number {
  const maxValue = Math.max(
    1,
    ...buckets.flatMap(({ takeCount, favoriteTotal }) => [
      takeCount,
      favoriteTotal,
    ]),
  );
  const step = maxValue > 20 ? 10 : 2;
  return Math.ceil(maxValue / step) * step;
}

/** The origin is the top left corner of the plot. */
export function getChartGeometry(
  buckets: ProgressBucket[],
  plotWidth: number,
  plotHeight: number,
): ChartGeometry {
  const unitHeight = plotHeight / getAxisMax(buckets);
  const bucketWidth = plotWidth / buckets.length;
  const width = bucketWidth * BAR_WIDTH_RATIO;
  const getCenterX = (index: number): number => (index + 0.5) * bucketWidth;
  return {
    bars: buckets.flatMap(({ takeCount }, index) => {
      const height = Math.max(MIN_BAR_HEIGHT, takeCount * unitHeight);
      const x = getCenterX(index) - width / 2;
      return takeCount > 0
        ? [{ x, y: plotHeight - height, width, height }]
        : [];
    }),
    linePoints: buckets
      .map(
        ({ favoriteTotal }, index) =>
          `${getCenterX(index)},${plotHeight - favoriteTotal * unitHeight}`,
      )
      .join(' '),
  };
}
