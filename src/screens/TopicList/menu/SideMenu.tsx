import Archive from 'lucide-react-native/icons/archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import prettyBytes from 'pretty-bytes';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../design/theme';
import { spacing } from '../../../design/tokens';
import { useBackups } from '../../../hooks/useBackups';
import { useLibrary } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import { getLibraryStatistics } from '../../../services/statistics';
import { getLibraryBytes, sumBytes } from '../../../services/storageUsage';
import { formatShortDate } from '../../../text/dates';
import { ListRow } from '../../../ui/ListRow';
import { useOverlays } from '../../../ui/overlays';
import { RowGroup } from '../../../ui/RowGroup';
import { Touchable } from '../../../ui/Touchable';
import { ActivityGrid } from './ActivityGrid';
import { MenuHeader } from './MenuHeader';
import { StatisticsRow } from './StatisticsRow';

interface SideMenuProps {
  onNavigate(route: 'Search' | 'Storage' | 'Backup' | 'Settings'): void;
}

export function SideMenu({ onNavigate }: SideMenuProps): ReactElement {
  const styles = useStyles();
  const { closeOverlay } = useOverlays();
  const { top, bottom } = useSafeAreaInsets();
  const { timer } = useServices().devices;
  const library = useLibrary(current => current);
  const statistics = useMemo(
    () => getLibraryStatistics(library, timer.getTime()),
    [library, timer],
  );
  const backups = useBackups().value;

  // The Storage screen's total includes the backups, so this one waits for them.
  const storageBytes = backups && getLibraryBytes(library) + sumBytes(backups);
  const lastBackupAt = Math.max(
    library.settings.lastExportAt ?? 0,
    ...(backups ?? []).map(({ createdAt }) => createdAt),
  );
  const rows = [
    { route: 'Search', icon: Search, value: '' },
    {
      route: 'Storage',
      icon: HardDrive,
      value: storageBytes ? prettyBytes(storageBytes) : '',
    },
    {
      route: 'Backup',
      icon: Archive,
      value: lastBackupAt ? formatShortDate(lastBackupAt, timer.getTime()) : '',
    },
    { route: 'Settings', icon: Settings, value: '' },
  ] as const;

  return (
    <View role="dialog" aria-modal aria-label="Menu" style={styles.overlay}>
      <View style={[styles.panel, { paddingTop: top }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + spacing.md },
          ]}
        >
          <MenuHeader />
          <StatisticsRow statistics={statistics} />
          <ActivityGrid dailyTakeCounts={statistics.dailyTakeCounts} />
          <RowGroup variant="plain">
            {rows.map(({ route, icon, value }) => (
              <ListRow
                key={route}
                title={route}
                icon={icon}
                value={value}
                hasChevron
                onPress={() => onNavigate(route)}
              />
            ))}
          </RowGroup>
        </ScrollView>
      </View>
      {/* Covers the backdrop, which a screen reader cannot focus. */}
      <Touchable
        label="Close menu"
        onPress={closeOverlay}
        style={styles.closeArea}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  panel: { width: '80%', maxWidth: 360, backgroundColor: colors.card },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
  },
  closeArea: { flex: 1 },
}));
