export interface Holds {
  isHeld(): boolean;
  /** Returns the function that releases this hold, which is safe to call twice. */
  acquireHold(): () => void;
}

/** A condition that lasts until every holder has released it. `onChange` runs after each acquire and release. */
export function createHolds(onChange?: (isHeld: boolean) => void): Holds {
  const holders = new Set<symbol>();
  return {
    isHeld: () => holders.size > 0,
    acquireHold() {
      const holder = Symbol('holder');
      holders.add(holder);
      onChange?.(true);
      return () => {
        holders.delete(holder);
        onChange?.(holders.size > 0);
      };
    },
  };
}
