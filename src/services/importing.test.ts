import { concatenateBytes } from '../../test/fakes/bytes';
import { createPickedFile, type QueuedFile } from '../../test/fakes/filePicker';
import {
  createAudioBytes,
  createSpeechSamples,
} from '../../test/fixtures/audio';
import {
  launchServices,
  type TestServices,
} from '../../test/support/launchServices';
import { addTopic, getTopicData } from '../../test/support/seedLibrary';
import { encodeWav } from '../audio/wav';
import { MAX_WHOLE_DECODE_MS } from '../types/audio';
import { deleteTopics } from './deletion';
import { DISK_FULL_MESSAGE } from './errors';
import { importFiles } from './importing';

const SAMPLES = createSpeechSamples(1000);
const WAV = createAudioBytes(SAMPLES, 'wav');
const OGG = Buffer.from('OggS and more');
const TEXT = Buffer.from('This is not audio');
/** An ID3v2.3 tag with a body of 5 × 128² bytes, longer than the header that is read first. */
const LONG_ID3_TAG = new Uint8Array(10 + 5 * 128 * 128);
LONG_ID3_TAG.set(Buffer.from('ID3\x03\0\0\0\x05\0\0'));

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

async function importTakes(...files: QueuedFile[]) {
  const { fileSystem, timer } = services.devices;
  const pickedFiles = files.map(file => createPickedFile(fileSystem, file));
  const results = await importFiles(
    services,
    topicId,
    'recording',
    pickedFiles,
  );
  await timer.advanceTime(0);
  return results.map(({ errorMessage }) => errorMessage);
}

const listRecordings = () => getTopicData(services, topicId).recordings;

/** A sample rate of 100 Hz keeps hours of audio small. */
function createLongWav(durationMinutes: number) {
  return encodeWav(new Float32Array(durationMinutes * 60 * 100), 100);
}

test.each(['m4a', 'wav', 'mp3'] as const)(
  'imports %s by its content, whatever its name',
  async format => {
    await importTakes({
      name: 'lesson.ogg',
      bytes: createAudioBytes(SAMPLES, format),
    });
    expect(listRecordings()).toMatchObject([
      { format, durationMs: 1000, source: 'import' },
    ]);
  },
);

test.each<[string, Uint8Array, string]>([
  ['song.ogg', OGG, 'Unsupported format'],
  ['ogg named.mp3', OGG, 'Unsupported format'],
  [
    'flac behind a long tag.mp3',
    concatenateBytes([LONG_ID3_TAG, Buffer.from('fLaC')]),
    'Unsupported format',
  ],
  ['notes.txt', TEXT, 'Unsupported format'],
  ['empty.txt', new Uint8Array(0), 'Unsupported format'],
  ['text named.M4A', TEXT, 'Could not read audio'],
  ['empty.wav', new Uint8Array(0), 'Could not read audio'],
  ['cut header.wav', WAV.slice(0, 30), 'Could not read audio'],
  ['no samples.wav', WAV.slice(0, 44), 'Could not read audio'],
  ['only a tag.mp3', LONG_ID3_TAG, 'Could not read audio'],
  ['241 minutes.wav', createLongWav(241), 'Audio is longer than 4 hours'],
])('refuses "%s" and keeps nothing of it', async (name, bytes, message) => {
  expect(await importTakes({ name, bytes })).toEqual([message]);
  expect(listRecordings()).toEqual([]);
  expect(services.devices.fileSystem.getUsedBytes()).toBe(0);
});

test('refuses a file reported as over 200 MB without copying it', async () => {
  const writeBytes = jest.spyOn(services.devices.fileSystem, 'writeBytes');
  expect(
    await importTakes({ name: 'a.wav', bytes: WAV, sizeBytes: 200e6 + 1 }),
  ).toEqual(['File is larger than 200 MB']);
  expect(writeBytes).not.toHaveBeenCalled();
});

test('refuses a file over 200 MB whose size is not reported', async () => {
  const bytes = new Uint8Array(200e6 + 1);
  expect(await importTakes({ name: 'a.wav', bytes, sizeBytes: null })).toEqual([
    'File is larger than 200 MB',
  ]);
});

test.each([null, 0, 200e6])(
  'imports a file whose reported size is %s',
  async sizeBytes => {
    expect(await importTakes({ name: 'a.wav', bytes: WAV, sizeBytes })).toEqual(
      [null],
    );
  },
);

test.each([0, 0xffffffff])(
  'corrects a WAV header whose sizes are %i',
  async sizeBytes => {
    const bytes = Buffer.from(WAV);
    bytes.writeUInt32LE(sizeBytes, 4);
    bytes.writeUInt32LE(sizeBytes, 40);
    await importTakes({ name: 'stream.wav', bytes });
    const path = services.store.resolvePath(listRecordings()[0].filePath);
    expect(
      Buffer.compare(services.devices.fileSystem.getFileBytes(path), WAV),
    ).toBe(0);
  },
);

test('never decodes an hour-long file whole, in import or in transcription', async () => {
  await importTakes({ name: 'lecture.wav', bytes: createLongWav(60) });
  expect(listRecordings()).toMatchObject([
    { durationMs: 3600000, transcriptStatus: 'done' },
  ]);
  const lengthsMs = services.devices.decoder.decodedRanges.map(
    ({ startMs, endMs }) => endMs - startMs,
  );
  expect(Math.max(...lengthsMs)).toBeLessThan(MAX_WHOLE_DECODE_MS);
});

test('gives each picked file its own result', async () => {
  expect(
    await importTakes(
      { name: 'a.wav', bytes: WAV },
      { name: 'b.ogg', bytes: OGG },
      { name: 'c.wav', bytes: WAV },
    ),
  ).toEqual([null, 'Unsupported format', null]);
  expect(listRecordings().map(({ name }) => name)).toEqual(['c', 'a']);
});

test('scenario 11: keeps a long Cyrillic name with an emoji and %', async () => {
  const name =
    'Упражнение на произношение английских межзубных звуков 🎙️ 100%20';
  await importTakes({ name: `${name.normalize('NFD')}.wav`, bytes: WAV });
  expect(listRecordings()[0].name).toBe(name);
});

test('shortens a name to 80 characters without splitting an emoji', async () => {
  await importTakes({ name: `a${'😀'.repeat(100)}.wav`, bytes: WAV });
  expect(listRecordings()[0].name).toBe(`a${'😀'.repeat(79)}`);
});

test('does not count an import as practice', async () => {
  await importTakes({ name: 'a.wav', bytes: WAV });
  expect(getTopicData(services, topicId).topic.lastPracticedAt).toBeNull();
});

test('names a full disk, instead of blaming the file', async () => {
  services.devices.fileSystem.capacityBytes = 100;
  expect(await importTakes({ name: 'a.wav', bytes: WAV })).toEqual([
    expect.stringContaining(DISK_FULL_MESSAGE),
  ]);
});

test('says so when the topic was deleted meanwhile', async () => {
  await deleteTopics(services, [topicId]);
  expect(await importTakes({ name: 'a.wav', bytes: WAV })).toEqual([
    'This topic was deleted',
  ]);
});
