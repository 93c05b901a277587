import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  damageStore,
  editArchive,
  editJson,
  exportArchive,
  pickArchive,
  readSummary,
  restoreArchive,
  type ArchiveFiles,
} from '../../../test/support/backups';
import {
  launchServices,
  relaunchServices,
} from '../../../test/support/launchServices';
import { readContents } from '../../../test/support/readContents';
import { getTopicData } from '../../../test/support/seedLibrary';
import { launchVariedLibrary } from '../../../test/support/seedVariedLibrary';
import { listPlayableClips } from '../../storage/queries';
import { collectReferences } from '../../storage/references';
import { deleteTopics } from '../deletion';
import { updateSettings } from '../settings';
import { listBackups } from './keptBackups';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function setUpArchive() {
  const library = await launchVariedLibrary();
  return { ...library, archive: await exportArchive(library.services) };
}

async function restoreOnNewPhone(archive: Uint8Array) {
  const services = await launchServices();
  await restoreArchive(services, archive, 'replace');
  return relaunchServices(services);
}

function renameEntries(files: ArchiveFiles, rename: (path: string) => string) {
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [rename(path), bytes]),
  );
}

describe('Replace all', () => {
  test('scenario 8: every audio file has its original hash after export, deletion of everything and restore', async () => {
    const { services, archive, weatherId, coffeeId } = await setUpArchive();
    const original = await readContents(services);
    await deleteTopics(services, [weatherId, coffeeId]);
    const { fileSystem } = services.devices;
    expect(fileSystem.listFilePaths(fileSystem.documentsDirectory)).toEqual([]);

    await restoreArchive(services, archive, 'replace');

    expect(await readContents(await relaunchServices(services))).toEqual(
      original,
    );
  });

  test('first keeps a backup that undoes it', async () => {
    const { services, archive, coffeeId } = await setUpArchive();
    await deleteTopics(services, [coffeeId]);
    const replaced = await readContents(services);

    await restoreArchive(services, archive, 'replace');
    const [safetyBackup] = await listBackups(services);
    await services.backup.restoreBackup(safetyBackup, async () => 'replace');

    expect(safetyBackup.kind).toBe('manual');
    expect(await readContents(services)).toEqual(replaced);
  });

  test('restores the settings, but keeps the dates of the last backups on this phone', async () => {
    const { services, archive } = await setUpArchive();
    const dates = { lastExportAt: 5, lastAutoBackupAt: 7 };
    await updateSettings(services, { ...dates, recordFormat: 'wav' });

    await restoreArchive(services, archive, 'replace');

    expect(services.store.getLibrary().settings).toMatchObject({
      ...dates,
      recordFormat: 'm4a',
    });
  });

  test('keeps no file of the archive that no record refers to', async () => {
    const { archive } = await setUpArchive();
    const { store, devices } = await restoreOnNewPhone(
      editArchive(archive, files => {
        files[`audio/${UNKNOWN_ID}.wav`] = strToU8('orphan');
        files['notes.txt'] = strToU8('notes');
      }),
    );
    const { filePaths } = collectReferences(store.getLibrary().topics);
    expect(
      devices.fileSystem
        .listFilePaths(devices.fileSystem.documentsDirectory)
        .sort(),
    ).toEqual([...filePaths].map(store.resolvePath).sort());
  });

  test('retains the keys and audio of a store that failed to load', async () => {
    const { services, archive, take } = await setUpArchive();
    const original = await readContents(services);
    const oldPath = services.store.resolvePath(take.filePath);
    const damagedKey = damageStore(services);
    const damaged = await relaunchServices(services);
    expect((await readSummary(damaged, archive)).mergeCounts).toBeNull();

    await restoreArchive(damaged, archive, 'replace');

    const restored = await relaunchServices(damaged);
    expect(await readContents(restored)).toEqual(original);
    expect(restored.devices.keyValueStore.entries.has(damagedKey)).toBe(true);
    expect(await restored.devices.fileSystem.getFileSize(oldPath)).toBe(
      take.sizeBytes,
    );
  });
});

