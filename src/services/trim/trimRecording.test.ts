import { createPickedFile } from '../../../test/fakes/filePicker';
import {
  concatenateSamples,
  createAudioBytes,
  createSilence,
  createSpeechSamples,
} from '../../../test/fixtures/audio';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { findItem } from '../../storage/queries';
import { MAX_WHOLE_DECODE_MS } from '../../types/audio';
import type { Recording } from '../../types/records';
import { deleteRecords } from '../deletion';
import { isDiskFullError } from '../errors';
import { startFocus } from '../focus';
import { importFiles } from '../importing';
import { renameItem, toggleItemStar } from '../items';
import { loadItemWords } from '../transcription/transcripts';
import { applyTrim } from './applyTrim';
import { trimWithUndo } from './trimRecording';

const PADDED_SPEECH = concatenateSamples(
  createSilence(2000),
  createSpeechSamples(1500),
  createSilence(1000),
);
/** The speech, its padding, and one frame in which the high-pass filter still rings. */
const TRIMMED_DURATION_MS = 1500 + 200 + 10;
const ORIGINAL_STARTS_MS = [2000, 2500, 3000];
const TRIMMED_STARTS_MS = [100, 600, 1100];

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

function getStored(take: Recording) {
  return findItem(services.store.getLibrary(), take) as Recording;
}

async function loadWords(take: Recording) {
  return (await loadItemWords(services, getStored(take)))!.words;
}

async function listWordStartsMs(take: Recording) {
  return (await loadWords(take)).map(({ startMs }) => startMs);
}

function getNotice() {
  return services.notices.state.getState().notice!;
}

async function pressAction(notice = getNotice()) {
  notice.action!.onPress();
  await services.devices.timer.advanceTime(0);
}

function listStoredFiles() {
  const directory = services.store.getDirectory();
  return services.devices.fileSystem
    .listFilePaths(directory)
    .map(path => path.slice(directory.length + 1));
}

async function importTake(samples: Float32Array, format: 'mp3' | 'wav') {
  const { fileSystem, timer } = services.devices;
  const bytes = createAudioBytes(samples, format);
  const file = createPickedFile(fileSystem, { name: `a.${format}`, bytes });
  await importFiles(services, topicId, 'recording', [file]);
  await timer.advanceTime(0);
  return getTopicData(services, topicId).recordings[0];
}

async function focusOnSecondWord(take: Recording) {
  const words = await loadWords(take);
  const selection = { source: take, words, startIndex: 1, endIndex: 2 };
  await startFocus(services, selection);
}

/** Runs `action` after the trimmed file is written, and before its commit. */
function runDuringConversion(action: () => Promise<unknown>) {
  const { trimmer } = services.devices;
  const { convertRange } = trimmer;
  jest
    .spyOn(trimmer, 'convertRange')
    .mockImplementationOnce(async (...args) => {
      await convertRange(...args);
      await action();
    });
}

