import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import {
  planBulkTrim,
  runBulkTrim,
  type BulkOptions,
  type BulkProgress,
  type BulkTrimPlan,
  type BulkTrimResult,
} from '../../services/trim/bulkTrim';

type BulkTrimState =
  | { phase: 'measuring' | 'trimming'; progress: BulkProgress }
  | { phase: 'preview'; plan: BulkTrimPlan }
  | { phase: 'result'; result: BulkTrimResult };

interface BulkTrim {
  state: BulkTrimState;
  startMeasuring(): void;
  startTrimming(plan: BulkTrimPlan): void;
  cancelPhase(): void;
}

const INITIAL_STATE: BulkTrimState = {
  phase: 'measuring',
  progress: { processedCount: 0, totalCount: 0, failedCount: 0, silenceMs: 0 },
};

/** Starts measuring on mount, and cancels the running phase on unmount. */
export function useBulkTrim(): BulkTrim {
  const services = useServices();
  const [state, setState] = useState<BulkTrimState>(INITIAL_STATE);
  const controllerRef = useRef<AbortController>(null);

  const cancelPhase = useCallback(() => controllerRef.current?.abort(), []);

  const runPhase = useCallback(
    async (
      phase: 'measuring' | 'trimming',
      run: (options: BulkOptions) => Promise<BulkTrimState>,
    ) => {
      cancelPhase();
      const controller = new AbortController();
      controllerRef.current = controller;
      const publishState = (next: BulkTrimState): void => {
        if (controllerRef.current === controller) {
          setState(next);
        }
      };
      publishState(
        await run({
          signal: controller.signal,
          onProgress: progress => publishState({ phase, progress }),
        }),
      );
    },
    [cancelPhase],
  );

  const startMeasuring = useCallback(
    () =>
      runPhase('measuring', async options => ({
        phase: 'preview',
        plan: await planBulkTrim(services, options),
      })),
    [runPhase, services],
  );

  useEffect(() => {
    startMeasuring();
    return cancelPhase;
  }, [startMeasuring, cancelPhase]);

  return {
    state,
    startMeasuring,
    cancelPhase,
    startTrimming: plan =>
      runPhase('trimming', async options => ({
        phase: 'result',
        result: await runBulkTrim(services, plan, options),
      })),
  };
}
