import { entries, promisifyRequest, set, type UseStore } from 'idb-keyval';
import {
  createFakeFileSystem,
  type FakeFileSystem,
} from '../../test/fakes/fileSystem';
import {
  type DirectoryNode,
  findNode,
  getParentPath,
  getTreeSize,
  isDirectoryNode,
  joinChunks,
  splitPath,
  type TreeNode,
} from '../../test/fakes/fileTree';

/**
 * A directory's key is the names in its path, and its value is null. A file is
 * stored in chunks, whose keys are the names followed by the byte offset.
 */
type StorageKey = (string | number)[];

function putTree(
  objectStore: IDBObjectStore,
  names: string[],
  node: TreeNode,
): void {
  if (isDirectoryNode(node)) {
    objectStore.put(null, names);
    node.forEach((child, name) =>
      putTree(objectStore, [...names, name], child),
    );
  } else {
    objectStore.put(joinChunks(node), [...names, 0]);
  }
}

async function loadFiles(
  fileSystem: FakeFileSystem,
  store: UseStore,
): Promise<void> {
  const records = await entries<StorageKey, Uint8Array | null>(store);
  for (const [key, chunk] of records) {
    const path = `/${(chunk ? key.slice(0, -1) : key).join('/')}`;
    await fileSystem.makeDirectory(chunk ? getParentPath(path) : path);
    if (chunk) {
      fileSystem.appendBytes(path, chunk);
    }
  }
}

/** The fake file system, mirrored to IndexedDB. */
export async function openFileSystem(store: UseStore): Promise<FakeFileSystem> {
  const root: DirectoryNode = new Map();
  const fileSystem = createFakeFileSystem(root);
  await loadFiles(fileSystem, store);
  const memory = { ...fileSystem };

  let batch: { paths: Set<string>; commit: Promise<void> } | null = null;

  async function persistBatch(paths: Set<string>): Promise<void> {
    // Lets the changes of the current task join the batch.
    await new Promise(resolve => setTimeout(resolve, 0));
    batch = null;
    await store('readwrite', objectStore => {
      for (const path of paths) {
        const names = splitPath(path);
        const node = findNode(root, path);
        // An array sorts after every string and number, so the range is the whole subtree.
        objectStore.delete(IDBKeyRange.bound(names, [...names, []]));
        if (node) {
          putTree(objectStore, names, node);
        }
      }
      return promisifyRequest(objectStore.transaction);
    });
  }

  /** Waits for `change`, then stores what is at `paths`. Concurrent changes share one transaction. */
  async function persistChange(
    change: Promise<void>,
    ...paths: string[]
  ): Promise<void> {
    await change;
    const batchPaths = batch?.paths ?? new Set<string>();
    paths.forEach(path => batchPaths.add(path));
    batch ??= { paths: batchPaths, commit: persistBatch(batchPaths) };
    await batch.commit;
  }

  const overrides: Partial<FakeFileSystem> = {
    async makeDirectory(path) {
      await memory.makeDirectory(path);
      await set(splitPath(path), null, store);
    },

    // Not awaited, like a recorder's buffered write. Later transactions queue behind it.
    appendBytes(path, bytes) {
      const file = findNode(root, path);
      const offset = file ? getTreeSize(file) : 0;
      memory.appendBytes(path, bytes);
      set([...splitPath(path), offset], bytes, store);
    },

    writeBytes: (path, bytes) =>
      persistChange(memory.writeBytes(path, bytes), path),
    overwriteBytes: (path, offset, bytes) =>
      persistChange(memory.overwriteBytes(path, offset, bytes), path),
    appendText: (path, text) =>
      persistChange(memory.appendText(path, text), path),
    copyFile: (source, destination) =>
      persistChange(memory.copyFile(source, destination), destination),
    movePath: (source, destination) =>
      persistChange(memory.movePath(source, destination), source, destination),
    removePath: path => persistChange(memory.removePath(path), path),
  };
  return Object.assign(fileSystem, overrides);
}
