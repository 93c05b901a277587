import { useMemo, type ReactElement } from 'react';
import { useItemWords } from '../../../hooks/useItemWords';
import { shiftRange } from '../../../services/comparison/analysis';
import { findSegmentWords } from '../../../services/focus';
import type { PlayableClip } from '../../../types/library';
import type { Exemplar, FocusSegment, Recording } from '../../../types/records';
import { IntonationPanel } from '../comparison/IntonationPanel';

interface ClipComparisonProps {
  segment: FocusSegment;
  clip: PlayableClip;
  exemplar: Exemplar;
  attempt: Recording;
}

export function ClipComparison({
  segment,
  clip,
  exemplar,
  attempt,
}: ClipComparisonProps): ReactElement {
  const { status, value: exemplarWords } = useItemWords(exemplar);
  const clipWords = useMemo(
    () =>
      findSegmentWords(exemplarWords?.words ?? [], segment).map(word =>
        shiftRange(word, -clip.startMs),
      ),
    [exemplarWords, segment, clip.startMs],
  );
  return (
    <IntonationPanel
      topicId={segment.topicId}
      tab="focus"
      take={{ audio: attempt }}
      model={{ audio: clip }}
      modelWords={status === 'loading' ? null : clipWords}
    />
  );
}
