import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addTake,
  addTopic,
  getTopicData,
  listAudioFiles,
} from '../../test/support/seedLibrary';
import { createSingleProgram } from '../services/playback/programs';
import { updateSettings } from '../services/settings';
import { moveTopic } from '../services/topics';
import type { Library } from '../types/library';
import { updateItem } from './updates';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

async function reloadLibrary() {
  return (await relaunchServices(services)).store.getLibrary();
}

function multiplyKeepBackups(library: Library): Library {
  const keepBackups = library.settings.keepBackups * 10;
  return { ...library, settings: { ...library.settings, keepBackups } };
}

function rejectNextWrite() {
  jest
    .spyOn(services.devices.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

test('loads after a relaunch what was committed', async () => {
  await addTake(services, topicId);
  expect(await reloadLibrary()).toEqual(services.store.getLibrary());
});

test('applies concurrent commits in call order, each to the result of the last', async () => {
  await Promise.all([
    updateSettings(services, { keepBackups: 2 }),
    services.store.commit(multiplyKeepBackups),
    services.store.commit(multiplyKeepBackups),
  ]);
  expect((await reloadLibrary()).settings.keepBackups).toBe(200);
});

test('writes only the keys of the changed collection', async () => {
  const take = await addTake(services, topicId);
  const setMany = jest.spyOn(services.devices.keyValueStore, 'setMany');
  await services.store.commit(library =>
    updateItem(library, take, () => ({ starred: true })),
  );
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [expect.stringContaining(`/recordings/${topicId}`)],
  ]);
});

test('never publishes a commit that fails', async () => {
  const listener = jest.fn();
  services.store.state.subscribe(listener);
  rejectNextWrite();
  await expect(addTopic(services)).rejects.toThrow('SQLITE_FULL');
  expect(listener).not.toHaveBeenCalled();
  expect(services.store.getLibrary().topics).toHaveLength(1);
});

test('runs the commit that follows a failed one on the unchanged library', async () => {
  rejectNextWrite();
  await Promise.allSettled([
    updateSettings(services, { keepBackups: 2 }),
    services.store.commit(multiplyKeepBackups),
  ]);
  expect((await reloadLibrary()).settings.keepBackups).toBe(30);
});

test.each([
  ['NaN', { durationMs: NaN }],
  ['Infinity', { loudnessDb: Infinity }],
  ['a malformed id', { tagIds: ['work'] }],
])(
  'refuses to commit %s, which would fail the next load',
  async (_, changes) => {
    const take = await addTake(services, topicId);
    await expect(
      services.store.commit(library =>
        updateItem(library, take, () => changes),
      ),
    ).rejects.toThrow(Object.keys(changes)[0]);
    expect((await reloadLibrary()).topics[0].recordings).toEqual([take]);
  },
);

test('stores a list of more than 2 MiB', async () => {
  const take = await addTake(services, topicId);
  const transcriptText = 'あ'.repeat(1500000);
  await services.store.commit(library =>
    updateItem(library, take, () => ({ transcriptText })),
  );
  // The second launch reads what the cleanup of the first one left.
  services = await relaunchServices(services);
  const [reloaded] = (await reloadLibrary()).topics[0].recordings;
  expect(reloaded.transcriptText === transcriptText).toBe(true);
});

describe('a change of more than 500 keys', () => {
  beforeEach(async () => {
    for (let index = 0; index < 520; index++) {
      await addTopic(services);
    }
  });

  function moveLastTopicToTop() {
    return moveTopic(
      services,
      topicId,
      services.store.getLibrary().topics[0].topic.id,
    );
  }

  test('is stored whole, and leaves no old keys', async () => {
    const { entries } = services.devices.keyValueStore;
    const keyCount = entries.size;
    await moveLastTopicToTop();
    expect(entries.size).toBe(keyCount);
    const { topics } = await reloadLibrary();
    expect(topics[0].topic.id).toBe(topicId);
    expect(topics).toEqual(services.store.getLibrary().topics);
  });

  test('is not stored at all when a later batch fails', async () => {
    const { keyValueStore } = services.devices;
    const library = services.store.getLibrary();
    const { setMany } = keyValueStore;
    jest
      .spyOn(keyValueStore, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(moveLastTopicToTop()).rejects.toThrow('SQLITE_FULL');
    expect(await reloadLibrary()).toEqual(library);
  });
});

test('reads a damaged transcript as null, and the others as they are', async () => {
  const first = await addTake(services, topicId);
  const second = await addTake(services, topicId);
  const { entries } = services.devices.keyValueStore;
  entries.set(
    [...entries.keys()].find(key => key.endsWith(first.transcriptId!))!,
    '{',
  );
  expect(
    await services.store.readTranscripts([
      first.transcriptId!,
      second.transcriptId!,
    ]),
  ).toEqual([null, expect.objectContaining({ ownerId: second.id })]);
});

test('scenario 12: plays and records after the documents directory moves', async () => {
  const take = await addTake(services, topicId);
  services.devices.fileSystem.relocateDocumentsDirectory('/updated/documents');
  services = await relaunchServices(services);
  const hasEnded = services.playback.play(
    createSingleProgram(topicId, 'recordings', { audio: take }),
  );
  await services.devices.timer.advanceTime(take.durationMs);
  expect(await hasEnded).toBe(true);
  await addTake(services, topicId);
  expect(getTopicData(services, topicId).recordings).toHaveLength(2);
  expect(listAudioFiles(services)).toHaveLength(2);
});
