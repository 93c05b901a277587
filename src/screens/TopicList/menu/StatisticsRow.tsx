import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../design/theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../../design/tokens';
import type { LibraryStatistics } from '../../../services/statistics';
import { AppText } from '../../../ui/AppText';

export function StatisticsRow({
  statistics: { streakDayCount, takeCount, starredCount },
}: {
  statistics: LibraryStatistics;
}): ReactElement {
  const styles = useStyles();
  const figures = [
    { count: streakDayCount, label: 'day streak' },
    { count: takeCount, label: takeCount === 1 ? 'take' : 'takes' },
    { count: starredCount, label: 'starred' },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ count, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${count} ${label}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {count.toLocaleString('en-US')}
          </AppText>
          <AppText
            variant="small"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color="secondaryText"
            isCentered
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  figure: { flex: 1, alignItems: 'center' },
  divided: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
  },
}));
