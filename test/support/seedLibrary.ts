import { generateExemplar } from '../../src/services/generation';
import { requireTopicData } from '../../src/services/newItems';
import type { CaptureTarget } from '../../src/services/recording/captureFile';
import { createTopic } from '../../src/services/topics';
import { findById } from '../../src/storage/queries';
import type { TopicInput } from '../../src/types/inputs';
import { createSpeechSamples } from '../fixtures/audio';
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
