import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useIsRecorderBusy } from '../../../hooks/useRecording';
import { findById, listAttempts } from '../../../storage/queries';
import { findPhraseIpa } from '../../../text/phraseIpa';
import type { PlayableClip, TopicData } from '../../../types/library';
import type { FocusSegment } from '../../../types/records';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/RowGroup';
import { QuickExemplarButton } from '../exemplars/QuickExemplarButton';
import { useSelection, useTabNavigation } from '../topicSelection';
import { useRecordTake } from '../useRecordTake';
import { AttemptRow } from './AttemptRow';
import { ClipRow, MissingClipRow } from './ClipRow';
import { ClipComparison } from './ClipComparison';
import { findChosenClip } from './segmentPrograms';

const INITIAL_ATTEMPT_COUNT = 3;
const ATTEMPT_PAGE_SIZE = 20;

interface SegmentDetailsProps {
  topicData: TopicData;
  segment: FocusSegment;
}

/** The body of the open segment: its clips, its attempts and the ways to practice it. */
export function SegmentDetails({
  topicData,
  segment,
}: SegmentDetailsProps): ReactElement {
  const { topic, exemplars } = topicData;
  const navigation = useTabNavigation();
  const recordTake = useRecordTake(topicData);
  const isRecorderBusy = useIsRecorderBusy();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ATTEMPT_COUNT);
  const clipExemplarId = useSelection(selection => selection.clipExemplarId);
  const chosenClip = findChosenClip(segment, clipExemplarId);
  const chosenExemplar = findById(exemplars, chosenClip?.exemplarId ?? null);
  const attempts = listAttempts(topicData, segment);
  const matchedItemId = useSelection(selection => selection.matchedItemId);
  const visibleAttempts = attempts.filter(
    ({ id }, index) => index < visibleCount || id === matchedItemId,
  );

  function startHandsFree(clip: PlayableClip): void {
    navigation.navigate('HandsFree', {
      text: segment.words,
      ipa: findPhraseIpa(segment.words),
      exercise: {
        tab: 'focus',
        model: { audio: clip },
        target: {
          topicId: topic.id,
          segmentId: segment.id,
          sentenceIndex: null,
        },
      },
    });
  }

  return (
    <View style={styles.details}>
      {chosenClip && chosenExemplar && attempts.length > 0 && (
        <ClipComparison
          segment={segment}
          clip={chosenClip}
          exemplar={chosenExemplar}
          attempt={attempts[0]}
        />
      )}
      <RowGroup variant="plain">
        {exemplars.map(exemplar => (
          <ClipRow
            key={exemplar.id}
            segment={segment}
            exemplar={exemplar}
            isChosen={exemplar === chosenExemplar}
          />
        ))}
        {segment.clips.map(
          clip =>
            clip.status === 'removed' && (
              <MissingClipRow
                key={clip.exemplarId}
                name={clip.exemplarLabel}
                reason="removed"
              />
            ),
        )}
        {visibleAttempts.map(attempt => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </RowGroup>
      {attempts.length > visibleAttempts.length && (
        <Button
          label="Show earlier attempts"
          size="small"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + ATTEMPT_PAGE_SIZE)}
          style={styles.showEarlier}
        />
      )}
      {exemplars.length === 0 && <QuickExemplarButton topic={topic} />}
      <View style={styles.actions}>
        <Button
          style={styles.action}
          label="Record an attempt"
          icon={Mic}
          iconColor="record"
          variant="secondary"
          disabled={isRecorderBusy}
          onPress={recordTake}
        />
        {chosenClip && (
          <Button
            style={styles.action}
            label="Hands-free"
            icon={Headphones}
            variant="secondary"
            disabled={isRecorderBusy}
            onPress={() => startHandsFree(chosenClip)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: 10 },
  showEarlier: { alignSelf: 'center' },
});
