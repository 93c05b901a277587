import { unzipSync, zipSync } from 'fflate';
import type {
  ArchiveEntry,
  FileSystem,
  Zip,
} from '../../src/types/fileDevices';
import { getBaseName, getParentPath, isInsideDirectory } from './fileTree';

const EMPTY_BYTES = new Uint8Array(0);

function isDirectoryEntry(entryPath: string): boolean {
  return /[/\\]$/.test(entryPath);
}

/** Reads and writes real ZIP archives, with the behavior of react-native-zip-archive. */
export function createFakeZip(fileSystem: FileSystem): Zip {
  let isRunning = false;
  let isCancelled = false;

  async function runOperation(operation: () => Promise<void>): Promise<void> {
    if (isRunning) {
      throw new Error('Another ZIP operation is running');
    }
    isRunning = true;
    isCancelled = false;
    try {
      await operation();
    } finally {
      isRunning = false;
    }
  }

  function checkNotCancelled(): void {
    if (isCancelled) {
      throw new Error('The ZIP operation was cancelled');
    }
  }

  function readFile(path: string): Promise<Uint8Array> {
    return fileSystem.readBytes(path, 0, Infinity);
  }

  async function addDirectory(
    entries: Record<string, Uint8Array>,
    directory: string,
    prefix: string,
  ): Promise<void> {
    for (const child of await fileSystem.listDirectory(directory)) {
      const path = `${directory}/${child.name}`;
      if (child.isDirectory) {
        entries[`${prefix}${child.name}/`] = EMPTY_BYTES;
        await addDirectory(entries, path, `${prefix}${child.name}/`);
      } else {
        entries[prefix + child.name] = await readFile(path);
      }
    }
  }

  async function addSource(
    entries: Record<string, Uint8Array>,
    path: string,
  ): Promise<void> {
    const name = getBaseName(path);
    const siblings = await fileSystem.listDirectory(getParentPath(path));
    if (siblings.some(entry => entry.name === name && entry.isDirectory)) {
      await addDirectory(entries, path, '');
    } else {
      entries[name] = await readFile(path);
    }
  }

  async function extractEntry(
    entryPath: string,
    bytes: Uint8Array,
    outputDirectory: string,
  ): Promise<void> {
    const path = `${outputDirectory}/${entryPath.replace(/\\/g, '/')}`;
    if (!isInsideDirectory(path, outputDirectory)) {
      throw new Error(`Entry ${entryPath} is outside outputDirectory`);
    }
    if (isDirectoryEntry(entryPath)) {
      await fileSystem.makeDirectory(path);
    } else {
      await fileSystem.makeDirectory(getParentPath(path));
      await fileSystem.writeBytes(path, bytes);
    }
  }

  return {
    createArchive: (sourcePaths, archivePath) =>
      runOperation(async () => {
        // Android adds to an existing archive, and a failure leaves an unreadable file.
        const entries = (await fileSystem.getFileSize(archivePath))
          ? unzipSync(await readFile(archivePath))
          : {};
        await fileSystem.writeBytes(archivePath, EMPTY_BYTES);
        for (const sourcePath of sourcePaths) {
          checkNotCancelled();
          await addSource(entries, sourcePath);
        }
        const archive = zipSync(entries, { level: 0 });
        await fileSystem.writeBytes(archivePath, archive);
      }),

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readFile(archivePath), {
        filter({ name, originalSize }) {
          entries.push({
            path: name,
            sizeBytes: originalSize,
            isDirectory: isDirectoryEntry(name),
          });
          return false;
        },
      });
      return entries;
    },

    extractArchive: (archivePath, outputDirectory, options = {}) =>
      runOperation(async () => {
        const selectedPaths = options.entryPaths && new Set(options.entryPaths);
        const entries = Object.entries(
          unzipSync(await readFile(archivePath), {
            filter: ({ name }) => selectedPaths?.has(name) ?? true,
          }),
        );
        const totalBytes = entries.reduce(
          (sum, [, bytes]) => sum + bytes.length,
          0,
        );
        let extractedBytes = 0;
        await fileSystem.makeDirectory(outputDirectory);
        for (const [entryPath, bytes] of entries) {
          checkNotCancelled();
          await extractEntry(entryPath, bytes, outputDirectory);
          extractedBytes += bytes.length;
          options.onProgress?.(totalBytes ? extractedBytes / totalBytes : 1);
        }
      }),

    cancelOperation() {
      isCancelled = true;
    },
  };
}
