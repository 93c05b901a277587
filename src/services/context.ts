import type { LibraryStore } from '../storage/libraryStore';
import type { DeviceServices } from '../types/devices';
import type { Notices } from './notices';

/** The first argument of every use case. */
export interface ServiceContext {
  devices: DeviceServices;
  store: LibraryStore;
  notices: Notices;
}
