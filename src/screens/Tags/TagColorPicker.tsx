import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../../design/theme';
import { MIN_TOUCH_SIZE, radii } from '../../design/tokens';
import { TAG_COLORS, type Tag } from '../../types/records';
import { Touchable } from '../../ui/Touchable';

interface TagColorPickerProps {
  value: Tag['color'];
  onChange(color: Tag['color']): void;
}

export function TagColorPicker({
  value,
  onChange,
}: TagColorPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.options}>
      {TAG_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          label={color}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.option}
        >
          <View style={[styles.ring, color === value && styles.selected]}>
            <View
              style={[styles.swatch, { backgroundColor: colors.tags[color] }]}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  // Eight targets of MIN_TOUCH_SIZE do not fit in one row of a phone.
  option: {
    width: '25%',
    height: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  swatch: { width: 32, height: 32, borderRadius: radii.round },
}));