describe('the summary', () => {
  test('counts the records, and those that Merge would add', async () => {
    const { services, archive, coffeeId } = await setUpArchive();
    await deleteTopics(services, [coffeeId]);
    expect(await readSummary(services, archive)).toMatchObject({
      createdAt: services.devices.timer.getTime(),
      counts: {
        topics: 2,
        takes: 3,
        attempts: 1,
        exemplars: 2,
        segments: 1,
        tags: 1,
      },
      mergeCounts: {
        topics: 1,
        takes: 1,
        attempts: 0,
        exemplars: 0,
        segments: 0,
        tags: 0,
      },
      missingAudioCount: 0,
      invalidRecordCount: 0,
    });
  });

  test('changes nothing when it is dismissed', async () => {
    const { services, archive } = await setUpArchive();
    const { fileSystem } = services.devices;
    const library = services.store.getLibrary();
    const paths = fileSystem.listFilePaths('/');

    const source = pickArchive(services, archive);
    expect(
      await services.backup.restoreBackup(source, async () => null),
    ).toBeNull();

    expect(services.store.getLibrary()).toBe(library);
    expect(fileSystem.listFilePaths('/')).toEqual(paths);
  });
});

describe('missing audio', () => {
  test('is reported before the user chooses, counting an empty file as missing', async () => {
    const { services, archive, take, attempt } = await setUpArchive();
    const edited = editArchive(archive, files => {
      delete files[take.filePath];
      files[attempt.filePath] = new Uint8Array(0);
    });
    expect(await readSummary(services, edited)).toMatchObject({
      missingAudioCount: 2,
      counts: { takes: 2, attempts: 0 },
    });
  });

  test('leaves an attempt out of its segment', async () => {
    const { archive, attempt, weatherId } = await setUpArchive();
    const restored = await restoreOnNewPhone(
      editArchive(archive, files => delete files[attempt.filePath]),
    );
    const { recordings, segments } = getTopicData(restored, weatherId);
    expect(recordings.map(({ id }) => id)).not.toContain(attempt.id);
    expect(segments[0].attempts).toEqual([]);
  });

  test('marks the clips of an exemplar as removed', async () => {
    const { archive, exemplar, weatherId } = await setUpArchive();
    const restored = await restoreOnNewPhone(
      editArchive(archive, files => delete files[exemplar.filePath]),
    );
    expect(getTopicData(restored, weatherId).segments[0].clips[0]).toEqual({
      status: 'removed',
      exemplarId: exemplar.id,
      exemplarLabel: exemplar.label,
    });
  });

  test('drops a clip, so that it can be cut again', async () => {
    const { services, archive, weatherId } = await setUpArchive();
    const [clip] = listPlayableClips(
      getTopicData(services, weatherId).segments[0],
    );
    const restored = await restoreOnNewPhone(
      editArchive(archive, files => delete files[clip.filePath]),
    );
    const { clips } = getTopicData(restored, weatherId).segments[0];
    expect(clips.map(({ status }) => status)).toEqual(['removed', 'no_match']);
  });

  test('still restores the topics when there is no audio at all', async () => {
    const { archive } = await setUpArchive();
    const files = unzipSync(archive, {
      filter: ({ name }) => name.endsWith('.json'),
    });
    const { topics } = await readContents(
      await restoreOnNewPhone(zipSync(files)),
    );
    expect(topics.map(({ recordings }) => recordings)).toEqual([[], []]);
  });
});

