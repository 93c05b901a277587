import { createSpeechSamples } from '../../../test/fixtures/audio';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addSegment,
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { encodeWav } from '../../audio/wav';
import { deleteRecords, deleteTopics } from '../deletion';
import { createSingleProgram } from '../playback/programs';
import { updateSettings } from '../settings';
import { getCapturesDirectory, type CaptureTarget } from './captureFile';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services, {
    text: "It's rather warm. Open the window.",
  });
});

async function startCapture(
  durationMs: number,
  target: Partial<CaptureTarget> = {},
) {
  services.recording.recordTake({
    topicId,
    segmentId: null,
    sentenceIndex: null,
    ...target,
  });
  await services.devices.timer.advanceTime(durationMs);
}

const listRecordings = () => getTopicData(services, topicId).recordings;

function listCapturePaths() {
  const { fileSystem } = services.devices;
  return fileSystem.listFilePaths(getCapturesDirectory(fileSystem));
}

test('scenario 1: a take is playable after the app is killed 20 s into it', async () => {
  await startCapture(20000);
  services = await relaunchServices(services);
  const [audio] = listRecordings();
  expect(audio).toMatchObject({ name: 'Take 1', durationMs: 20000 });
  const hasEnded = services.playback.play(
    createSingleProgram(topicId, 'recordings', { audio }),
  );
  await services.devices.timer.advanceTime(20000);
  expect(await hasEnded).toBe(true);
});

test('recovers all of a capture whose header holds an earlier size', async () => {
  await startCapture(3000);
  const staleHeader = encodeWav(createSpeechSamples(1000), 16000).slice(0, 44);
  await services.devices.fileSystem.overwriteBytes(
    listCapturePaths()[0],
    0,
    staleHeader,
  );
  services = await relaunchServices(services);
  expect(listRecordings()[0].durationMs).toBe(3000);
});

test('removes a leftover capture that holds no samples', async () => {
  await startCapture(0);
  services = await relaunchServices(services);
  expect([...listRecordings(), ...listCapturePaths()]).toEqual([]);
});

test('does not recover a capture that was already saved', async () => {
  jest
    .spyOn(services.devices.fileSystem, 'removePath')
    .mockRejectedValue(new Error('EBUSY'));
  await addTake(services, topicId);
  expect(listCapturePaths()).toHaveLength(1);
  services = await relaunchServices(services);
  expect(listRecordings()).toHaveLength(1);
  expect(listCapturePaths()).toEqual([]);
});

test('recovers a take whose commit failed', async () => {
  jest
    .spyOn(services.devices.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await addTake(services, topicId);
  expect(services.notices.state.getState().notice?.message).toMatch(
    /audio is kept/,
  );
  services = await relaunchServices(services);
  expect(listRecordings()).toMatchObject([
    { name: 'Take 1', durationMs: 1500 },
  ]);
});

test('recovers a capture whose topic is gone into a topic of its own', async () => {
  await startCapture(1000);
  await deleteTopics(services, [topicId]);
  services = await relaunchServices(services);
  expect(services.store.getLibrary().topics).toMatchObject([
    { topic: { title: 'Recovered take' }, recordings: [{ durationMs: 1000 }] },
  ]);
});

test('recovers an attempt under its segment', async () => {
  const segment = await addSegment(
    services,
    await addTake(services, topicId),
    1,
  );
  await startCapture(1000, { segmentId: segment.id });
  services = await relaunchServices(services);
  expect(getTopicData(services, topicId).segments[0].attempts).toEqual([
    listRecordings()[0].id,
  ]);
});

test('puts a new take on top, and never repeats its number', async () => {
  await addTake(services, topicId);
  await deleteRecords(services, [await addTake(services, topicId)]);
  services = await relaunchServices(services);
  await addTake(services, topicId);
  expect(listRecordings().map(({ name }) => name)).toEqual([
    'Take 3',
    'Take 1',
  ]);
});

test('sets lastPracticedAt to the time of the take', async () => {
  const { createdAt } = await addTake(services, topicId);
  expect(getTopicData(services, topicId).topic.lastPracticedAt).toBe(createdAt);
});

test('stores the sentence that a take covers', async () => {
  const take = await addTake(services, topicId, undefined, {
    sentenceIndex: 1,
  });
  expect(take.sentenceText).toBe('Open the window.');
});

test.each(['m4a', 'wav'] as const)(
  'saves in the configured format %s',
  async recordFormat => {
    await updateSettings(services, { recordFormat });
    expect((await addTake(services, topicId)).format).toBe(recordFormat);
  },
);

test('keeps the WAV when conversion fails', async () => {
  jest
    .spyOn(services.devices.trimmer, 'convertRange')
    .mockRejectedValue(new Error('No encoder'));
  expect(await addTake(services, topicId)).toMatchObject({
    format: 'wav',
    durationMs: 1500,
  });
});

test('keeps the WAV when conversion writes an unreadable file', async () => {
  const { trimmer, fileSystem } = services.devices;
  jest
    .spyOn(trimmer, 'convertRange')
    .mockImplementation((_, outputPath) =>
      fileSystem.writeBytes(outputPath, new Uint8Array(99)),
    );
  expect(await addTake(services, topicId)).toMatchObject({
    format: 'wav',
    durationMs: 1500,
  });
});
