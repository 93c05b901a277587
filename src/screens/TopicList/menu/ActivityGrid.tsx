import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../design/theme';
import { spacing } from '../../../design/tokens';
import { formatCount } from '../../../text/labels';

const ROW_COUNT = 7;

/** Shows one column per 7 days and ends with today. Shades are relative to the busiest day. */
export function ActivityGrid({
  dailyTakeCounts,
}: {
  dailyTakeCounts: number[];
}): ReactElement {
  const { activity } = useColors();
  const maxCount = Math.max(activity.length - 1, ...dailyTakeCounts);
  const cellStyles = activity.map(backgroundColor => [
    styles.cell,
    { backgroundColor },
  ]);
  const weeks = Array.from(
    { length: dailyTakeCounts.length / ROW_COUNT },
    (_, index) =>
      dailyTakeCounts.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT),
  );
  const activeDayCount = dailyTakeCounts.filter(count => count > 0).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`You practiced on ${formatCount(
        activeDayCount,
        'day',
      )} in the last ${weeks.length} weeks`}
      style={styles.grid}
    >
      {weeks.map((counts, weekIndex) => (
        <View key={weekIndex} style={styles.column}>
          {counts.map((count, dayIndex) => (
            <View
              key={dayIndex}
              style={
                cellStyles[
                  Math.ceil((count / maxCount) * (activity.length - 1))
                ]
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  cell: { aspectRatio: 1, borderRadius: 4 },
});
