import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '../types/fileDevices';
import { fileSystem } from './fileSystem';
import { getParentPath, toFilePath } from './fileUrl';
import { createWriteError, getErrorCode } from './nativeErrors';

/** Android's document providers disagree on the type of a ZIP file. */
const ANDROID_ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** Each copy gets its own directory, so the user's file name never enters a path. */
const LOCAL_COPY_NAME = 'picked';

async function copyDocument(
  document: DocumentPickerResponse,
  destinationPath: string,
): Promise<void> {
  if (document.size === 0) {
    // Android refuses to copy an empty file, which would hide the real cause.
    return fileSystem.writeBytes(destinationPath, new Uint8Array(0));
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw await createWriteError(new Error(copy.copyError));
  }
  const copyPath = toFilePath(copy.localUri);
  try {
    await fileSystem.movePath(copyPath, destinationPath);
  } finally {
    await fileSystem.removePath(getParentPath(copyPath));
  }
}

async function pickFiles(options: {
  type: string[];
  allowMultiSelection: boolean;
}): Promise<PickedFile[]> {
  try {
    // In "open" mode, keepLocalCopy would move the user's original on iOS.
    const documents = await pick({ ...options, mode: 'import' });
    return documents.map(document => ({
      name: document.name ?? 'Imported file',
      sizeBytes: document.size,
      copyTo: destinationPath => copyDocument(document, destinationPath),
    }));
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  // Providers label m4a and wav inconsistently, so the content decides later.
  pickAudioFiles: () =>
    pickFiles({ type: [types.audio], allowMultiSelection: true }),

  async pickArchive() {
    const type =
      Platform.OS === 'android' ? ANDROID_ARCHIVE_TYPES : [types.zip];
    const files = await pickFiles({ type, allowMultiSelection: false });
    return files[0] ?? null;
  },
};
