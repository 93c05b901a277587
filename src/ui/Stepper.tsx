import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StepperProps {
  /** Completes the button names "Decrease …" and "Increase …". */
  name: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function Stepper({
  name,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <Touchable
        label={`Decrease ${name}`}
        disabled={value <= min}
        hitSlop={spacing.xs}
        onPress={() => onChange(Math.max(min, value - step))}
        style={styles.button}
      >
        <Icon glyph={Minus} size={15} />
      </Touchable>
      <AppText variant="label" isTabular accessibilityLiveRegion="polite">
        {valueText}
      </AppText>
      <Touchable
        label={`Increase ${name}`}
        disabled={value >= max}
        hitSlop={spacing.xs}
        onPress={() => onChange(Math.min(max, value + step))}
        style={styles.button}
      >
        <Icon glyph={Plus} size={15} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  button: {
    width: 38,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
