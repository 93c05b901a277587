import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { startServices } from '../../src/services/startServices';
import {
  createFakeDevices,
  restartDevices,
  type FakeDevices,
} from '../fakes/createFakeDevices';

export interface TestServices extends Services {
  devices: FakeDevices;
}

/** Starts the real services over fakes, and waits for the launch tasks. */
export async function launchServices(
  devices = createFakeDevices(),
): Promise<TestServices> {
  const services = { ...createServices(devices), devices };
  startServices(services);
  await devices.timer.advanceTime(0);
  return services;
}

/** Kills the app and launches it again. */
export function relaunchServices({ devices }: TestServices) {
  return launchServices(restartDevices(devices));
}
