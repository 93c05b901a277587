import type { RecordCounts } from '../../services/backup/format';
import { formatCount } from '../../text/labels';

const NOUNS: Record<keyof RecordCounts, string> = {
  topics: 'topic',
  takes: 'take',
  exemplars: 'exemplar',
  segments: 'Focus segment',
  attempts: 'attempt',
  tags: 'tag',
};

/** Returns "1 topic, 14 takes and 2 tags", or null when every count is 0. */
export function describeCounts(counts: RecordCounts): string | null {
  const parts = (Object.keys(NOUNS) as (keyof RecordCounts)[])
    .filter(name => counts[name] > 0)
    .map(name => formatCount(counts[name], NOUNS[name]));
  const lastPart = parts.pop() ?? null;
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}
