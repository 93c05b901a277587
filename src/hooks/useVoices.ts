import { useCallback, useEffect, useState } from 'react';
import type { Voice } from '../types/speechDevices';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useServices } from './useServices';

/** Lists the voices again on each return to the app, since the user may have left to install one. */
export function useVoices(): AsyncValue<Voice[]> {
  const { tts, lifecycle } = useServices().devices;
  const createLoader = useCallback(() => () => tts.listVoices(), [tts]);
  const [loadVoices, setLoadVoices] = useState(createLoader);
  useEffect(
    () =>
      lifecycle.subscribe(state => {
        if (state === 'foreground') {
          setLoadVoices(createLoader);
        }
      }),
    [lifecycle, createLoader],
  );
  return useAsyncValue(loadVoices);
}
