import { unzipSync } from 'fflate';
import { restartDevices } from '../../../test/fakes/createFakeDevices';
import { createFakeTimer } from '../../../test/fakes/timer';
import {
  damageStore,
  DAY_MS,
  exportArchive,
  restoreArchive,
  returnToApp,
} from '../../../test/support/backups';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import { readContents } from '../../../test/support/readContents';
import { addTopic } from '../../../test/support/seedLibrary';
import {
  launchVariedLibrary,
  seedVariedLibrary,
} from '../../../test/support/seedVariedLibrary';
import { deleteTopics } from '../deletion';
import { updateSettings, updateTabSettings } from '../settings';
import { AUTOMATIC_BACKUP_DELAY_MS } from '../startServices';
import { listBackups } from './keptBackups';

const WEEK_MS = 7 * DAY_MS;

async function listIds(services: TestServices) {
  return (await listBackups(services)).map(({ id }) => id);
}

/** Returns a library with one automatic backup. */
async function launchBackedUp() {
  const library = await launchVariedLibrary();
  await returnToApp(library.services, 0);
  const [firstBackup] = await listBackups(library.services);
  return { ...library, firstBackup };
}

async function changeAndReturn(services: TestServices, awayMs: number) {
  await addTopic(services);
  await returnToApp(services, awayMs);
}

test('backs up shortly after launch', async () => {
  const { services } = await launchVariedLibrary();
  const { timer } = services.devices;
  await timer.advanceTime(AUTOMATIC_BACKUP_DELAY_MS);
  expect(await listBackups(services)).toMatchObject([
    { kind: 'auto', createdAt: timer.getTime() },
  ]);
  expect(services.store.getLibrary().settings.lastAutoBackupAt).toBe(
    timer.getTime(),
  );
});

test.each([
  ['daily', DAY_MS],
  ['weekly', WEEK_MS],
] as const)('waits for the %s interval', async (autoBackup, intervalMs) => {
  const { services } = await launchBackedUp();
  await updateSettings(services, { autoBackup });
  await changeAndReturn(services, intervalMs - 60_000);
  expect(await listIds(services)).toHaveLength(1);
  await returnToApp(services, 60_000);
  expect(await listIds(services)).toHaveLength(2);
});

test('makes none when it is turned off', async () => {
  const { services } = await launchVariedLibrary();
  await updateSettings(services, { autoBackup: 'off' });
  await returnToApp(services, WEEK_MS);
  expect(await listIds(services)).toEqual([]);
});

test('skips an empty library, so deleting everything rotates nothing away', async () => {
  const { services, firstBackup, weatherId, coffeeId } = await launchBackedUp();
  await updateSettings(services, { keepBackups: 1 });
  await deleteTopics(services, [weatherId, coffeeId]);
  await returnToApp(services, WEEK_MS);
  expect(await listIds(services)).toEqual([firstBackup.id]);
});

test('skips an unchanged library, also after a relaunch, an export and a change of speed', async () => {
  const original = await launchServices();
  await seedVariedLibrary(original);
  await returnToApp(original, WEEK_MS);
  const ids = await listIds(original);
  const services = await relaunchServices(original);
  await exportArchive(services);
  await updateTabSettings(services, 'recordings', { speed: 0.5 });

  await returnToApp(services, WEEK_MS);

  expect(await listIds(services)).toEqual(ids);
});

test('backs up an unchanged library again when its backup was deleted', async () => {
  const { services, firstBackup } = await launchBackedUp();
  await services.backup.deleteBackup(firstBackup);
  await returnToApp(services, DAY_MS);
  expect(await listIds(services)).toEqual([]);
  await returnToApp(services, WEEK_MS);
  expect(await listIds(services)).toHaveLength(1);
});

test('keeps the last good copy until keepBackups newer ones exist', async () => {
  const { services, firstBackup, weatherId } = await launchBackedUp();
  await deleteTopics(services, [weatherId]);
  await changeAndReturn(services, WEEK_MS);
  await changeAndReturn(services, DAY_MS);
  await changeAndReturn(services, WEEK_MS);
  await returnToApp(services, WEEK_MS);
  expect((await listIds(services)).indexOf(firstBackup.id)).toBe(2);

  await changeAndReturn(services, WEEK_MS);

  expect(await listIds(services)).toHaveLength(3);
  expect(await listIds(services)).not.toContain(firstBackup.id);
});

