import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { RootNavigator } from './RootNavigator';

/** Shows the screens only once the library has loaded. */
export function LibraryGate(): ReactElement {
  const status = useStore(useServices().store.state, state => state.status);
  if (status === 'loading') {
    return (
      <Screen>
        <View accessible aria-label="Loading" style={styles.loading}>
          <Spinner size="large" />
        </View>
      </Screen>
    );
  }
  return status === 'ready' ? <RootNavigator /> : <RecoveryScreen />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
