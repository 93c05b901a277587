import type { FileSystem } from '../../types/fileDevices';

/**
 * Not in the cache, which the system may purge just when an archive fills the
 * disk. Backup tasks run one at a time, so one directory serves them all.
 */
function getStagingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/staging`;
}

export async function clearStagingDirectory(
  fileSystem: FileSystem,
): Promise<void> {
  await fileSystem.removePath(getStagingDirectory(fileSystem)).catch(() => {
    // The next task, or the next return to the app, tries again.
  });
}

/** Runs `work` with the empty staging directory, and removes the directory afterwards. */
export async function withStagingDirectory<T>(
  fileSystem: FileSystem,
  work: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = getStagingDirectory(fileSystem);
  await fileSystem.removePath(directory);
  await fileSystem.makeDirectory(directory);
  try {
    return await work(directory);
  } finally {
    await clearStagingDirectory(fileSystem);
  }
}
