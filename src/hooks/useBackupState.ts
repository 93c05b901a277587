import { useStore } from 'zustand';
import type { BackupState } from '../services/backup/backupService';
import { useServices } from './useServices';

/** `select` must return a stable reference or a primitive. */
export function useBackupState<T>(select: (state: BackupState) => T): T {
  return useStore(useServices().backup.state, select);
}
