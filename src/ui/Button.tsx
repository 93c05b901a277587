import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../design/colors';
import { useColors } from '../design/theme';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  radii,
  spacing,
} from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  /** A secondary button on a tinted surface. */
  raised: { background: 'raisedFill', foreground: 'text' },
  destructive: { background: 'destructive', foreground: 'onRecord' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconGlyph;
  iconColor?: ColorName;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isLoading?: boolean;
  /** Caps the text size, for a button that must share its row. */
  isCompact?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isLoading,
  isCompact,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[variant];
  const backgroundColor = useColors()[background];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-busy={isLoading}
      hitSlop={isLarge ? 0 : spacing.xs}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor }, style]}
      {...props}
    >
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && (
        <Icon
          glyph={icon}
          size={isLarge ? 18 : 15}
          color={iconColor ?? foreground}
        />
      )}
      <AppText
        variant={isLarge ? 'row' : 'label'}
        color={foreground}
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        isCentered
        style={styles.label}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: 50,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  small: {
    minHeight: 36,
    minWidth: 40,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
