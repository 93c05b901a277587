import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../design/tokens';

/** Leaves room for a row of keys or an error under the focused field. */
const KEYBOARD_CLEARANCE = 80;

/** The scrolling body of a Screen, with page margins, clear of the home bar and the keyboard. */
export function ScrollPage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + spacing.xl },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
  },
});
