import { createSpeechSamples } from '../../../test/fixtures/audio';
import { seedLargeLibrary } from '../../../test/fixtures/largeLibrary';
import { exportArchive, restoreArchive } from '../../../test/support/backups';
import {
  launchServices,
  relaunchServices,
} from '../../../test/support/launchServices';
import { readContents } from '../../../test/support/readContents';
import {
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { launchVariedLibrary } from '../../../test/support/seedVariedLibrary';
import { listTakes } from '../../storage/queries';
import { deleteRecords, deleteTopics } from '../deletion';
import { regenerateExemplar } from '../generation';
import { renameItem } from '../items';
import { updateSettings } from '../settings';
import { findOrCreateTag } from '../tags';
import { trimWithUndo } from '../trim/trimRecording';

async function setUpArchive() {
  const library = await launchVariedLibrary();
  const archive = await exportArchive(library.services);
  const merge = () => restoreArchive(library.services, archive, 'merge');
  return { ...library, archive, merge };
}

test('adds a deleted take to its topic in date order, and reports it', async () => {
  const { services, merge, weatherId, secondTake } = await setUpArchive();
  await deleteRecords(services, [secondTake]);
  await addTake(services, weatherId);

  const result = await merge();

  const takes = listTakes(getTopicData(services, weatherId));
  expect(takes.map(({ name }) => name)).toEqual(['Take 3', 'Take 2', 'Take 1']);
  expect(result?.counts).toEqual({
    topics: 0,
    takes: 1,
    attempts: 0,
    exemplars: 0,
    segments: 0,
    tags: 0,
  });
});

test('keeps local edits and settings', async () => {
  const { services, merge, coffeeId, weatherId, take } = await setUpArchive();
  await deleteTopics(services, [coffeeId]);
  await renameItem(services, take, 'Best so far');
  await trimWithUndo(services, take);
  await updateSettings(services, { recordFormat: 'wav' });
  const topicData = getTopicData(services, weatherId);

  await merge();

  expect(getTopicData(services, weatherId)).toBe(topicData);
  expect(services.store.getLibrary().settings.recordFormat).toBe('wav');
});

test('unifies tags whose names differ only in case', async () => {
  const { archive, weatherId } = await setUpArchive();
  const services = await launchServices();
  const tagId = await findOrCreateTag(services, 'SMALL TALK');

  await restoreArchive(services, archive, 'merge');

  const { topic, recordings } = getTopicData(services, weatherId);
  expect(services.store.getLibrary().tags).toHaveLength(1);
  expect(topic.tagIds).toEqual([tagId]);
  expect(recordings.flatMap(({ tagIds }) => tagIds)).toEqual([tagId]);
});

test('adds new topics after the local ones', async () => {
  const { archive } = await setUpArchive();
  const services = await launchServices();
  await addTopic(services, { title: 'Local' });

  await restoreArchive(services, archive, 'merge');

  expect(
    services.store
      .getLibrary()
      .topics.map(({ topic }) => [topic.sortIndex, topic.title]),
  ).toEqual([
    [0, 'Local'],
    [1, 'Weather'],
    [2, 'Café ☕'],
  ]);
});

test('returns a deleted attempt to its segment', async () => {
  const { services, merge, weatherId, attempt } = await setUpArchive();
  await deleteRecords(services, [attempt]);
  await merge();
  expect(getTopicData(services, weatherId).segments[0].attempts).toEqual([
    attempt.id,
  ]);
});

test('returns the clip of a deleted exemplar in place of its removed mark', async () => {
  const { services, merge, exemplar } = await setUpArchive();
  const readClips = async () =>
    (await readContents(services)).topics[0].segments[0].clips.filter(
      ({ exemplarId }) => exemplarId === exemplar.id,
    );
  const clips = await readClips();
  await deleteRecords(services, [exemplar]);

  await merge();

  expect(await readClips()).toEqual(clips);
});

test('leaves out the clip of an exemplar that was regenerated since', async () => {
  const { services, merge, weatherId, segmentId, exemplar } =
    await setUpArchive();
  await deleteRecords(services, [{ topicId: weatherId, id: segmentId }]);
  await regenerateExemplar(services, exemplar, 'It is cold');

  await merge();

  const { clips } = getTopicData(services, weatherId).segments[0];
  expect(clips.map(({ status }) => status)).toEqual(['removed', 'no_match']);
});

test('does not repeat the number of a take that was merged from another phone', async () => {
  const { services, weatherId } = await setUpArchive();
  const otherPhone = await relaunchServices(services);
  await addTake(otherPhone, weatherId, createSpeechSamples(600));

  await restoreArchive(services, await exportArchive(otherPhone), 'merge');

  expect((await addTake(services, weatherId)).name).toBe('Take 4');
});

test('succeeds while the deleted files of the same names await cleanup', async () => {
  const { services, merge, coffeeId } = await setUpArchive();
  const resumeCleanup = services.store.suspendCleanup();
  await deleteTopics(services, [coffeeId]);

  await merge();
  await resumeCleanup();

  const { topics } = await readContents(await relaunchServices(services));
  expect(topics[1].recordings).toHaveLength(1);
});

test('keeps changes that are committed during extraction, and each record keeps its audio', async () => {
  const { services, merge, coffeeId, take, secondTake } = await setUpArchive();
  await deleteTopics(services, [coffeeId]);
  const { zip } = services.devices;
  const { extractArchive } = zip;
  zip.extractArchive = async (archivePath, directory, options) => {
    if (!options?.entryPaths) {
      await deleteRecords(services, [take]);
      await renameItem(services, secondTake, 'Renamed');
    }
    return extractArchive(archivePath, directory, options);
  };

  await merge();

  const { topics } = await readContents(services);
  expect(
    topics.map(({ recordings }) => recordings.map(({ name }) => name)),
  ).toEqual([['Attempt 1', 'Renamed'], ['Урок 🎤']]);
});

test('merges more records than one transaction holds', async () => {
  const source = await launchServices();
  await seedLargeLibrary(source, 600);
  const services = await launchServices();

  await restoreArchive(services, await exportArchive(source), 'merge');

  expect(await readContents(await relaunchServices(services))).toEqual(
    await readContents(source),
  );
});
