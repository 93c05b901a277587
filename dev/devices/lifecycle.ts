import type { AppLifecycle } from '../../src/types/devices';
import { showDialog } from './showDialog';

export function createBrowserLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const handleChange = (): void =>
        listener(document.hidden ? 'background' : 'foreground');
      document.addEventListener('visibilitychange', handleChange);
      return () =>
        document.removeEventListener('visibilitychange', handleChange);
    },

    openSystemSettings: async () =>
      showDialog('Settings', 'On a phone, the system settings open here.'),
  };
}
