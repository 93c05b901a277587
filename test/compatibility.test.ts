import { strFromU8, unzipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import type { BackupData } from '../src/services/backup/format';
import { createFakeDevices } from './fakes/createFakeDevices';
import { getParentPath } from './fakes/fileTree';
import { readSummary, restoreArchive } from './support/backups';
import { launchServices, type TestServices } from './support/launchServices';

// The first release wrote these files. Never regenerate them: migrate instead.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures', 'version1');
const ARCHIVE = new Uint8Array(
  readFileSync(join(FIXTURE_DIRECTORY, 'backup.zip')),
);
const ARCHIVE_FILES = unzipSync(ARCHIVE);
/** The store and the archive hold the same library. */
const { transcripts: EXPECTED_TRANSCRIPTS, ...EXPECTED_RECORDS }: BackupData =
  JSON.parse(strFromU8(ARCHIVE_FILES['data.json']));

async function launchOnStore() {
  const devices = createFakeDevices();
  const { keyValueStore, fileSystem } = devices;
  await keyValueStore.setMany(
    JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'store.json'), 'utf8')),
  );
  const directory = join(FIXTURE_DIRECTORY, 'documents');
  const entries = readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  });
  for (const { parentPath, name } of entries.filter(entry => entry.isFile())) {
    const sourcePath = join(parentPath, name);
    const names = relative(directory, sourcePath).split(sep);
    const path = [fileSystem.documentsDirectory, ...names].join('/');
    await fileSystem.makeDirectory(getParentPath(path));
    await fileSystem.writeBytes(path, readFileSync(sourcePath));
  }
  return launchServices(devices);
}

async function launchOnArchive() {
  const services = await launchServices();
  await restoreArchive(services, ARCHIVE, 'replace');
  return services;
}

describe.each([
  ['a version 1 store', launchOnStore],
  ['a version 1 ZIP', launchOnArchive],
])('%s', (_, launch) => {
  let services: TestServices;

  beforeAll(async () => {
    services = await launch();
  });

  test('opens with every record and setting', () => {
    const { topics, ...library } = services.store.getLibrary();
    expect({
      ...library,
      topics: topics.map(({ topic }) => topic),
      recordings: topics.flatMap(({ recordings }) => recordings),
      exemplars: topics.flatMap(({ exemplars }) => exemplars),
      segments: topics.flatMap(({ segments }) => segments),
    }).toMatchObject(EXPECTED_RECORDS);
  });

  test('keeps each clip status', () => {
    const [segment] = services.store.getLibrary().topics[0].segments;
    expect(segment.clips.map(({ status }) => status)).toEqual([
      'ok',
      'no_match',
      'removed',
    ]);
  });

  test('keeps every transcript', async () => {
    const ids = EXPECTED_TRANSCRIPTS.map(({ id }) => id);
    expect(ids).toHaveLength(4);
    expect(await services.store.readTranscripts(ids)).toMatchObject(
      EXPECTED_TRANSCRIPTS,
    );
  });

  test('keeps every audio file', () => {
    const { store, devices } = services;
    const filePaths = Object.keys(ARCHIVE_FILES).filter(path =>
      /^audio\/./.test(path),
    );
    expect(filePaths).toHaveLength(7);
    for (const filePath of filePaths) {
      expect(
        devices.fileSystem.getFileBytes(store.resolvePath(filePath)),
      ).toEqual(ARCHIVE_FILES[filePath]);
    }
  });
});

test('a version 1 ZIP has nothing to merge into the version 1 store', async () => {
  const { mergeCounts } = await readSummary(await launchOnStore(), ARCHIVE);
  expect(new Set(Object.values(mergeCounts!))).toEqual(new Set([0]));
});
