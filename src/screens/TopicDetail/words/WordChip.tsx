import { memo, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import type { ColorName } from '../../../design/colors';
import { useColors } from '../../../design/theme';
import { radii, spacing } from '../../../design/tokens';
import type { ChipWord } from '../../../text/intendedWords';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';

export const LONG_PRESS_MS = 350;

export interface ChipHandlers {
  onLayout(index: number, layout: LayoutRectangle): void;
  onPress(index: number): void;
  onLongPress(index: number): void;
}

interface WordChipProps {
  index: number;
  word: ChipWord;
  speaker: 'recording' | 'exemplar';
  isCurrent: boolean;
  isSelected: boolean;
  handlers: ChipHandlers;
}

function getChipColors({ speaker, isCurrent, isSelected }: WordChipProps): {
  background: ColorName;
  foreground: ColorName;
} {
  if (isSelected) {
    return { background: 'primary', foreground: 'onPrimary' };
  }
  return isCurrent
    ? { background: `${speaker}Tint`, foreground: `${speaker}Text` }
    : { background: 'fill', foreground: 'text' };
}

export const WordChip = memo(function WordChipView(
  props: WordChipProps,
): ReactElement {
  const { index, word, isSelected, handlers } = props;
  const { background, foreground } = getChipColors(props);
  const backgroundColor = useColors()[background];
  const heardLabel = word.heardText && `heard: ${word.heardText}`;
  return (
    <Touchable
      label={heardLabel ? `${word.text}, ${heardLabel}` : word.text}
      aria-selected={isSelected}
      customActions={[
        {
          label: isSelected ? 'Word actions' : 'Select word',
          onPress: () => handlers.onLongPress(index),
        },
      ]}
      hitSlop={3}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => handlers.onPress(index)}
      onLongPress={() => handlers.onLongPress(index)}
      onLayout={({ nativeEvent }) =>
        handlers.onLayout(index, nativeEvent.layout)
      }
      style={[styles.chip, { backgroundColor }]}
    >
      <AppText variant="menu" color={foreground} selectable={false}>
        {word.text}
      </AppText>
      {!!heardLabel && (
        <AppText
          variant="tiny"
          color={foreground === 'text' ? 'secondaryText' : foreground}
          selectable={false}
        >
          {heardLabel}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    minWidth: 38,
    minHeight: 38,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
