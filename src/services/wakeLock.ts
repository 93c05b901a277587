import type { KeepAwake, Unsubscribe } from '../types/devices';

export interface WakeLock {
  /** Keeps the screen on until every holder has called the returned function. */
  acquireWakeLock(): Unsubscribe;
}

export function createWakeLock(keepAwake: KeepAwake): WakeLock {
  const holders = new Set<symbol>();
  return {
    acquireWakeLock() {
      const holder = Symbol('wake lock holder');
      holders.add(holder);
      keepAwake.setKeepAwake(true);
      return () => {
        holders.delete(holder);
        keepAwake.setKeepAwake(holders.size > 0);
      };
    },
  };
}
