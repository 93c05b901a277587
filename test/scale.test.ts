import { toggleItemStar } from '../src/services/items';
import { restartDevices } from './fakes/createFakeDevices';
import { seedLargeLibrary } from './fixtures/largeLibrary';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from './support/launchServices';
import { addTake } from './support/seedLibrary';

const TAKE_COUNT = 22000;

let seeded: TestServices;

beforeAll(async () => {
  seeded = await launchServices();
  await seedLargeLibrary(seeded, TAKE_COUNT);
});

function countTakes({ store }: TestServices) {
  return store.getLibrary().topics.flatMap(({ recordings }) => recordings)
    .length;
}

test('scenario 13: 22,000 takes load on a store that refuses values over 2 MiB, and a take can be added', async () => {
  const services = await relaunchServices(seeded);
  expect(countTakes(services)).toBe(TAKE_COUNT);

  const { topic } = services.store.getLibrary().topics[0];
  const take = await addTake(services, topic.id);

  const relaunched = await relaunchServices(services);
  expect(take).toMatchObject({ name: 'Take 2201', transcriptStatus: 'done' });
  expect(relaunched.store.getLibrary().topics[0].recordings[0]).toEqual(take);
  expect(countTakes(relaunched)).toBe(TAKE_COUNT + 1);
});

test('launch reads no transcript key', async () => {
  const devices = restartDevices(seeded.devices);
  const getMany = jest.spyOn(devices.keyValueStore, 'getMany');
  const isTranscriptKey = (key: string) => key.includes('/transcripts/');

  const services = await launchServices(devices);

  const storedKeys = await devices.keyValueStore.getAllKeys();
  expect(storedKeys.some(isTranscriptKey)).toBe(true);
  expect(countTakes(services)).toBe(TAKE_COUNT);
  expect(getMany.mock.calls.flat(2).filter(isTranscriptKey)).toEqual([]);
});

test('starring a take writes only the recordings of its topic', async () => {
  const services = await relaunchServices(seeded);
  const setMany = jest.spyOn(services.devices.keyValueStore, 'setMany');
  const [take] = services.store.getLibrary().topics[1].recordings;

  await toggleItemStar(services, take);

  expect(setMany.mock.calls.flat().flatMap(Object.keys)).toEqual([
    expect.stringContaining(`/recordings/${take.topicId}`),
  ]);
});
