import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polyline, Rect } from 'react-native-svg';
import { useColors } from '../../../design/theme';
import { spacing } from '../../../design/tokens';
import { formatDayIndex } from '../../../services/calendarDays';
import type { TopicProgress } from '../../../services/topicProgress';
import { formatCount } from '../../../text/labels';
import { AppText } from '../../../ui/AppText';
import { getAxisMax, getChartGeometry } from './chartGeometry';

const PLOT_HEIGHT = 116;
/** Half the line height of an axis label, which centers the outer labels on their grid lines. */
const PLOT_INSET = 8;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_INSET;
const GRID_FRACTIONS = [1, 0.5, 0];
const MAX_BAR_RADIUS = 4;

export function ProgressChart({
  progress: { buckets, firstDayIndex, todayIndex },
}: {
  progress: TopicProgress;
}): ReactElement {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const axisMax = getAxisMax(buckets);
  const { bars, linePoints } = getChartGeometry(
    buckets,
    plotWidth,
    PLOT_HEIGHT,
  );
  const startText = formatDayIndex(firstDayIndex, todayIndex);
  const takeCount = buckets.reduce((sum, bucket) => sum + bucket.takeCount, 0);
  const { favoriteTotal } = buckets[buckets.length - 1];

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(
        takeCount,
        'take',
      )} since ${startText}, and ${formatCount(
        favoriteTotal,
        'favorite',
      )} so far`}
      style={styles.chart}
    >
      <View style={styles.valueAxis}>
        {GRID_FRACTIONS.map(fraction => (
          <AppText
            key={fraction}
            variant="small"
            color="secondaryText"
            maxFontSizeMultiplier={1}
          >
            {axisMax * fraction}
          </AppText>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          <G transform={`translate(0 ${PLOT_INSET})`}>
            {GRID_FRACTIONS.map(fraction => (
              <Line
                key={fraction}
                x2={plotWidth}
                y1={fraction * PLOT_HEIGHT}
                y2={fraction * PLOT_HEIGHT}
                stroke={colors.border}
              />
            ))}
            {bars.map((bar, index) => (
              <Rect
                key={index}
                {...bar}
                rx={Math.min(MAX_BAR_RADIUS, bar.width / 2)}
                fill={colors.tags.blue}
              />
            ))}
            <Polyline
              points={linePoints}
              fill="none"
              stroke={colors.tags.yellow}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        </Svg>
        {takeCount === 0 && (
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            style={styles.emptyNote}
          >
            No takes since {startText}
          </AppText>
        )}
        <View style={styles.timeAxis}>
          <AppText variant="small" color="secondaryText">
            {startText}
          </AppText>
          <AppText variant="small" color="secondaryText">
            Today
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.md },
  valueAxis: {
    height: CHART_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1 },
  emptyNote: { position: 'absolute', top: PLOT_HEIGHT / 4, left: 0, right: 0 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
