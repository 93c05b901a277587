import { deleteRecords } from '../../src/services/deletion';
import { startFocus } from '../../src/services/focus';
import { importFiles } from '../../src/services/importing';
import { setItemTags, toggleItemStar } from '../../src/services/items';
import { updateSettings } from '../../src/services/settings';
import { findOrCreateTag } from '../../src/services/tags';
import { loadItemWords } from '../../src/services/transcription/transcripts';
import type { Recording } from '../../src/types/records';
import { restartDevices } from '../fakes/createFakeDevices';
import { createPickedFile } from '../fakes/filePicker';
import {
  concatenateSamples,
  createAudioBytes,
  createSilence,
  createSpeechSamples,
} from '../fixtures/audio';
import { launchServices, type TestServices } from './launchServices';
import { addExemplar, addTake, addTopic } from './seedLibrary';

export async function focusOnWord(
  services: TestServices,
  source: Recording,
  wordIndex: number,
) {
  const { words } = (await loadItemWords(services, source))!;
  const selection = { startIndex: wordIndex, endIndex: wordIndex + 1 };
  return startFocus(services, { source, words, ...selection });
}

export function importTake(services: TestServices, topicId: string) {
  const bytes = createAudioBytes(createSpeechSamples(600), 'mp3');
  const file = { name: 'Урок 🎤.mp3', bytes };
  return importFiles(services, topicId, 'recording', [
    createPickedFile(services.devices.fileSystem, file),
  ]);
}

/** Returns a take that has silence to trim. */
function addPaddedTake(
  services: TestServices,
  topicId: string,
  silenceMs: number,
) {
  const samples = concatenateSamples(
    createSilence(silenceMs),
    createSpeechSamples(750),
  );
  return addTake(services, topicId, samples);
}

/** Builds, through the services, two topics with every record type and clip status. */
export async function seedVariedLibrary(services: TestServices) {
  const { transcriber, timer } = services.devices;
  // Recording advances the clock, which would start the backup that follows a launch.
  await updateSettings(services, { autoBackup: 'off' });
  const tagId = await findOrCreateTag(services, 'Small talk');
  const coffeeId = await addTopic(services, {
    title: 'Café ☕',
    text: 'A flat white, "to go"\nplease',
    ipa: 'ə flæt waɪt',
  });
  await importTake(services, coffeeId);
  await timer.advanceTime(0);

  const weatherId = await addTopic(services, { tagIds: [tagId] });
  const exemplar = await addExemplar(services, weatherId);
  const deletedExemplar = await addExemplar(services, weatherId);
  const { words } = transcriber;
  transcriber.words = ['Good', 'morning'];
  await addExemplar(services, weatherId, 'Good morning');
  transcriber.words = words;

  const take = await addPaddedTake(services, weatherId, 600);
  const secondTake = await addPaddedTake(services, weatherId, 700);
  await toggleItemStar(services, take);
  await setItemTags(services, take, [tagId]);
  const segmentId = await focusOnWord(services, take, 1);
  const attempt = await addTake(services, weatherId, createSpeechSamples(600), {
    segmentId,
  });
  await deleteRecords(services, [deletedExemplar]);
  await updateSettings(services, { autoBackup: 'weekly' });
  return {
    tagId,
    coffeeId,
    weatherId,
    segmentId,
    take,
    secondTake,
    attempt,
    exemplar,
  };
}

export type VariedLibrary = Awaited<ReturnType<typeof seedVariedLibrary>>;

let template: Promise<[TestServices, VariedLibrary]> | undefined;

/** Launches a copy of one varied library, which is seeded once per test file. */
export async function launchVariedLibrary() {
  template ??= launchServices().then(async services => [
    services,
    await seedVariedLibrary(services),
  ]);
  const [{ devices }, records] = await template;
  return {
    ...records,
    services: await launchServices(restartDevices(devices)),
  };
}
