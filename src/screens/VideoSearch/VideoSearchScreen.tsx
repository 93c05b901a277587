import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { prepareVideoSearch } from '../../services/wordLookup';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Spinner } from '../../ui/Spinner';

export function VideoSearchScreen({
  navigation,
  route,
}: ScreenProps<'VideoSearch'>): ReactElement {
  const { url, phrase } = route.params;
  const styles = useStyles();
  const services = useServices();
  const { WebView } = services.devices;
  const runAction = useAction();
  const { bottom } = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  async function retryLoad(): Promise<void> {
    if (await runAction(prepareVideoSearch(services, phrase))) {
      setStatus('loading');
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={phrase}
        exitKind="close"
        onExit={navigation.goBack}
      />
      <View style={[styles.page, { marginBottom: bottom }]}>
        {status === 'failed' ? (
          <EmptyState
            icon={WifiOff}
            title="Could not load the videos"
            message="Check your connection and try again."
          >
            <Button label="Try again" onPress={retryLoad} />
          </EmptyState>
        ) : (
          <WebView
            url={url}
            onLoad={() =>
              setStatus(current => (current === 'failed' ? current : 'loaded'))
            }
            onError={() => setStatus('failed')}
          />
        )}
        {status === 'loading' && (
          <View style={[StyleSheet.absoluteFill, styles.loading]}>
            <Spinner size="large" />
            <AppText color="secondaryText">Loading YouGlish…</AppText>
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1 },
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.background,
  },
}));
