import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TagChip } from '../../../components/TagChip';
import { spacing } from '../../../design/tokens';
import { useServices } from '../../../hooks/useServices';
import {
  getTopicProgress,
  type ProgressRange,
} from '../../../services/topicProgress';
import type { TopicData } from '../../../types/library';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ProgressChart } from './ProgressChart';
import { ThenAndNow } from './ThenAndNow';

const RANGE_OPTIONS = [
  { value: 'twoWeeks', label: '2 weeks' },
  { value: 'threeMonths', label: '3 months' },
  { value: 'all', label: 'All' },
] as const;

const PERIOD_NAMES: Record<number, string> = { 1: 'day', 7: 'week' };

export function ProgressPanel({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { timer } = useServices().devices;
  const [range, setRange] = useState<ProgressRange>('twoWeeks');
  const { recordings } = topicData;
  const progress = useMemo(
    () => getTopicProgress(recordings, range, timer.getTime()),
    [recordings, range, timer],
  );

  if (recordings.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          title="No progress yet"
          message="Record a take, and your practice shows here day by day."
        />
      </Card>
    );
  }
  const { bucketDayCount } = progress;
  const periodName = PERIOD_NAMES[bucketDayCount] ?? `${bucketDayCount} days`;
  return (
    <View style={styles.panel}>
      <Card style={styles.card}>
        <SegmentedControl
          label="Range"
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
        <ProgressChart progress={progress} />
        <View aria-hidden style={styles.legend}>
          <TagChip tag={{ name: `Takes per ${periodName}`, color: 'blue' }} />
          <TagChip tag={{ name: 'Favorites so far', color: 'yellow' }} />
        </View>
      </Card>
      <ThenAndNow topicData={topicData} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  card: { gap: spacing.md, padding: spacing.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
