import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import {
  createFakeDevices,
  restartDevices,
  type FakeDevices,
} from '../fakes/createFakeDevices';
import { launchServices, type TestServices } from './launchServices';

/** Moves the virtual clock, which drives the recorder, the player and every timeout of the services. */
export function advanceTime(devices: FakeDevices, durationMs: number) {
  return act(() => devices.timer.advanceTime(durationMs));
}

/** Renders App and waits until the library has loaded. */
export async function renderApp(devices = createFakeDevices()) {
  render(<App devices={devices} />);
  await advanceTime(devices, 0);
  return devices;
}

/** Renders App on the library that `seed` builds through the services. */
export async function renderSeededApp(
  seed: (services: TestServices) => Promise<unknown>,
) {
  const services = await launchServices();
  await seed(services);
  return renderApp(restartDevices(services.devices));
}

/** Kills the app and renders it again. */
export function restartApp(devices: FakeDevices) {
  screen.unmount();
  return renderApp(restartDevices(devices));
}

/** Does not wait for the handler's promise, which may last until a sheet closes or a take ends. */
function fireControlEvent(...eventArguments: Parameters<typeof fireEvent>) {
  return act(async () => {
    fireEvent(...eventArguments);
  });
}

/** Presses the one reachable control named `name`, waiting for it to appear. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await fireControlEvent(control, 'press');
}

export async function longPress(name: string | RegExp) {
  const control = await screen.findByRole('button', { name });
  await fireControlEvent(control, 'longPress');
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Performs a screen reader's custom action on the control named `name`. */
export async function performAction(name: string | RegExp, actionName: string) {
  const control = await screen.findByRole('button', { name });
  await fireControlEvent(control, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
