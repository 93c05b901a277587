import { useCallback, useState } from 'react';
import { listBackups, type BackupInfo } from '../services/backup/keptBackups';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useBackupState } from './useBackupState';
import { useServices } from './useServices';

/** Lists the kept backups again after each change, and returns the previous list meanwhile. */
export function useBackups(): AsyncValue<BackupInfo[]> {
  const services = useServices();
  const revision = useBackupState(state => state.revision);
  const latest = useAsyncValue(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A new revision reloads the list.
    useCallback(() => listBackups(services), [services, revision]),
  );
  const [settled, setSettled] = useState(latest);
  if (latest.status !== 'loading' && latest !== settled) {
    setSettled(latest);
  }
  return settled;
}
