import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../types/fileDevices';

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

async function removeQuietly(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  await fileSystem.removePath(path).catch(() => {
    // The next launch clears the temporary root.
  });
}

/** Creates a directory that lasts until the next launch. */
export async function createTemporaryDirectory(
  fileSystem: FileSystem,
): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createUuid()}`;
  await fileSystem.makeDirectory(directory);
  return directory;
}

/** Runs `task` with a new directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<T>(
  fileSystem: FileSystem,
  task: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    return await task(directory);
  } finally {
    await removeQuietly(fileSystem, directory);
  }
}

export function clearTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return removeQuietly(fileSystem, getTemporaryRoot(fileSystem));
}
