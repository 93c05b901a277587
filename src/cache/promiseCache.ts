interface CacheLimits<Value> {
  maxCount: number;
  /** The two most recent values are exempt, because a comparison alternates between two files. */
  maxBytes?: number;
  getBytes?(value: Value): number;
}

const MIN_COUNT = 2;

export type PromiseCache<Value> = (
  key: string,
  load: () => Promise<Value>,
) => Promise<Value>;

/** A least-recently-used cache. Overlapping calls share one load, and a failure is not kept. */
export function createPromiseCache<Value>({
  maxCount,
  maxBytes = Infinity,
  getBytes,
}: CacheLimits<Value>): PromiseCache<Value> {
  const entries = new Map<string, { promise: Promise<Value>; bytes: number }>();

  function evictEntries(): void {
    let totalBytes = 0;
    [...entries].reverse().forEach(([key, { bytes }], index) => {
      totalBytes += bytes;
      const isTooLarge = index >= MIN_COUNT && totalBytes > maxBytes;
      if (isTooLarge || index >= maxCount) {
        entries.delete(key);
      }
    });
  }

  return async (key, load) => {
    const entry = entries.get(key) ?? { promise: load(), bytes: 0 };
    // A Map iterates in insertion order, so this makes the entry the most recent.
    entries.delete(key);
    entries.set(key, entry);
    try {
      const value = await entry.promise;
      entry.bytes = getBytes?.(value) ?? 0;
      evictEntries();
      return value;
    } catch (error) {
      entries.delete(key);
      throw error;
    }
  };
}