describe('trim', () => {
  test('keeps 100 ms around the speech, also after a relaunch', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    expect(getNotice().message).toBe('Removed 2.8 s of silence');

    services = await relaunchServices(services);
    const { durationMs, filePath, trimmedAt } = getStored(take);
    expect(durationMs).toBe(TRIMMED_DURATION_MS);
    expect(trimmedAt).toBe(services.devices.timer.getTime());
    expect(listStoredFiles()).toEqual([filePath]);
    expect(await listWordStartsMs(take)).toEqual(TRIMMED_STARTS_MS);
  });

  test('shifts the transcript and the segments of that take in one commit', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await focusOnSecondWord(take);
    const listener = jest.fn();
    services.store.state.subscribe(listener);

    await trimWithUndo(services, take);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(getStored(take).transcriptId).not.toBe(take.transcriptId);
    expect(getTopicData(services, topicId).segments).toMatchObject([
      { sourceStartMs: 600, sourceEndMs: 1100 },
    ]);
  });

  test('leaves the segments of other takes unchanged', async () => {
    await focusOnSecondWord(await addTake(services, topicId, PADDED_SPEECH));
    const { segments } = getTopicData(services, topicId);
    await trimWithUndo(
      services,
      await addTake(services, topicId, PADDED_SPEECH),
    );
    expect(getTopicData(services, topicId).segments).toBe(segments);
  });

  test.each([
    ['mp3', 'm4a'],
    ['wav', 'wav'],
  ] as const)('writes an imported %s as %s', async (input, expected) => {
    const take = await importTake(PADDED_SPEECH, input);
    await trimWithUndo(services, take);
    expect(getStored(take)).toMatchObject({
      format: expected,
      filePath: expect.stringMatching(`\\.${expected}$`),
    });
  });

  test.each([
    ['has no silence', createSpeechSamples(1000), 'No silence to trim'],
    ['has no speech', createSilence(1000), 'No speech found'],
    [
      'would end under 200 ms',
      concatenateSamples(createSpeechSamples(60), createSilence(1000)),
      'Too little would be left',
    ],
  ])('skips a take that %s, and says so', async (_, samples, message) => {
    const take = await addTake(services, topicId, samples);
    await trimWithUndo(services, take);
    expect(getStored(take)).toBe(take);
    expect(getNotice().message).toContain(message);
  });

  test('does not encode a trimmed take again', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    const convertRange = jest.spyOn(services.devices.trimmer, 'convertRange');
    await trimWithUndo(services, getStored(take));
    expect(convertRange).not.toHaveBeenCalled();
  });

  test('never decodes a file over 5 minutes whole', async () => {
    services.transcription.suspendTranscription();
    const take = await importTake(
      concatenateSamples(createSilence(MAX_WHOLE_DECODE_MS), PADDED_SPEECH),
      'wav',
    );
    await trimWithUndo(services, take);
    const lengthsMs = services.devices.decoder.decodedRanges.map(
      ({ startMs, endMs }) => endMs - startMs,
    );
    expect(Math.max(...lengthsMs)).toBeLessThan(MAX_WHOLE_DECODE_MS);
    expect(getStored(take).durationMs).toBe(TRIMMED_DURATION_MS);
  });

  test('transcribes the trimmed audio of a pending take', async () => {
    services.devices.transcriber.delayMs = 1000;
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    await services.devices.timer.advanceTime(1000);
    expect(await listWordStartsMs(take)).toEqual(TRIMMED_STARTS_MS);
  });

  test('shifts a transcript that is committed just before the trim is', async () => {
    const { store, devices } = services;
    devices.transcriber.delayMs = 1000;
    const take = await addTake(services, topicId, PADDED_SPEECH);
    const { commit } = store;
    jest.spyOn(store, 'commit').mockImplementationOnce(async (...args) => {
      await devices.timer.advanceTime(1000);
      expect(await listWordStartsMs(take)).toEqual(ORIGINAL_STARTS_MS);
      await commit(...args);
    });
    await trimWithUndo(services, take);
    expect(await listWordStartsMs(take)).toEqual(TRIMMED_STARTS_MS);
  });

  test('keeps a rename that is made during the trim', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    runDuringConversion(() => renameItem(services, take, 'Best'));
    await trimWithUndo(services, take);
    expect(getStored(take)).toMatchObject({
      name: 'Best',
      durationMs: TRIMMED_DURATION_MS,
    });
  });

  test('leaves no file when the take is deleted during the trim', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    runDuringConversion(() => deleteRecords(services, [take]));
    await expect(trimWithUndo(services, take)).rejects.toThrow('has changed');
    const { fileSystem } = services.devices;
    expect(listStoredFiles()).toEqual([]);
    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('keeps the original when the disk is full', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    const { fileSystem } = services.devices;
    fileSystem.capacityBytes = fileSystem.getUsedBytes();
    const error = await trimWithUndo(services, take).catch(reason => reason);
    expect(isDiskFullError(error)).toBe(true);
    expect(getStored(take)).toBe(take);
  });

  test('keeps the original when the encoder writes a truncated file', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    const { trimmer } = services.devices;
    const { convertRange } = trimmer;
    trimmer.convertRange = (inputPath, outputPath, range, format) =>
      convertRange(inputPath, outputPath, { ...range, endMs: 2500 }, format);
    await expect(trimWithUndo(services, take)).rejects.toThrow('expectedMs');
    expect(getStored(take)).toBe(take);
  });
});

