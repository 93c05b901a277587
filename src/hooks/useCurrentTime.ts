import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** Returns epoch milliseconds, and renders again on each return to the app so that "Today" does not go stale. */
export function useCurrentTime(): number {
  const { timer, lifecycle } = useServices().devices;
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () =>
      lifecycle.subscribe(state => {
        if (state === 'foreground') {
          renderAgain();
        }
      }),
    [lifecycle],
  );
  return timer.getTime();
}
