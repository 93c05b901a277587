import { strToU8, zipSync } from 'fflate';
import {
  concatenateSamples,
  createAudioBytes,
  createSilence,
  createSpeechSamples,
} from '../fixtures/audio';
import {
  createFakeDevices,
  type FakeDevices,
  restartDevices,
} from './createFakeDevices';

const CAPTURE_PATH = '/app/documents/captures/take.wav';
const INPUT_PATH = '/app/cache/input';
const OUTPUT_PATH = '/app/cache/output';

let devices: FakeDevices;

beforeEach(() => {
  devices = createFakeDevices();
});

async function startCapture() {
  const listener = {
    onSamples: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  };
  await devices.fileSystem.makeDirectory('/app/documents/captures');
  await devices.recorder.startRecording(CAPTURE_PATH, listener);
  return listener;
}

test('fires a timeout that a promise chain starts during advanceTime', async () => {
  const { timer } = devices;
  const startTime = timer.getTime();
  const waitForDelay = (delayMs: number) =>
    new Promise<void>(resolve => timer.startTimeout(resolve, delayMs));
  const elapsedMs = waitForDelay(100)
    .then(() => waitForDelay(200))
    .then(() => timer.getTime() - startTime);
  await timer.advanceTime(1000);
  expect(await elapsedMs).toBe(300);
});

test('writes no key when one value of setMany exceeds 2 MiB in UTF-8', async () => {
  await expect(
    devices.keyValueStore.setMany({ small: 'a', large: 'é'.repeat(1100000) }),
  ).rejects.toThrow('Row too big');
  expect(devices.keyValueStore.entries.size).toBe(0);
});

test('rejects a move onto an existing file', async () => {
  await devices.fileSystem.appendText(INPUT_PATH, 'input');
  await devices.fileSystem.appendText(OUTPUT_PATH, 'output');
  await expect(
    devices.fileSystem.movePath(INPUT_PATH, OUTPUT_PATH),
  ).rejects.toThrow('EEXIST');
});

test('produces a decodable capture after stopRecording', async () => {
  await startCapture();
  await devices.timer.advanceTime(1000);
  await devices.recorder.stopRecording();
  expect(await devices.decoder.getDurationMs(CAPTURE_PATH)).toBe(1000);
});

test('leaves samples behind an unfinished header when restarted during capture', async () => {
  await startCapture();
  await devices.timer.advanceTime(1000);
  const { fileSystem, decoder } = restartDevices(devices);
  expect(await fileSystem.getFileSize(CAPTURE_PATH)).toBe(32044);
  await expect(decoder.getDurationMs(CAPTURE_PATH)).rejects.toThrow('no audio');
});

test('calls onError once when the disk fills during capture', async () => {
  devices.fileSystem.capacityBytes = 10000;
  const listener = await startCapture();
  await devices.timer.advanceTime(1000);
  expect(listener.onError.mock.calls).toEqual([
    [new Error('ENOSPC: No space left on device')],
  ]);
});

test('converts a clamped range of an mp3 file to m4a', async () => {
  const bytes = createAudioBytes(createSpeechSamples(1000), 'mp3');
  await devices.fileSystem.writeBytes(INPUT_PATH, bytes);
  const range = { startMs: 400, endMs: 5000 };
  await devices.trimmer.convertRange(INPUT_PATH, OUTPUT_PATH, range, 'm4a');
  expect(await devices.decoder.getDurationMs(OUTPUT_PATH)).toBe(600);
});

test('spreads the canned words over the speech and not the silence', async () => {
  const samples = concatenateSamples(
    createSilence(500),
    createSpeechSamples(900),
    createSilence(500),
  );
  const bytes = createAudioBytes(samples, 'wav');
  await devices.fileSystem.writeBytes(INPUT_PATH, bytes);
  const [{ segments }] = await devices.transcriber.transcribeFile(INPUT_PATH);
  expect(segments.map(({ startMs }) => startMs)).toEqual([500, 800, 1100]);
});

test('synthesizes twice the duration at half the rate', async () => {
  const { tts, decoder } = devices;
  await tts.synthesizeSpeech('rather warm', tts.voices[0].id, 1, INPUT_PATH);
  await tts.synthesizeSpeech('rather warm', tts.voices[0].id, 0.5, OUTPUT_PATH);
  expect(await decoder.getDurationMs(OUTPUT_PATH)).toBe(
    2 * (await decoder.getDurationMs(INPUT_PATH)),
  );
});

test('archives the contents of a source directory without its name', async () => {
  await devices.fileSystem.makeDirectory(`${INPUT_PATH}/audio`);
  await devices.fileSystem.appendText(`${INPUT_PATH}/audio/take`, 'abc');
  await devices.zip.createArchive([INPUT_PATH], OUTPUT_PATH);
  expect(await devices.zip.listEntries(OUTPUT_PATH)).toEqual([
    { path: 'audio/', sizeBytes: 0, isDirectory: true },
    { path: 'audio/take', sizeBytes: 3, isDirectory: false },
  ]);
});

test('keeps the earlier entries when an entry is outside outputDirectory', async () => {
  const archive = zipSync({ first: strToU8('1'), '../second': strToU8('2') });
  await devices.fileSystem.writeBytes(INPUT_PATH, archive);
  await expect(
    devices.zip.extractArchive(INPUT_PATH, OUTPUT_PATH),
  ).rejects.toThrow('outside outputDirectory');
  expect(devices.fileSystem.listFilePaths('/app/cache')).toEqual([
    INPUT_PATH,
    `${OUTPUT_PATH}/first`,
  ]);
});
