import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './src/components/CrashFallback';
import { NoticeToast } from './src/components/NoticeToast';
import { PaletteContext } from './src/design/theme';
import { ServicesContext } from './src/hooks/useServices';
import { LibraryGate } from './src/navigation/LibraryGate';
import { createServices } from './src/services/createServices';
import { startServices } from './src/services/startServices';
import type { DeviceServices } from './src/types/devices';
import { OverlayHost } from './src/ui/OverlayHost';

export function App({ devices }: { devices: DeviceServices }): ReactElement {
  const [services] = useState(() => createServices(devices));
  const isDark = useColorScheme() === 'dark';
  useEffect(() => startServices(services), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={isDark ? 'dark' : 'light'}>
            <ServicesContext value={services}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <OverlayHost>
                  <LibraryGate />
                </OverlayHost>
              </ErrorBoundary>
              <NoticeToast />
            </ServicesContext>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
