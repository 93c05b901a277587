import { useEffect, type ReactElement, type Ref } from 'react';
import {
  AccessibilityInfo,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { shadows } from '../design/colors';
import { createThemedStyles, useColors } from '../design/theme';
import { MAX_FONT_SCALE, radii, spacing, typography } from '../design/tokens';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** "card" is for a page, "fill" for a sheet, and "title" has no box. */
  variant?: 'card' | 'fill' | 'title';
  errorMessage?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'card',
  errorMessage,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          variant !== 'title' && styles.box,
          styles[variant],
          !!errorMessage && styles.invalid,
          style,
        ]}
        {...props}
      />
      {!!errorMessage && (
        <AppText role="alert" variant="caption" color="destructiveText">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  input: { color: colors.text, textAlignVertical: 'top' },
  box: {
    ...typography.field,
    minHeight: 50,
    paddingHorizontal: 15,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
  },
  card: {
    borderRadius: radii.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  fill: {
    borderRadius: radii.field,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  title: {
    ...typography.title,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  invalid: { borderColor: colors.destructiveText },
}));
