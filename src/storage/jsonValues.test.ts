import * as v from 'valibot';
import { createFakeKeyValueStore } from '../../test/fakes/keyValueStore';
import { createEntries, readJsonValues, writeEntries } from './jsonValues';

const PART_LENGTH = 512 * 1024;

test.each([-2, -1, 0])(
  'keeps an emoji whole at offset %i from a part boundary',
  async offset => {
    // The opening quote is the first character of the JSON.
    const text = `${'a'.repeat(PART_LENGTH - 1 + offset)}😀 end`;
    const entries = createEntries('key', text);
    const keyValueStore = createFakeKeyValueStore(
      entries.map(([key, value]) => [key, Buffer.from(value).toString()]),
    );
    const parseValue = await readJsonValues(keyValueStore, ['key']);
    expect(entries).toHaveLength(3);
    expect(parseValue('key', v.string()) === text).toBe(true);
  },
);

test('rejects a value with a missing part, even when the rest is valid JSON', async () => {
  const keyValueStore = createFakeKeyValueStore(
    createEntries('key', 'a'.repeat(2.5 * PART_LENGTH)),
  );
  keyValueStore.entries.delete('key#1');
  const parseValue = await readJsonValues(keyValueStore, ['key']);
  expect(() => parseValue('key', v.string())).toThrow('key#1 is missing');
});

test('writes at most 500 keys in a call', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const setMany = jest.spyOn(keyValueStore, 'setMany');
  await writeEntries(
    keyValueStore,
    Array.from({ length: 1001 }, (_, index) => [`key${index}`, '1']),
  );
  expect(
    setMany.mock.calls.map(([batch]) => Object.keys(batch).length),
  ).toEqual([500, 500, 1]);
});
