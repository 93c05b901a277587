import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design/tokens';
import { useAction } from '../../../hooks/useAction';
import { useIsRecorderBusy } from '../../../hooks/useRecording';
import { useServices } from '../../../hooks/useServices';
import { deleteRecords } from '../../../services/deletion';
import { listPlayableClips } from '../../../storage/queries';
import { formatClockTime, formatCount } from '../../../text/labels';
import { findPhraseIpa } from '../../../text/phraseIpa';
import type { TopicData } from '../../../types/library';
import type { FocusSegment } from '../../../types/records';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Touchable } from '../../../ui/Touchable';
import { useDialogs } from '../../../ui/useDialogs';
import { useSelectionStore } from '../topicSelection';
import { SegmentDetails } from './SegmentDetails';
import { playClip } from './segmentPrograms';

interface SegmentCardProps {
  segment: FocusSegment;
  /** Null for a closed card, which then does not render when the topic changes. */
  openTopicData: TopicData | null;
}

export const SegmentCard = memo(function SegmentCardView({
  segment,
  openTopicData,
}: SegmentCardProps): ReactElement {
  const { words, sourceStartMs, sourceEndMs, attempts } = segment;
  const services = useServices();
  const runAction = useAction();
  const selectionStore = useSelectionStore();
  const { askConfirmation } = useDialogs();
  const isRecorderBusy = useIsRecorderBusy();
  const ipa = useMemo(() => findPhraseIpa(words), [words]);
  const isOpen = openTopicData !== null;
  const attemptCount = formatCount(attempts.length, 'attempt');
  const details = [
    `${formatClockTime(sourceStartMs)} – ${formatClockTime(sourceEndMs)}`,
    ...(isOpen
      ? []
      : [formatCount(listPlayableClips(segment).length, 'clip'), attemptCount]),
  ].join(' · ');

  function openAndLoop(): void {
    selectionStore.setState({ segmentId: segment.id });
    playClip(services, segment, selectionStore.getState().clipExemplarId);
  }

  function closeSegment(): void {
    selectionStore.setState({ segmentId: null });
    services.playback.stop();
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete the segment “${words}”?`,
      message: `This also deletes its ${attemptCount}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(deleteRecords(services, [segment]), 'Could not delete');
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={`${words}, ${details}`}
          onPress={openAndLoop}
          style={styles.summary}
        >
          <AppText variant="navigation" numberOfLines={isOpen ? undefined : 2}>
            {words}
          </AppText>
          {!!ipa && (
            <AppText variant="ipaSmall" color="secondaryText" numberOfLines={2}>
              {ipa}
            </AppText>
          )}
          <AppText variant="small" color="secondaryText">
            {details}
          </AppText>
        </Touchable>
        {isOpen && (
          <IconButton
            label={`Delete the segment ${words}`}
            icon={Trash2}
            color="secondaryText"
            disabled={isRecorderBusy}
            onPress={confirmDelete}
          />
        )}
        <IconButton
          label={`${isOpen ? 'Collapse' : 'Expand'} ${words}`}
          icon={isOpen ? ChevronUp : ChevronDown}
          color="secondaryText"
          onPress={isOpen ? closeSegment : openAndLoop}
        />
      </View>
      {openTopicData && (
        <SegmentDetails topicData={openTopicData} segment={segment} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  summary: { flex: 1, gap: 1, paddingLeft: spacing.lg, paddingVertical: 14 },
});
