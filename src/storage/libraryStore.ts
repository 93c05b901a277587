import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Library } from '../types/library';
import { TranscriptSchema, type Transcript } from '../types/records';
import {
  listInventory,
  removeAudioFiles,
  removeUnreferenced,
  type StorageDevices,
} from './cleanup';
import { EMPTY_LIBRARY } from './defaults';
import { createHolds } from './holds';
import { readJsonValues, removeKeys } from './jsonValues';
import { getTranscriptKey, type Pointer } from './keys';
import { getLibraryDirectory } from './paths';
import {
  openLibrary,
  writeAttachments,
  writeChanges,
  writeReplacement,
  type Attachments,
  type LibraryContents,
} from './persistence';
import { findDroppedReferences } from './references';

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Empty unless the status is "ready". */
  library: Library;
  loadError: unknown;
}

export interface LibraryStore {
  state: StoreApi<LibraryState>;
  getLibrary(): Library;
  /** Returns the directory that the records' file paths are relative to. */
  getDirectory(): string;
  resolvePath(filePath: string): string;
  /** Never rejects: a failure sets the status to "failed". */
  loadLibrary(): Promise<void>;
  /**
   * Queues `update`, stores its result atomically and then publishes it. A
   * rejection leaves the library as it was. When `update` returns its
   * argument, nothing is written, attachments included.
   */
  commit(
    update: (library: Library) => Library,
    attachments?: Attachments,
  ): Promise<void>;
  /** Replaces everything atomically. Also works when the status is "failed". */
  replaceLibrary(contents: LibraryContents): Promise<void>;
  /** Yields null for a transcript that is missing or invalid. */
  readTranscripts(transcriptIds: string[]): Promise<(Transcript | null)[]>;
  /** Keeps unreferenced files and transcripts until the returned function is called. */
  suspendCleanup(): () => Promise<void>;
  /** Deletes all that no record refers to. Never rejects: the next run retries. */
  removeOrphans(): Promise<void>;
}

export function createLibraryStore(devices: StorageDevices): LibraryStore {
  const { fileSystem, keyValueStore } = devices;
  const state = createStore<LibraryState>(() => ({
    status: 'loading',
    library: EMPTY_LIBRARY,
    loadError: null,
  }));
  const enqueue = pLimit(1);
  const cleanupSuspensions = createHolds();
  let currentPointer: Pointer | null = null;
  let isCleanupDeferred = false;

  function getPointer(): Pointer {
    if (!currentPointer) {
      throw new Error(`Store status is "${state.getState().status}"`);
    }
    return currentPointer;
  }

  function getLibrary(): Library {
    return state.getState().library;
  }

  function getDirectory(): string {
    return getLibraryDirectory(fileSystem, getPointer().libraryId);
  }

  function publishLibrary(pointer: Pointer, library: Library): void {
    currentPointer = pointer;
    state.setState({ status: 'ready', library, loadError: null });
  }

  async function runCleanup(cleanup: () => Promise<void>): Promise<void> {
    if (cleanupSuspensions.isHeld()) {
      isCleanupDeferred = true;
      return;
    }
    await cleanup().catch(() => {
      // What was not deleted is unreferenced, so removeOrphans finds it again.
    });
  }

  function removeOrphans(): Promise<void> {
    return runCleanup(async () => {
      // Listing is slow in a large library, so it runs outside the write queue.
      const inventory = await listInventory(devices, getPointer());
      await enqueue(() =>
        runCleanup(() =>
          removeUnreferenced(devices, getPointer(), getLibrary(), inventory),
        ),
      );
    });
  }

  function removeDropped(
    pointer: Pointer,
    previous: Library,
    next: Library,
  ): Promise<void> {
    const { filePaths, transcriptIds } = findDroppedReferences(previous, next);
    if (filePaths.length === 0 && transcriptIds.length === 0) {
      return Promise.resolve();
    }
    return runCleanup(async () => {
      await removeAudioFiles(fileSystem, pointer, filePaths);
      await removeKeys(
        keyValueStore,
        transcriptIds.map(id => getTranscriptKey(pointer, id)),
      );
    });
  }

  /** Returns the cleanup, which runs outside the queue so that a large deletion holds up no other commit. */
  async function applyUpdate(
    update: (library: Library) => Library,
    attachments: Attachments,
  ): Promise<(() => Promise<void>) | null> {
    const pointer = getPointer();
    const previous = getLibrary();
    const next = update(previous);
    if (next === previous) {
      return null;
    }
    try {
      await writeAttachments(devices, pointer, attachments);
      publishLibrary(
        await writeChanges(devices, pointer, previous, next),
        next,
      );
    } catch (error) {
      removeOrphans();
      throw error;
    }
    const hasUnusedRecordKeys =
      currentPointer !== pointer || next.topics.length < previous.topics.length;
    return async () => {
      await removeDropped(pointer, previous, next);
      if (hasUnusedRecordKeys) {
        await removeOrphans();
      }
    };
  }

  return {
    state,
    getLibrary,
    getDirectory,
    resolvePath: filePath => `${getDirectory()}/${filePath}`,
    removeOrphans,

    loadLibrary: () =>
      enqueue(async () => {
        state.setState({ status: 'loading' });
        try {
          const { pointer, library } = await openLibrary(devices);
          publishLibrary(pointer, library);
        } catch (loadError) {
          currentPointer = null;
          state.setState({
            status: 'failed',
            library: EMPTY_LIBRARY,
            loadError,
          });
        }
      }),

    async commit(update, attachments = {}) {
      const cleanUp = await enqueue(() => applyUpdate(update, attachments));
      await cleanUp?.();
    },

    async replaceLibrary(contents) {
      try {
        await enqueue(async () => {
          publishLibrary(
            await writeReplacement(devices, currentPointer, contents),
            contents.library,
          );
        });
      } finally {
        await removeOrphans();
      }
    },

    async readTranscripts(transcriptIds) {
      const keys = transcriptIds.map(id => getTranscriptKey(getPointer(), id));
      const parseValue = await readJsonValues(keyValueStore, keys);
      return keys.map(key => {
        try {
          return parseValue(key, TranscriptSchema);
        } catch {
          return null;
        }
      });
    },

    suspendCleanup() {
      const releaseHold = cleanupSuspensions.acquireHold();
      return async () => {
        releaseHold();
        if (isCleanupDeferred) {
          isCleanupDeferred = false;
          await removeOrphans();
        }
      };
    },
  };
}
