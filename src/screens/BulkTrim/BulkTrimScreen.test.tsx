import { screen } from '@testing-library/react-native';
import type { FakeDevices } from '../../../test/fakes/createFakeDevices';
import {
  concatenateSamples,
  createSilence,
  createSpeechSamples,
} from '../../../test/fixtures/audio';
import {
  advanceTime,
  press,
  renderSeededApp,
} from '../../../test/support/renderApp';
import { addTake, addTopic } from '../../../test/support/seedLibrary';

const FILE_DELAY_MS = 100;

async function openStorage(silenceMs = 2000) {
  const samples = concatenateSamples(
    createSilence(silenceMs),
    createSpeechSamples(1000),
  );
  const devices = await renderSeededApp(async services => {
    const topicId = await addTopic(services);
    for (let index = 0; index < 3; index++) {
      await addTake(services, topicId, samples);
    }
  });
  await press('Menu');
  await press(/^Storage/);
  return devices;
}

function delayCalls<Args extends unknown[], Result>(
  { timer }: FakeDevices,
  method: (...args: Args) => Promise<Result>,
) {
  return jest.fn(async (...args: Args) => {
    await new Promise<void>(resolve => {
      timer.startTimeout(resolve, FILE_DELAY_MS);
    });
    return method(...args);
  });
}

/** Leaves the second of three files in conversion. */
async function startSlowTrim() {
  const devices = await openStorage();
  const { trimmer } = devices;
  trimmer.convertRange = delayCalls(devices, trimmer.convertRange);
  await press('Bulk trim silence');
  await press('Trim 3 recordings');
  await advanceTime(devices, FILE_DELAY_MS);
  return devices;
}

test('previews the total, then reports the time and the space that it removed', async () => {
  await openStorage();
  await press('Bulk trim silence');
  expect(await screen.findByText('Ready to trim')).toBeOnTheScreen();
  expect(screen.getByText('5.7 s')).toBeOnTheScreen();

  await press('Trim 3 recordings');

  expect(await screen.findByText('Trimmed 3 recordings')).toBeOnTheScreen();
  expect(screen.getByText(/182 kB freed/)).toBeOnTheScreen();
});

test('says so when there is nothing to trim', async () => {
  await openStorage(0);
  await press('Bulk trim silence');
  expect(await screen.findByText('Nothing to trim')).toBeOnTheScreen();
});

test('offers the measured part after the measurement is cancelled', async () => {
  const devices = await openStorage();
  const { decoder } = devices;
  decoder.decodeRange = delayCalls(devices, decoder.decodeRange);
  await press('Bulk trim silence');
  expect(await screen.findByText('0 of 3 recordings')).toBeOnTheScreen();

  await press('Cancel');
  await advanceTime(devices, FILE_DELAY_MS);

  expect(
    await screen.findByText('Stopped after 1 of 3 recordings.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Trim 1 recording')).toBeOnTheScreen();
});

test('shows progress, and resumes with the rest after a cancellation', async () => {
  const devices = await startSlowTrim();
  expect(await screen.findByText('1 of 3 recordings')).toBeOnTheScreen();

  await press('Cancel');
  await advanceTime(devices, FILE_DELAY_MS);
  expect(await screen.findByText('Trimmed 2 recordings')).toBeOnTheScreen();

  await press('Check again');
  expect(await screen.findByLabelText('Trim 1 recording')).toBeOnTheScreen();
});

test('leaving the screen stops the run and lets the screen sleep', async () => {
  const devices = await startSlowTrim();
  expect(devices.keepAwake.isEnabled).toBe(true);

  await press('Back');
  await advanceTime(devices, 3 * FILE_DELAY_MS);

  expect(devices.trimmer.convertRange).toHaveBeenCalledTimes(2);
  expect(devices.keepAwake.isEnabled).toBe(false);
});

test('counts the files that it could not read', async () => {
  const { decoder } = await openStorage();
  jest.spyOn(decoder, 'decodeRange').mockRejectedValueOnce(new Error('EIO'));
  await press('Bulk trim silence');
  expect(
    await screen.findByText('Skipped 1 recording that could not be read.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Trim 2 recordings')).toBeOnTheScreen();
});

test('names a full disk', async () => {
  const { fileSystem } = await openStorage();
  fileSystem.capacityBytes = fileSystem.getUsedBytes();
  await press('Bulk trim silence');
  await press('Trim 3 recordings');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
