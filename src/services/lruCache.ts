export interface LruCache<T> {
  /** Returns the cached result for `key`, or computes and caches it. A rejection is not cached. */
  getOrCompute(key: string, compute: () => Promise<T>): Promise<T>;
}

export function createLruCache<T>(capacity: number): LruCache<T> {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const results = new Map<string, Promise<T>>();
  return {
    getOrCompute(key, compute) {
      const result = results.get(key) ?? compute();
      results.delete(key);
      results.set(key, result);
      if (results.size > capacity) {
        const [oldestKey] = results.keys();
        results.delete(oldestKey);
      }
      result.catch(() => results.delete(key));
      return result;
    },
  };
}
