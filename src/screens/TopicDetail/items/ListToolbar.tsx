import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../design/tokens';
import { AppText } from '../../../ui/AppText';

interface ListToolbarProps {
  title: string;
  children: ReactNode;
}

export function ListToolbar({
  title,
  children,
}: ListToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <AppText role="heading" variant="navigation">
        {title}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
