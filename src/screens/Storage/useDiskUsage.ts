import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { listBackups } from '../../services/backup/keptBackups';
import { sumBytes } from '../../services/storageUsage';

interface DiskUsage {
  backupBytes: number;
  freeBytes?: number;
}

/** Reads the figures that records do not hold, whenever the screen gains focus. */
export function useDiskUsage(): DiskUsage & { refreshDiskUsage(): void } {
  const services = useServices();
  const [diskUsage, setDiskUsage] = useState<DiskUsage>({ backupBytes: 0 });

  const refreshDiskUsage = useCallback(() => {
    Promise.all([
      listBackups(services),
      services.devices.fileSystem.getFreeBytes(),
    ]).then(
      ([backups, freeBytes]) =>
        setDiskUsage({ backupBytes: sumBytes(backups), freeBytes }),
      error =>
        services.notices.showError(error, 'Could not read the size of backups'),
    );
  }, [services]);
  useFocusEffect(refreshDiskUsage);
  // An automatic backup may finish while the screen is open.
  useEffect(
    () =>
      services.backup.state.subscribe(({ revision }, previous) => {
        if (revision !== previous.revision) {
          refreshDiskUsage();
        }
      }),
    [services, refreshDiskUsage],
  );

  return { ...diskUsage, refreshDiskUsage };
}
