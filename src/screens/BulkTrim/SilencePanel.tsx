import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../design/colors';
import { spacing } from '../../design/tokens';
import { formatDuration } from '../../text/labels';
import { AppText } from '../../ui/AppText';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';

/** From here on, formatDuration gives a form such as "3:05", which names no unit. */
const MAX_SHORT_DURATION_MS = 59 * 1000;

interface SilencePanelProps {
  icon: IconGlyph;
  iconColor?: ColorName;
  title: string;
  silenceMs: number;
  /** Continues the figure, as in "of silence removed". */
  caption: string;
  children: ReactNode;
}

function formatSilence(silenceMs: number): string {
  return silenceMs < MAX_SHORT_DURATION_MS
    ? formatDuration(silenceMs)
    : `${Math.round(silenceMs / 1000).toLocaleString('en-US')} s`;
}

export function SilencePanel({
  icon,
  iconColor = 'recording',
  title,
  silenceMs,
  caption,
  children,
}: SilencePanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <Icon glyph={icon} color={iconColor} />
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="row"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View accessible>
        <AppText variant="display" isTabular>
          {formatSilence(silenceMs)}
        </AppText>
        <AppText color="secondaryText">{caption}</AppText>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, padding: spacing.page },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
