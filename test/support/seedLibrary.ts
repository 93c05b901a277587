import { startFocus } from '../../src/services/focus';
import { generateExemplar } from '../../src/services/generation';
import { importFiles } from '../../src/services/importing';
import { requireTopicData } from '../../src/services/newItems';
import type { CaptureTarget } from '../../src/services/recording/captureFile';
import { createTopic } from '../../src/services/topics';
import { loadItemWords } from '../../src/services/transcription/transcripts';
import { findById } from '../../src/storage/queries';
import type { TopicInput } from '../../src/types/inputs';
import type { AudioItem } from '../../src/types/library';
import { createPickedFile } from '../fakes/filePicker';
import { createAudioBytes, createSpeechSamples } from '../fixtures/audio';
import type { TestServices } from './launchServices';

export function getTopicData(services: TestServices, topicId: string) {
  return requireTopicData(services.store.getLibrary(), topicId);
}

export function addTopic(
  services: TestServices,
  input: Partial<TopicInput> = {},
) {
  return createTopic(services, {
    title: 'Weather',
    text: "It's rather warm",
    ipa: '',
    tagIds: [],
    ...input,
  });
}

/** Records `samples` through the microphone, and returns the take once its transcription has settled. */
export async function addTake(
  services: TestServices,
  topicId: string,
  samples = createSpeechSamples(1500),
  target: Partial<CaptureTarget> = {},
) {
  const { recorder, timer } = services.devices;
  recorder.queueInput(samples);
  const outcome = services.recording.recordTake({
    topicId,
    segmentId: null,
    sentenceIndex: null,
    ...target,
  });
  await timer.advanceTime(samples.length / 16);
  services.recording.stopRecording('stopped');
  const { recordingId } = await outcome;
  await timer.advanceTime(0);
  return findById(getTopicData(services, topicId).recordings, recordingId)!;
}

/** Generates an exemplar, and returns it once its transcription has settled. */
export async function addExemplar(
  services: TestServices,
  topicId: string,
  text = getTopicData(services, topicId).topic.text,
) {
  const request = { text, voiceId: null, rate: 1 };
  const id = await generateExemplar(services, topicId, request);
  await services.devices.timer.advanceTime(0);
  return findById(getTopicData(services, topicId).exemplars, id)!;
}

/** Imports `samples` as a WAV exemplar, and returns it once its transcription has settled. */
export async function addImportedExemplar(
  services: TestServices,
  topicId: string,
  samples: Float32Array,
) {
  const { fileSystem, timer } = services.devices;
  const bytes = createAudioBytes(samples, 'wav');
  const file = createPickedFile(fileSystem, { name: 'Teacher.wav', bytes });
  const [{ itemId }] = await importFiles(services, topicId, 'exemplar', [file]);
  await timer.advanceTime(0);
  return findById(getTopicData(services, topicId).exemplars, itemId)!;
}

/** Selects `wordCount` chips of `item` and starts Focus on them. */
export async function addSegment(
  services: TestServices,
  item: AudioItem,
  startIndex: number,
  wordCount = 1,
) {
  const { words } = (await loadItemWords(services, item))!;
  const endIndex = startIndex + wordCount;
  const selection = { source: item, words, startIndex, endIndex };
  const id = await startFocus(services, selection);
  return findById(getTopicData(services, item.topicId).segments, id)!;
}

/** Returns the paths of the library's audio files, relative to its directory. */
export function listAudioFiles({ devices, store }: TestServices) {
  const directory = store.getDirectory();
  return devices.fileSystem
    .listFilePaths(directory)
    .map(path => path.slice(directory.length + 1));
}
