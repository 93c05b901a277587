import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import type { Tag } from '../types/records';
import { AppText } from '../ui/AppText';

export function TagChip({
  tag,
}: {
  tag: Pick<Tag, 'name' | 'color'>;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors().tags[tag.color];
  return (
    <View style={styles.chip}>
      <View style={[styles.dot, { backgroundColor }]} />
      <AppText variant="tiny" numberOfLines={1} style={styles.name}>
        {tag.name}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.round },
  name: { flexShrink: 1 },
}));
