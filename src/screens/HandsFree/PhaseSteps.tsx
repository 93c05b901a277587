import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../design/tokens';
import { useLibrary } from '../../hooks/useLibrary';
import type { HandsFreeState } from '../../services/handsFree/handsFreeSession';
import { AppText } from '../../ui/AppText';

const STEP_LABELS = {
  listen: 'Listen',
  cue: 'Speak',
  speak: 'Speak',
  compare: 'Compare',
};

/** Hidden from screen readers, since the caption above names the current step. */
export function PhaseSteps({
  phase,
}: {
  phase: HandsFreeState['phase'] | null;
}): ReactElement {
  const styles = useStyles();
  const isCompareOn = useLibrary(({ settings }) => settings.handsFreeCompare);
  const labels = ['Listen', 'Speak', ...(isCompareOn ? ['Compare'] : [])];
  return (
    <View aria-hidden style={styles.steps}>
      {labels.map(label => {
        const isCurrent = phase !== null && STEP_LABELS[phase] === label;
        return (
          <View key={label} style={[styles.step, isCurrent && styles.current]}>
            <AppText
              variant="label"
              color={isCurrent ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  step: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  current: { backgroundColor: colors.primary },
}));
