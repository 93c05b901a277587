import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { WordIntonation } from '../../../audio/intonation';
import { createThemedStyles, useColors } from '../../../design/theme';
import { COMPACT_FONT_SCALE, radii } from '../../../design/tokens';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';
import {
  CHART_HEIGHT,
  COLUMN_GAP,
  createContourPath,
  PLOT_HEIGHT,
} from './chartGeometry';

interface WordColumnProps {
  word: WordIntonation;
  width: number;
  semitoneRange: number;
  isCurrent: boolean;
  isLast: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** The exemplar's line is thick and the learner's thin, so they differ by more than color. */
export function WordColumn({
  word,
  width,
  semitoneRange,
  isCurrent,
  isLast,
  onPress,
  onLongPress,
}: WordColumnProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      label={word.text}
      accessibilityHint="Plays your word and then the exemplar’s"
      customActions={
        onLongPress && [{ label: 'Start Focus', onPress: onLongPress }]
      }
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.column,
        { width },
        isCurrent && styles.current,
        !isLast && styles.spaced,
      ]}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={createContourPath(word.exemplarSemitones, width, semitoneRange)}
            stroke={colors.exemplar}
            strokeOpacity={0.9}
            strokeWidth={7}
          />
          <Path
            d={createContourPath(word.takeSemitones, width, semitoneRange)}
            stroke={colors.recording}
            strokeWidth={3}
          />
        </G>
      </Svg>
      <AppText
        variant="label"
        color={isCurrent ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        selectable={false}
        isCentered
      >
        {word.text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    height: CHART_HEIGHT,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  current: { backgroundColor: colors.fill },
  spaced: { marginRight: COLUMN_GAP },
}));
