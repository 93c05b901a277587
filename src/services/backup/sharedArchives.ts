import moment from 'moment';
import { getLibrariesDirectory } from '../../storage/paths';
import type { FileSystem } from '../../types/fileDevices';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import { getCapturesDirectory } from '../recording/captureFile';
import { createTemporaryDirectory } from '../temporaryFiles';
import { APP_NAME } from './format';
import { requireFreeSpace } from './freeSpace';
import type { BackupInfo } from './keptBackups';
import { withSnapshot } from './snapshot';
import { withStagingDirectory } from './staging';
import type { BackupTask } from './task';
import { getPeakWriteBytes, writeArchive } from './writeArchive';

/** Moves a finished archive into the cache, where the receiving app can read it until the next launch. */
async function moveToCache(
  fileSystem: FileSystem,
  sourcePath: string,
  contentName: 'backup' | 'audio',
  createdAt: number,
): Promise<string> {
  const directory = await createTemporaryDirectory(fileSystem);
  const date = moment(createdAt).format('YYYY-MM-DD-HHmm');
  const path = `${directory}/${APP_NAME}-${contentName}-${date}.zip`;
  await fileSystem.movePath(sourcePath, path);
  return path;
}

/** Returns the path of a new backup for the share sheet. */
export function prepareExport(
  context: ServiceContext,
  task: BackupTask,
): Promise<string> {
  const { fileSystem } = context.devices;
  return withStagingDirectory(fileSystem, async directory => {
    const { path, createdAt } = await withSnapshot(context, async snapshot => {
      await requireFreeSpace(fileSystem, getPeakWriteBytes(snapshot));
      return writeArchive(context, snapshot, directory, task);
    });
    task.checkNotCancelled();
    return moveToCache(fileSystem, path, 'backup', createdAt);
  });
}

/** Returns the path of a copy of `backup` for the share sheet. */
export function prepareKeptBackup(
  { devices: { fileSystem } }: ServiceContext,
  backup: BackupInfo,
  task: BackupTask,
): Promise<string> {
  return withStagingDirectory(fileSystem, async directory => {
    const path = `${directory}/copy.zip`;
    task.startPhase('copying');
    await requireFreeSpace(fileSystem, backup.sizeBytes);
    await fileSystem.copyFile(backup.filePath, path);
    task.checkNotCancelled();
    return moveToCache(fileSystem, path, 'backup', backup.createdAt);
  });
}

async function measureDirectory(
  fileSystem: FileSystem,
  directory: string,
): Promise<number> {
  let sizeBytes = 0;
  for (const entry of await fileSystem.listDirectory(directory)) {
    sizeBytes += entry.isDirectory
      ? await measureDirectory(fileSystem, `${directory}/${entry.name}`)
      : entry.sizeBytes;
  }
  return sizeBytes;
}

/** Returns the path of a ZIP of every audio file on the phone. Reads no record, so it works when the store is damaged. */
export function prepareAudioFiles(
  { devices: { fileSystem, zip, timer } }: ServiceContext,
  task: BackupTask,
): Promise<string> {
  return withStagingDirectory(fileSystem, async directory => {
    task.startPhase('archiving');
    const sourcePaths: string[] = [];
    let totalBytes = 0;
    for (const sourcePath of [
      getLibrariesDirectory(fileSystem),
      getCapturesDirectory(fileSystem),
    ]) {
      const sizeBytes = await measureDirectory(fileSystem, sourcePath);
      if (sizeBytes > 0) {
        sourcePaths.push(sourcePath);
        totalBytes += sizeBytes;
      }
    }
    if (totalBytes === 0) {
      throw new UserError('There are no audio files on this phone');
    }
    await requireFreeSpace(fileSystem, totalBytes);
    const path = `${directory}/audio.zip`;
    task.checkNotCancelled();
    await zip.createArchive(sourcePaths, path);
    task.checkNotCancelled();
    return moveToCache(fileSystem, path, 'audio', timer.getTime());
  });
}
