import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

export interface SheetTitleProps {
  title: string;
  message?: string;
  messageVariant?: 'body' | 'ipa';
}

export function SheetTitle({
  title,
  message,
  messageVariant,
}: SheetTitleProps): ReactElement {
  return (
    <View style={styles.block}>
      <AppText role="heading" variant="heading" numberOfLines={3} isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText variant={messageVariant} color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6, paddingVertical: spacing.xs },
});
