import pLimit from 'p-limit';
import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { ExtractOptions, Zip } from '../types/fileDevices';
import { fileSystem } from './fileSystem';
import { awaitWrite } from './nativeErrors';

async function createArchive(
  sourcePaths: string[],
  archivePath: string,
): Promise<void> {
  // Android would add the entries to an existing archive.
  await fileSystem.removePath(archivePath);
  // Nearly all of a backup is audio, which does not compress.
  await awaitWrite(zip(sourcePaths, archivePath, NO_COMPRESSION));
}

async function extractArchive(
  archivePath: string,
  outputDirectory: string,
  { entryPaths, onProgress }: ExtractOptions = {},
): Promise<void> {
  if (entryPaths?.length === 0) {
    return;
  }
  const subscription = subscribe(event => onProgress?.(event.progress));
  try {
    await awaitWrite(
      unzip(archivePath, outputDirectory, { entries: entryPaths }),
    );
  } finally {
    subscription.remove();
  }
}

export function createZip(): Zip {
  // The library has one global cancel flag and one progress event.
  const enqueue = pLimit(1);
  return {
    createArchive: (...args) => enqueue(() => createArchive(...args)),
    extractArchive: (...args) => enqueue(() => extractArchive(...args)),
    async listEntries(archivePath) {
      const entries = await enqueue(() => listContents(archivePath));
      return entries.map(({ path, size, isDirectory }) => ({
        path,
        sizeBytes: size,
        isDirectory,
      }));
    },
    cancelOperation() {
      // Not an AbortSignal, which rejects while native code is still writing.
      cancel();
    },
  };
}
