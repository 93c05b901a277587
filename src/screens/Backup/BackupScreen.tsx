import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useBackupState } from '../../hooks/useBackupState';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollPage } from '../../ui/ScrollPage';
import { SectionLabel } from '../../ui/SectionLabel';
import { AutomaticBackupCard } from './AutomaticBackupCard';
import { BackupList } from './BackupList';
import { ExportPanel } from './ExportPanel';
import { RestoreFromZipRow } from './RestoreFromZipRow';

export function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactElement {
  const { backup } = useServices();
  const warning = useBackupState(state => state.warning);
  const isBackingUp = useBackupState(state => state.isAutomaticBackupRunning);
  const isAutomatic = useLibrary(
    ({ settings }) => settings.autoBackup !== 'off',
  );
  return (
    <Screen>
      <ScreenHeader title="Backup" onExit={() => navigation.goBack()} />
      <ScrollPage>
        <ExportPanel />
        <RestoreFromZipRow />
        <SectionLabel title="Automatic backup" />
        {isBackingUp && <Banner message="Backing up…" />}
        {!!warning && !isBackingUp && (
          <Banner
            tone="error"
            icon={TriangleAlert}
            message={warning}
            actions={[
              { label: 'Try again', onPress: backup.runAutomaticBackup },
              {
                label: 'Open Storage',
                onPress: () => navigation.navigate('Storage'),
              },
            ]}
          />
        )}
        <AutomaticBackupCard />
        <BackupList
          emptyMessage={
            isAutomatic
              ? 'No backups yet. Sayback makes one when you open it after practicing.'
              : 'No backups on this phone. Turn on automatic backup to undo a mistaken deletion later.'
          }
        />
      </ScrollPage>
    </Screen>
  );
}
