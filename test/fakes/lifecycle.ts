import type { AppLifecycle, LifecycleState } from '../../src/types/devices';

export interface FakeLifecycle extends AppLifecycle {
  readonly listenerCount: number;
  openSettingsCount: number;
  /** Notifies every listener. */
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();

  const lifecycle: FakeLifecycle = {
    openSettingsCount: 0,

    get listenerCount() {
      return listeners.size;
    },

    setState(state) {
      [...listeners].forEach(listener => listener(state));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async openSystemSettings() {
      lifecycle.openSettingsCount++;
    },
  };
  return lifecycle;
}
