import { useNavigation } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../design/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../design/tokens';
import type { RootNavigation } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays';
import { Touchable } from '../../ui/Touchable';
import { SideMenu } from './menu/SideMenu';

const SEARCH_LABEL = 'Search topics and takes';

export function TopicListHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { openOverlay, closeOverlay } = useOverlays();

  function openMenu(): void {
    openOverlay(
      <SideMenu
        onNavigate={async route => {
          await closeOverlay();
          navigation.navigate(route);
        }}
      />,
      { edge: 'left' },
    );
  }

  return (
    <View style={styles.header}>
      <IconButton label="Menu" icon={Menu} onPress={openMenu} />
      <Touchable
        label={SEARCH_LABEL}
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Icon glyph={Search} size={18} color="secondaryText" />
        <AppText color="secondaryText" numberOfLines={1} style={styles.label}>
          {SEARCH_LABEL}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.page,
    paddingVertical: 6,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  label: { flex: 1 },
}));
