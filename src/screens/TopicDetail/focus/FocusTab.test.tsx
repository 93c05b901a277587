import { screen } from '@testing-library/react-native';
import { synthesizeText } from '../../../../test/fixtures/synthesizeText';
import type { TestServices } from '../../../../test/support/launchServices';
import { openTopic, recordFor } from '../../../../test/support/openTopic';
import {
  advanceTime,
  longPress,
  press,
  renderSeededApp,
  typeText,
} from '../../../../test/support/renderApp';
import {
  addExemplar,
  addSegment,
  addTake,
  addTopic,
} from '../../../../test/support/seedLibrary';
import { deleteRecords } from '../../../services/deletion';
import type { Exemplar } from '../../../types/records';

/** Opens a segment for "rather", which `change` modifies first. */
async function openSegment(
  change?: (services: TestServices, exemplar: Exemplar) => Promise<unknown>,
) {
  const devices = await openTopic(async (services, topicId) => {
    const exemplar = await addExemplar(services, topicId);
    await addSegment(services, exemplar, 1);
    await change?.(services, exemplar);
  });
  await press('Focus', 'tab');
  await press(/^rather, /);
  return devices;
}

test('tapping a segment loops its clip', async () => {
  const devices = await openSegment();
  await advanceTime(devices, 2000);
  const paths = devices.player.history.map(({ tracks }) => tracks[0].path);
  expect(paths.slice(0, 3)).toEqual([paths[0], paths[0], paths[0]]);
});

test('an attempt plays after the clip once it is recorded', async () => {
  const devices = await openSegment();
  const clipPath = devices.player.history[0].tracks[0].path;
  await recordFor(devices, 1000, 'Record an attempt');
  await advanceTime(devices, 2000);
  expect(
    devices.player.history.slice(1).map(({ tracks }) => tracks[0]),
  ).toMatchObject([{ path: clipPath }, { endMs: 1000 }]);
});

test('an attempt is listed under its segment and not among the takes', async () => {
  const devices = await openSegment();
  await recordFor(devices, 1000);
  expect(screen.getByRole('button', { name: 'Star Attempt 1' })).toBeVisible();
  await press('Recordings', 'tab');
  expect(screen.getByRole('heading', { name: '0 takes' })).toBeVisible();
});

test('says that the exemplar of a clip was deleted', async () => {
  await openSegment((services, exemplar) =>
    deleteRecords(services, [exemplar]),
  );
  expect(screen.getByText('This exemplar was deleted')).toBeVisible();
});

test('Update segments reports an exemplar that lacks the word', async () => {
  await openSegment((services, { topicId }) => {
    services.devices.transcriber.words = ['Good', 'morning'];
    return addExemplar(services, topicId, 'Good morning');
  });
  await press('Update segments');
  expect(
    await screen.findByText('Word not found in this exemplar'),
  ).toBeVisible();
});

test('deleting the last segment shows the empty state', async () => {
  await openSegment();
  await press('Delete the segment rather');
  await press('Delete');
  expect(await screen.findByText(/^Long-press words/)).toBeVisible();
});

test('scenario 14: without a recognizer, the topic text leads to a Focus clip', async () => {
  const devices = await openTopic(async (services, topicId) => {
    services.devices.transcriber.errorCode = 'unavailable';
    await addExemplar(services, topicId);
    await addTake(services, topicId, synthesizeText("It's rather warm", 0.8));
  });
  devices.transcriber.errorCode = 'unavailable';

  await press('Use the topic text instead');
  await screen.findByText('Word timings are estimated');
  await longPress('rather');
  await longPress('rather');
  await press('Start Focus');

  const name = `Pause ${devices.tts.voices[0].name}`;
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('a search result opens an attempt that is older than those listed', async () => {
  await renderSeededApp(async services => {
    const topicId = await addTopic(services);
    const segment = await addSegment(
      services,
      await addExemplar(services, topicId),
      1,
    );
    for (let index = 0; index < 5; index++) {
      await addTake(services, topicId, undefined, { segmentId: segment.id });
    }
  });
  await press('Search topics and takes');
  await typeText('Search', 'attempt 1');
  await press(/^Attempt 1, /);
  expect(screen.getByRole('button', { name: 'Play Attempt 1' })).toBeVisible();
});
