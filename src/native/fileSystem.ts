import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem } from '../types/fileDevices';
import { awaitWrite } from './nativeErrors';

/** Bytes cross to native code as base64, so large transfers are split to bound memory. */
const CHUNK_BYTES = 1024 * 1024;

/** Android would overwrite the destination, where iOS rejects. */
async function assertMissing(destinationPath: string): Promise<void> {
  if (await fs.exists(destinationPath)) {
    throw new Error(`EEXIST: destinationPath (${destinationPath}) exists`);
  }
}

async function writeChunks(
  path: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const chunk = fromByteArray(bytes.subarray(start, start + CHUNK_BYTES));
    await awaitWrite(fs.write(path, chunk, offset + start, 'base64'));
  }
}

export const fileSystem: FileSystem = {
  documentsDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,

  makeDirectory: path =>
    awaitWrite(fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true })),

  async listDirectory(path) {
    if (!(await fs.exists(path))) {
      return [];
    }
    // One native call returns every size, so the cost is not a call per file.
    const items = await fs.readDir(path);
    return items.map(item => ({
      name: item.name,
      sizeBytes: item.isDirectory() ? 0 : item.size,
      isDirectory: item.isDirectory(),
    }));
  },

  async getFileSize(path) {
    return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
  },

  async readBytes(path, offset, length) {
    // A length of 0 reads the whole file on iOS, and a read past the end throws on Android.
    const { size } = await fs.stat(path);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const chunkBytes = Math.min(CHUNK_BYTES, bytes.length - start);
      const chunk = await fs.read(path, chunkBytes, offset + start, 'base64');
      bytes.set(toByteArray(chunk), start);
    }
    return bytes;
  },

  async writeBytes(path, bytes) {
    await awaitWrite(fs.writeFile(path, '', 'base64'));
    await writeChunks(path, 0, bytes);
  },

  async overwriteBytes(path, offset, bytes) {
    // The library would create the file, and on iOS ignore the offset.
    if (!(await fs.exists(path))) {
      throw new Error(`ENOENT: path (${path}) does not exist`);
    }
    await writeChunks(path, offset, bytes);
  },

  readText: path => fs.readFile(path, 'utf8'),

  appendText: (path, text) => awaitWrite(fs.appendFile(path, text, 'utf8')),

  async copyFile(sourcePath, destinationPath) {
    await assertMissing(destinationPath);
    await awaitWrite(fs.copyFile(sourcePath, destinationPath));
  },

  async movePath(sourcePath, destinationPath) {
    await assertMissing(destinationPath);
    await awaitWrite(fs.moveFile(sourcePath, destinationPath));
  },

  async removePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },

  hashFile: path => fs.hash(path, 'sha256'),

  getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
