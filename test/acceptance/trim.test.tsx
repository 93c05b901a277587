import { screen } from '@testing-library/react-native';
import type { FakeDevices } from '../fakes/createFakeDevices';
import {
  concatenateSamples,
  createSilence,
  createSpeechSamples,
} from '../fixtures/audio';
import { press, renderSeededApp } from '../support/renderApp';
import { addTake, addTopic } from '../support/seedLibrary';

/** A 3.5 s take that starts with 2 s of silence. */
function renderWithTake() {
  const samples = concatenateSamples(
    createSilence(2000),
    createSpeechSamples(1500),
  );
  return renderSeededApp(async services =>
    addTake(services, await addTopic(services), samples),
  );
}

/** Opens the take, whose row must show `duration`, and returns where its "rather" chip starts playback. */
async function findChipStartMs({ player }: FakeDevices, duration: string) {
  await press(/^Weather, /);
  await press(new RegExp(`^Take 1, .*${duration}`));
  await press('rather');
  const { startMs } = player.history.at(-1)!.tracks[0];
  await press('Back');
  return startMs;
}

test('acceptance 10: bulk trim removes 1.9 s of leading silence and shifts the chips', async () => {
  const devices = await renderWithTake();
  const originalStartMs = await findChipStartMs(devices, '3.5 s');

  await press('Menu');
  await press(/^Storage/);
  await press('Bulk trim silence');
  expect(await screen.findByText('Ready to trim')).toBeOnTheScreen();
  expect(screen.getByText('1.9 s')).toBeOnTheScreen();
  await press('Trim 1 recording');
  await press('Done');
  await press('Back');

  expect(await findChipStartMs(devices, '1.6 s')).toBe(originalStartMs - 1900);
});

test('Undo restores a take that was trimmed from its menu', async () => {
  await renderWithTake();
  await press(/^Weather, /);
  await press('Options for Take 1');
  await press('Trim silence');
  expect(await screen.findByText('Removed 1.9 s of silence')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Take 1, .*1.6 s/)).toBeOnTheScreen();

  await press('Undo');

  expect(await screen.findByLabelText(/^Take 1, .*3.5 s/)).toBeOnTheScreen();
});
