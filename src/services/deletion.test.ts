import {
  launchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addExemplar,
  addSegment,
  addTake,
  addTopic,
  getTopicData,
  listAudioFiles,
} from '../../test/support/seedLibrary';
import { deleteRecords, deleteTopics } from './deletion';

let services: TestServices;

beforeEach(async () => {
  services = await launchServices();
});

async function addPracticedTopic() {
  const topicId = await addTopic(services);
  const exemplar = await addExemplar(services, topicId);
  const take = await addTake(services, topicId);
  const segment = await addSegment(services, take, 1);
  const attempt = await addTake(services, topicId, undefined, {
    segmentId: segment.id,
  });
  return { topicId, exemplar, take, segment, attempt };
}

test('deletes every key and file of a topic, and none of another', async () => {
  await addPracticedTopic();
  const { entries } = services.devices.keyValueStore;
  const expected = [new Map(entries), listAudioFiles(services)];
  await deleteTopics(services, [(await addPracticedTopic()).topicId]);
  expect([entries, listAudioFiles(services)]).toEqual(expected);
});

test('deletes the clips and attempts of a segment with it', async () => {
  const { topicId, exemplar, take, segment } = await addPracticedTopic();
  await deleteRecords(services, [segment]);
  expect(getTopicData(services, topicId).recordings).toEqual([take]);
  expect(listAudioFiles(services)).toEqual([exemplar.filePath, take.filePath]);
});

test('removes a deleted attempt from its segment', async () => {
  const { topicId, attempt } = await addPracticedTopic();
  await deleteRecords(services, [attempt]);
  expect(getTopicData(services, topicId).segments[0].attempts).toEqual([]);
});

test('keeps a segment whose source take is deleted', async () => {
  const { topicId, take } = await addPracticedTopic();
  const { segments } = getTopicData(services, topicId);
  await deleteRecords(services, [take]);
  expect(getTopicData(services, topicId).segments).toEqual(segments);
});

test('deletes records of several topics in one commit', async () => {
  const topics = [await addPracticedTopic(), await addPracticedTopic()];
  const setMany = jest.spyOn(services.devices.keyValueStore, 'setMany');
  await deleteRecords(
    services,
    topics.flatMap(({ exemplar, take, segment }) => [exemplar, take, segment]),
  );
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(listAudioFiles(services)).toEqual([]);
});

test('keeps the audio when the deletion cannot be stored', async () => {
  const { topicId } = await addPracticedTopic();
  const filePaths = listAudioFiles(services);
  jest
    .spyOn(services.devices.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(deleteTopics(services, [topicId])).rejects.toThrow(
    'SQLITE_FULL',
  );
  await services.devices.timer.advanceTime(0);
  expect(listAudioFiles(services)).toEqual(filePaths);
});
