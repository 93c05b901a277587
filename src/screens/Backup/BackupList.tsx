import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useBackups } from '../../hooks/useBackups';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/RowGroup';
import { BackupRow } from './BackupRow';

export function BackupList({
  emptyMessage,
}: {
  emptyMessage: string;
}): ReactElement {
  const backups = useBackups();
  if (backups.status === 'loading') {
    return <Banner message="Looking for backups…" />;
  }
  if (backups.status === 'failed') {
    return (
      <Banner
        tone="error"
        icon={CircleAlert}
        message="Could not list the backups on this phone. Restart the app to try again."
      />
    );
  }
  if (backups.value.length === 0) {
    return <Banner icon={History} message={emptyMessage} />;
  }
  return (
    <RowGroup>
      {backups.value.map(info => (
        <BackupRow key={info.id} info={info} />
      ))}
    </RowGroup>
  );
}
