import type { TopicInput } from '../../src/types/inputs';
import type { FakeDevices } from '../fakes/createFakeDevices';
import type { TestServices } from './launchServices';
import { advanceTime, press, renderSeededApp } from './renderApp';
import { addTopic } from './seedLibrary';

/** Renders App on the screen of a topic named "Weather", which `seed` fills first. */
export async function openTopic(
  seed?: (services: TestServices, topicId: string) => Promise<unknown>,
  input?: Partial<TopicInput>,
) {
  const devices = await renderSeededApp(async services => {
    const topicId = await addTopic(services, input);
    await seed?.(services, topicId);
  });
  await press(/^Weather, /);
  return devices;
}

/** Taps `startLabel`, records for `durationMs` and stops. */
export async function recordFor(
  devices: FakeDevices,
  durationMs: number,
  startLabel = 'Record',
) {
  await press(startLabel);
  await advanceTime(devices, durationMs);
  await press('Stop recording');
  await advanceTime(devices, 0);
}

export function getLastTrack({ player }: FakeDevices) {
  return player.history.at(-1)!.tracks[0];
}
