import { concatenateBytes } from './bytes';

/** Chunks are never modified, so copies of a file share them and an append copies nothing. */
export interface FileNode {
  chunks: Uint8Array[];
  sizeBytes: number;
}

export type DirectoryNode = Map<string, TreeNode>;
export type TreeNode = FileNode | DirectoryNode;

export function isDirectoryNode(node?: TreeNode): node is DirectoryNode {
  return node instanceof Map;
}

/** Resolves "." and "..", as the operating system does. */
export function splitPath(path: string): string[] {
  if (!path.startsWith('/')) {
    throw new Error(`path (${path}) must be absolute, without a URL scheme`);
  }
  const names: string[] = [];
  for (const name of path.split('/')) {
    if (name === '..') {
      names.pop();
    } else if (name !== '' && name !== '.') {
      names.push(name);
    }
  }
  return names;
}

export function getParentPath(path: string): string {
  return `/${splitPath(path).slice(0, -1).join('/')}`;
}

export function getBaseName(path: string): string {
  return splitPath(path).pop() ?? '';
}

export function isInsideDirectory(path: string, directory: string): boolean {
  return `${getParentPath(path)}/`.startsWith(`${directory}/`);
}

export function findNode(
  root: DirectoryNode,
  path: string,
): TreeNode | undefined {
  return splitPath(path).reduce<TreeNode | undefined>(
    (node, name) => (isDirectoryNode(node) ? node.get(name) : undefined),
    root,
  );
}

export function createDirectories(root: DirectoryNode, path: string): void {
  let directory = root;
  for (const name of splitPath(path)) {
    const child = directory.get(name) ?? new Map();
    if (!isDirectoryNode(child)) {
      throw new Error(`ENOTDIR: Not a directory: ${path}`);
    }
    directory.set(name, child);
    directory = child;
  }
}

export function joinChunks(file: FileNode): Uint8Array {
  if (file.chunks.length !== 1) {
    file.chunks = [concatenateBytes(file.chunks)];
  }
  return file.chunks[0];
}

export function getTreeSize(node: TreeNode): number {
  return isDirectoryNode(node)
    ? [...node.values()].reduce((sum, child) => sum + getTreeSize(child), 0)
    : node.sizeBytes;
}

export function cloneDirectory(directory: DirectoryNode): DirectoryNode {
  const clone: DirectoryNode = new Map();
  directory.forEach((node, name) =>
    clone.set(
      name,
      isDirectoryNode(node)
        ? cloneDirectory(node)
        : { ...node, chunks: [...node.chunks] },
    ),
  );
  return clone;
}

/** Returns the absolute path of every file under `directory`, whose own path is `path`. */
export function collectFilePaths(
  directory: DirectoryNode,
  path: string,
): string[] {
  return [...directory].flatMap(([name, node]) =>
    isDirectoryNode(node)
      ? collectFilePaths(node, `${path}/${name}`)
      : `${path}/${name}`,
  );
}