describe('Undo', () => {
  test('restores the audio, the transcript and the segments', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await focusOnSecondWord(take);
    const expected = getTopicData(services, topicId);
    await trimWithUndo(services, take);
    await pressAction();

    expect(getTopicData(services, topicId)).toEqual(expected);
    expect(listStoredFiles()).toEqual([take.filePath]);
    expect(await listWordStartsMs(take)).toEqual(ORIGINAL_STARTS_MS);
  });

  test('restores the times of a word that lay in the removed part', async () => {
    const segments = [
      { text: 'So', startMs: 500, durationMs: 200, confidence: 1 },
    ];
    services.devices.transcriber.results = [
      { text: 'So', segments, isComplete: true },
    ];
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    expect(await listWordStartsMs(take)).toEqual([0]);
    await pressAction();
    expect(await listWordStartsMs(take)).toEqual([500]);
  });

  test('keeps a rename and a star that were made after the trim', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    await renameItem(services, take, 'Best');
    await toggleItemStar(services, take);
    await pressAction();
    expect(getStored(take)).toMatchObject({
      name: 'Best',
      starred: true,
      durationMs: 4500,
    });
  });

  test('shifts a transcript and a segment that were made from the trimmed audio', async () => {
    services.devices.transcriber.delayMs = 1000;
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    await services.devices.timer.advanceTime(1000);
    await focusOnSecondWord(take);
    await pressAction();

    expect(await listWordStartsMs(take)).toEqual(ORIGINAL_STARTS_MS);
    expect(getTopicData(services, topicId).segments).toMatchObject([
      { sourceStartMs: 2500, sourceEndMs: 3000 },
    ]);
  });

  test('deletes the original file and does nothing once it has expired', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    await services.devices.timer.advanceTime(getNotice().durationMs!);
    expect(listStoredFiles()).toContain(take.filePath);

    await services.devices.timer.advanceTime(5000);
    await pressAction();
    expect(getStored(take).durationMs).toBe(TRIMMED_DURATION_MS);
    expect(listStoredFiles()).toEqual([getStored(take).filePath]);
  });

  test('does not bring back a deleted take', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    await deleteRecords(services, [take]);
    await pressAction();
    expect(getTopicData(services, topicId).recordings).toEqual([]);
    expect(getNotice().message).toBe('This take has changed since the trim');
  });

  test('of an earlier trim leaves a later trim in place', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    const firstNotice = getNotice();
    const keptRange = { startMs: 500, endMs: 1700 };
    const second = await applyTrim(services, getStored(take), keptRange);
    await pressAction(firstNotice);
    expect(getStored(take)).toEqual(second!.after);
  });

  test('does not point a restored library at a file that it lacks', async () => {
    const { store, devices } = services;
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    const { filePath } = getStored(take);
    const sourceDirectory = `${devices.fileSystem.cacheDirectory}/restored`;
    await devices.fileSystem.makeDirectory(`${sourceDirectory}/audio`);
    await devices.fileSystem.copyFile(
      store.resolvePath(filePath),
      `${sourceDirectory}/${filePath}`,
    );
    const library = store.getLibrary();
    await store.replaceLibrary({ library, transcripts: [], sourceDirectory });

    await pressAction();

    expect(listStoredFiles()).toEqual([getStored(take).filePath]);
  });

  test('reports a failed commit, and keeps the trimmed take', async () => {
    const take = await addTake(services, topicId, PADDED_SPEECH);
    await trimWithUndo(services, take);
    jest
      .spyOn(services.devices.keyValueStore, 'setMany')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await pressAction();
    expect(getNotice().message).toBe('Could not undo the trim');
    expect(listStoredFiles()).toEqual([getStored(take).filePath]);
  });
});
