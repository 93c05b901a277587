import { screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import {
  restartDevices,
  type FakeDevices,
} from '../../../test/fakes/createFakeDevices';
import {
  editArchive,
  editJson,
  exportArchive,
  returnToApp,
} from '../../../test/support/backups';
import type { TestServices } from '../../../test/support/launchServices';
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
} from '../../../test/support/renderApp';
import { launchVariedLibrary } from '../../../test/support/seedVariedLibrary';
import { deleteTopics } from '../../services/deletion';
import { AUTOMATIC_BACKUP_DELAY_MS } from '../../services/startServices';

async function openBackupScreen() {
  await press('Menu');
  await press(/^Backup/);
  await screen.findByText('Automatic backup');
}

async function renderBackupScreen(services: TestServices) {
  const devices = await renderApp(restartDevices(services.devices));
  await openBackupScreen();
  return devices;
}

async function pickFile({ filePicker }: FakeDevices, bytes: Uint8Array) {
  filePicker.queueFiles([{ name: 'backup.zip', bytes }]);
  await press('Restore from ZIP');
}

async function renderWithKeptBackup() {
  const { services, coffeeId } = await launchVariedLibrary();
  await returnToApp(services, 0);
  await deleteTopics(services, [coffeeId]);
  return renderBackupScreen(services);
}

test('merges a deleted topic back from the list, and reports the counts', async () => {
  await renderWithKeptBackup();
  await press(/^Actions for the backup/);
  await press('Restore');
  await screen.findByText(/adds 1 topic and 1 take, and keeps/);
  await press('Merge');
  await screen.findByText('Added 1 topic and 1 take.');
  await press('Done');
  await press('Back');
  expect(await screen.findByText('Café ☕')).toBeOnTheScreen();
});

test('lists the backup that Replace all takes first', async () => {
  await renderWithKeptBackup();
  await press(/^Today/);
  await press('Replace all');
  await press('Done');
  expect(await screen.findByText('Before Replace all')).toBeOnTheScreen();
});

test('shares a kept backup', async () => {
  const { shareSheet } = await renderWithKeptBackup();
  await press(/^Actions for the backup/);
  await press('Share');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
});

test('deletes a kept backup after confirmation', async () => {
  await renderWithKeptBackup();
  await press(/^Actions for the backup/);
  await press('Delete');
  await press('Delete backup');
  expect(await screen.findByText(/^No backups yet/)).toBeOnTheScreen();
});

test('names the missing audio in the summary, and Cancel returns to the screen', async () => {
  const { services, take } = await launchVariedLibrary();
  const archive = await exportArchive(services);
  await pickFile(
    await renderBackupScreen(services),
    editArchive(archive, files => delete files[take.filePath]),
  );
  await screen.findByText(/missing 1 audio file\./);
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  await press('Cancel');
  expect(
    await screen.findByRole('button', { name: 'Export ZIP' }),
  ).toBeEnabled();
});

test('names the cause when the file is not a ZIP', async () => {
  const { services } = await launchVariedLibrary();
  await pickFile(await renderBackupScreen(services), strToU8('Shopping list'));
  expect(
    await screen.findByText('This file is not a ZIP archive'),
  ).toBeOnTheScreen();
});

test('asks for an update when the backup is from a newer version', async () => {
  const { services } = await launchVariedLibrary();
  const archive = editJson<{ schemaVersion: number }>(
    await exportArchive(services),
    manifest => (manifest.schemaVersion += 1),
    'manifest.json',
  );
  await pickFile(await renderBackupScreen(services), archive);
  await screen.findByText('Backup made by a newer version');
  expect(screen.getByText(/^Update Sayback/)).toBeOnTheScreen();
});

test('keeps the screen awake during an export, which Cancel ends', async () => {
  const { services } = await launchVariedLibrary();
  const { zip, shareSheet, keepAwake } = await renderBackupScreen(services);
  zip.createArchive = () =>
    new Promise((_, reject) => {
      zip.cancelOperation = () => reject(new Error('Cancelled'));
    });
  await press('Export ZIP');
  await screen.findByText('Packing your audio…');
  expect(keepAwake.isEnabled).toBe(true);

  await press('Cancel');

  await screen.findByRole('button', { name: 'Export ZIP' });
  expect(shareSheet.sharedFiles).toEqual([]);
  expect(keepAwake.isEnabled).toBe(false);
});

test('shows the low-space warning until a retry succeeds', async () => {
  const { services } = await launchVariedLibrary();
  const devices = await renderBackupScreen(services);
  const { fileSystem } = devices;
  fileSystem.capacityBytes = 2 * fileSystem.getUsedBytes();
  await advanceTime(devices, AUTOMATIC_BACKUP_DELAY_MS);
  await screen.findAllByText(/Not enough space/);

  fileSystem.capacityBytes *= 2;
  await press('Try again');

  await screen.findByRole('button', { name: /^Today/ });
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('keeps the frequency after a restart', async () => {
  const { services } = await launchVariedLibrary();
  const devices = await renderBackupScreen(services);
  await press('Daily', 'radio');
  await restartApp(devices);
  await openBackupScreen();
  expect(screen.getByRole('radio', { name: 'Daily' })).toBeChecked();
});
