import { resolveComparisonPair } from '../../services/comparison/comparisonPair';
import type { CaptureTarget } from '../../services/recording/captureFile';
import { listSentences } from '../../services/takeSentence';
import { findById } from '../../storage/queries';
import type { TopicData } from '../../types/library';
import type { TopicSelection } from './topicSelection';

/** Returns what the record button would capture: an attempt, one sentence or the whole text. */
export function getCaptureTarget(
  topicData: TopicData,
  { tab, segmentId, comparison }: TopicSelection,
): CaptureTarget {
  const segment = findById(topicData.segments, segmentId);
  return {
    topicId: topicData.topic.id,
    segmentId: tab === 'focus' && segment ? segment.id : null,
    sentenceIndex:
      tab === 'comparison'
        ? resolveComparisonPair(topicData, comparison).sentenceIndex
        : null,
  };
}

/** Returns null when the target is the whole text. */
export function findTargetText(
  { topic, segments }: TopicData,
  { segmentId, sentenceIndex }: CaptureTarget,
): string | null {
  return sentenceIndex === null
    ? findById(segments, segmentId)?.words ?? null
    : listSentences(topic)[sentenceIndex];
}
