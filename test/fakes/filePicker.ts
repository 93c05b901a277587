import type {
  FilePicker,
  FileSystem,
  PickedFile,
} from '../../src/types/fileDevices';

export interface QueuedFile {
  name: string;
  bytes: Uint8Array;
  /** The size that the document provider reports. Defaults to the length of `bytes`. */
  sizeBytes?: number | null;
}

export interface FakeFilePicker extends FilePicker {
  /** Queues the selection of one pick. With nothing queued, the user cancels. */
  queueFiles(files: QueuedFile[]): void;
}

export function createPickedFile(
  fileSystem: FileSystem,
  { name, bytes, sizeBytes = bytes.length }: QueuedFile,
): PickedFile {
  let isCopied = false;
  return {
    name,
    sizeBytes,
    async copyTo(destinationPath) {
      if (isCopied) {
        throw new Error(`copyTo was called twice for ${name}`);
      }
      isCopied = true;
      if ((await fileSystem.getFileSize(destinationPath)) !== null) {
        throw new Error(`EEXIST: File exists: ${destinationPath}`);
      }
      await fileSystem.writeBytes(destinationPath, bytes);
    },
  };
}

export function createFakeFilePicker(fileSystem: FileSystem): FakeFilePicker {
  const selections: QueuedFile[][] = [];

  function takeSelection(): PickedFile[] {
    const files = selections.shift() ?? [];
    return files.map(file => createPickedFile(fileSystem, file));
  }

  return {
    queueFiles(files) {
      selections.push(files);
    },
    pickAudioFiles: async () => takeSelection(),
    pickArchive: async () => takeSelection()[0] ?? null,
  };
}
