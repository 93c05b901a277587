import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useBackupState } from '../../hooks/useBackupState';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { countRecords } from '../../services/backup/format';
import { formatRelativeTime } from '../../text/dates';
import { formatCount } from '../../text/labels';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { TaskProgress } from './TaskProgress';

export function ExportPanel(): ReactElement {
  const { backup, devices } = useServices();
  const runAction = useAction();
  const lastExportAt = useLibrary(({ settings }) => settings.lastExportAt);
  const isEmpty = useLibrary(({ topics }) => topics.length === 0);
  const takeCount = useLibrary(library => countRecords(library).takes);
  const isSharing = useBackupState(({ task }) => task?.kind === 'share');
  const content = takeCount > 0 ? formatCount(takeCount, 'take') : 'topics';
  const now = devices.timer.getTime();
  return (
    <Panel style={styles.panel}>
      <Icon
        glyph={lastExportAt === null ? ShieldAlert : ShieldCheck}
        color={lastExportAt === null ? 'secondaryText' : 'success'}
        size={28}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="navigation">
          {lastExportAt === null
            ? 'Not exported yet'
            : `Last exported ${formatRelativeTime(lastExportAt, now)}`}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {isEmpty
            ? 'Your library is empty, so there is nothing to export. If you have a backup, restore it below.'
            : `Automatic backups stay on this phone. Export a ZIP to keep your ${content} safe if you lose it.`}
        </AppText>
      </View>
      {isSharing ? (
        <TaskProgress />
      ) : (
        <Button
          label="Export ZIP"
          icon={Share}
          disabled={isEmpty}
          onPress={() =>
            runAction(backup.exportBackup(), 'Could not export the backup')
          }
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.page },
  texts: { gap: 6, marginBottom: spacing.xs },
});