describe('inconsistent records', () => {
  test('leaves out and reports a repeated id and a record with no topic', async () => {
    const { services, archive } = await setUpArchive();
    const edited = editJson(archive, data => {
      data.recordings.push(data.recordings[0]);
      data.segments.push({
        ...data.segments[0],
        id: UNKNOWN_ID,
        topicId: UNKNOWN_ID,
      });
    });
    expect((await readSummary(services, edited)).invalidRecordCount).toBe(2);
    expect(await readContents(await restoreOnNewPhone(edited))).toEqual(
      await readContents(services),
    );
  });

  test('gives a file that two records name to the first', async () => {
    const { services, archive } = await setUpArchive();
    const edited = editJson(archive, ({ recordings }) =>
      recordings.push({ ...recordings[0], id: UNKNOWN_ID }),
    );
    expect((await readSummary(services, edited)).missingAudioCount).toBe(1);
    expect(await readContents(await restoreOnNewPhone(edited))).toEqual(
      await readContents(services),
    );
  });

  test('gives a transcript that two records name to its owner', async () => {
    const { archive, weatherId } = await setUpArchive();
    const restored = await restoreOnNewPhone(
      editJson(archive, ({ recordings }) => {
        recordings[0].transcriptId = recordings[1].transcriptId;
      }),
    );
    const { recordings } = getTopicData(restored, weatherId);
    expect(recordings[0]).toMatchObject({
      transcriptStatus: 'none',
      transcriptId: null,
    });
    expect(recordings[1].transcriptStatus).toBe('done');
  });

  test('drops references to tags and attempts that do not exist', async () => {
    const { services, archive } = await setUpArchive();
    const restored = await restoreOnNewPhone(
      editJson(archive, ({ topics, recordings, segments }) => {
        topics[0].tagIds.push(UNKNOWN_ID);
        recordings[0].tagIds.push(UNKNOWN_ID);
        segments[0].attempts.push(UNKNOWN_ID, segments[0].attempts[0]);
      }),
    );
    expect(await readContents(restored)).toEqual(await readContents(services));
  });
});

describe('an archive that was unzipped and zipped again', () => {
  const REZIPPERS: Record<string, (files: ArchiveFiles) => ArchiveFiles> = {
    'by Finder': files => ({
      '__MACOSX/My backup/._manifest.json': strToU8('attributes'),
      '__MACOSX/My backup/._data.json': strToU8('attributes'),
      'My backup/': new Uint8Array(0),
      'My backup/.DS_Store': strToU8('view settings'),
      'My backup/audio/.DS_Store': strToU8('view settings'),
      ...renameEntries(files, path => `My backup/${path}`),
    }),
    'on Windows': files => ({
      'Sicherung (2)\\audio\\Thumbs.db': strToU8('thumbnails'),
      ...renameEntries(files, path =>
        `Sicherung (2)/${path}`.replace(/\//g, '\\'),
      ),
    }),
    'by tar': files => renameEntries(files, path => `./${path}`),
    'inside two directories': files =>
      renameEntries(files, path => `Загрузки/100% backup/${path}`),
  };

  test.each(Object.keys(REZIPPERS))(
    '%s restores like the original',
    async name => {
      const { services, archive } = await setUpArchive();
      const rezipped = zipSync(REZIPPERS[name](unzipSync(archive)), {
        level: 1,
      });
      expect(await readContents(await restoreOnNewPhone(rezipped))).toEqual(
        await readContents(services),
      );
    },
  );

  test('on Windows restores on iOS, which extracts a backslash as part of the file name', async () => {
    const { services, archive } = await setUpArchive();
    const files = REZIPPERS['on Windows'](unzipSync(archive));
    const target = await launchServices();
    const { zip, fileSystem } = target.devices;
    zip.extractArchive = async (_, directory, options) => {
      await fileSystem.makeDirectory(directory);
      for (const path of options?.entryPaths ?? Object.keys(files)) {
        await fileSystem.writeBytes(`${directory}/${path}`, files[path]);
      }
    };

    await restoreArchive(target, zipSync(files, { level: 0 }), 'replace');

    expect(await readContents(target)).toEqual(await readContents(services));
  });

  test('restores the same after its JSON was saved with a byte-order mark and CRLF', async () => {
    const { services, archive } = await setUpArchive();
    const edited = editArchive(archive, files => {
      for (const name of ['manifest.json', 'data.json']) {
        files[name] = strToU8(
          `\uFEFF${strFromU8(files[name]).replace(/\n/g, '\r\n')}`,
        );
      }
    });
    const target = await launchServices();
    const { fileSystem } = target.devices;
    // Unlike the fake's decoder, the phone's keeps the byte-order mark.
    fileSystem.readText = async path =>
      Buffer.from(fileSystem.getFileBytes(path)).toString();

    await restoreArchive(target, edited, 'replace');

    expect(await readContents(target)).toEqual(await readContents(services));
  });
});
