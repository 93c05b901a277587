/** Caches a result for as long as its argument lives. Records are immutable, so it never goes stale. */
export function memoizeByReference<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return argument => {
    if (!results.has(argument)) {
      results.set(argument, compute(argument));
    }
    return results.get(argument) as Result;
  };
}
