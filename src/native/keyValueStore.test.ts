import '../../test/native/mockLibraries';
import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const values: Record<string, string> = {};
    return {
      getMany: async () => ({ ...values }),
      // Each call runs in its own task, so a later read can overtake this write.
      async setMany(entries: Record<string, string>) {
        await new Promise(resolve => setTimeout(resolve, 10));
        Object.assign(values, entries);
      },
    };
  },
}));

test('a read sees a write that started before it', async () => {
  const store = createKeyValueStore();
  store.setMany({ key: 'value' });
  const values = store.getMany(['key']);
  await jest.runAllTimersAsync();
  await expect(values).resolves.toEqual({ key: 'value' });
});
