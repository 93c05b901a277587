import { strFromU8, strToU8, unzipSync } from 'fflate';
import { seedLargeLibrary } from '../../../test/fixtures/largeLibrary';
import {
  damageStore,
  DAY_MS,
  exportArchive,
  pickArchive,
  readSummary,
  restoreArchive,
  returnToApp,
} from '../../../test/support/backups';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import { readContents } from '../../../test/support/readContents';
import { addTake, getTopicData } from '../../../test/support/seedLibrary';
import { launchVariedLibrary } from '../../../test/support/seedVariedLibrary';
import { findItem } from '../../storage/queries';
import { deleteTopics } from '../deletion';
import { createSingleProgram } from '../playback/programs';
import { getCapturesDirectory } from '../recording/captureFile';
import { updateSettings } from '../settings';
import { listBackups } from './keptBackups';
import type { BackupPhase } from './task';

/** Holds the next archive back until the returned function is called. */
function pauseArchiving({ devices: { zip } }: TestServices) {
  const { createArchive } = zip;
  let resume = () => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  zip.createArchive = async (...args) => {
    await resumed;
    return createArchive(...args);
  };
  return resume;
}

function cancelInPhase({ backup }: TestServices, phase: BackupPhase) {
  backup.state.subscribe(({ task }) => {
    if (task?.phase === phase) {
      backup.cancelTask();
    }
  });
}

describe('export', () => {
  test('shares a dated ZIP whose manifest has the version, date and counts', async () => {
    const { services } = await launchVariedLibrary();
    const files = unzipSync(await exportArchive(services));
    expect(services.devices.shareSheet.sharedFiles).toMatchObject([
      {
        name: expect.stringMatching(/^Sayback-backup-2026-04-1\d-\d{4}\.zip$/),
        mimeType: 'application/zip',
      },
    ]);
    expect(JSON.parse(strFromU8(files['manifest.json']))).toEqual({
      app: 'Sayback',
      schemaVersion: 1,
      createdAt: services.devices.timer.getTime(),
      counts: {
        topics: 2,
        takes: 3,
        attempts: 1,
        exemplars: 2,
        segments: 1,
        tags: 1,
      },
    });
  });

  test('leaves the file in place for the receiving app', async () => {
    const { services } = await launchVariedLibrary();
    const { shareSheet, fileSystem } = services.devices;
    const archive = await exportArchive(services);
    expect(await fileSystem.getFileSize(shareSheet.sharedFiles[0].path)).toBe(
      archive.length,
    );
  });

  test.each([
    ['shared', expect.any(Number)],
    ['dismissed', null],
  ] as const)(
    'sets lastExportAt only when the file is shared: %s',
    async (outcome, expected) => {
      const { services } = await launchVariedLibrary();
      services.devices.shareSheet.outcome = outcome;
      await services.backup.exportBackup();
      expect(services.store.getLibrary().settings.lastExportAt).toEqual(
        expected,
      );
    },
  );

  test('needs only the space of the archive, and names a shortage', async () => {
    const { services } = await launchVariedLibrary();
    const { fileSystem } = services.devices;
    const { length } = await exportArchive(services);
    fileSystem.capacityBytes = fileSystem.getUsedBytes() + 1.2 * length;
    await services.backup.exportBackup();
    await expect(services.backup.exportBackup()).rejects.toThrow(
      'Not enough space',
    );
  });

  test.each([
    [
      'missing',
      (entries: Map<string, string>, key: string) => entries.delete(key),
    ],
    [
      'corrupt',
      (entries: Map<string, string>, key: string) => entries.set(key, '{"id'),
    ],
  ])('is not blocked by a %s transcript', async (_, damage) => {
    const { services, take } = await launchVariedLibrary();
    const { entries } = services.devices.keyValueStore;
    damage(
      entries,
      [...entries.keys()].find(key => key.endsWith(take.transcriptId!))!,
    );

    await restoreArchive(services, await exportArchive(services), 'replace');

    expect(findItem(services.store.getLibrary(), take)).toMatchObject({
      filePath: take.filePath,
      transcriptStatus: 'none',
      transcriptId: null,
    });
  });

  test('is not blocked by a missing audio file', async () => {
    const { services, take } = await launchVariedLibrary();
    await services.devices.fileSystem.removePath(
      services.store.resolvePath(take.filePath),
    );
    const summary = await readSummary(services, await exportArchive(services));
    expect(summary.missingAudioCount).toBe(1);
  });

  test('holds the library of its start while the user records and deletes', async () => {
    const { services, weatherId, coffeeId } = await launchVariedLibrary();
    const original = await readContents(services);
    const resume = pauseArchiving(services);
    const exported = exportArchive(services);
    await addTake(services, coffeeId);
    await deleteTopics(services, [weatherId]);
    resume();

    const target = await launchServices();
    await restoreArchive(target, await exported, 'replace');

    expect(await readContents(target)).toEqual(original);
    expect(getTopicData(services, coffeeId).recordings).toHaveLength(2);
  });

  test('serializes a large topic in many small writes', async () => {
    const services = await launchServices();
    await seedLargeLibrary(services, 3000);
    const appendText = jest.spyOn(services.devices.fileSystem, 'appendText');
    const files = unzipSync(await exportArchive(services));
    const longestLength = Math.max(
      ...appendText.mock.calls.map(([, text]) => text.length),
    );
    expect(longestLength).toBeLessThan(files['data.json'].length / 15);
  });
});

