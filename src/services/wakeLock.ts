import { createHolds } from '../storage/holds';
import type { KeepAwake, Unsubscribe } from '../types/devices';

export interface WakeLock {
  /** Keeps the screen on until every holder has called the returned function. */
  acquireWakeLock(): Unsubscribe;
}

export function createWakeLock(keepAwake: KeepAwake): WakeLock {
  const holds = createHolds(isHeld => keepAwake.setKeepAwake(isHeld));
  return { acquireWakeLock: holds.acquireHold };
}
