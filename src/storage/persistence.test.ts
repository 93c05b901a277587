import {
  restartDevices,
  type FakeDevices,
} from '../../test/fakes/createFakeDevices';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../test/support/launchServices';
import { addTake, addTopic } from '../../test/support/seedLibrary';
import { EMPTY_LIBRARY } from './defaults';
import { NewerSchemaError } from './persistence';

const EMPTY_CONTENTS = {
  library: EMPTY_LIBRARY,
  transcripts: [],
  sourceDirectory: null,
};

let original: TestServices;
let devices: FakeDevices;

beforeEach(async () => {
  original = await launchServices();
  await addTake(original, await addTopic(original));
  devices = restartDevices(original.devices);
});

function findKey(fragment: string) {
  return [...devices.keyValueStore.entries.keys()].find(key =>
    key.includes(fragment),
  )!;
}

function editValue(fragment: string, pattern: RegExp, replacement: string) {
  const { entries } = devices.keyValueStore;
  const key = findKey(fragment);
  entries.set(key, entries.get(key)!.replace(pattern, replacement));
}

function snapshotStorage({ keyValueStore, fileSystem }: FakeDevices) {
  return {
    entries: Object.fromEntries(keyValueStore.entries),
    filePaths: fileSystem.listFilePaths(fileSystem.documentsDirectory),
  };
}

function rejectNextRead() {
  jest
    .spyOn(devices.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
}

test.each<[string, () => unknown]>([
  ['truncated JSON', () => editValue('/recordings/', /.$/, '')],
  [
    'a field of the wrong type',
    () => editValue('/recordings/', /"starred":false/, '"starred":0'),
  ],
  [
    'a path outside the library',
    () => editValue('/recordings/', /audio\//, '../'),
  ],
  [
    'a missing list',
    () => devices.keyValueStore.entries.delete(findKey('/recordings/')),
  ],
  ['a missing pointer', () => devices.keyValueStore.entries.delete('pointer')],
  ['a damaged pointer', () => editValue('pointer', /libraryId/, 'id')],
  [
    'an empty database beside audio files',
    () => devices.keyValueStore.entries.clear(),
  ],
  ['a newer schemaVersion', () => editValue('pointer', /:1,/, ':2,')],
  ['a read error', rejectNextRead],
])(
  'fails to load with %s, and leaves keys and audio untouched',
  async (_, damageStorage) => {
    damageStorage();
    const snapshot = snapshotStorage(devices);
    const services = await launchServices(devices);
    await expect(addTopic(services)).rejects.toThrow('"failed"');
    await services.store.removeOrphans();
    devices.lifecycle.setState('foreground');
    await devices.timer.advanceTime(1000);
    expect(services.store.state.getState().status).toBe('failed');
    expect(snapshotStorage(devices)).toEqual(snapshot);
  },
);

test('tells a newer schemaVersion from damage', async () => {
  editValue('pointer', /:1,/, ':2,');
  const { store } = await launchServices(devices);
  expect(store.state.getState().loadError).toBeInstanceOf(NewerSchemaError);
});

test('loads on a second try after a read error', async () => {
  rejectNextRead();
  const { store } = await launchServices(devices);
  await store.loadLibrary();
  expect(store.getLibrary()).toEqual(original.store.getLibrary());
});

test('retains a library that failed to load through later replacements and launches', async () => {
  editValue('/recordings/', /.$/, '');
  const { entries, filePaths } = snapshotStorage(devices);
  let services = await launchServices(devices);
  await services.store.replaceLibrary(EMPTY_CONTENTS);
  await services.store.replaceLibrary(EMPTY_CONTENTS);
  services = await relaunchServices(services);
  expect(services.store.state.getState().status).toBe('ready');
  expect(snapshotStorage(services.devices)).toMatchObject({
    entries: { ...entries, pointer: expect.any(String) },
    filePaths,
  });
});

test('deletes the keys and audio of a loaded library that is replaced', async () => {
  const oldKey = findKey('/recordings/');
  const { store } = await launchServices(devices);
  await store.replaceLibrary(EMPTY_CONTENTS);
  const { entries, filePaths } = snapshotStorage(devices);
  expect(Object.keys(entries)).not.toContain(oldKey);
  expect(filePaths).toEqual([]);
});

test('keeps the library when its replacement cannot be written', async () => {
  const { store } = await launchServices(devices);
  const snapshot = snapshotStorage(devices);
  jest
    .spyOn(devices.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(store.replaceLibrary(EMPTY_CONTENTS)).rejects.toThrow(
    'SQLITE_FULL',
  );
  expect(store.getLibrary()).toEqual(original.store.getLibrary());
  expect(snapshotStorage(devices)).toEqual(snapshot);
});
