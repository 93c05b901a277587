import Star from 'lucide-react-native/icons/star';
import prettyBytes from 'pretty-bytes';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { radii, spacing } from '../../design/tokens';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../../ui/AppText';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { SelectionMark } from './SelectionMark';
import type { StorageEntry } from './storageEntries';
import type { Selection } from './useSelection';

interface StorageRowProps extends Pick<Selection, 'setSelected'> {
  entry: StorageEntry;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** Without it, the whole row is the checkbox. */
  onOpen?(id: string): void;
}

/** Draws its own slice of the card, since a virtualized list cannot wrap its rows in one. */
export const StorageRow = memo(function StorageRowContent({
  entry,
  isSelected,
  isFirst,
  isLast,
  setSelected,
  onOpen,
}: StorageRowProps): ReactElement {
  const styles = useStyles();
  const { id, title, isStarred } = entry;
  const subtitle = entry.getSubtitle(useServices().devices.timer.getTime());
  const size = prettyBytes(entry.sizeBytes);
  const mark = <SelectionMark isSelected={isSelected} />;
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    onPress: () => setSelected([id], !isSelected),
  } as const;

  return (
    <View
      style={[styles.slice, isFirst && styles.first, isLast && styles.last]}
    >
      {onOpen ? (
        <ListRow
          title={title}
          subtitle={subtitle}
          value={size}
          hasChevron
          onPress={() => onOpen(id)}
          leading={
            <Touchable label={`Select ${title}`} {...checkboxProps}>
              {mark}
            </Touchable>
          }
        />
      ) : (
        <Touchable
          label={[title, isStarred && 'starred', subtitle, size]
            .filter(Boolean)
            .join(', ')}
          {...checkboxProps}
        >
          <ListRow
            title={title}
            subtitle={subtitle}
            leading={mark}
            trailing={
              <View style={styles.figures}>
                {isStarred && (
                  <Icon glyph={Star} size={15} color="star" isFilled />
                )}
                <AppText variant="caption" color="secondaryText">
                  {size}
                </AppText>
              </View>
            }
          />
        </Touchable>
      )}
      {!isLast && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  slice: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { paddingLeft: spacing.md },
}));
