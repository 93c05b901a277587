import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../design/theme';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { BulkTrimScreen } from '../screens/BulkTrim/BulkTrimScreen';
import { HandsFreeScreen } from '../screens/HandsFree/HandsFreeScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StorageScreen } from '../screens/Storage/StorageScreen';
import { TopicStorageScreen } from '../screens/Storage/TopicStorageScreen';
import { TagsScreen } from '../screens/Tags/TagsScreen';
import { TopicDetailScreen } from '../screens/TopicDetail/TopicDetailScreen';
import { TopicEditorScreen } from '../screens/TopicEditor/TopicEditorScreen';
import { TopicListScreen } from '../screens/TopicList/TopicListScreen';
import { VideoSearchScreen } from '../screens/VideoSearch/VideoSearchScreen';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

/** No screen uses the native modal presentation, which would cover sheets and toasts on iOS. */
export function RootNavigator(): ReactElement {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // A swipe from anywhere would compete with the scrubber and word selection.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="TopicList" component={TopicListScreen} />
        <Stack.Screen name="TopicEditor" component={TopicEditorScreen} />
        <Stack.Screen name="TopicDetail" component={TopicDetailScreen} />
        <Stack.Screen name="HandsFree" component={HandsFreeScreen} />
        <Stack.Screen name="VideoSearch" component={VideoSearchScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="TopicStorage" component={TopicStorageScreen} />
        <Stack.Screen name="BulkTrim" component={BulkTrimScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
