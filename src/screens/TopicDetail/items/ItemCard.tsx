import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodePeaks } from '../../../audio/peaks';
import { TagChips } from '../../../components/TagChips';
import { Waveform } from '../../../components/Waveform';
import { spacing } from '../../../design/tokens';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../hooks/useServices';
import { getItemName, isExemplar } from '../../../storage/queries';
import { formatShortDate } from '../../../text/dates';
import { formatDuration } from '../../../text/labels';
import type { AudioItem } from '../../../types/library';
import { AppText } from '../../../ui/AppText';
import { Bars } from '../../../ui/Bars';
import { Card } from '../../../ui/Card';
import { DragHandle } from '../../../ui/DragHandle';
import { IconButton } from '../../../ui/IconButton';
import { StarButton } from '../../../ui/StarButton';
import { SwipeToDelete } from '../../../ui/SwipeToDelete';
import { Touchable } from '../../../ui/Touchable';
import { useLayoutRoom } from '../../../ui/useLayoutRoom';
import { selectItem, useSelectionStore } from '../topicSelection';
import { TranscriptView } from '../words/TranscriptView';
import { createItemProgram, getItemTab } from './itemTab';
import { useItemActions } from './useItemActions';

const STATUS_LABELS = {
  none: 'Not transcribed',
  pending: 'Transcribing…',
  failed: 'No transcript',
  done: null,
};

interface ItemCardProps {
  item: AudioItem;
  isExpanded: boolean;
  isSortable: boolean;
}

function describeOrigin(item: AudioItem, nowMs: number): string {
  if (isExemplar(item)) {
    return item.source === 'tts' ? 'Generated' : 'Imported';
  }
  return formatShortDate(item.createdAt, nowMs);
}

export const ItemCard = memo(function ItemCardView({
  item,
  isExpanded,
  isSortable,
}: ItemCardProps): ReactElement {
  const { playback } = useServices();
  const selectionStore = useSelectionStore();
  const actions = useItemActions(item);
  const { isNarrow } = useLayoutRoom();
  const nowMs = useCurrentTime();
  const name = getItemName(item);
  const tab = getItemTab(item);
  // The expanded card shows the status in full.
  const statusLabel = isExpanded ? null : STATUS_LABELS[item.transcriptStatus];
  const details = [
    formatDuration(item.durationMs),
    describeOrigin(item, nowMs),
    statusLabel,
  ]
    .filter(Boolean)
    .join(' · ');

  function expandAndPlay(): void {
    selectItem(selectionStore, tab, item.id);
    playback.play(createItemProgram(item));
  }

  return (
    <SwipeToDelete onDelete={actions.confirmDelete}>
      <Card>
        <View style={styles.header}>
          <Touchable
            label={`${name}, ${details}`}
            aria-expanded={isExpanded}
            onPress={expandAndPlay}
            style={styles.summary}
          >
            <View style={styles.texts}>
              <AppText variant="row" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="small" color="secondaryText">
                {details}
              </AppText>
            </View>
            {!isNarrow && !isExpanded && !statusLabel && (
              <Bars
                amplitudes={decodePeaks(item.peaks)}
                width={58}
                height={22}
                color="muted"
              />
            )}
          </Touchable>
          <StarButton
            name={name}
            isStarred={item.starred}
            onPress={actions.toggleStar}
          />
          <IconButton
            label={`Options for ${name}`}
            icon={Ellipsis}
            color="secondaryText"
            onPress={actions.openMenu}
            style={styles.menuButton}
          />
          {isSortable && <DragHandle name={name} onMoveBy={actions.moveBy} />}
        </View>
        {item.tagIds.length > 0 && (
          <View style={styles.tags}>
            <TagChips tagIds={item.tagIds} />
          </View>
        )}
        {isExpanded && (
          <View style={styles.body}>
            <Waveform
              audio={item}
              tab={tab}
              color={isExemplar(item) ? 'exemplar' : 'recording'}
              height={44}
            />
            <TranscriptView item={item} />
          </View>
        )}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: 13,
  },
  texts: { flex: 1, gap: 1 },
  menuButton: { marginLeft: -6, marginRight: -spacing.xs },
  tags: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
