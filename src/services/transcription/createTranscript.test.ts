import {
  concatenateSamples,
  createSilence,
} from '../../../test/fixtures/audio';
import { synthesizeText } from '../../../test/fixtures/synthesizeText';
import {
  launchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addExemplar,
  addImportedExemplar,
  addSegment,
  addTake,
  addTopic,
} from '../../../test/support/seedLibrary';
import { findItem } from '../../storage/queries';
import type { AudioItem } from '../../types/library';
import { createComparisonProgram } from '../playback/programs';
import { updateSettings } from '../settings';
import { enableEstimatedTimings, loadItemWords } from './transcripts';

/** "rather" lasts from 830 to 1,250 ms. */
const READING = concatenateSamples(
  createSilence(500),
  synthesizeText("It's rather warm"),
  createSilence(400),
);

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

/** Alignment yields to the event loop, so it outlasts one advanceTime call. */
async function waitForTranscript(item: AudioItem): Promise<AudioItem> {
  await services.devices.timer.advanceTime(0);
  const current = findItem(services.store.getLibrary(), item)!;
  return current.transcriptStatus === 'pending'
    ? waitForTranscript(item)
    : current;
}

async function addReading(samples = READING) {
  return waitForTranscript(await addTake(services, topicId, samples));
}

test('estimates the timings of words that are recognized without any', async () => {
  services.devices.transcriber.hasTimings = false;
  const { words, isEstimated } = (await loadItemWords(
    services,
    await addReading(),
  ))!;
  expect(isEstimated).toBe(true);
  expect(words.map(({ text }) => text)).toEqual(["It's", 'rather', 'warm']);
  expect(Math.abs(words[1].startMs - 830)).toBeLessThan(100);
  expect(Math.abs(words[1].endMs - 1250)).toBeLessThan(100);
});

test('scenario 14: recording, comparison and Focus work without recognition', async () => {
  services.devices.transcriber.errorCode = 'unavailable';
  const exemplar = await addExemplar(services, topicId);
  const failedTake = await addReading();
  expect(failedTake.transcriptError).toBe('unavailable');

  const { comparison } = services.store.getLibrary().tabSettings;
  const hasEnded = services.playback.play(
    createComparisonProgram(
      topicId,
      { audio: failedTake },
      { audio: exemplar },
      comparison,
    ),
  );
  await services.devices.timer.advanceTime(10000);
  expect(await hasEnded).toBe(true);

  await enableEstimatedTimings(services, failedTake);
  await waitForTranscript(exemplar);
  const segment = await addSegment(
    services,
    await waitForTranscript(failedTake),
    1,
  );
  // The exemplar says "rather" from 330 to 750 ms, and a clip adds 150 ms on each side.
  expect(segment).toMatchObject({
    words: 'rather',
    clips: [
      {
        status: 'ok',
        startMs: expect.closeTo(180, -2.3),
        endMs: expect.closeTo(900, -2.3),
      },
    ],
  });
});

describe('with estimated timings and no recognizer', () => {
  beforeEach(async () => {
    services.devices.transcriber.errorCode = 'unavailable';
    await updateSettings(services, { estimateTimings: true });
  });

  test('fails for speech that is not the text', async () => {
    const take = await addReading(
      synthesizeText('Buy nine juicy plums quickly'),
    );
    expect(take.transcriptError).toBe('text_mismatch');
  });

  test('finds no words in silence', async () => {
    expect(await addReading(createSilence(1000))).toMatchObject({
      transcriptStatus: 'done',
      transcriptText: '',
    });
  });

  test('fails without a voice', async () => {
    services.devices.tts.voices = [];
    expect((await addReading()).transcriptError).toBe('no_voice');
  });

  test('fails for more than 5 minutes of audio', async () => {
    const exemplar = await addImportedExemplar(
      services,
      topicId,
      createSilence(301000),
    );
    expect(exemplar.transcriptError).toBe('too_long');
  });

  test('synthesizes the text once for consecutive takes', async () => {
    await addReading();
    services.devices.tts.requests = [];
    expect((await addReading()).transcriptStatus).toBe('done');
    expect(services.devices.tts.requests).toEqual([]);
  });
});
