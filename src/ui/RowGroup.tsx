import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  /** "plain" is for a sheet or a card, which is already a surface. */
  variant?: 'card' | 'plain';
  children: ReactNode;
}

/** Rows with a divider between them. */
export function RowGroup({
  variant = 'card',
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.map(Children.toArray(children), (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));
  return variant === 'card' ? (
    <Card style={styles.card}>{rows}</Card>
  ) : (
    <View>{rows}</View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
