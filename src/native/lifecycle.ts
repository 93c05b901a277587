import { AppState, Linking, Platform } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../types/devices';
import { isPermissionPromptOpen } from './microphonePermission';

/** Under a system prompt, iOS reports "inactive" and Android reports "background". */
function toLifecycleState(status: string | null): LifecycleState | null {
  if (status === 'active') {
    return 'foreground';
  }
  const isPrompt = Platform.OS === 'android' && isPermissionPromptOpen();
  return status === 'background' && !isPrompt ? 'background' : null;
}

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    let currentState = toLifecycleState(AppState.currentState) ?? 'foreground';
    const subscription = AppState.addEventListener('change', status => {
      const state = toLifecycleState(status);
      if (state !== null && state !== currentState) {
        currentState = state;
        listener(state);
      }
    });
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
