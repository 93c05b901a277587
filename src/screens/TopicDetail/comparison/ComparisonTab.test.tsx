import { screen } from '@testing-library/react-native';
import { createSpeechSamples } from '../../../../test/fixtures/audio';
import { synthesizeText } from '../../../../test/fixtures/synthesizeText';
import {
  getLastTrack,
  openTopic,
  recordFor,
} from '../../../../test/support/openTopic';
import {
  advanceTime,
  longPress,
  press,
} from '../../../../test/support/renderApp';
import {
  addExemplar,
  addImportedExemplar,
  addTake,
} from '../../../../test/support/seedLibrary';

async function openComparison(spokenText = "It's rather warm") {
  const devices = await openTopic(async (services, topicId) => {
    await addExemplar(services, topicId);
    await addTake(services, topicId, synthesizeText(spokenText));
  });
  await press('Comparison', 'tab');
  return devices;
}

test('asks for a recording and an exemplar while either is missing', async () => {
  await openTopic(addTake);
  await press('Comparison', 'tab');
  expect(
    screen.getByText('Add a recording and an exemplar to compare.'),
  ).toBeVisible();
});

test('plays a new take against the exemplar when recording stops', async () => {
  const devices = await openComparison();
  await recordFor(devices, 2000);
  expect(screen.getByRole('button', { name: 'You: Take 2' })).toBeVisible();
  expect(devices.player.history).toMatchObject([{ tracks: [{ endMs: 2000 }] }]);
  expect(devices.player.activeCount).toBe(1);
});

test('switches a playing comparison to Simultaneous', async () => {
  const { player } = await openComparison();
  await press('Play');
  await press('Simultaneous', 'radio');
  expect(player.history.at(-1)!.tracks).toHaveLength(2);
});

test("a tap on a word plays the take's word and then the exemplar's", async () => {
  const devices = await openComparison();
  await press('rather');
  await advanceTime(devices, 3000);
  const [take, exemplar] = devices.player.history.map(
    ({ tracks }) => tracks[0],
  );
  expect(devices.player.history).toHaveLength(2);
  expect(take.path).toMatch(/\.m4a$/);
  expect(exemplar.path).toMatch(/\.wav$/);
  expect(Math.abs(take.startMs - exemplar.startMs)).toBeLessThan(100);
});

test('a long press on a word starts Focus', async () => {
  await openComparison();
  await longPress('warm');
  expect(await screen.findByRole('button', { name: /^warm, / })).toBeVisible();
});

test('says when the take does not match the text', async () => {
  await openComparison('Good morning');
  expect(
    await screen.findByText(/does not seem to match the text/),
  ).toBeVisible();
});

test('compares a take of sentence 2 with sentence 2 of the exemplar only', async () => {
  const devices = await openTopic(
    (services, topicId) => {
      // Six words over 6 s put sentence 2 between 2 s and 4 s.
      services.devices.transcriber.words =
        'Good morning sit down thank you'.split(' ');
      return addImportedExemplar(services, topicId, createSpeechSamples(6000));
    },
    { text: 'Good morning. Sit down. Thank you.' },
  );
  await press('Comparison', 'tab');
  await press('Next sentence');
  await press('Next sentence');

  await recordFor(devices, 1000);
  await advanceTime(devices, 2100);

  expect(getLastTrack(devices)).toMatchObject({ startMs: 1880, endMs: 4120 });
});

test("shows a passage's pace beside the exemplar's", async () => {
  const text = 'Good morning. Sit down.';
  await openTopic(
    async (services, topicId) => {
      services.devices.transcriber.words = ['Good', 'morning', 'sit', 'down'];
      await addExemplar(services, topicId);
      await addTake(services, topicId, synthesizeText(text));
    },
    { text },
  );
  await press('Comparison', 'tab');
  expect(
    await screen.findByText(/^Words per minute: you \d+ · exemplar \d+$/),
  ).toBeVisible();
});

describe('a take that is still being saved', () => {
  async function stopWithSlowSave() {
    const devices = await openComparison();
    const { convertRange } = devices.trimmer;
    devices.trimmer.convertRange = async (...conversion) => {
      await new Promise<void>(resolve =>
        devices.timer.startTimeout(resolve, 500),
      );
      return convertRange(...conversion);
    };
    await recordFor(devices, 1000);
    return devices;
  }

  test('does not play after the learner has left the topic', async () => {
    const devices = await stopWithSlowSave();
    await press('Back');
    await advanceTime(devices, 1000);
    expect(devices.player.history).toEqual([]);
  });

  test('does not play in the background', async () => {
    const devices = await stopWithSlowSave();
    devices.lifecycle.setState('background');
    await advanceTime(devices, 1000);
    expect(devices.player.history).toEqual([]);
  });
});
