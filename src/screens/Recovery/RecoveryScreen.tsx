import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useBackupState } from '../../hooks/useBackupState';
import { useServices } from '../../hooks/useServices';
import {
  describeLoadError,
  retryLoading,
  startEmptyLibrary,
} from '../../services/backup/recovery';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScrollPage } from '../../ui/ScrollPage';
import { SectionLabel } from '../../ui/SectionLabel';
import { useDialogs } from '../../ui/useDialogs';
import { BackupList } from '../Backup/BackupList';
import { RestoreFromZipRow } from '../Backup/RestoreFromZipRow';
import { TaskProgress } from '../Backup/TaskProgress';

/** Shown in place of the app while the store cannot be loaded. */
export function RecoveryScreen(): ReactElement {
  const services = useServices();
  const { store, backup } = services;
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const loadError = useStore(store.state, state => state.loadError);
  const isSharing = useBackupState(({ task }) => task?.kind === 'share');
  const { title, message } = describeLoadError(loadError);

  async function confirmEmptyLibrary(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Start an empty library?',
      message:
        'Your old topics and takes stay on this phone, but Sayback will no longer show them. Share the audio files first if you want to hear them again.',
      confirmLabel: 'Start empty',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        startEmptyLibrary(services),
        'Could not start an empty library',
      );
    }
  }

  return (
    <Screen>
      <ScrollPage>
        <Panel style={styles.panel}>
          <Icon glyph={ShieldAlert} color="exemplar" size={28} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </View>
          {isSharing ? (
            <TaskProgress />
          ) : (
            <Button
              label="Try again"
              icon={RotateCw}
              onPress={() => retryLoading(services)}
            />
          )}
        </Panel>
        <SectionLabel title="Restore a backup" />
        <BackupList emptyMessage="There are no automatic backups on this phone." />
        <RestoreFromZipRow />
        <SectionLabel title="If you have no backup" />
        <RowGroup>
          <ListRow
            title="Share the audio files"
            subtitle="Every take and exemplar, in one ZIP"
            icon={Share}
            hasChevron
            onPress={() =>
              runAction(
                backup.shareAudioFiles(),
                'Could not share the audio files',
              )
            }
          />
          <ListRow
            title="Start an empty library"
            icon={FilePlus}
            isDestructive
            onPress={confirmEmptyLibrary}
          />
        </RowGroup>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, marginTop: spacing.md, padding: spacing.page },
  texts: { gap: 6, marginBottom: spacing.xs },
});
