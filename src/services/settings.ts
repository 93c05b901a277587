import { mergeChanged } from '../storage/updates';
import type { TabName } from '../types/library';
import type { AppSettings, TabSettings } from '../types/records';
import type { ServiceContext } from './context';

export function updateSettings(
  { store }: ServiceContext,
  changes: Partial<AppSettings>,
): Promise<void> {
  return store.commit(library =>
    mergeChanged(library, {
      settings: mergeChanged(library.settings, changes),
    }),
  );
}

export function updateTabSettings(
  { store }: ServiceContext,
  tab: TabName,
  changes: Partial<TabSettings>,
): Promise<void> {
  return store.commit(library => ({
    ...library,
    tabSettings: {
      ...library.tabSettings,
      [tab]: { ...library.tabSettings[tab], ...changes },
    },
  }));
}
