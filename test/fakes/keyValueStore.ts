import { strToU8 } from 'fflate';
import type { KeyValueStore } from '../../src/types/fileDevices';

/** Android's CursorWindow limit for one row. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** SQLite's limit on bound variables. */
const MAX_KEYS_PER_CALL = 999;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export interface FakeKeyValueStore extends KeyValueStore {
  entries: Map<string, string>;
}

function checkKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`too many SQL variables: ${keyCount} keys in one call`);
  }
}

function checkValueSize(key: string, value: string): void {
  if (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    strToU8(value).length > MAX_VALUE_BYTES
  ) {
    throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
  }
}

export function createFakeKeyValueStore(
  initialEntries: Iterable<[string, string]> = [],
): FakeKeyValueStore {
  const entries = new Map(initialEntries);
  return {
    entries,

    async getMany(keys) {
      checkKeyCount(keys.length);
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },

    async setMany(values) {
      const pairs = Object.entries(values);
      checkKeyCount(pairs.length);
      pairs.forEach(([key, value]) => checkValueSize(key, value));
      pairs.forEach(([key, value]) => entries.set(key, value));
    },

    async removeMany(keys) {
      checkKeyCount(keys.length);
      keys.forEach(key => entries.delete(key));
    },

    getAllKeys: async () => [...entries.keys()],
  };
}
