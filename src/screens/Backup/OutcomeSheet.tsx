import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { useOverlays } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';

interface OutcomeSheetProps {
  isSuccessful: boolean;
  title: string;
  message: string;
  note?: string;
}

/** Stays until it is dismissed, since a restore can end while the user looks away. */
export function OutcomeSheet({
  isSuccessful,
  title,
  message,
  note,
}: OutcomeSheetProps): ReactElement {
  const { closeOverlay } = useOverlays();
  return (
    <>
      <View aria-hidden style={styles.icon}>
        <Icon
          glyph={isSuccessful ? CircleCheck : CircleAlert}
          color={isSuccessful ? 'success' : 'destructiveText'}
          size={40}
        />
      </View>
      <Sheet
        title={title}
        message={message}
        footer={
          <Button label={isSuccessful ? 'Done' : 'OK'} onPress={closeOverlay} />
        }
      >
        {!!note && (
          <AppText variant="caption" isCentered>
            {note}
          </AppText>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', paddingVertical: spacing.sm },
});
