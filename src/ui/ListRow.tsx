import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';
import { useLayoutRoom } from './useLayoutRoom';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short figure at the end of the row. */
  value?: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
  /** Makes the row one of a set of options, with a check mark when true. */
  isChecked?: boolean;
  hasChevron?: boolean;
  onPress?(): void;
  /** Controls before and after the row's own touch area. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isDestructive,
  isChecked,
  hasChevron,
  onPress,
  leading,
  trailing,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'destructiveText' : 'text';
  const { isTextLarge } = useLayoutRoom();
  const valueText = !!value && (
    <AppText
      variant="caption"
      color="secondaryText"
      style={!isTextLarge && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon glyph={icon} color={color} />}
      <View style={styles.texts}>
        <AppText variant="menu" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {isChecked && <Icon glyph={Check} />}
      {hasChevron && <Icon glyph={ChevronRight} size={18} color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leading}
      {onPress ? (
        <Touchable
          label={[title, subtitle, value].filter(Boolean).join(', ')}
          role={isChecked === undefined ? 'button' : 'radio'}
          aria-checked={isChecked}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
