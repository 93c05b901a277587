import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { Banner } from '../ui/Banner';

interface MicrophoneBannerProps {
  onDismiss?(): void;
}

export function MicrophoneBanner({
  onDismiss,
}: MicrophoneBannerProps): ReactElement {
  const { lifecycle } = useServices().devices;
  const runAction = useAction();
  return (
    <Banner
      tone="error"
      icon={MicOff}
      message="Sayback needs the microphone to record you. You can still import audio files."
      onDismiss={onDismiss}
      actions={[
        {
          label: 'Open Settings',
          onPress: () =>
            runAction(
              lifecycle.openSystemSettings(),
              'Could not open Settings',
            ),
        },
      ]}
    />
  );
}
