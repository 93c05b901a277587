import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** A screen reader's alternative to a gesture. */
export interface CustomAction {
  label: string;
  onPress(): void;
}

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  customActions?: CustomAction[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and a name, and shows that it is pressed or disabled. */
export function Touchable({
  label,
  customActions,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={customActions?.map(action => ({
        name: action.label,
        label: action.label,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        customActions
          ?.find(action => action.label === nativeEvent.actionName)
          ?.onPress()
      }
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
