import { clear, createStore, get, set } from 'idb-keyval';
import type { DeviceServices } from '../src/types/devices';
import { createBrowserDevices } from './devices/createBrowserDevices';
import { SCENARIOS } from './scenarios';

/** Returns the devices of a scenario over its own storage, which is seeded on first use. */
export async function openScenario(name: string): Promise<DeviceServices> {
  if (!Object.hasOwn(SCENARIOS, name)) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`scenario (${name}) must be one of: ${names}`);
  }
  const { seed, configure } = SCENARIOS[name];
  const stores = {
    values: createStore(`sayback/${name}/values`, 'values'),
    files: createStore(`sayback/${name}/files`, 'files'),
  };
  const seededKey = `sayback/${name}/isSeeded`;

  if (!(await get(seededKey))) {
    // A reload during seeding leaves partial data.
    await Promise.all([clear(stores.values), clear(stores.files)]);
    await seed?.(await createBrowserDevices(stores));
    await set(seededKey, true);
  }
  const devices = await createBrowserDevices(stores);
  configure?.(devices);
  return devices;
}
