import { decodeWav } from '../../test/fixtures/decodeWav';
import {
  concatenateSamples,
  createSilence,
  createSpeechSamples,
} from '../../test/fixtures/audio';
import {
  launchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addImportedExemplar,
  addSegment,
  addTake,
  addTopic,
  getTopicData,
  listAudioFiles,
} from '../../test/support/seedLibrary';
import { listAttempts, listPlayableClips, listTakes } from '../storage/queries';
import { deleteRecords } from './deletion';
import { listUncutExemplars, updateSegments } from './focus';

const TEXT = 'The cat sleeps. The dog barks.';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services, { text: TEXT });
});

/** Makes the recognizer hear `text`, and returns audio in which each word lasts 500 ms. */
function prepareSpeech(text: string) {
  const words = text.replace(/\./g, '').split(' ');
  services.devices.transcriber.words = words;
  return createSpeechSamples(500 * words.length);
}

const addExemplarSaying = (text = TEXT) =>
  addImportedExemplar(services, topicId, prepareSpeech(text));
const addTakeSaying = (text = TEXT) =>
  addTake(services, topicId, prepareSpeech(text));
const getTopic = () => getTopicData(services, topicId);

test('cuts the selected words from every exemplar, with 150 ms of padding', async () => {
  const exemplars = [
    await addExemplarSaying(),
    await addExemplarSaying('cat sleeps. The dog'),
  ];
  expect(await addSegment(services, await addTakeSaying(), 2, 2)).toMatchObject(
    {
      words: 'sleeps The',
      sourceStartMs: 1000,
      sourceEndMs: 2000,
      clips: [
        {
          exemplarId: exemplars[0].id,
          startMs: 850,
          endMs: 2150,
          durationMs: 1300,
        },
        {
          exemplarId: exemplars[1].id,
          startMs: 350,
          endMs: 1650,
          durationMs: 1300,
        },
      ],
    },
  );
});

test.each([
  ['start', 0, { startMs: 0, endMs: 650 }],
  ['end', 5, { startMs: 2350, endMs: 3000 }],
])('clamps the padding at the %s of the file', async (_, wordIndex, range) => {
  const { clips } = await addSegment(
    services,
    await addExemplarSaying(),
    wordIndex,
  );
  expect(clips).toMatchObject([{ ...range, durationMs: 650 }]);
});

test('writes the samples of the word to the clip', async () => {
  const samples = concatenateSamples(
    createSilence(1000),
    prepareSpeech('cat'),
    createSilence(1000),
  );
  const exemplar = await addImportedExemplar(services, topicId, samples);
  const [{ filePath }] = listPlayableClips(
    await addSegment(services, exemplar, 0),
  );
  const clip = decodeWav(
    services.devices.fileSystem.getFileBytes(
      services.store.resolvePath(filePath),
    ),
  );
  const isAudible = (sample: number) => Math.abs(sample) > 0.005;
  expect(clip.samples.findIndex(isAudible) / clip.sampleRate).toBeCloseTo(0.15);
  expect(clip.samples.findLastIndex(isAudible) / clip.sampleRate).toBeCloseTo(
    0.65,
  );
});

test('matches the second occurrence, or the first in an exemplar that has only one', async () => {
  await addExemplarSaying();
  await addExemplarSaying('The cat sleeps');
  const { clips } = await addSegment(services, await addTakeSaying(), 3);
  expect(clips).toMatchObject([{ startMs: 1350 }, { startMs: 0 }]);
});

test('matches the occurrence in the same sentence for a take of one sentence', async () => {
  await addExemplarSaying();
  const take = await addTake(
    services,
    topicId,
    prepareSpeech('The dog barks'),
    { sentenceIndex: 1 },
  );
  expect((await addSegment(services, take, 0)).clips).toMatchObject([
    { startMs: 1350 },
  ]);
});

test('marks an exemplar that lacks the word', async () => {
  const exemplar = await addExemplarSaying('Good morning');
  const { clips } = await addSegment(services, await addTakeSaying(), 4);
  expect(clips).toEqual([{ status: 'no_match', exemplarId: exemplar.id }]);
});

test('drills the intended word when another was heard', async () => {
  await addExemplarSaying();
  const take = await addTakeSaying('The cat slips. The dog barks.');
  expect(await addSegment(services, take, 2)).toMatchObject({
    words: 'sleeps',
    clips: [{ startMs: 850 }],
  });
});

test('cuts a pending exemplar only once it is transcribed', async () => {
  const take = await addTakeSaying();
  services.devices.transcriber.delayMs = 1000;
  await addExemplarSaying();
  expect((await addSegment(services, take, 1)).clips).toEqual([]);
  await services.devices.timer.advanceTime(1000);
  await updateSegments(services, topicId);
  expect(getTopic().segments[0].clips).toMatchObject([{ status: 'ok' }]);
});

test('adds one clip from a new exemplar, and keeps the earlier clips', async () => {
  const segment = await addSegment(services, await addExemplarSaying(), 1);
  const exemplar = await addExemplarSaying();
  expect(listUncutExemplars(getTopic(), segment)).toEqual([exemplar]);
  await Promise.all([
    updateSegments(services, topicId),
    updateSegments(services, topicId),
  ]);
  expect(getTopic().segments[0].clips).toMatchObject([
    ...segment.clips,
    { exemplarId: exemplar.id },
  ]);
});

test('outlives a deleted exemplar, whose clip is marked removed and deleted', async () => {
  const exemplar = await addExemplarSaying();
  await addSegment(services, exemplar, 1);
  await deleteRecords(services, [exemplar]);
  expect(getTopic().segments[0].clips).toEqual([
    { status: 'removed', exemplarId: exemplar.id, exemplarLabel: 'Teacher' },
  ]);
  expect(listAudioFiles(services)).toEqual([]);
});

test('reuses the segment of the same words from another take', async () => {
  const first = await addSegment(services, await addTakeSaying(), 1);
  expect(await addSegment(services, await addTakeSaying(), 1)).toBe(first);
});

test('creates one segment for a double tap on Start Focus', async () => {
  const exemplar = await addExemplarSaying();
  const segments = await Promise.all([
    addSegment(services, exemplar, 1),
    addSegment(services, exemplar, 1),
  ]);
  expect(getTopic().segments).toEqual([segments[0]]);
  expect(segments[1]).toEqual(segments[0]);
});

test('lists attempts under their segment, newest first, and not as takes', async () => {
  const take = await addTakeSaying();
  const { id: segmentId } = await addSegment(services, take, 1);
  await addTake(services, topicId, undefined, { segmentId });
  await addTake(services, topicId, undefined, { segmentId });
  const attempts = listAttempts(getTopic(), getTopic().segments[0]);
  expect(attempts.map(({ name }) => name)).toEqual(['Attempt 2', 'Attempt 1']);
  expect(listTakes(getTopic())).toEqual([take]);
});

test('saves an attempt as a take when its segment was deleted', async () => {
  const segment = await addSegment(services, await addTakeSaying(), 1);
  await deleteRecords(services, [segment]);
  expect(
    (await addTake(services, topicId, undefined, { segmentId: segment.id }))
      .name,
  ).toBe('Take 2');
});
