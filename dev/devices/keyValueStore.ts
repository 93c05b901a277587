import { delMany, entries, setMany, type UseStore } from 'idb-keyval';
import type { KeyValueStore } from '../../src/types/fileDevices';
import { createFakeKeyValueStore } from '../../test/fakes/keyValueStore';

/** The fake store, with its limits, mirrored to IndexedDB. */
export async function openKeyValueStore(
  store: UseStore,
): Promise<KeyValueStore> {
  const memory = createFakeKeyValueStore(await entries<string, string>(store));
  return {
    getMany: memory.getMany,
    getAllKeys: memory.getAllKeys,

    async setMany(values) {
      await memory.setMany(values);
      await setMany(Object.entries(values), store);
    },

    async removeMany(keys) {
      await memory.removeMany(keys);
      await delMany(keys, store);
    },
  };
}
