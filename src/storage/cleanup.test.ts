import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addExemplar,
  addTake,
  addTopic,
  listAudioFiles,
} from '../../test/support/seedLibrary';
import { deleteRecords } from '../services/deletion';
import type { Recording } from '../types/records';
import { updateItem } from './updates';

let services: TestServices;
let take: Recording;

beforeEach(async () => {
  services = await launchServices();
  take = await addTake(services, await addTopic(services));
});

async function getStoredParts() {
  const [transcript] = await services.store.readTranscripts([
    take.transcriptId!,
  ]);
  return {
    hasFile: listAudioFiles(services).includes(take.filePath),
    hasTranscript: transcript !== null,
  };
}

const KEPT = { hasFile: true, hasTranscript: true };
const DELETED = { hasFile: false, hasTranscript: false };

test('deletes the file and the transcript of a deleted take', async () => {
  await deleteRecords(services, [take]);
  expect(await getStoredParts()).toEqual(DELETED);
});

test('keeps a file that another take refers to', async () => {
  const other = await addTake(services, take.topicId);
  const { filePath, transcriptId } = take;
  await services.store.commit(library =>
    updateItem(library, other, () => ({ filePath, transcriptId })),
  );
  await deleteRecords(services, [take]);
  expect(await getStoredParts()).toEqual(KEPT);
});

test('defers deletion until the last suspension ends', async () => {
  const resumeFirst = services.store.suspendCleanup();
  const resumeSecond = services.store.suspendCleanup();
  await deleteRecords(services, [take]);
  await resumeFirst();
  expect(await getStoredParts()).toEqual(KEPT);
  await resumeSecond();
  expect(await getStoredParts()).toEqual(DELETED);
});

test('keeps what a commit refers to again during a suspension', async () => {
  const library = services.store.getLibrary();
  const resumeCleanup = services.store.suspendCleanup();
  await deleteRecords(services, [take]);
  await services.store.commit(() => library);
  await resumeCleanup();
  expect(await getStoredParts()).toEqual(KEPT);
});

test('deletes at launch what a killed app left unreferenced', async () => {
  services.store.suspendCleanup();
  await deleteRecords(services, [take]);
  services = await relaunchServices(services);
  expect(await getStoredParts()).toEqual(DELETED);
});

test('commits a deletion whose file cannot be removed', async () => {
  jest
    .spyOn(services.devices.fileSystem, 'removePath')
    .mockRejectedValueOnce(new Error('EBUSY'));
  await deleteRecords(services, [take]);
  expect(services.store.getLibrary().topics[0].recordings).toEqual([]);
});

test('deletes the file of a commit that failed', async () => {
  const { keyValueStore, timer } = services.devices;
  jest
    .spyOn(keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(addExemplar(services, take.topicId)).rejects.toThrow(
    'SQLITE_FULL',
  );
  await timer.advanceTime(0);
  expect(listAudioFiles(services)).toEqual([take.filePath]);
});

test('keeps a file whose commit is in flight while orphans are listed', async () => {
  const { keyValueStore, timer } = services.devices;
  const { setMany } = keyValueStore;
  jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(async entries => {
    services.store.removeOrphans();
    await timer.advanceTime(0);
    return setMany(entries);
  });
  const exemplar = await addExemplar(services, take.topicId);
  expect(listAudioFiles(services)).toContain(exemplar.filePath);
});

test('deletes the parts of a list that shrank', async () => {
  const { entries } = services.devices.keyValueStore;
  const keys = [...entries.keys()];
  for (const transcriptText of ['a'.repeat(600000), '']) {
    await services.store.commit(library =>
      updateItem(library, take, () => ({ transcriptText })),
    );
  }
  await services.store.removeOrphans();
  expect([...entries.keys()]).toEqual(keys);
});
