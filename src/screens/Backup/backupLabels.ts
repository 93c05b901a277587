import type { RecordCounts } from '../../services/backup/format';
import { formatCountList } from '../../text/labels';

/** Returns "1 topic, 14 takes and 2 tags", or null when every count is 0. */
export function describeCounts(counts: RecordCounts): string | null {
  return formatCountList({
    topic: counts.topics,
    take: counts.takes,
    exemplar: counts.exemplars,
    'Focus segment': counts.segments,
    attempt: counts.attempts,
    tag: counts.tags,
  });
}
