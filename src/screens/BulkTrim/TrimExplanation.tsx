import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

/** The bars of the illustration, in points. */
const SILENCE_HEIGHTS: number[] = Array(8).fill(3);
const SPEECH_HEIGHTS = [
  3, 10, 22, 34, 26, 14, 20, 38, 44, 30, 12, 3, 16, 28, 36, 24, 18, 8, 3,
];

export const TrimExplanation = memo(
  function TrimExplanationContent(): ReactElement {
    const styles = useStyles();

    function renderBars(heights: number[], isKept: boolean): ReactElement {
      return (
        <View
          style={[styles.bars, isKept && styles.kept, { flex: heights.length }]}
        >
          {heights.map((height, index) => (
            <View
              key={index}
              style={[styles.bar, isKept && styles.keptBar, { height }]}
            />
          ))}
        </View>
      );
    }

    return (
      <Card style={styles.card}>
        <View aria-hidden style={styles.waveform}>
          {renderBars(SILENCE_HEIGHTS, false)}
          {renderBars(SPEECH_HEIGHTS, true)}
          {renderBars(SILENCE_HEIGHTS, false)}
        </View>
        <AppText variant="row">Only the start and end are cut</AppText>
        <AppText variant="caption" color="secondaryText">
          Pauses between words stay, and word chips keep their place. Exemplars
          and recordings that you trimmed before are left alone. A bulk trim
          can’t be undone.
        </AppText>
      </Card>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.xs, padding: spacing.lg },
  waveform: { flexDirection: 'row', height: 64, marginBottom: spacing.sm },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  kept: { borderRadius: radii.field, backgroundColor: colors.recordingTint },
  bar: { width: 3, borderRadius: radii.round, backgroundColor: colors.muted },
  keptBar: { backgroundColor: colors.recording },
}));
