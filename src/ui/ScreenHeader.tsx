import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  exitKind?: 'back' | 'close';
  onExit(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  exitKind = 'back',
  onExit,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          label={exitKind === 'back' ? 'Back' : 'Close'}
          icon={exitKind === 'back' ? ChevronLeft : X}
          variant="round"
          onPress={onExit}
        />
      </View>
      <AppText
        role="heading"
        variant="navigation"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  trailing: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
