import { screen } from '@testing-library/react-native';
import { createAudioBytes, createSpeechSamples } from '../fixtures/audio';
import { openTopic, recordFor } from '../support/openTopic';
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { addImportedExemplar, addTake } from '../support/seedLibrary';

test('acceptance 1: a first topic appears in the list with 0 takes', async () => {
  await renderApp();

  await press('Add a topic');
  await typeText('Title', 'Weather');
  await typeText('Practice text', "It's rather warm");
  await press('Save');
  await press('Back');

  expect(
    screen.getByRole('button', { name: 'Weather, 0 takes' }),
  ).toBeVisible();
});

test('acceptance 2: recording 3 s adds a take of 3 s with word chips', async () => {
  const devices = await openTopic();

  await recordFor(devices, 3000);

  expect(screen.getByRole('button', { name: /^Take 1, 3.0 s/ })).toBeVisible();
  expect(await screen.findByRole('button', { name: 'rather' })).toBeVisible();
});

test('acceptance 3: a denied microphone shows the banner and adds no take', async () => {
  const devices = await openTopic();
  devices.recorder.permission = 'denied';

  await press('Record');
  await press('Open Settings');

  expect(devices.lifecycle.openSettingsCount).toBe(1);
  expect(screen.getByRole('heading', { name: '0 takes' })).toBeVisible();
});

test('acceptance 4: an mp3 is imported and an ogg is refused', async () => {
  const { filePicker } = await openTopic();
  filePicker.queueFiles([
    {
      name: 'Lesson.mp3',
      bytes: createAudioBytes(createSpeechSamples(1000), 'mp3'),
    },
    { name: 'Podcast.ogg', bytes: Buffer.from('OggS'.padEnd(64, '\0')) },
  ]);

  await press('Import');

  expect(await screen.findByText('Unsupported format')).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByRole('heading', { name: '1 take' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Lesson, / })).toBeVisible();
});

test('acceptance 5: Generate adds an exemplar in the default voice, which plays', async () => {
  const { tts, player } = await openTopic();

  await press('Exemplars', 'tab');
  await press('Generate');
  await screen.findByRole('radio', { checked: true });
  await press('Generate');

  const name = new RegExp(`^${tts.voices[0].name}, .*Generated`);
  expect(await screen.findByRole('button', { name })).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
  expect(player.activeCount).toBe(1);
});

test('acceptance 6: each tab keeps its own speed after a restart', async () => {
  const firstDevices = await openTopic(addTake);
  await press(/^Speed/);
  await press('0.5×', 'radio');
  await press('Comparison', 'tab');
  await press(/^Speed/);
  await press('0.75×', 'radio');
  await screen.findByRole('button', { name: 'Speed, 0.75×' });

  const { player } = await restartApp(firstDevices);
  await press(/^Weather, /);
  await press('Play');

  expect(screen.getByRole('button', { name: 'Speed, 0.5×' })).toBeVisible();
  expect(player.history[0].speed).toBe(0.5);
  await press('Comparison', 'tab');
  expect(screen.getByRole('button', { name: 'Speed, 0.75×' })).toBeVisible();
});

test('acceptance 7: seeking back 0.5 s from 0.3 s stops at 0', async () => {
  const devices = await openTopic(addTake);
  await press('Play');
  await advanceTime(devices, 300);
  const scrubber = screen.getByRole('adjustable', { name: 'Position' });
  expect(scrubber).toHaveAccessibilityValue({ text: '0:00.3 of 0:01.5' });

  await press('Back 0.5 seconds');

  expect(scrubber).toHaveAccessibilityValue({ text: '0:00.0 of 0:01.5' });
});

test('acceptance 8: an alternating loop plays take, gap, exemplar, gap, take', async () => {
  const devices = await openTopic(async (services, topicId) => {
    await addTake(services, topicId, createSpeechSamples(1500));
    await addImportedExemplar(services, topicId, createSpeechSamples(2000));
  });
  await press('Comparison', 'tab');
  await press('Loop', 'switch');
  const startTime = devices.timer.getTime();

  await press('Play');
  await advanceTime(devices, 6000);

  expect(
    devices.player.history.map(({ tracks, startedAt }) => ({
      startedAtMs: startedAt - startTime,
      durationMs: tracks[0].endMs,
    })),
  ).toEqual([
    { startedAtMs: 0, durationMs: 1500 },
    { startedAtMs: 2500, durationMs: 2000 },
    { startedAtMs: 5500, durationMs: 1500 },
  ]);
});
