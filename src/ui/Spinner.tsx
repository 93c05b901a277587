import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../design/colors';
import { useColors } from '../design/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Hidden from screen readers, since a text beside it always names the work. */
export function Spinner({
  color = 'secondaryText',
  size = 'small',
}: SpinnerProps): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={useColors()[color]} />
    </View>
  );
}
