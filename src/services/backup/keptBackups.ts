import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../../types/fileDevices';
import type { ServiceContext } from '../context';
import type { WrittenArchive } from './writeArchive';

export interface BackupInfo {
  id: string;
  /** Absolute, so it is valid only until the app exits. */
  filePath: string;
  sizeBytes: number;
  createdAt: number;
  /** "manual" is the backup that Replace all takes first. Rotation leaves it alone. */
  kind: 'auto' | 'manual';
}

const FILE_NAME_PATTERN = /^(auto|manual)_(\d+)_([0-9a-f-]{36})\.zip$/;

function getBackupsDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/backups`;
}

/** Returns the kept backups, newest first. Reads only their directory, so it works when the store is damaged. */
export async function listBackups({
  devices: { fileSystem },
}: ServiceContext): Promise<BackupInfo[]> {
  const directory = getBackupsDirectory(fileSystem);
  return (await fileSystem.listDirectory(directory))
    .flatMap(({ name, sizeBytes }): BackupInfo[] => {
      const match = FILE_NAME_PATTERN.exec(name);
      if (!match) {
        return [];
      }
      const kind = match[1] as BackupInfo['kind'];
      const createdAt = Number(match[2]);
      const filePath = `${directory}/${name}`;
      return [{ id: match[3], filePath, sizeBytes, createdAt, kind }];
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Moves `archive` among the kept backups. */
export async function keepArchive(
  fileSystem: FileSystem,
  { path, createdAt }: WrittenArchive,
  kind: BackupInfo['kind'],
): Promise<void> {
  const directory = getBackupsDirectory(fileSystem);
  await fileSystem.makeDirectory(directory);
  await fileSystem.movePath(
    path,
    `${directory}/${kind}_${createdAt}_${createUuid()}.zip`,
  );
}
