import { v4 as createUuid } from 'uuid';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { getSelectedText, startFocus } from '../../src/services/focus';
import { generateExemplar } from '../../src/services/generation';
import { renameItem, toggleItemStar } from '../../src/services/items';
import { requireTopicData } from '../../src/services/newItems';
import {
  type CaptureTarget,
  getCapturePath,
  getCapturesDirectory,
} from '../../src/services/recording/captureFile';
import { saveCapture } from '../../src/services/recording/saveCapture';
import { updateSettings } from '../../src/services/settings';
import { createTag } from '../../src/services/tags';
import { createTopic, toggleTopicFavorite } from '../../src/services/topics';
import { loadItemWords } from '../../src/services/transcription/transcripts';
import { transcribeToIpa } from '../../src/text/ipa';
import type { DeviceServices } from '../../src/types/devices';
import type { RecordReference } from '../../src/types/library';
import { createAudioBytes } from '../../test/fixtures/audio';
import { synthesizeReading } from '../devices/synthesizer';
import { SAMPLE_TAGS, SAMPLE_TOPICS, type SampleTopic } from './sampleTopics';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const LIBRARY_AGE_DAYS = 14;
const SESSION_AGE_MS = 45 * MINUTE_MS;
const READING_RATES = [0.7, 0.85, 0.75, 0.9, 0.8];

interface Seeder {
  services: Services;
  /** Moves the services' clock to that day, a minute later than at the previous call. */
  shiftClock(daysAgo: number): void;
}

function createSeeder(devices: DeviceServices): Seeder {
  let timeOfDay = devices.timer.getTime() - SESSION_AGE_MS;
  let time = timeOfDay;
  const timer = { ...devices.timer, getTime: () => time };
  return {
    services: createServices({ ...devices, timer }),
    shiftClock(daysAgo) {
      timeOfDay += MINUTE_MS;
      time = timeOfDay - daysAgo * DAY_MS;
    },
  };
}

/** Runs the transcription queue until no item is pending. */
function transcribePending({ store, transcription }: Services): Promise<void> {
  return new Promise(resolve => {
    function resolveWhenIdle(): void {
      const isPending = store
        .getLibrary()
        .topics.flatMap(topic => [...topic.recordings, ...topic.exemplars])
        .some(({ transcriptStatus }) => transcriptStatus === 'pending');
      if (!isPending) {
        unsubscribe();
        stopTranscription();
        resolve();
      }
    }
    const stopTranscription = transcription.startTranscription();
    const unsubscribe = store.state.subscribe(resolveWhenIdle);
    resolveWhenIdle();
  });
}

async function saveReading(
  services: Services,
  target: Omit<CaptureTarget, 'sentenceIndex'>,
  text: string,
  readingIndex: number,
): Promise<RecordReference> {
  const { fileSystem, timer } = services.devices;
  const rate = READING_RATES[readingIndex % READING_RATES.length];
  const capture = {
    ...target,
    sentenceIndex: null,
    recordingId: createUuid(),
    startedAt: timer.getTime(),
  };
  await fileSystem.writeBytes(
    getCapturePath(fileSystem, capture),
    createAudioBytes(await synthesizeReading(text, rate), 'wav'),
  );
  await saveCapture(services, capture, 0);
  return { topicId: target.topicId, id: capture.recordingId };
}

async function addTakes(
  { services, shiftClock }: Seeder,
  topicId: string,
  { text, takes }: SampleTopic,
): Promise<void> {
  for (const [index, { daysAgo, isStarred, name }] of takes.entries()) {
    shiftClock(daysAgo);
    const target = { topicId, segmentId: null };
    const take = await saveReading(services, target, text, index);
    if (isStarred) {
      await toggleItemStar(services, take);
    }
    if (name) {
      await renameItem(services, take, name);
    }
  }
}

/** Adds nothing in a scenario whose exemplars get no transcript. */
async function addSegment(
  { services, shiftClock }: Seeder,
  topicId: string,
  { attemptCount, ...wordRange }: NonNullable<SampleTopic['focus']>,
): Promise<void> {
  await transcribePending(services);
  const library = services.store.getLibrary();
  const [source] = requireTopicData(library, topicId).exemplars;
  const transcript = await loadItemWords(services, source);
  if (!transcript) {
    return;
  }
  const selection = { ...wordRange, source, words: transcript.words };
  const target = { topicId, segmentId: await startFocus(services, selection) };
  for (let index = 0; index < attemptCount; index++) {
    shiftClock(0);
    await saveReading(services, target, getSelectedText(selection), index);
  }
}

async function addTopic(seeder: Seeder, sample: SampleTopic): Promise<void> {
  const { services, shiftClock } = seeder;
  const { title, text } = sample;
  const tagIds = services.store
    .getLibrary()
    .tags.filter(({ name }) => sample.tagNames.includes(name))
    .map(({ id }) => id);
  const { ipa } = transcribeToIpa(text);

  shiftClock(LIBRARY_AGE_DAYS);
  const topicId = await createTopic(services, { title, text, ipa, tagIds });
  if (sample.isFavorite) {
    await toggleTopicFavorite(services, topicId);
  }
  const voices = await services.devices.tts.listVoices();
  for (const { id: voiceId } of voices.slice(0, sample.exemplarCount)) {
    await generateExemplar(services, topicId, { text, voiceId, rate: 1 });
  }
  await addTakes(seeder, topicId, sample);
  if (sample.focus) {
    await addSegment(seeder, topicId, sample.focus);
  }
}

/** Builds the sample library through the app's services, with a clock set to past dates. */
export async function seedSampleLibrary(
  devices: DeviceServices,
): Promise<void> {
  const seeder = createSeeder(devices);
  const { services } = seeder;
  await services.store.loadLibrary();
  await devices.fileSystem.makeDirectory(
    getCapturesDirectory(devices.fileSystem),
  );
  // Starting the AAC encoder for each take would double the time to open.
  const { recordFormat } = services.store.getLibrary().settings;
  await updateSettings(services, { recordFormat: 'wav' });

  for (const tag of SAMPLE_TAGS) {
    await createTag(services, tag);
  }
  // A new topic goes to the top of the list.
  for (const sample of [...SAMPLE_TOPICS].reverse()) {
    await addTopic(seeder, sample);
  }
  await transcribePending(services);
  await updateSettings(services, { recordFormat });
}
