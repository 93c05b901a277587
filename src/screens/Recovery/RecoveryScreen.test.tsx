import { screen, waitFor } from '@testing-library/react-native';
import { restartDevices } from '../../../test/fakes/createFakeDevices';
import {
  damageStore,
  exportArchive,
  returnToApp,
} from '../../../test/support/backups';
import { press, renderApp } from '../../../test/support/renderApp';
import { launchVariedLibrary } from '../../../test/support/seedVariedLibrary';
import { POINTER_KEY } from '../../storage/keys';

async function renderDamagedApp() {
  const { services, take } = await launchVariedLibrary();
  await returnToApp(services, 0);
  const archive = await exportArchive(services);
  const soundEntries = Object.fromEntries(
    services.devices.keyValueStore.entries,
  );
  const takePath = services.store.resolvePath(take.filePath);
  damageStore(services);
  const devices = await renderApp(restartDevices(services.devices));
  await screen.findByText('Could not open your library');
  return { devices, archive, soundEntries, takePath };
}

test('opens the library when Try again succeeds', async () => {
  const { devices, soundEntries } = await renderDamagedApp();
  await devices.keyValueStore.setMany(soundEntries);
  await press('Try again');
  expect(await screen.findByText('Weather')).toBeOnTheScreen();
});

test('says so when Try again fails too', async () => {
  await renderDamagedApp();
  await press('Try again');
  expect(
    await screen.findByText('Your library still cannot be opened'),
  ).toBeOnTheScreen();
});

test('restores a kept backup, and offers no Merge', async () => {
  await renderDamagedApp();
  await press(/^Today/);
  await screen.findByText('Restore this backup?');
  expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  await press('Restore');
  await press('Done');
  expect(await screen.findByText('Weather')).toBeOnTheScreen();
});

test('restores a picked ZIP', async () => {
  const { devices, archive } = await renderDamagedApp();
  devices.filePicker.queueFiles([{ name: 'backup.zip', bytes: archive }]);
  await press('Restore from ZIP');
  await press('Restore');
  await press('Done');
  expect(await screen.findByText('Weather')).toBeOnTheScreen();
});

test('shares the audio files', async () => {
  const { devices } = await renderDamagedApp();
  await press(/^Share the audio files/);
  await waitFor(() =>
    expect(devices.shareSheet.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^Sayback-audio-/) },
    ]),
  );
});

test('starts an empty library after confirmation, and keeps the old audio', async () => {
  const { devices, takePath } = await renderDamagedApp();
  await press('Start an empty library');
  await press('Start empty');
  await screen.findByText(/^No topics yet/);
  expect(await devices.fileSystem.getFileSize(takePath)).toBeGreaterThan(0);
});

test('asks for an update when a newer version wrote the store', async () => {
  const { services } = await launchVariedLibrary();
  const { entries } = services.devices.keyValueStore;
  const pointer = JSON.parse(entries.get(POINTER_KEY)!);
  entries.set(POINTER_KEY, JSON.stringify({ ...pointer, schemaVersion: 99 }));
  await renderApp(restartDevices(services.devices));
  expect(await screen.findByText('Update Sayback')).toBeOnTheScreen();
});
