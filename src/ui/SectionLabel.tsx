import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionLabel({
  title,
  trailing,
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="section" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1, textTransform: 'uppercase' },
});
