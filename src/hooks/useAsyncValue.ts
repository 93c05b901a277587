import { useEffect, useState } from 'react';

export type AsyncValue<T> =
  | { status: 'loading'; value?: undefined }
  | { status: 'ready'; value: T }
  | { status: 'failed'; value?: undefined; error: unknown };

const LOADING = { status: 'loading' } as const;

/** Runs `load` whenever its identity changes, and never returns the result of an earlier one. */
export function useAsyncValue<T>(load: () => Promise<T>): AsyncValue<T> {
  const [settled, setSettled] = useState<{
    load: () => Promise<T>;
    result: AsyncValue<T>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const settle = (result: AsyncValue<T>): void => {
      if (isCurrent) {
        setSettled({ load, result });
      }
    };
    load().then(
      value => settle({ status: 'ready', value }),
      error => settle({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return settled?.load === load ? settled.result : LOADING;
}
