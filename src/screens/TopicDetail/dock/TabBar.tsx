import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../design/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../../design/tokens';
import type { TabName, TopicData } from '../../../types/library';
import { AppText } from '../../../ui/AppText';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import { useSelection } from '../topicSelection';
import { RecordButton } from './RecordButton';

const TABS: Record<TabName, { label: string; icon: IconGlyph }> = {
  recordings: { label: 'Recordings', icon: AudioLines },
  exemplars: { label: 'Exemplars', icon: Speech },
  comparison: { label: 'Comparison', icon: ArrowRightLeft },
  focus: { label: 'Focus', icon: Crosshair },
};

interface TabBarProps {
  topicData: TopicData;
  onSelectTab(tab: TabName): void;
}

export function TabBar({ topicData, onSelectTab }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const currentTab = useSelection(({ tab }) => tab);

  function renderTab(tab: TabName): ReactElement {
    const { label, icon } = TABS[tab];
    const color = tab === currentTab ? 'text' : 'secondaryText';
    return (
      <Touchable
        role="tab"
        label={label}
        aria-selected={tab === currentTab}
        onPress={() => onSelectTab(tab)}
        style={styles.tab}
      >
        <Icon glyph={icon} size={22} color={color} />
        <AppText
          variant="tiny"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(spacing.sm, bottom) }]}
    >
      <View style={styles.half}>
        {renderTab('recordings')}
        {renderTab('exemplars')}
      </View>
      <RecordButton topicData={topicData} />
      <View style={styles.half}>
        {renderTab('comparison')}
        {renderTab('focus')}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  half: { flex: 1, flexDirection: 'row', paddingHorizontal: 2 },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
