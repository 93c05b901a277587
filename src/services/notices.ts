import { createStore, type StoreApi } from 'zustand/vanilla';
import { describeError } from './errors';

/** A short message, which the app shows as a toast. */
export interface Notice {
  kind: 'info' | 'error';
  message: string;
  action?: { label: string; onPress(): void };
  /** Overrides the default display time. */
  durationMs?: number;
}

export interface Notices {
  state: StoreApi<{ notice: Notice | null }>;
  showNotice(notice: Notice): void;
  showInfo(message: string): void;
  showError(error: unknown, fallbackMessage: string): void;
}

export function createNotices(): Notices {
  const state = createStore<{ notice: Notice | null }>(() => ({
    notice: null,
  }));

  function showNotice(notice: Notice): void {
    state.setState({ notice });
  }

  return {
    state,
    showNotice,
    showInfo: message => showNotice({ kind: 'info', message }),
    showError: (error, fallbackMessage) =>
      showNotice({
        kind: 'error',
        message: describeError(error, fallbackMessage),
      }),
  };
}
