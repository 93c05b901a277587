import { strToU8, zipSync } from 'fflate';
import {
  editArchive,
  editJson,
  exportArchive,
  pickArchive,
} from '../../../test/support/backups';
import type { TestServices } from '../../../test/support/launchServices';
import { launchVariedLibrary } from '../../../test/support/seedVariedLibrary';
import type { ArchiveEntry, PickedFile } from '../../types/fileDevices';
import { describeError } from '../errors';

let services: TestServices;
let archive: Uint8Array;

beforeEach(async () => {
  ({ services } = await launchVariedLibrary());
  archive = await exportArchive(services);
});

function readStorage() {
  const { fileSystem, keyValueStore } = services.devices;
  return {
    library: services.store.getLibrary(),
    entries: [...keyValueStore.entries],
    paths: fileSystem.listFilePaths('/'),
  };
}

/** Returns the message that the user sees, after checking that nothing changed. */
async function getRefusal(source: Uint8Array | PickedFile) {
  const storage = readStorage();
  const chooseMode = jest.fn(async () => 'replace' as const);
  const message = await services.backup
    .restoreBackup(
      'copyTo' in source ? source : pickArchive(services, source),
      chooseMode,
    )
    .catch(error => describeError(error, `No user message for ${error}`));
  expect(readStorage()).toEqual(storage);
  return { message, isSummaryShown: chooseMode.mock.calls.length > 0 };
}

async function expectEarlyRefusal(
  source: Uint8Array | PickedFile,
  text: string,
) {
  expect(await getRefusal(source)).toEqual({
    message: expect.stringContaining(text),
    isSummaryShown: false,
  });
}

function editManifest(changes: object) {
  return editJson<object>(
    archive,
    json => Object.assign(json, changes),
    'manifest.json',
  );
}

function replaceEntry(path: string, text: string) {
  return editArchive(archive, files => (files[path] = strToU8(text)));
}

const BAD_INPUTS: [name: string, create: () => Uint8Array, message: string][] =
  [
    ['a text file', () => strToU8('Shopping list'), 'not a ZIP'],
    ['an empty file', () => new Uint8Array(0), 'not a ZIP'],
    ['half of a ZIP', () => archive.slice(0, archive.length / 2), 'incomplete'],
    ['a ZIP without its last bytes', () => archive.slice(0, -10), 'incomplete'],
    ['an empty ZIP', () => zipSync({}), 'not a Sayback backup'],
    [
      'a ZIP of photos',
      () => zipSync({ 'cat.jpg': strToU8('JFIF') }),
      'not a Sayback backup',
    ],
    [
      'the backup of another app',
      () => replaceEntry('manifest.json', '{"name":"Notes","schemaVersion":9}'),
      'not a Sayback backup',
    ],
    [
      'two backups in one ZIP',
      () =>
        editArchive(archive, files => {
          files['old/manifest.json'] = files['manifest.json'];
          files['old/data.json'] = files['data.json'];
        }),
      'more than one backup',
    ],
    [
      'a newer schema version, whatever its other fields',
      () => editManifest({ schemaVersion: 2, createdAt: '2030-01-01' }),
      'Backup made by a newer version',
    ],
    [
      'a schema version that is not a number',
      () => editManifest({ schemaVersion: 'one' }),
      'manifest.json has no valid schemaVersion',
    ],
    [
      'invalid JSON in the manifest',
      () => replaceEntry('manifest.json', '{"app":'),
      'manifest.json is not valid JSON',
    ],
    [
      'invalid JSON in the data',
      () => replaceEntry('data.json', '{"topics":['),
      'data.json is not valid JSON',
    ],
    [
      'data that is not an object',
      () => replaceEntry('data.json', 'null'),
      'data.json has no valid content',
    ],
    [
      'a backup without its data',
      () => editArchive(archive, files => delete files['data.json']),
      'data.json is missing',
    ],
    [
      'a field of the wrong type',
      () =>
        editJson(archive, data =>
          Object.assign(data.recordings[1], { durationMs: '2 s' }),
        ),
      'data.json has no valid recordings.1.durationMs',
    ],
    [
      'a file path that escapes the library',
      () =>
        editJson(
          archive,
          data => (data.recordings[0].filePath = 'audio/../../take.wav'),
        ),
      'outside the library',
    ],
    [
      'a clip path that escapes the library',
      () =>
        editJson(archive, data =>
          Object.assign(data.segments[0].clips[0], { filePath: '/clip.wav' }),
        ),
      'outside the library',
    ],
    [
      'an id that escapes the library',
      () => editJson(archive, data => (data.transcripts[0].id = '../pointer')),
      'outside the library',
    ],
    ...[
      '../take.wav',
      'audio\\..\\..\\take.wav',
      '/take.wav',
      'C:\\take.wav',
    ].map((path): (typeof BAD_INPUTS)[number] => [
      `the entry ${path}`,
      () => replaceEntry(path, 'RIFF'),
      'outside the library',
    ]),
  ];

test.each(BAD_INPUTS)('refuses %s and changes nothing', (_, create, message) =>
  expectEarlyRefusal(create(), message),
);

describe('an archive over the limits', () => {
  const createEntry = (path: string, sizeBytes: number) => ({
    path,
    sizeBytes,
    isDirectory: false,
  });

  test.each<[string, ArchiveEntry[]]>([
    ['250,000 files', Array(250_000).fill(createEntry('audio/take.wav', 1))],
    ['32 GB', [createEntry('audio/take.wav', 32e9)]],
    ['256 MB', [createEntry('data.json', 256e6)]],
  ])(
    'is refused at %s before anything is extracted',
    async (limit, entries) => {
      const { zip } = services.devices;
      const { listEntries } = zip;
      zip.listEntries = async path => [
        ...(await listEntries(path)),
        ...entries,
      ];
      const extractArchive = jest.spyOn(zip, 'extractArchive');

      await expectEarlyRefusal(archive, `limit of ${limit}`);

      expect(extractArchive).not.toHaveBeenCalled();
    },
  );

  test('is refused before it is copied when the picker reports its size', () =>
    expectEarlyRefusal(
      {
        name: 'huge.zip',
        sizeBytes: 33e9,
        copyTo: () => Promise.reject(new Error('Copied')),
      },
      'limit of 32 GB',
    ));
});

describe('too little space', () => {
  function limitFreeSpace(archiveMultiple: number) {
    const { fileSystem } = services.devices;
    fileSystem.capacityBytes =
      fileSystem.getUsedBytes() + archive.length * archiveMultiple;
  }

  test.each([
    ['copy', 0.5],
    ['extract', 1.5],
  ])('to %s the archive is refused before the summary', async (_, multiple) => {
    limitFreeSpace(multiple);
    await expectEarlyRefusal(archive, 'Not enough space');
  });

  test('to back up the current library refuses Replace all', async () => {
    limitFreeSpace(2.5);
    expect((await getRefusal(archive)).message).toContain('Not enough space');
  });

  test('that only shows during extraction is reported as a full disk', async () => {
    limitFreeSpace(1.5);
    services.devices.fileSystem.getFreeBytes = async () => 1e9;
    expect((await getRefusal(archive)).message).toContain('storage is full');
  });
});

test('refuses an archive whose audio extracts to another size than it claims', async () => {
  const { zip } = services.devices;
  const { listEntries } = zip;
  zip.listEntries = async path =>
    (await listEntries(path)).map(entry => ({
      ...entry,
      sizeBytes: entry.sizeBytes + 1,
    }));
  expect((await getRefusal(archive)).message).toContain(
    'could not be unpacked',
  );
});
