import { v4 as createUuid } from 'uuid';
import type { Library } from '../types/library';
import { SCHEMA_VERSION, type Transcript } from '../types/records';
import { listStoredLibraryIds, type StorageDevices } from './cleanup';
import { EMPTY_LIBRARY } from './defaults';
import {
  createEntries,
  MAX_KEYS_PER_CALL,
  readJsonValues,
  writeEntries,
} from './jsonValues';
import {
  getTranscriptKey,
  POINTER_KEY,
  PointerSchema,
  type Pointer,
} from './keys';
import { createChangedEntries, readLibrary } from './libraryEntries';
import {
  AUDIO_DIRECTORY_NAME,
  getLibrariesDirectory,
  getLibraryDirectory,
} from './paths';

/** A finished file outside the library, and the path inside it that a record refers to. */
export interface StagedFile {
  sourcePath: string;
  filePath: string;
}

/** What a change adds besides records. */
export interface Attachments {
  files?: StagedFile[];
  transcripts?: Transcript[];
}

export interface LibraryContents {
  library: Library;
  transcripts: Transcript[];
  /** Holds the audio directory, and is moved into place. Null when there is no audio. */
  sourceDirectory: string | null;
}

export class NewerSchemaError extends Error {}

function createPointer(retainedLibraryIds: string[]): Pointer {
  return {
    schemaVersion: SCHEMA_VERSION,
    libraryId: createUuid(),
    generation: createUuid(),
    retainedLibraryIds,
  };
}

async function makeAudioDirectory(
  { fileSystem }: StorageDevices,
  pointer: Pointer,
): Promise<void> {
  const libraryDirectory = getLibraryDirectory(fileSystem, pointer.libraryId);
  await fileSystem.makeDirectory(`${libraryDirectory}/${AUDIO_DIRECTORY_NAME}`);
}

/** The pointer is the last entry, so the batch that holds it is the commit. */
function writeGeneration(
  { keyValueStore }: StorageDevices,
  pointer: Pointer,
  library: Library,
): Promise<void> {
  return writeEntries(keyValueStore, [
    ...createChangedEntries(pointer, null, library),
    ...createEntries(POINTER_KEY, pointer),
  ]);
}

async function readOrCreatePointer(devices: StorageDevices): Promise<Pointer> {
  const values = await devices.keyValueStore.getMany([POINTER_KEY]);
  const isFreshInstall =
    values[POINTER_KEY] === null &&
    (await listStoredLibraryIds(devices)).length === 0;
  if (isFreshInstall) {
    await writeGeneration(devices, createPointer([]), EMPTY_LIBRARY);
  }
  const parseValue = await readJsonValues(devices.keyValueStore, [POINTER_KEY]);
  return parseValue(POINTER_KEY, PointerSchema);
}

/** Writes only on a fresh install. Rejects when the stored data is missing, invalid or newer. */
export async function openLibrary(
  devices: StorageDevices,
): Promise<{ pointer: Pointer; library: Library }> {
  const pointer = await readOrCreatePointer(devices);
  if (pointer.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      `schemaVersion (${pointer.schemaVersion}) is greater than ${SCHEMA_VERSION}`,
    );
  }
  const library = await readLibrary(devices.keyValueStore, pointer);
  // Repeated at each launch, because it also renews the exclusion from OS backups.
  await makeAudioDirectory(devices, pointer);
  return { pointer, library };
}

export async function writeAttachments(
  { fileSystem, keyValueStore }: StorageDevices,
  pointer: Pointer,
  { files = [], transcripts = [] }: Attachments,
): Promise<void> {
  const libraryDirectory = getLibraryDirectory(fileSystem, pointer.libraryId);
  for (const { sourcePath, filePath } of files) {
    await fileSystem.movePath(sourcePath, `${libraryDirectory}/${filePath}`);
  }
  await writeEntries(
    keyValueStore,
    transcripts.flatMap(transcript =>
      createEntries(getTranscriptKey(pointer, transcript.id), transcript),
    ),
  );
}

/** Commits the changed records atomically, and returns the pointer that is then in use. */
export async function writeChanges(
  devices: StorageDevices,
  pointer: Pointer,
  previous: Library,
  next: Library,
): Promise<Pointer> {
  const entries = createChangedEntries(pointer, previous, next);
  if (entries.length <= MAX_KEYS_PER_CALL) {
    await writeEntries(devices.keyValueStore, entries);
    return pointer;
  }
  const nextPointer = { ...pointer, generation: createUuid() };
  await writeGeneration(devices, nextPointer, next);
  return nextPointer;
}

/**
 * Writes `contents` beside the current library and switches the pointer to it.
 * `currentPointer` is null when the store failed to load; all that is stored is then retained.
 */
export async function writeReplacement(
  devices: StorageDevices,
  currentPointer: Pointer | null,
  { library, transcripts, sourceDirectory }: LibraryContents,
): Promise<Pointer> {
  const { fileSystem } = devices;
  const pointer = createPointer(
    currentPointer?.retainedLibraryIds ?? (await listStoredLibraryIds(devices)),
  );
  await fileSystem.makeDirectory(getLibrariesDirectory(fileSystem));
  if (sourceDirectory) {
    await fileSystem.movePath(
      sourceDirectory,
      getLibraryDirectory(fileSystem, pointer.libraryId),
    );
  }
  await makeAudioDirectory(devices, pointer);
  await writeAttachments(devices, pointer, { transcripts });
  await writeGeneration(devices, pointer, library);
  return pointer;
}
