import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';

export interface BannerAction {
  label: string;
  isLoading?: boolean;
  onPress(): void;
}

interface BannerProps {
  tone?: 'neutral' | 'error';
  /** A spinner shows when there is no icon. */
  icon?: IconGlyph;
  message: string;
  actions?: BannerAction[];
  onDismiss?(): void;
}

/** An inline message with the actions that resolve it. */
export function Banner({
  tone = 'neutral',
  icon,
  message,
  actions = [],
  onDismiss,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const iconColor = tone === 'error' ? 'destructiveText' : 'secondaryText';
  return (
    <View style={[styles.banner, styles[tone]]}>
      <View style={styles.icon}>
        {icon ? <Icon glyph={icon} size={18} color={iconColor} /> : <Spinner />}
      </View>
      <View style={styles.body}>
        <AppText variant="caption">{message}</AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                size="small"
                variant={index === 0 ? 'primary' : 'raised'}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon={X}
          color="secondaryText"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  neutral: { backgroundColor: colors.fill },
  error: { backgroundColor: colors.destructiveTint },
  icon: { height: 18, justifyContent: 'center' },
  body: { flex: 1, gap: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dismiss: { margin: -spacing.md },
}));
