import fc from 'fast-check';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addExemplar,
  addTake,
  addTopic,
  getTopicData,
} from '../../test/support/seedLibrary';
import { listPlayableClips } from '../storage/queries';
import type { TopicData } from '../types/library';
import { deleteRecords } from './deletion';
import { startFocus } from './focus';
import { toggleItemStar } from './items';
import {
  getLibraryBytes,
  getTopicUsage,
  listUnstarredTakeIds,
  sumBytes,
  summarizeDeletion,
} from './storageUsage';
import { loadItemWords } from './transcription/transcripts';

let services: TestServices;
let topicId: string;
/** Two exemplars, two takes of which one is starred, and two segments with an attempt each. */
let topicData: TopicData;
let unstarredTakeId: string;

beforeAll(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
  await addExemplar(services, topicId);
  await addExemplar(services, topicId);
  unstarredTakeId = (await addTake(services, topicId)).id;
  const source = await addTake(services, topicId);
  await toggleItemStar(services, source);
  const { words } = (await loadItemWords(services, source))!;
  for (const startIndex of [1, 2]) {
    const selection = { source, words, startIndex, endIndex: startIndex + 1 };
    const segmentId = await startFocus(services, selection);
    await addTake(services, topicId, undefined, { segmentId });
  }
  topicData = getTopicData(services, topicId);
});

function countRecords({ recordings, exemplars, segments }: TopicData) {
  return recordings.length + exemplars.length + segments.length;
}

test('the library total equals the size of its files', async () => {
  const { store, devices } = services;
  const files = await devices.fileSystem.listDirectory(
    store.resolvePath('audio'),
  );
  expect(getLibraryBytes(store.getLibrary())).toBe(sumBytes(files));
});

test('usage counts attempts as recordings, and clips as segments', () => {
  const [recording] = topicData.recordings;
  const clips = topicData.segments.flatMap(listPlayableClips);
  expect(clips).toHaveLength(4);
  expect(getTopicUsage(topicData)).toMatchObject({
    recordingBytes: 4 * recording.sizeBytes,
    exemplarBytes: 2 * topicData.exemplars[0].sizeBytes,
    segmentBytes: 2 * (clips[0].sizeBytes + clips[2].sizeBytes),
  });
});

test('unstarred takes include neither starred takes nor attempts', () => {
  expect(listUnstarredTakeIds(topicData)).toEqual([unstarredTakeId]);
});

test('the summary of any selection matches what deleting it removes', async () => {
  const { recordings, exemplars, segments } = topicData;
  const records = [...recordings, ...exemplars, ...segments];
  await fc.assert(
    fc.asyncProperty(fc.subarray(records), async selected => {
      const ids = new Set(selected.map(({ id }) => id));
      const summary = summarizeDeletion(topicData, ids);
      const copy = await relaunchServices(services);
      await deleteRecords(copy, selected);

      expect(summary.freedBytes).toBe(
        services.devices.fileSystem.getUsedBytes() -
          copy.devices.fileSystem.getUsedBytes(),
      );
      expect(
        summary.takeCount +
          summary.exemplarCount +
          summary.segmentCount +
          summary.attemptCount,
      ).toBe(records.length - countRecords(getTopicData(copy, topicId)));
    }),
    { seed: 1 },
  );
});
