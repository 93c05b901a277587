/**
 * A yield costs up to one display frame on a phone, so shorter slices would
 * mostly wait. Two analyses at once still hold the thread for under 50 ms.
 */
const TIME_SLICE_MS = 15;

/** Shares one time slice among all the loops of an analysis. */
export interface Scheduler {
  /** Calls visit for 0 to count - 1, and yields to the event loop whenever the slice expires. */
  forEachIndex(count: number, visit: (index: number) => void): Promise<void>;
}

export function createScheduler(): Scheduler {
  let deadlineMs = Date.now() + TIME_SLICE_MS;
  return {
    async forEachIndex(count, visit) {
      for (let index = 0; index < count; index++) {
        if (Date.now() >= deadlineMs) {
          await new Promise<void>(resolve => setTimeout(resolve, 0));
          deadlineMs = Date.now() + TIME_SLICE_MS;
        }
        visit(index);
      }
    },
  };
}
