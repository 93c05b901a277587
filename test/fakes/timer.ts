import type { Timer } from '../../src/types/devices';

const START_TIME = Date.UTC(2026, 3, 15, 12);

/** A real timeout costs a millisecond, too much for each of an hour's 72,000 recorder buffers. */
const MICROTASK_TURNS_BETWEEN_TIMEOUTS = 200;

// Read at import, so that a test runner's fake timers cannot stall advanceTime.
const startRealTimeout = setTimeout;

export interface FakeTimer extends Timer {
  /** Fires the timeouts that become due, in order, and lets promise chains settle after each. */
  advanceTime(durationMs: number): Promise<void>;
}

interface PendingTimeout {
  dueTime: number;
  callback(): void;
}

function waitForMicrotasks(): Promise<void> {
  let promise = Promise.resolve();
  for (let turn = 0; turn < MICROTASK_TURNS_BETWEEN_TIMEOUTS; turn++) {
    promise = promise.then();
  }
  return promise;
}

function waitForMacrotask(): Promise<void> {
  return new Promise(resolve => startRealTimeout(resolve, 0));
}

export function createFakeTimer(startTime = START_TIME): FakeTimer {
  let time = startTime;
  const timeouts = new Set<PendingTimeout>();

  function findNextTimeout(endTime: number): PendingTimeout | undefined {
    return [...timeouts]
      .filter(timeout => timeout.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }

  return {
    getTime: () => time,

    startTimeout(callback, delayMs) {
      const timeout = { dueTime: time + Math.max(0, delayMs), callback };
      timeouts.add(timeout);
      return () => {
        timeouts.delete(timeout);
      };
    },

    async advanceTime(durationMs) {
      const endTime = time + durationMs;
      await waitForMacrotask();
      let timeout = findNextTimeout(endTime);
      while (timeout) {
        timeouts.delete(timeout);
        time = Math.max(time, timeout.dueTime);
        timeout.callback();
        await waitForMicrotasks();
        if (!findNextTimeout(endTime)) {
          await waitForMacrotask();
        }
        timeout = findNextTimeout(endTime);
      }
      time = Math.max(time, endTime);
    },
  };
}
