import type { ShareSheet } from '../../src/types/fileDevices';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { createFakeShareSheet } from '../../test/fakes/shareSheet';

/** Downloads the file, after the checks of the fake share sheet. */
export function createBrowserShareSheet(
  fileSystem: FakeFileSystem,
): ShareSheet {
  const shareSheet = createFakeShareSheet(fileSystem);
  return {
    async shareFile(path, mimeType) {
      const outcome = await shareSheet.shareFile(path, mimeType);
      const [{ name, bytes }] = shareSheet.sharedFiles.splice(0);
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(
        new Blob([bytes.slice()], { type: mimeType }),
      );
      link.click();
      URL.revokeObjectURL(link.href);
      return outcome;
    },
  };
}
