import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import { OverlayHeading } from './OverlayHeading';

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
      <OverlayHeading variant="heading" numberOfLines={3} isCentered>
        {title}
      </OverlayHeading>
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
