import { findById } from '../../storage/queries';
import type { TopicData } from '../../types/library';

export function getNextRecordingName(
  { topic, segments }: TopicData,
  segmentId: string | null,
): string {
  const segment = findById(segments, segmentId);
  return segment
    ? `Attempt ${segment.nextAttemptNumber}`
    : `Take ${topic.nextTakeNumber}`;
}
