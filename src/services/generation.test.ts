import {
  launchServices,
  type TestServices,
} from '../../test/support/launchServices';
import {
  addExemplar,
  addSegment,
  addTopic,
  getTopicData,
  listAudioFiles,
} from '../../test/support/seedLibrary';
import { deleteRecords } from './deletion';
import { listUncutExemplars } from './focus';
import {
  generateExemplar,
  listExemplarsReading,
  regenerateExemplar,
  type GenerationRequest,
} from './generation';
import { renameItem } from './items';
import { updateSettings } from './settings';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

const listExemplars = () => getTopicData(services, topicId).exemplars;

function generate(request: Partial<GenerationRequest> = {}) {
  return generateExemplar(services, topicId, {
    text: 'Hello',
    voiceId: null,
    rate: 1,
    ...request,
  });
}

test('stores the text, voice and rate of a generated exemplar', async () => {
  await generate({ text: ' Hello ', voiceId: 'voice-daniel', rate: 0.75 });
  expect(listExemplars()).toMatchObject([
    {
      source: 'tts',
      label: 'Daniel',
      ttsText: 'Hello',
      ttsVoiceId: 'voice-daniel',
      ttsRate: 0.75,
    },
  ]);
  expect(listAudioFiles(services)).toEqual([listExemplars()[0].filePath]);
});

test.each([
  ['voice-daniel', 'voice-daniel'],
  ['voice-uninstalled', 'voice-samantha'],
])(
  'with the default voice %s, speaks with %s',
  async (defaultVoiceId, expectedId) => {
    await updateSettings(services, { defaultVoiceId });
    await generate();
    expect(listExemplars()[0].ttsVoiceId).toBe(expectedId);
  },
);

test('appends exemplars, and numbers those of one voice', async () => {
  await Promise.all([generate(), generate()]);
  expect(listExemplars().map(({ label }) => label)).toEqual([
    'Samantha',
    'Samantha 2',
  ]);
});

test('asks for an English voice when none is installed', async () => {
  services.devices.tts.voices = [];
  await expect(generate()).rejects.toThrow(
    'Install an English voice in system settings',
  );
});

test('refuses more than 2,000 characters', async () => {
  await expect(generate({ text: 'a'.repeat(2001) })).rejects.toThrow(
    'at most 2,000',
  );
});

test('rejects when the synthesizer never answers', async () => {
  jest
    .spyOn(services.devices.tts, 'synthesizeSpeech')
    .mockReturnValue(new Promise(() => {}));
  await Promise.all([
    expect(generate()).rejects.toThrow('timeoutMs'),
    services.devices.timer.advanceTime(60000),
  ]);
});

test('offers to regenerate only the exemplars that read the topic text', async () => {
  const exemplar = await addExemplar(services, topicId);
  await addExemplar(services, topicId, 'rather');
  expect(
    listExemplarsReading(getTopicData(services, topicId), "It's rather warm"),
  ).toEqual([exemplar]);
});

test('regeneration replaces the audio, and keeps the label, voice and rate', async () => {
  await generate({ voiceId: 'voice-daniel', rate: 0.5 });
  const [exemplar] = listExemplars();
  await renameItem(services, exemplar, 'Slow');
  await regenerateExemplar(services, exemplar, 'Hello again');
  const [regenerated] = listExemplars();
  expect(regenerated).toMatchObject({
    label: 'Slow',
    ttsText: 'Hello again',
    ttsVoiceId: 'voice-daniel',
    ttsRate: 0.5,
  });
  expect(regenerated.durationMs).toBeGreaterThan(exemplar.durationMs);
  expect(listAudioFiles(services)).toEqual([regenerated.filePath]);
});

test('regeneration drops the old clips, so that they can be cut again', async () => {
  const exemplar = await addExemplar(services, topicId);
  await addSegment(services, exemplar, 1);
  await regenerateExemplar(services, exemplar, "It's rather cold");
  await services.devices.timer.advanceTime(0);
  const topicData = getTopicData(services, topicId);
  expect(listUncutExemplars(topicData, topicData.segments[0])).toMatchObject([
    { id: exemplar.id },
  ]);
});

test('a failed regeneration leaves the exemplar as it was', async () => {
  const exemplar = await addExemplar(services, topicId);
  jest
    .spyOn(services.devices.tts, 'synthesizeSpeech')
    .mockRejectedValue(new Error('Engine failed'));
  await expect(regenerateExemplar(services, exemplar, 'Hi')).rejects.toThrow(
    'Engine failed',
  );
  expect(listExemplars()).toEqual([exemplar]);
});

test('regenerating a deleted exemplar changes nothing', async () => {
  const exemplar = await addExemplar(services, topicId);
  await addSegment(services, exemplar, 1);
  await deleteRecords(services, [exemplar]);
  const library = services.store.getLibrary();
  await regenerateExemplar(services, exemplar, 'Hi');
  expect(services.store.getLibrary()).toBe(library);
  expect(listAudioFiles(services)).toEqual([]);
});
