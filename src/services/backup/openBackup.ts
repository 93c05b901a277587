import { AUDIO_DIRECTORY_NAME } from '../../storage/paths';
import { collectReferences } from '../../storage/references';
import type { DeviceServices } from '../../types/devices';
import type { ExtractOptions, FileSystem } from '../../types/fileDevices';
import { isDiskFullError, UserError } from '../errors';
import { readArchiveIndex, type ArchiveIndex } from './archiveIndex';
import { assembleLibrary, type AssembledLibrary } from './assembleLibrary';
import { DATA_FILE_NAME, MANIFEST_FILE_NAME } from './format';
import { requireFreeSpace } from './freeSpace';
import { parseData, parseManifest } from './parseBackup';
import { describeDamage, REFUSALS } from './refusals';
import { listAudioFileSizes } from './snapshot';
import type { BackupTask } from './task';

/** A backup whose records are validated, and whose audio is still in the archive. */
export interface OpenedBackup extends AssembledLibrary {
  archivePath: string;
  index: ArchiveIndex;
  createdAt: number;
}

async function extractEntries(
  { zip }: DeviceServices,
  archivePath: string,
  outputDirectory: string,
  options: ExtractOptions,
): Promise<void> {
  await zip
    .extractArchive(archivePath, outputDirectory, options)
    .catch(error => {
      throw isDiskFullError(error) ? error : new UserError(REFUSALS.unreadable);
    });
}

/** Android extracts a backslash as a separator, but iOS keeps it in the file name. Moves such files to their directory. */
async function resolveBackslashes(
  fileSystem: FileSystem,
  { files, rootSuffix }: ArchiveIndex,
  outputDirectory: string,
  filePaths: Iterable<string>,
): Promise<void> {
  for (const filePath of filePaths) {
    const entryPath = files.get(filePath)?.path;
    const literalPath = `${outputDirectory}/${entryPath}`;
    if (
      entryPath?.includes('\\') &&
      (await fileSystem.getFileSize(literalPath)) !== null
    ) {
      const path = `${outputDirectory}${rootSuffix}/${filePath}`;
      await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
      await fileSystem.movePath(literalPath, path);
    }
  }
}

/** The extracted files, and the records once more in the store. */
export function getRestoreBytes({ totalBytes, files }: ArchiveIndex): number {
  return totalBytes + (files.get(DATA_FILE_NAME)?.sizeBytes ?? 0);
}

/** Validates everything but the audio content. Writes only under `stagingDirectory`. */
export async function openBackup(
  devices: DeviceServices,
  archivePath: string,
  stagingDirectory: string,
  task: BackupTask,
): Promise<OpenedBackup> {
  const { fileSystem } = devices;
  const index = await readArchiveIndex(devices, archivePath);

  async function readEntryText(name: string): Promise<string> {
    const entry = index.files.get(name);
    if (!entry) {
      throw new UserError(describeDamage(`${name} is missing`));
    }
    const directory = `${stagingDirectory}/records`;
    task.checkNotCancelled();
    await requireFreeSpace(fileSystem, entry.sizeBytes);
    await extractEntries(devices, archivePath, directory, {
      entryPaths: [entry.path],
    });
    await resolveBackslashes(fileSystem, index, directory, [name]);
    const path = `${directory}${index.rootSuffix}/${name}`;
    const text = await fileSystem.readText(path).catch(() => {
      throw new UserError(describeDamage(`${name} could not be read as text`));
    });
    await fileSystem.removePath(directory);
    return text;
  }

  const { createdAt } = parseManifest(await readEntryText(MANIFEST_FILE_NAME));
  await requireFreeSpace(fileSystem, getRestoreBytes(index));
  const data = await parseData(await readEntryText(DATA_FILE_NAME), task);
  const filePaths = [...index.files]
    .filter(([, entry]) => entry.sizeBytes > 0)
    .map(([path]) => path);
  return { ...assembleLibrary(data, filePaths), archivePath, index, createdAt };
}

/** Returns a directory that holds only the audio directory of `backup`, with the file of each record. */
export async function extractAudio(
  devices: DeviceServices,
  { archivePath, index, library }: OpenedBackup,
  stagingDirectory: string,
  task: BackupTask,
): Promise<string> {
  const { fileSystem } = devices;
  const extractedDirectory = `${stagingDirectory}/extracted`;
  const libraryDirectory = `${stagingDirectory}/library`;
  const { filePaths } = collectReferences(library.topics);
  await fileSystem.makeDirectory(libraryDirectory);
  if (filePaths.size === 0) {
    return libraryDirectory;
  }

  task.startPhase('extracting');
  // No entryPaths: the ZIP library compares each entry with each selected path.
  await extractEntries(devices, archivePath, extractedDirectory, {
    onProgress: task.reportFraction,
  });
  await resolveBackslashes(fileSystem, index, extractedDirectory, filePaths);
  const rootDirectory = extractedDirectory + index.rootSuffix;
  const fileSizes = await listAudioFileSizes(fileSystem, rootDirectory);
  for (const filePath of filePaths) {
    if (fileSizes.get(filePath) !== index.files.get(filePath)?.sizeBytes) {
      throw new UserError(REFUSALS.unreadable);
    }
  }
  await fileSystem.movePath(
    `${rootDirectory}/${AUDIO_DIRECTORY_NAME}`,
    `${libraryDirectory}/${AUDIO_DIRECTORY_NAME}`,
  );
  await fileSystem.removePath(extractedDirectory);
  return libraryDirectory;
}
