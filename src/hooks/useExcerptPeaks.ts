import { useCallback } from 'react';
import { measureRangePeaks } from '../services/audioFiles';
import type { Excerpt } from '../services/playback/programs';
import { useAsyncValue } from './useAsyncValue';
import { useServices } from './useServices';
import { useStableValue } from './useStableValue';

/** Returns the stored waveform of a whole file. That of a range is measured, and empty until then. */
export function useExcerptPeaks({ audio, range }: Excerpt): string {
  const services = useServices();
  const { filePath } = audio;
  const stableRange = useStableValue(range ?? null);
  const rangePeaks = useAsyncValue(
    useCallback(
      async () =>
        stableRange && measureRangePeaks(services, filePath, stableRange),
      [services, filePath, stableRange],
    ),
  );
  return range ? rangePeaks.value ?? '' : audio.peaks;
}
