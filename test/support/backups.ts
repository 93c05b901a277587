import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  DATA_FILE_NAME,
  type BackupData,
} from '../../src/services/backup/format';
import type {
  RestoreMode,
  RestoreSummary,
} from '../../src/services/backup/restoreBackup';
import { AUTOMATIC_BACKUP_DELAY_MS } from '../../src/services/startServices';
import { createPickedFile } from '../fakes/filePicker';
import type { TestServices } from './launchServices';

export const DAY_MS = 24 * 60 * 60 * 1000;

export type ArchiveFiles = Record<string, Uint8Array>;

/** Returns the ZIP that Export hands to the share sheet. */
export async function exportArchive(services: TestServices) {
  await services.backup.exportBackup();
  return services.devices.shareSheet.sharedFiles.at(-1)!.bytes;
}

export function pickArchive({ devices }: TestServices, bytes: Uint8Array) {
  return createPickedFile(devices.fileSystem, { name: 'backup.zip', bytes });
}

export function restoreArchive(
  services: TestServices,
  bytes: Uint8Array,
  mode: RestoreMode,
) {
  const source = pickArchive(services, bytes);
  return services.backup.restoreBackup(source, async () => mode);
}

/** Returns the summary, and then dismisses it. */
export async function readSummary(services: TestServices, bytes: Uint8Array) {
  let summary: RestoreSummary | undefined;
  await services.backup.restoreBackup(
    pickArchive(services, bytes),
    async shownSummary => {
      summary = shownSummary;
      return null;
    },
  );
  return summary!;
}

export function editArchive(
  bytes: Uint8Array,
  edit: (files: ArchiveFiles) => void,
) {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync(files, { level: 0 });
}

export function editJson<T = BackupData>(
  bytes: Uint8Array,
  edit: (json: T) => void,
  fileName = DATA_FILE_NAME,
) {
  return editArchive(bytes, files => {
    const json = JSON.parse(strFromU8(files[fileName]));
    edit(json);
    files[fileName] = strToU8(JSON.stringify(json));
  });
}

/** Leaves the app for `awayMs`, and returns to it for long enough to start an automatic backup. */
export async function returnToApp({ devices }: TestServices, awayMs: number) {
  devices.lifecycle.setState('background');
  await devices.timer.advanceTime(awayMs);
  devices.lifecycle.setState('foreground');
  await devices.timer.advanceTime(AUTOMATIC_BACKUP_DELAY_MS);
}

/** Makes the store fail its next load. Returns the key that was overwritten. */
export function damageStore({ devices }: TestServices) {
  const { entries } = devices.keyValueStore;
  const key = [...entries.keys()].find(name => name.includes('/recordings/'))!;
  entries.set(key, '[{"id":');
  return key;
}
