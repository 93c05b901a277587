import { createLruCache } from './lruCache';

test('evicts the least recently used key', async () => {
  const cache = createLruCache<number>(2);
  const computedKeys: string[] = [];
  for (const key of 'abacab') {
    await cache.getOrCompute(key, async () => computedKeys.push(key));
  }
  expect(computedKeys).toEqual(['a', 'b', 'c', 'b']);
});

test('does not cache a rejection', async () => {
  const cache = createLruCache<number>(2);
  await expect(
    cache.getOrCompute('a', () => Promise.reject(new Error('Failed'))),
  ).rejects.toThrow('Failed');
  expect(await cache.getOrCompute('a', async () => 1)).toBe(1);
});
