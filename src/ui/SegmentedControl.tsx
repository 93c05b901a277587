import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 32,
    padding: spacing.xs,
    borderRadius: radii.field - 3,
  },
  selected: { backgroundColor: colors.raisedFill, boxShadow: shadows.control },
}));
