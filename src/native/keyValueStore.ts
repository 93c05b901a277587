import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { KeyValueStore } from '../types/fileDevices';
import { awaitWrite } from './nativeErrors';

/** Changing the name would hide every existing library. */
const DATABASE_NAME = 'sayback';

export function createKeyValueStore(): KeyValueStore {
  // Unlike the default export, a named instance writes setMany in one transaction.
  const storage = createAsyncStorage(DATABASE_NAME);
  // The library runs each call in its own task, so it does not keep their order.
  const enqueue = pLimit(1);
  return {
    getMany: keys => enqueue(() => storage.getMany(keys)),
    setMany: entries => enqueue(() => awaitWrite(storage.setMany(entries))),
    removeMany: keys => enqueue(() => awaitWrite(storage.removeMany(keys))),
    getAllKeys: () => enqueue(() => storage.getAllKeys()),
  };
}
