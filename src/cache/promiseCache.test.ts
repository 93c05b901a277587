import { createPromiseCache } from './promiseCache';

/** Requests each key in turn, and returns the keys that had to load. */
async function listLoadedKeys(
  keys: string,
  valueBytes: number,
): Promise<string> {
  const cache = createPromiseCache<number>({
    maxCount: 3,
    maxBytes: 100,
    getBytes: value => value,
  });
  let loadedKeys = '';
  for (const key of keys) {
    await cache(key, async () => {
      loadedKeys += key;
      return valueBytes;
    });
  }
  return loadedKeys;
}

test('evicts the least recently used value over maxCount', async () => {
  expect(await listLoadedKeys('abcadab', 1)).toBe('abcdb');
});

test('evicts older values over maxBytes', async () => {
  expect(await listLoadedKeys('abca', 40)).toBe('abca');
});

test('keeps the two most recent values whatever their size', async () => {
  expect(await listLoadedKeys('abab', 500)).toBe('ab');
});

test('loads again after a failure', async () => {
  const cache = createPromiseCache<number>({
    maxCount: 3,
    maxBytes: 100,
    getBytes: () => 0,
  });
  await expect(
    cache('a', () => Promise.reject(new Error('Unreadable'))),
  ).rejects.toThrow('Unreadable');
  await expect(cache('a', async () => 7)).resolves.toBe(7);
});
