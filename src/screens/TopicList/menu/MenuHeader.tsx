import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../design/tokens';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { OverlayHeading } from '../../../ui/OverlayHeading';
import { Panel } from '../../../ui/Panel';

export function MenuHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Panel aria-hidden style={styles.logo}>
        <Icon glyph={AudioWaveform} size={26} color="exemplar" />
      </Panel>
      <View style={styles.texts}>
        <OverlayHeading variant="navigation">Sayback</OverlayHeading>
        <AppText variant="small" color="secondaryText">
          Everything stays on this phone
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  logo: { padding: 11, borderRadius: radii.button },
  texts: { flex: 1, gap: 2 },
});
