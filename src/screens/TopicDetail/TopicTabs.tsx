import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import type { TabName, TopicData } from '../../types/library';
import { ComparisonTab } from './comparison/ComparisonTab';
import { TabBar } from './dock/TabBar';
import { ExemplarsTab } from './exemplars/ExemplarsTab';
import { FocusTab } from './focus/FocusTab';
import { RecordingsTab } from './recordings/RecordingsTab';
import { useSelectionStore, type TopicTabParams } from './topicSelection';

const Tabs = createBottomTabNavigator<TopicTabParams>();

const TAB_SCREENS: [TabName, ComponentType<{ topicData: TopicData }>][] = [
  ['recordings', RecordingsTab],
  ['exemplars', ExemplarsTab],
  ['comparison', ComparisonTab],
  ['focus', FocusTab],
];

export function TopicTabs({
  topicData,
}: {
  topicData: TopicData;
}): ReactElement {
  const { playback } = useServices();
  const selectionStore = useSelectionStore();
  const [initialTab] = useState(selectionStore.getState().tab);

  function handleTabFocus(tab: TabName): void {
    if (selectionStore.getState().tab !== tab) {
      selectionStore.setState({ tab, wordSelection: null });
      // Start Focus begins the loop of its clip just as the tab opens.
      if (playback.state.getState().program?.tab !== tab) {
        playback.pause();
      }
    }
  }

  function renderTabBar({ navigation }: BottomTabBarProps): ReactElement {
    return <TabBar topicData={topicData} onSelectTab={navigation.navigate} />;
  }

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => handleTabFocus(route.name),
      })}
      tabBar={renderTabBar}
    >
      {TAB_SCREENS.map(([name, TabScreen]) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabScreen topicData={topicData} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
