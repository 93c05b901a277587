import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { AppText } from '../../ui/AppText';

interface ControlRowProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** A row for a wide control, which moves under the title when both do not fit. */
export function ControlRow({
  title,
  description,
  children,
}: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="menu">{title}</AppText>
        {children}
      </View>
      <AppText variant="small" color="secondaryText">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