test('neither counts nor rotates the backup that Replace all takes', async () => {
  const { services, firstBackup } = await launchBackedUp();
  await updateSettings(services, { keepBackups: 2 });
  await restoreArchive(services, await exportArchive(services), 'replace');
  await changeAndReturn(services, WEEK_MS);
  expect(await listIds(services)).toContain(firstBackup.id);

  await changeAndReturn(services, WEEK_MS);

  expect((await listBackups(services)).map(({ kind }) => kind)).toEqual([
    'auto',
    'auto',
    'manual',
  ]);
});

test('keeps the new backup after the clock was set back by a year', async () => {
  const { services: original, firstBackup } = await launchBackedUp();
  await updateSettings(original, { keepBackups: 1 });
  const timer = createFakeTimer(firstBackup.createdAt - 365 * DAY_MS);
  const services = await launchServices({
    ...restartDevices(original.devices),
    timer,
  });

  await changeAndReturn(services, 0);

  expect(await listBackups(services)).toMatchObject([
    { createdAt: timer.getTime() },
  ]);
});

test('contains no backups', async () => {
  const { services } = await launchBackedUp();
  await changeAndReturn(services, WEEK_MS);
  const [{ filePath }] = await listBackups(services);
  const paths = Object.keys(
    unzipSync(services.devices.fileSystem.getFileBytes(filePath)),
  );
  expect(paths.filter(path => !path.startsWith('audio/'))).toEqual([
    'manifest.json',
    'data.json',
  ]);
});

describe('with under twice the size of the backup free', () => {
  async function launchWithLowSpace() {
    const { services, firstBackup } = await launchBackedUp();
    const { fileSystem } = services.devices;
    fileSystem.capacityBytes =
      fileSystem.getUsedBytes() + 1.9 * firstBackup.sizeBytes;
    await changeAndReturn(services, WEEK_MS);
    return { services, firstBackup };
  }

  test('skips the backup with a warning', async () => {
    const { services, firstBackup } = await launchWithLowSpace();
    const { warning } = services.backup.state.getState();
    expect(await listIds(services)).toEqual([firstBackup.id]);
    expect(warning).toMatch(/^Automatic backup skipped. Not enough space/);
    expect(services.notices.state.getState().notice?.message).toBe(warning);
  });

  test('shows the toast once', async () => {
    const { services } = await launchWithLowSpace();
    const { notice } = services.notices.state.getState();
    await returnToApp(services, 0);
    expect(services.notices.state.getState().notice).toBe(notice);
  });

  test('backs up and clears the warning once there is space', async () => {
    const { services, firstBackup } = await launchWithLowSpace();
    services.devices.fileSystem.capacityBytes += 0.3 * firstBackup.sizeBytes;
    await returnToApp(services, 0);
    expect(await listIds(services)).toHaveLength(2);
    expect(services.backup.state.getState().warning).toBeNull();
  });
});

test('rotates nothing when the new archive lacks the audio', async () => {
  const { services, firstBackup } = await launchBackedUp();
  await updateSettings(services, { keepBackups: 1 });
  const { zip } = services.devices;
  const { createArchive } = zip;
  zip.createArchive = (sources, path) =>
    createArchive(sources.slice(0, 2), path);

  await changeAndReturn(services, WEEK_MS);

  expect(await listIds(services)).toEqual([firstBackup.id]);
  expect(services.backup.state.getState().warning).toContain('skipped');
});

test('makes none while the store is damaged, and still lists the kept ones', async () => {
  const { services: original, firstBackup } = await launchBackedUp();
  await addTopic(original);
  damageStore(original);
  const services = await relaunchServices(original);
  await returnToApp(services, WEEK_MS);
  expect(await listBackups(services)).toEqual([firstBackup]);
});

test('removes what a killed backup left behind', async () => {
  const { services } = await launchBackedUp();
  const { fileSystem } = services.devices;
  const directory = `${fileSystem.documentsDirectory}/staging`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.appendText(`${directory}/backup.zip`, 'PK');
  await returnToApp(services, 0);
  expect(fileSystem.listFilePaths(directory)).toEqual([]);
});

test('scenario 9: a topic deleted by mistake is restored from the automatic backup list, with no file picker', async () => {
  const { services, coffeeId } = await launchBackedUp();
  const pickArchive = jest.spyOn(services.devices.filePicker, 'pickArchive');
  const original = (await readContents(services)).topics[1];
  await deleteTopics(services, [coffeeId]);
  await changeAndReturn(services, WEEK_MS);

  const [, olderBackup] = await listBackups(services);
  await services.backup.restoreBackup(olderBackup, async () => 'merge');

  const { topics } = await readContents(await relaunchServices(services));
  expect(topics).toHaveLength(3);
  expect(topics[2].recordings).toEqual(original.recordings);
  expect(pickArchive).not.toHaveBeenCalled();
});
