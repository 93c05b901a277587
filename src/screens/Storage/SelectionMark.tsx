import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { MIN_TOUCH_SIZE, radii } from '../../design/tokens';
import { Icon } from '../../ui/Icon';

/** The circle of a checkbox, centered in a touch target. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.circle, isSelected && styles.selected]}>
        {isSelected && <Icon glyph={Check} size={14} color="onPrimary" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.round,
    borderColor: colors.secondaryText,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
