import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../design/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';

export function PrivacyPromise(): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Icon glyph={ShieldCheck} size={26} color="success" />
      <AppText role="heading" variant="navigation">
        Your voice stays on this phone
      </AppText>
      <AppText variant="caption" color="secondaryText">
        No account, no uploads and no tracking. Recordings and transcripts leave
        only when you export them. Sayback goes online only when you start a
        video search, which sends the selected words to YouGlish.
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.page },
});
