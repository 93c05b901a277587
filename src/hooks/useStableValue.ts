import { useMemo } from 'react';

/** Returns an equal copy of plain data that keeps its identity until the content changes. */
export function useStableValue<T extends object | null>(value: T): T {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}
