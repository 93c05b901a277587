import type { AppSettings } from '../../types/records';
import type { ServiceContext } from '../context';
import { updateSettings } from '../settings';
import { digestRecords } from './dataFile';
import { requireFreeSpace } from './freeSpace';
import { keepArchive, listBackups, type BackupInfo } from './keptBackups';
import { withSnapshot } from './snapshot';
import { withStagingDirectory } from './staging';
import type { BackupTask } from './task';
import { writeArchive } from './writeArchive';

const DAY_MS = 24 * 60 * 60 * 1000;
const INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };
/** An automatic backup must leave as much space as it takes. */
const FREE_SPACE_FACTOR = 2;

async function listAutomaticBackups(
  context: ServiceContext,
): Promise<BackupInfo[]> {
  return (await listBackups(context)).filter(({ kind }) => kind === 'auto');
}

/** Compares distances, so a date from a clock that was set ahead does not postpone backups. */
export async function isBackupDue(context: ServiceContext): Promise<boolean> {
  const { topics, settings } = context.store.getLibrary();
  if (settings.autoBackup === 'off' || topics.length === 0) {
    return false;
  }
  const intervalMs = INTERVALS_MS[settings.autoBackup];
  const now = context.devices.timer.getTime();
  const backups = await listAutomaticBackups(context);
  return [
    settings.lastAutoBackupAt,
    ...backups.map(({ createdAt }) => createdAt),
  ].every(time => time === null || Math.abs(now - time) >= intervalMs);
}

async function isBackedUp(
  context: ServiceContext,
  { lastAutoBackupAt, lastAutoBackupDigest }: AppSettings,
  digest: string,
): Promise<boolean> {
  const backups = await listAutomaticBackups(context);
  return (
    digest === lastAutoBackupDigest &&
    backups.some(({ createdAt }) => createdAt === lastAutoBackupAt)
  );
}

/** Keeps the backups nearest to `newestCreatedAt`, so the new one stays even after the clock was set back. */
async function rotateBackups(
  context: ServiceContext,
  newestCreatedAt: number,
): Promise<void> {
  const { keepBackups } = context.store.getLibrary().settings;
  const getAgeMs = ({ createdAt }: BackupInfo): number =>
    Math.abs(newestCreatedAt - createdAt);
  const expiredBackups = (await listAutomaticBackups(context))
    .sort((first, second) => getAgeMs(first) - getAgeMs(second))
    .slice(Math.max(1, keepBackups));
  for (const { filePath } of expiredBackups) {
    await context.devices.fileSystem.removePath(filePath);
  }
}

/** Keeps a new backup and rotates, unless the library is empty or unchanged since the last one. */
export function createAutomaticBackup(
  context: ServiceContext,
  task: BackupTask,
): Promise<void> {
  const { fileSystem } = context.devices;
  return withSnapshot(context, async snapshot => {
    const { library, estimatedArchiveBytes } = snapshot;
    if (library.topics.length === 0) {
      return;
    }
    await withStagingDirectory(fileSystem, async directory => {
      const scratchPath = `${directory}/records`;
      const digest = await digestRecords(
        fileSystem,
        library,
        scratchPath,
        task,
      );
      if (await isBackedUp(context, library.settings, digest)) {
        return;
      }
      await requireFreeSpace(
        fileSystem,
        FREE_SPACE_FACTOR * estimatedArchiveBytes,
      );
      const archive = await writeArchive(context, snapshot, directory, task);
      // The user may have cancelled in order to restore the oldest backup.
      task.checkNotCancelled();
      await keepArchive(fileSystem, archive, 'auto');
      await updateSettings(context, {
        lastAutoBackupAt: archive.createdAt,
        lastAutoBackupDigest: digest,
      });
      await rotateBackups(context, archive.createdAt);
    });
  });
}
