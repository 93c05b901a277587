import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { MIN_TOUCH_SIZE, radii } from '../design/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  /** "round" has a gray disc. */
  variant?: 'plain' | 'round';
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={variant === 'round' && styles.disc}>
        <Icon glyph={icon} color={color} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
}));
