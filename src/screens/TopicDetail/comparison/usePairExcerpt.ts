import { useItemWords } from '../../../hooks/useItemWords';
import {
  findPairExcerpt,
  type ComparisonPair,
} from '../../../services/comparison/comparisonPair';
import type { Excerpt } from '../../../services/playback/programs';
import type { AudioItem } from '../../../types/library';

/** Returns undefined while the word timings that it needs load, and null when there is no excerpt. */
export function usePairExcerpt(
  pair: ComparisonPair,
  item: AudioItem | undefined,
): Excerpt | null | undefined {
  const { status, value } = useItemWords(item);
  const excerpt = item ? findPairExcerpt(pair, item, value?.words ?? []) : null;
  return excerpt ?? (item && status === 'loading' ? undefined : null);
}
