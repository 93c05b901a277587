import type { BulkProgress } from '../../services/trim/bulkTrim';
import { formatCount } from '../../text/labels';

/** Returns "12 of 1,204 recordings". */
export function formatProgress(progress: BulkProgress): string {
  const total = formatCount(progress.totalCount, 'recording');
  return `${progress.processedCount.toLocaleString('en-US')} of ${total}`;
}
