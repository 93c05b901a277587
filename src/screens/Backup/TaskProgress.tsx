import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useBackupState } from '../../hooks/useBackupState';
import { useServices } from '../../hooks/useServices';
import { isCancellable, type BackupPhase } from '../../services/backup/task';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Spinner } from '../../ui/Spinner';

const PHASE_LABELS: Record<BackupPhase, string> = {
  waiting: 'Getting ready…',
  reading: 'Checking the backup…',
  collecting: 'Backing up your library…',
  archiving: 'Packing your audio…',
  copying: 'Copying the backup…',
  extracting: 'Unpacking the audio…',
  saving: 'Saving…',
  cancelling: 'Cancelling…',
};

/** The step and the Cancel button of the running export or restore. */
export function TaskProgress(): ReactElement {
  const { backup } = useServices();
  const task = useBackupState(state => state.task);
  const label = PHASE_LABELS[task?.phase ?? 'waiting'];
  const fraction = task?.fraction ?? null;
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Spinner />
        <AppText
          variant="caption"
          accessibilityLiveRegion="polite"
          style={styles.label}
        >
          {label}
        </AppText>
        {fraction !== null && (
          <AppText variant="caption" color="secondaryText" isTabular>
            {Math.round(fraction * 100)}%
          </AppText>
        )}
      </View>
      <View style={styles.bar}>
        {fraction !== null && <ProgressBar label={label} fraction={fraction} />}
      </View>
      <Button
        label="Cancel"
        variant="secondary"
        disabled={!task || !isCancellable(task)}
        onPress={backup.cancelTask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: { minHeight: spacing.md },
});