test('shares a kept backup as a copy in the cache', async () => {
  const { services } = await launchVariedLibrary();
  const { fileSystem, shareSheet } = services.devices;
  await returnToApp(services, 0);
  const [backup] = await listBackups(services);

  await services.backup.shareBackup(backup);

  const [{ path }] = shareSheet.sharedFiles;
  expect(await fileSystem.hashFile(path)).toBe(
    await fileSystem.hashFile(backup.filePath),
  );
});

describe('sharing the audio files', () => {
  test('includes the library and unsaved captures when the store is damaged', async () => {
    const { services: original, take } = await launchVariedLibrary();
    damageStore(original);
    const services = await relaunchServices(original);
    const { fileSystem, shareSheet } = services.devices;
    const directory = getCapturesDirectory(fileSystem);
    await fileSystem.makeDirectory(directory);
    await fileSystem.writeBytes(`${directory}/capture.wav`, strToU8('RIFF'));

    await services.backup.shareAudioFiles();

    const paths = Object.keys(unzipSync(shareSheet.sharedFiles[0].bytes));
    expect(paths).toContain('capture.wav');
    expect(paths).toContainEqual(expect.stringContaining(take.filePath));
  });

  test('says so when there are none', async () => {
    const { backup } = await launchServices();
    await expect(backup.shareAudioFiles()).rejects.toThrow('no audio files');
  });
});

test('a restore stops playback and keeps the screen awake until it ends', async () => {
  const { services, take } = await launchVariedLibrary();
  const { playback, devices } = services;
  const source = pickArchive(services, await exportArchive(services));
  playback.play(
    createSingleProgram(take.topicId, 'recordings', { audio: take }),
  );
  await devices.timer.advanceTime(100);
  expect(playback.state.getState().isPlaying).toBe(true);
  let stateDuringRestore;

  await services.backup.restoreBackup(source, async () => {
    stateDuringRestore = {
      isPlaying: playback.state.getState().isPlaying,
      isAwake: devices.keepAwake.isEnabled,
    };
    return 'replace';
  });

  expect(stateDuringRestore).toEqual({ isPlaying: false, isAwake: true });
  expect(devices.keepAwake.isEnabled).toBe(false);
});

describe('cancelling', () => {
  test.each(['collecting', 'archiving'] as const)(
    'an export while %s shares nothing and leaves no file',
    async phase => {
      const { services } = await launchVariedLibrary();
      const { fileSystem, shareSheet } = services.devices;
      const paths = fileSystem.listFilePaths('/');
      cancelInPhase(services, phase);

      await services.backup.exportBackup();

      expect(shareSheet.sharedFiles).toEqual([]);
      expect(fileSystem.listFilePaths('/')).toEqual(paths);
    },
  );

  test.each([
    ['replace', 'reading'],
    ['replace', 'extracting'],
    ['replace', 'archiving'],
    ['merge', 'extracting'],
  ] as const)('%s while %s changes nothing', async (mode, phase) => {
    const { services, coffeeId } = await launchVariedLibrary();
    const { fileSystem } = services.devices;
    const archive = await exportArchive(services);
    await deleteTopics(services, [coffeeId]);
    const library = services.store.getLibrary();
    const paths = fileSystem.listFilePaths('/');
    cancelInPhase(services, phase);

    expect(await restoreArchive(services, archive, mode)).toBeNull();

    expect(services.store.getLibrary()).toBe(library);
    expect(fileSystem.listFilePaths('/')).toEqual(paths);
  });

  test('has no effect once the commit has begun', async () => {
    const { services } = await launchVariedLibrary();
    const archive = await exportArchive(services);
    cancelInPhase(services, 'saving');
    expect(await restoreArchive(services, archive, 'replace')).toMatchObject({
      mode: 'replace',
    });
  });
});

describe('one task at a time', () => {
  test('a restore of the oldest backup stops the automatic backup that would rotate it away', async () => {
    const { services, coffeeId } = await launchVariedLibrary();
    await updateSettings(services, { keepBackups: 1 });
    await returnToApp(services, 0);
    const [backup] = await listBackups(services);
    await deleteTopics(services, [coffeeId]);
    const resume = pauseArchiving(services);
    await returnToApp(services, 7 * DAY_MS);
    expect(services.backup.state.getState().isAutomaticBackupRunning).toBe(
      true,
    );

    const restored = services.backup.restoreBackup(backup, async () => 'merge');
    resume();

    expect((await restored)?.counts.topics).toBe(1);
    expect(services.backup.state.getState().warning).toBeNull();
  });

  test('no automatic backup starts while the summary is open', async () => {
    const { services } = await launchVariedLibrary();
    const source = pickArchive(services, await exportArchive(services));
    await services.backup.restoreBackup(source, async () => {
      await returnToApp(services, 7 * DAY_MS);
      return null;
    });
    expect(await listBackups(services)).toEqual([]);
  });

  test('a second export is refused while the first runs', async () => {
    const { services } = await launchVariedLibrary();
    const first = services.backup.exportBackup();
    await expect(services.backup.exportBackup()).rejects.toThrow('Wait until');
    await first;
    expect(services.devices.shareSheet.sharedFiles).toHaveLength(1);
  });
});
