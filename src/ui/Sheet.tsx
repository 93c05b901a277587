import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { SheetTitle, type SheetTitleProps } from './SheetTitle';

interface SheetProps extends SheetTitleProps {
  children?: ReactNode;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
}

/** The usual content of a bottom overlay. */
export function Sheet({
  children,
  footer,
  ...titleProps
}: SheetProps): ReactElement {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SheetTitle {...titleProps} />
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg,
  },
});
