import { useCallback, useState } from 'react';
import { useServices } from './useServices';

const SAVE_FAILURE_MESSAGE = 'Could not save the change';

/** Waits for `action`, and resolves with false after showing its failure as a toast. */
export type ActionRunner = (
  action: Promise<unknown>,
  failureMessage?: string,
) => Promise<boolean>;

export function useAction(): ActionRunner {
  const { notices } = useServices();
  return useCallback(
    async (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
      try {
        await action;
        return true;
      } catch (error) {
        notices.showError(error, failureMessage);
        return false;
      }
    },
    [notices],
  );
}

/** Like useAction, for work that is long enough to need a spinner. */
export function useBusyAction(): { isBusy: boolean; runAction: ActionRunner } {
  const runAction = useAction();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    async runAction(action, failureMessage) {
      setIsBusy(true);
      const isSuccessful = await runAction(action, failureMessage);
      setIsBusy(false);
      return isSuccessful;
    },
  };
}
