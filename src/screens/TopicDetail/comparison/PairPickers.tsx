import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '../../../design/colors';
import { createThemedStyles, useColors } from '../../../design/theme';
import { radii, spacing } from '../../../design/tokens';
import {
  type ComparisonChoice,
  type ComparisonPair,
} from '../../../services/comparison/comparisonPair';
import {
  findTakeSentence,
  findTakeSentenceIndex,
} from '../../../services/takeSentence';
import { getItemName, listTakes } from '../../../storage/queries';
import type { AudioItem, TopicData } from '../../../types/library';
import type { Recording } from '../../../types/records';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { useOverlays } from '../../../ui/overlays';
import { Touchable } from '../../../ui/Touchable';
import { useLayoutRoom } from '../../../ui/useLayoutRoom';
import { useSelectionStore } from '../topicSelection';
import { ItemPickerSheet } from './ItemPickerSheet';

interface PickerButtonProps {
  caption: string;
  color: 'recording' | 'exemplar';
  item: AudioItem | undefined;
  onPress(): void;
}

function PickerButton({
  caption,
  color,
  item,
  onPress,
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const name = item ? getItemName(item) : 'None yet';
  return (
    <Touchable
      label={`${caption}: ${name}`}
      onPress={onPress}
      style={styles.picker}
    >
      <View style={[styles.dot, { backgroundColor }]} />
      <View style={styles.texts}>
        <AppText variant="small" color="secondaryText" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
      </View>
      <Icon glyph={ChevronDown} size={16} color="secondaryText" />
    </Touchable>
  );
}

interface PairPickersProps {
  topicData: TopicData;
  pair: ComparisonPair;
}

export function PairPickers({
  topicData,
  pair,
}: PairPickersProps): ReactElement {
  const styles = useStyles();
  const { isTextLarge } = useLayoutRoom();
  const { openOverlay } = useOverlays();
  const selectionStore = useSelectionStore();

  function changeChoice(changes: ComparisonChoice): void {
    selectionStore.setState(({ comparison }) => ({
      comparison: { ...comparison, ...changes },
    }));
  }

  function pickTake(take: Recording): void {
    changeChoice({
      takeId: take.id,
      sentenceIndex:
        findTakeSentence(pair.topic, take) === 'whole_text'
          ? pair.sentenceIndex
          : findTakeSentenceIndex(pair.topic, take),
    });
  }

  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      <PickerButton
        caption="You"
        color="recording"
        item={pair.take}
        onPress={() =>
          openOverlay(
            <ItemPickerSheet
              title="Choose a take"
              items={listTakes(topicData)}
              selectedId={pair.take?.id}
              onPick={pickTake}
            />,
          )
        }
      />
      <PickerButton
        caption="Exemplar"
        color="exemplar"
        item={pair.exemplar}
        onPress={() =>
          openOverlay(
            <ItemPickerSheet
              title="Choose an exemplar"
              items={topicData.exemplars}
              selectedId={pair.exemplar?.id}
              onPick={({ id }) => changeChoice({ exemplarId: id })}
            />,
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: 10 },
  picker: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  texts: { flex: 1 },
}));
