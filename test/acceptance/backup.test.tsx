import { screen, waitFor } from '@testing-library/react-native';
import { launchServices } from '../support/launchServices';
import { restartDevices } from '../fakes/createFakeDevices';
import { readContents } from '../support/readContents';
import { press, renderApp } from '../support/renderApp';
import { launchVariedLibrary } from '../support/seedVariedLibrary';

async function openFromMenu(name: RegExp) {
  await press('Menu');
  await press(name);
}

test('acceptance 11: export ZIP, delete all and Replace bring back topics, takes, stars, tags and audio', async () => {
  const { services } = await launchVariedLibrary();
  const original = await readContents(services);
  const devices = await renderApp(restartDevices(services.devices));
  const { shareSheet, filePicker, fileSystem } = devices;

  await openFromMenu(/^Backup/);
  await press('Export ZIP');
  await screen.findByText('Last exported just now');
  await press('Back');

  await openFromMenu(/^Storage/);
  await press(/^Select all/);
  await press(/^Delete 2 topics/);
  await press('Delete');
  await waitFor(() =>
    expect(fileSystem.listFilePaths(fileSystem.documentsDirectory)).toEqual([]),
  );
  await press('Back');
  await screen.findByText(/^No topics yet/);

  await openFromMenu(/^Backup/);
  filePicker.queueFiles(shareSheet.sharedFiles);
  await press('Restore from ZIP');
  await screen.findByLabelText('Topics: 2');
  await press('Replace all');
  await screen.findByText('Backup restored');
  await press('Done');
  await press('Back');

  expect(
    await screen.findByRole('button', { name: /^Weather, 2 takes/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Café ☕, 1 take/ }),
  ).toBeOnTheScreen();
  expect(
    await readContents(await launchServices(restartDevices(devices))),
  ).toEqual(original);
});
