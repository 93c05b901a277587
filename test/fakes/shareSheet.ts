import type { ShareSheet } from '../../src/types/fileDevices';
import type { FakeFileSystem } from './fileSystem';
import { getBaseName, isInsideDirectory } from './fileTree';

export interface SharedFile {
  path: string;
  name: string;
  mimeType: string;
  /** The content at the time of the call. */
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  /** What the user does with the sheet. */
  outcome: 'shared' | 'dismissed';
  /** Every file that the sheet was opened with. */
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(
  fileSystem: FakeFileSystem,
): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    outcome: 'shared',
    sharedFiles: [],

    async shareFile(path, mimeType) {
      if (!isInsideDirectory(path, fileSystem.cacheDirectory)) {
        throw new Error(`path (${path}) must be inside the cache directory`);
      }
      const bytes = fileSystem.getFileBytes(path);
      const name = getBaseName(path);
      shareSheet.sharedFiles.push({ path, name, mimeType, bytes });
      return shareSheet.outcome;
    },
  };
  return shareSheet;
}
