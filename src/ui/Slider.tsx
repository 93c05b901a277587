import CommunitySlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../design/theme';
import { MIN_TOUCH_SIZE } from '../design/tokens';
import { Adjustable } from './Adjustable';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

interface SliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <SectionLabel
        title={label}
        trailing={
          <AppText variant="small" color="secondaryText">
            {valueText}
          </AppText>
        }
      />
      <Adjustable
        label={label}
        valueText={valueText}
        onStep={direction =>
          onChange(Math.min(max, Math.max(min, value + direction * step)))
        }
      >
        <CommunitySlider
          importantForAccessibility="no"
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </Adjustable>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
