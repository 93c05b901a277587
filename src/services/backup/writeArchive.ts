import { collectReferences } from '../../storage/references';
import { SCHEMA_VERSION } from '../../types/records';
import type { ServiceContext } from '../context';
import { indexEntries } from './archiveIndex';
import { writeDataFile } from './dataFile';
import {
  APP_NAME,
  countRecords,
  DATA_FILE_NAME,
  MANIFEST_FILE_NAME,
} from './format';
import type { Snapshot } from './snapshot';
import type { BackupTask } from './task';

export interface WrittenArchive {
  path: string;
  createdAt: number;
}

/** The data file is on disk twice while it is being archived. */
export function getPeakWriteBytes(snapshot: Snapshot): number {
  return snapshot.estimatedArchiveBytes + snapshot.estimatedDataBytes;
}

/** Rejects unless a restore would accept the archive, and find in it each file at its size on disk. */
async function verifyArchive(
  { devices: { zip, fileSystem } }: ServiceContext,
  { library, fileSizes }: Snapshot,
  archivePath: string,
  dataPath: string,
): Promise<void> {
  const { files } = indexEntries(await zip.listEntries(archivePath));
  const expectedSizes = new Map([
    ...fileSizes,
    [DATA_FILE_NAME, (await fileSystem.getFileSize(dataPath)) ?? 0],
  ]);
  const { filePaths } = collectReferences(library.topics);
  for (const path of [DATA_FILE_NAME, ...filePaths]) {
    const sizeBytes = files.get(path)?.sizeBytes;
    const expectedBytes = expectedSizes.get(path);
    if (sizeBytes !== expectedBytes) {
      throw new Error(
        `Entry ${path} has sizeBytes ${sizeBytes}, expected ${expectedBytes}`,
      );
    }
  }
}

/** Writes a verified backup of `snapshot` under `stagingDirectory`, for the caller to move into place. */
export async function writeArchive(
  context: ServiceContext,
  snapshot: Snapshot,
  stagingDirectory: string,
  task: BackupTask,
): Promise<WrittenArchive> {
  const { fileSystem, zip, timer } = context.devices;
  const directory = `${stagingDirectory}/outgoing`;
  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`;
  const dataPath = `${directory}/${DATA_FILE_NAME}`;
  const path = `${directory}/backup.zip`;
  const manifest = {
    app: APP_NAME,
    schemaVersion: SCHEMA_VERSION,
    createdAt: Math.round(timer.getTime()),
    counts: countRecords(snapshot.library),
  };

  task.startPhase('collecting');
  await fileSystem.makeDirectory(directory);
  await fileSystem.appendText(
    manifestPath,
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  await writeDataFile(context, snapshot.library, dataPath, task);

  task.startPhase('archiving');
  await zip.createArchive([manifestPath, dataPath, snapshot.directory], path);
  task.checkNotCancelled();
  await verifyArchive(context, snapshot, path, dataPath);
  return { path, createdAt: manifest.createdAt };
}
