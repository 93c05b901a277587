import prettyBytes from 'pretty-bytes';
import type { FileSystem } from '../../types/fileDevices';
import { UserError } from '../errors';

export async function requireFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    const required = prettyBytes(requiredBytes);
    const missing = prettyBytes(requiredBytes - freeBytes);
    throw new UserError(
      `Not enough space: this needs ${required}. Free at least ${missing} on your phone.`,
    );
  }
}
