import AudioLines from 'lucide-react-native/icons/audio-lines';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';
import { useServices } from '../../hooks/useServices';
import type { ItemLocation, SearchResults } from '../../services/search';
import { getItemName } from '../../storage/queries';
import { formatShortDate } from '../../text/dates';
import type { AudioItem } from '../../types/library';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { HighlightedText } from './HighlightedText';
import { MatchingTags } from './MatchingTags';

const KINDS = {
  recordings: { name: 'Recording', icon: AudioLines, color: 'recordingText' },
  focus: { name: 'Focus attempt', icon: Crosshair, color: 'recordingText' },
  exemplars: { name: 'Exemplar', icon: Speech, color: 'exemplarText' },
} as const;

interface ItemResultProps {
  item: AudioItem;
  tab: ItemLocation['tab'];
  results: SearchResults;
  onPress(): void;
}

export function ItemResult({
  item,
  tab,
  results: { foldedQuery, tags },
  onPress,
}: ItemResultProps): ReactElement {
  const styles = useStyles();
  const { timer } = useServices().devices;
  const kind = KINDS[tab];
  const name = getItemName(item);
  const dateText = formatShortDate(item.createdAt, timer.getTime());
  return (
    <Touchable
      label={`${name}, ${kind.name}, ${dateText}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.disc, tab === 'exemplars' && styles.exemplarDisc]}>
        <Icon glyph={kind.icon} size={16} color={kind.color} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <HighlightedText
            variant="label"
            text={name}
            foldedQuery={foldedQuery}
            style={styles.name}
          />
          <AppText variant="small" color="secondaryText">
            {dateText}
          </AppText>
        </View>
        {!!item.transcriptText && (
          <HighlightedText
            variant="caption"
            color="secondaryText"
            text={item.transcriptText}
            foldedQuery={foldedQuery}
          />
        )}
        <MatchingTags tags={tags} tagIds={item.tagIds} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  disc: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.recordingTint,
  },
  exemplarDisc: { backgroundColor: colors.exemplarTint },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
