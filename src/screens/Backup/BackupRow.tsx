import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { BackupInfo } from '../../services/backup/keptBackups';
import { formatDateTime } from '../../text/dates';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/useDialogs';
import { useRestoreFlow } from './useRestoreFlow';

/** A tap opens the restore summary, which changes nothing yet. */
export function BackupRow({ info }: { info: BackupInfo }): ReactElement {
  const { backup, devices } = useServices();
  const { showMenu, askConfirmation } = useDialogs();
  const { restoreSource } = useRestoreFlow();
  const runAction = useAction();
  const date = formatDateTime(info.createdAt, devices.timer.getTime());
  const size = prettyBytes(info.sizeBytes);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this backup?',
      message: `This frees ${size}. Anything that only this backup holds is lost for good.`,
      confirmLabel: 'Delete backup',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(backup.deleteBackup(info), 'Could not delete the backup');
    }
  }

  function openMenu(): void {
    showMenu({
      title: date,
      message: size,
      actions: [
        {
          title: 'Restore',
          icon: ArchiveRestore,
          onPress: () => restoreSource(info),
        },
        {
          title: 'Share',
          icon: Share,
          onPress: () =>
            runAction(backup.shareBackup(info), 'Could not share the backup'),
        },
        {
          title: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return (
    <ListRow
      title={date}
      subtitle={info.kind === 'manual' ? 'Before Replace all' : undefined}
      value={size}
      onPress={() => restoreSource(info)}
      trailing={
        <IconButton
          label={`Actions for the backup of ${date}`}
          icon={Ellipsis}
          color="secondaryText"
          onPress={openMenu}
          style={styles.menuButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.md },
});
