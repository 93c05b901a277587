import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

/** On a shorter screen the icon would push the action out of view. */
const MIN_HEIGHT_FOR_ICON = 640;

interface EmptyStateProps {
  icon?: IconGlyph;
  /** Shown in place of the icon. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The actions that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const hasRoom = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        {illustration}
        {icon && hasRoom && (
          <View style={styles.disc}>
            <Icon glyph={icon} size={28} color="secondaryText" />
          </View>
        )}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.page,
  },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
  disc: {
    padding: spacing.page,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
