import type { FileSystem, KeyValueStore } from '../types/fileDevices';
import type { Library } from '../types/library';
import {
  getBaseKey,
  listPartKeys,
  readStoredValues,
  removeKeys,
} from './jsonValues';
import {
  getLibraryIdOfKey,
  getTranscriptKey,
  POINTER_KEY,
  type Pointer,
} from './keys';
import { listRecordKeys } from './libraryEntries';
import {
  AUDIO_DIRECTORY_NAME,
  getLibrariesDirectory,
  getLibraryDirectory,
} from './paths';
import { collectReferences } from './references';

export interface StorageDevices {
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
}

/** What is on the device, referenced or not. */
export interface Inventory {
  keys: string[];
  libraryIds: string[];
  filePaths: string[];
}

export async function listStoredLibraryIds({
  fileSystem,
  keyValueStore,
}: StorageDevices): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  const directories = await fileSystem.listDirectory(
    getLibrariesDirectory(fileSystem),
  );
  return [
    ...new Set([
      ...keys.filter(key => key !== POINTER_KEY).map(getLibraryIdOfKey),
      ...directories.map(({ name }) => name),
    ]),
  ];
}

export async function listInventory(
  { fileSystem, keyValueStore }: StorageDevices,
  pointer: Pointer,
): Promise<Inventory> {
  const libraryDirectory = getLibraryDirectory(fileSystem, pointer.libraryId);
  const keys = await keyValueStore.getAllKeys();
  const libraries = await fileSystem.listDirectory(
    getLibrariesDirectory(fileSystem),
  );
  const files = await fileSystem.listDirectory(
    `${libraryDirectory}/${AUDIO_DIRECTORY_NAME}`,
  );
  return {
    keys,
    libraryIds: libraries.map(({ name }) => name),
    filePaths: files.map(({ name }) => `${AUDIO_DIRECTORY_NAME}/${name}`),
  };
}

export async function removeAudioFiles(
  fileSystem: FileSystem,
  pointer: Pointer,
  filePaths: string[],
): Promise<void> {
  const libraryDirectory = getLibraryDirectory(fileSystem, pointer.libraryId);
  for (const filePath of filePaths) {
    await fileSystem.removePath(`${libraryDirectory}/${filePath}`);
  }
}

/** Returns the part keys that the current values of `usedKeys` refer to. */
async function listUsedPartKeys(
  keyValueStore: KeyValueStore,
  storedKeys: string[],
  usedKeys: Set<string>,
): Promise<string[]> {
  const partKeys = storedKeys.filter(key => !usedKeys.has(key));
  const splitKeys = [...new Set(partKeys.map(getBaseKey))].filter(key =>
    usedKeys.has(key),
  );
  const values = await readStoredValues(keyValueStore, splitKeys);
  return splitKeys.flatMap(key => listPartKeys(key, values[key]));
}

/** Deletes everything in `inventory` that neither `library` nor a retained library uses. */
export async function removeUnreferenced(
  { fileSystem, keyValueStore }: StorageDevices,
  pointer: Pointer,
  library: Library,
  inventory: Inventory,
): Promise<void> {
  const { filePaths, transcriptIds } = collectReferences(library.topics);
  const usedKeys = new Set([
    POINTER_KEY,
    ...listRecordKeys(pointer, library),
    ...[...transcriptIds].map(id => getTranscriptKey(pointer, id)),
  ]);
  const usedPartKeys = new Set(
    await listUsedPartKeys(keyValueStore, inventory.keys, usedKeys),
  );
  await removeKeys(
    keyValueStore,
    inventory.keys.filter(
      key =>
        !usedKeys.has(key) &&
        !usedPartKeys.has(key) &&
        !pointer.retainedLibraryIds.includes(getLibraryIdOfKey(key)),
    ),
  );

  await removeAudioFiles(
    fileSystem,
    pointer,
    inventory.filePaths.filter(filePath => !filePaths.has(filePath)),
  );

  const usedLibraryIds = [pointer.libraryId, ...pointer.retainedLibraryIds];
  for (const libraryId of inventory.libraryIds) {
    if (!usedLibraryIds.includes(libraryId)) {
      await fileSystem.removePath(getLibraryDirectory(fileSystem, libraryId));
    }
  }
}
