import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../design/colors';
import { createThemedStyles, PaletteContext } from '../design/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding, beyond the safe area, that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress(): void;
}

/** The dark capsule that floats over the bottom of a screen. */
export function FloatingButton({
  label,
  icon,
  isDestructive,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.capsule, { bottom: bottom + spacing.md }]}
    >
      <PaletteContext value="panel">
        <View style={[styles.disc, isDestructive && styles.destructive]}>
          <Icon glyph={icon} color={isDestructive ? 'onRecord' : 'onPrimary'} />
        </View>
        <AppText
          variant="row"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </PaletteContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: 22,
    borderRadius: radii.round,
    backgroundColor: colors.capsule,
    boxShadow: shadows.floating,
  },
  disc: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.onRecord,
  },
  destructive: { backgroundColor: colors.record },
  label: { flexShrink: 1 },
}));
