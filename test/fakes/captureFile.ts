import { encodeWav, repairWavHeader } from '../../src/audio/wav';
import { ANALYSIS_SAMPLE_RATE } from '../../src/types/audio';
import type { FileSystem } from '../../src/types/fileDevices';
import { getParentPath, isInsideDirectory } from './fileTree';

const EMPTY_WAV = encodeWav(new Float32Array(0), ANALYSIS_SAMPLE_RATE);

/** Writes a WAV header whose sizes are zero, as a recorder does until it is stopped. */
export async function createCaptureFile(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (!isInsideDirectory(getParentPath(path), fileSystem.documentsDirectory)) {
    throw new Error(
      `path (${path}) must be in a subdirectory of the documents directory`,
    );
  }
  await fileSystem.writeBytes(path, EMPTY_WAV.slice().fill(0, 4, 8));
}

/** Returns the bytes to append to a capture file for `samples`. */
export function encodeCapturedSamples(samples: Float32Array): Uint8Array {
  return encodeWav(samples, ANALYSIS_SAMPLE_RATE).subarray(EMPTY_WAV.length);
}

export async function finalizeCaptureFile(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const header = sizeBytes && repairWavHeader(EMPTY_WAV, sizeBytes);
  if (header) {
    await fileSystem.overwriteBytes(path, 0, header);
  }
}
