import AudioLines from 'lucide-react-native/icons/audio-lines';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import type { BulkProgress } from '../../services/trim/bulkTrim';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { formatProgress } from './formatProgress';
import { SilencePanel } from './SilencePanel';

const PHASES = {
  measuring: {
    icon: AudioLines,
    title: 'Looking for silence',
    caption: 'found so far',
  },
  trimming: { icon: Scissors, title: 'Trimming', caption: 'removed so far' },
};

interface ProgressPanelProps {
  phase: keyof typeof PHASES;
  progress: BulkProgress;
  onCancel(): void;
}

export function ProgressPanel({
  phase,
  progress,
  onCancel,
}: ProgressPanelProps): ReactElement {
  return (
    <SilencePanel {...PHASES[phase]} silenceMs={progress.silenceMs}>
      <View style={styles.progress}>
        <ProgressBar
          label={PHASES[phase].title}
          fraction={progress.processedCount / Math.max(1, progress.totalCount)}
        />
        <AppText variant="caption" color="secondaryText" isTabular>
          {formatProgress(progress)}
        </AppText>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </SilencePanel>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
