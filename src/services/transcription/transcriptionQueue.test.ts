import { createSilence } from '../../../test/fixtures/audio';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addExemplar,
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { findItem } from '../../storage/queries';
import type { AudioItem } from '../../types/library';
import { deleteRecords } from '../deletion';
import { regenerateExemplar } from '../generation';
import { renameItem } from '../items';
import { updateSettings } from '../settings';
import { requestTranscript } from './transcripts';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

const advanceTime = (durationMs: number) =>
  services.devices.timer.advanceTime(durationMs);
const getCurrent = (item: AudioItem) =>
  findItem(services.store.getLibrary(), item)!;
const listStatuses = () =>
  getTopicData(services, topicId).recordings.map(
    ({ transcriptStatus }) => transcriptStatus,
  );

test('transcribes a new take', async () => {
  expect(await addTake(services, topicId)).toMatchObject({
    transcriptStatus: 'done',
    transcriptText: "It's rather warm",
  });
});

test('waits for a request when auto-transcribe is off', async () => {
  await updateSettings(services, { autoTranscribe: false });
  const take = await addTake(services, topicId);
  expect(take.transcriptStatus).toBe('none');
  await requestTranscript(services, take);
  await advanceTime(0);
  expect(listStatuses()).toEqual(['done']);
});

test('finishes a silent take with no words', async () => {
  expect(await addTake(services, topicId, createSilence(1000))).toMatchObject({
    transcriptStatus: 'done',
    transcriptText: '',
  });
});

test('runs one job at a time, the newest take first', async () => {
  services.devices.transcriber.delayMs = 10000;
  await addTake(services, topicId);
  await addTake(services, topicId);
  await advanceTime(10000);
  expect(listStatuses()).toEqual(['done', 'pending']);
  await advanceTime(10000);
  expect(listStatuses()).toEqual(['done', 'done']);
});

test('cancels the running job for a capture, and starts none during it', async () => {
  const { transcriber } = services.devices;
  transcriber.delayMs = 1000;
  const cancelTranscription = jest.spyOn(transcriber, 'cancelTranscription');
  await addTake(services, topicId);
  services.recording.recordTake({
    topicId,
    segmentId: null,
    sentenceIndex: null,
  });
  await advanceTime(5000);
  expect(cancelTranscription).toHaveBeenCalledTimes(1);
  expect(transcriber.transcribedPaths).toHaveLength(1);
  expect(listStatuses()).toEqual(['pending']);
});

test('pauses in the background, and resumes in the foreground', async () => {
  const { transcriber, lifecycle } = services.devices;
  transcriber.delayMs = 1000;
  await addTake(services, topicId);
  lifecycle.setState('background');
  await advanceTime(5000);
  expect(listStatuses()).toEqual(['pending']);
  lifecycle.setState('foreground');
  await advanceTime(1000);
  expect(listStatuses()).toEqual(['done']);
});

test('resumes a pending job at launch', async () => {
  services.devices.transcriber.delayMs = 1000;
  await addTake(services, topicId);
  services = await relaunchServices(services);
  expect(listStatuses()).toEqual(['done']);
});

test('scenario 2: keeps five quick takes, one renamed during its transcription', async () => {
  services.devices.transcriber.delayMs = 1000;
  for (let count = 0; count < 4; count++) {
    await addTake(services, topicId);
  }
  await renameItem(services, await addTake(services, topicId), 'Best');
  await advanceTime(5000);
  expect(listStatuses()).toEqual(Array(5).fill('done'));
  services = await relaunchServices(services);
  expect(
    getTopicData(services, topicId).recordings.map(({ name }) => name),
  ).toEqual(['Best', 'Take 4', 'Take 3', 'Take 2', 'Take 1']);
});

test('discards the result for a take that is deleted as it arrives', async () => {
  const { transcriber, keyValueStore } = services.devices;
  const { transcribeFile } = transcriber;
  jest
    .spyOn(transcriber, 'transcribeFile')
    .mockImplementationOnce(async path => {
      const results = await transcribeFile(path);
      deleteRecords(services, getTopicData(services, topicId).recordings);
      return results;
    });
  await addTake(services, topicId);
  expect(listStatuses()).toEqual([]);
  expect([...keyValueStore.entries.keys()].join()).not.toContain('transcripts');
});

test('discards the job for audio that was replaced, and transcribes the new audio', async () => {
  const { transcriber } = services.devices;
  transcriber.delayMs = 1000;
  const exemplar = await addExemplar(services, topicId);
  await advanceTime(900);
  await regenerateExemplar(services, exemplar, 'Cold');
  await advanceTime(900);
  expect(getCurrent(exemplar).transcriptStatus).toBe('pending');
  transcriber.words = ['Cold'];
  await advanceTime(100);
  expect(getCurrent(exemplar).transcriptText).toBe('Cold');
});

test.each([
  'unavailable',
  'permission_denied',
  'dictation_disabled',
  'failed',
] as const)('stores the error "%s", which a retry clears', async errorCode => {
  services.devices.transcriber.errorCode = errorCode;
  const take = await addTake(services, topicId);
  expect(take).toMatchObject({
    transcriptStatus: 'failed',
    transcriptError: errorCode,
  });
  services.devices.transcriber.errorCode = null;
  await requestTranscript(services, take);
  await advanceTime(0);
  expect(getCurrent(take)).toMatchObject({
    transcriptStatus: 'done',
    transcriptError: null,
  });
});

test('fails a job that times out, and runs the next one', async () => {
  services.devices.transcriber.delayMs = Infinity;
  await addTake(services, topicId);
  await addTake(services, topicId);
  services.devices.transcriber.delayMs = 0;
  await advanceTime(60000);
  expect(listStatuses()).toEqual(['failed', 'done']);
});

test('retries after a minute when the result cannot be stored', async () => {
  const { transcriber, keyValueStore } = services.devices;
  transcriber.delayMs = 1000;
  await addTake(services, topicId);
  jest
    .spyOn(keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await advanceTime(59000);
  expect(transcriber.transcribedPaths).toHaveLength(1);
  await advanceTime(3000);
  expect(listStatuses()).toEqual(['done']);
});
