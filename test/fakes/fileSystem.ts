import { strFromU8, strToU8 } from 'fflate';
import type { FileSystem } from '../../src/types/fileDevices';
import { hashBytes } from './bytes';
import {
  cloneDirectory,
  collectFilePaths,
  createDirectories,
  type DirectoryNode,
  type FileNode,
  findNode,
  getBaseName,
  getParentPath,
  getTreeSize,
  isDirectoryNode,
  joinChunks,
} from './fileTree';

const DEFAULT_CAPACITY_BYTES = 64e9;
const CACHE_DIRECTORY = '/app/cache';

export interface FakeFileSystem extends FileSystem {
  /** A write that would take the total size of all files beyond this fails with ENOSPC. */
  capacityBytes: number;
  getUsedBytes(): number;
  /** Returns the stored bytes, which must not be modified. Throws when the file is missing. */
  getFileBytes(path: string): Uint8Array;
  /** Returns the absolute paths of all files under `directory`, at any depth. */
  listFilePaths(directory: string): string[];
  /** Creates the file when it is missing. Takes ownership of `bytes`. */
  appendBytes(path: string, bytes: Uint8Array): void;
  /** Moves the directory with its contents, as iOS may during an app update. */
  relocateDocumentsDirectory(newPath: string): void;
  /** Returns an independent file system with the same files and the default capacity. */
  cloneFileSystem(): FakeFileSystem;
}

export function createFakeFileSystem(
  root: DirectoryNode = new Map(),
  documentsDirectory = '/app/documents',
): FakeFileSystem {
  createDirectories(root, documentsDirectory);
  createDirectories(root, CACHE_DIRECTORY);
  let usedBytes = getTreeSize(root);

  function getParent(path: string): DirectoryNode {
    const parent = findNode(root, getParentPath(path));
    if (!isDirectoryNode(parent)) {
      throw new Error(`ENOENT: No such file or directory: ${path}`);
    }
    return parent;
  }

  function findFile(path: string): FileNode | undefined {
    const node = findNode(root, path);
    if (isDirectoryNode(node)) {
      throw new Error(`EISDIR: Is a directory: ${path}`);
    }
    return node;
  }

  function getFileBytes(path: string): Uint8Array {
    const file = findFile(path);
    if (!file) {
      throw new Error(`ENOENT: No such file or directory: ${path}`);
    }
    return joinChunks(file);
  }

  function checkPathIsUnused(path: string): void {
    if (findNode(root, path)) {
      throw new Error(`EEXIST: File exists: ${path}`);
    }
  }

  function allocateBytes(sizeBytes: number): void {
    if (sizeBytes > 0 && usedBytes + sizeBytes > fileSystem.capacityBytes) {
      throw new Error('ENOSPC: No space left on device');
    }
    usedBytes += sizeBytes;
  }

  function storeFile(path: string, bytes: Uint8Array): void {
    const parent = getParent(path);
    allocateBytes(bytes.length - (findFile(path)?.sizeBytes ?? 0));
    parent.set(getBaseName(path), { chunks: [bytes], sizeBytes: bytes.length });
  }

  function appendBytes(path: string, bytes: Uint8Array): void {
    const file = findFile(path);
    if (!file) {
      storeFile(path, bytes);
      return;
    }
    allocateBytes(bytes.length);
    file.chunks.push(bytes);
    file.sizeBytes += bytes.length;
  }

  function moveNode(sourcePath: string, destinationPath: string): void {
    const node = findNode(root, sourcePath);
    if (!node) {
      throw new Error(`ENOENT: No such file or directory: ${sourcePath}`);
    }
    checkPathIsUnused(destinationPath);
    getParent(destinationPath).set(getBaseName(destinationPath), node);
    getParent(sourcePath).delete(getBaseName(sourcePath));
  }

  const fileSystem: FakeFileSystem = {
    documentsDirectory,
    cacheDirectory: CACHE_DIRECTORY,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    getUsedBytes: () => usedBytes,
    getFileBytes,
    appendBytes,

    listFilePaths(directory) {
      const node = findNode(root, directory);
      return isDirectoryNode(node) ? collectFilePaths(node, directory) : [];
    },

    relocateDocumentsDirectory(newPath) {
      createDirectories(root, getParentPath(newPath));
      moveNode(fileSystem.documentsDirectory, newPath);
      fileSystem.documentsDirectory = newPath;
    },

    cloneFileSystem: () =>
      createFakeFileSystem(cloneDirectory(root), fileSystem.documentsDirectory),

    makeDirectory: async path => createDirectories(root, path),

    async listDirectory(path) {
      const directory = findNode(root, path);
      return [...(isDirectoryNode(directory) ? directory : [])].map(
        ([name, node]) => ({
          name,
          sizeBytes: isDirectoryNode(node) ? 0 : node.sizeBytes,
          isDirectory: isDirectoryNode(node),
        }),
      );
    },

    async getFileSize(path) {
      const node = findNode(root, path);
      return !node || isDirectoryNode(node) ? null : node.sizeBytes;
    },

    readBytes: async (path, offset, length) =>
      getFileBytes(path).slice(offset, offset + length),

    writeBytes: async (path, bytes) => storeFile(path, new Uint8Array(bytes)),

    async overwriteBytes(path, offset, bytes) {
      const content = getFileBytes(path).slice();
      content.set(bytes, offset);
      storeFile(path, content);
    },

    readText: async path => strFromU8(getFileBytes(path)),

    appendText: async (path, text) => appendBytes(path, strToU8(text)),

    async copyFile(sourcePath, destinationPath) {
      checkPathIsUnused(destinationPath);
      storeFile(destinationPath, getFileBytes(sourcePath));
    },

    movePath: async (sourcePath, destinationPath) =>
      moveNode(sourcePath, destinationPath),

    async removePath(path) {
      const node = findNode(root, path);
      if (node) {
        usedBytes -= getTreeSize(node);
        getParent(path).delete(getBaseName(path));
      }
    },

    hashFile: async path => hashBytes(getFileBytes(path)),

    getFreeBytes: async () => Math.max(0, fileSystem.capacityBytes - usedBytes),
  };
  return fileSystem;
}
