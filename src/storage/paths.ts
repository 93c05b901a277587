import { v4 as createUuid } from 'uuid';
import type { AudioFormat } from '../types/audio';
import type { FileSystem } from '../types/fileDevices';

export const AUDIO_DIRECTORY_NAME = 'audio';

export function getLibrariesDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/libraries`;
}

/** Holds nothing but the audio directory, so a backup can archive it whole. */
export function getLibraryDirectory(
  fileSystem: FileSystem,
  libraryId: string,
): string {
  return `${getLibrariesDirectory(fileSystem)}/${libraryId}`;
}

/** Returns an unused path relative to the library directory. */
export function createAudioFilePath(format: AudioFormat): string {
  return `${AUDIO_DIRECTORY_NAME}/${createUuid()}.${format}`;
}
