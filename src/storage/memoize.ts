/** Caches a result for as long as its argument lives. Records are immutable, so it never goes stale. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return argument => {
    const cached = results.get(argument);
    if (cached !== undefined || results.has(argument)) {
      return cached as Result;
    }
    const result = compute(argument);
    results.set(argument, result);
    return result;
  };
}
