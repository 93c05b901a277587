import { AudioManager } from 'react-native-audio-api';
import { NativeAudioRoute } from 'sayback-native';
import type { Unsubscribe } from '../../types/devices';

/** Reports a call, another app taking the audio, and a disconnected headset. */
export function subscribeToInterruptions(listener: () => void): Unsubscribe {
  NativeAudioRoute?.startObserving();
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        listener();
      }
    }),
    // The library emits routeChange on iOS only.
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
        listener();
      }
    }),
    NativeAudioRoute?.onOutputDisconnect(listener),
  ];
  return () => subscriptions.forEach(subscription => subscription?.remove());
}
