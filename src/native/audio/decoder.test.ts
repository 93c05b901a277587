import '../../../test/native/mockLibraries';
import { MAX_WHOLE_DECODE_MS } from '../../types/audio';
import { decodeAudioData } from '../../../test/native/mockAudioApi';
import { addAudioFile } from '../../../test/native/mockAudioFiles';
import { mockDisk } from '../../../test/native/mockFs';
import { createDecoder } from './decoder';

const SAMPLE_RATE = 16000;
const LONG_MS = MAX_WHOLE_DECODE_MS + 1000;
const FIRST_SECOND = { startMs: 0, endMs: 1000 };

test('reads a path with spaces, a percent sign and an emoji', async () => {
  const path = addAudioFile('/audio/take #1 100%25 🎤.m4a', 1500);
  await expect(createDecoder().getDurationMs(path)).resolves.toBe(1500);
});

test('rejects a file without audio', async () => {
  const path = addAudioFile('/audio/empty.wav', 0);
  await expect(createDecoder().getDurationMs(path)).rejects.toThrow('no audio');
});

test('reads a file again after it is repaired in place', async () => {
  const decoder = createDecoder();
  await decoder.getDurationMs(addAudioFile('/audio/take.wav', 500));
  const path = addAudioFile('/audio/take.wav', 20000);
  await expect(decoder.getDurationMs(path)).resolves.toBe(20000);
});

test('mixes the channels to their mean', async () => {
  const path = addAudioFile('/audio/stereo.wav', 2000, 2);
  const range = { startMs: 1000, endMs: 1100 };
  const samples = await createDecoder().decodeRange(path, range, SAMPLE_RATE);
  expect(samples[0]).toBeCloseTo(0.5);
});

describe.each([2000, LONG_MS])('in a file of %d ms', durationMs => {
  test('returns exactly the range, clamped to the end', async () => {
    const path = addAudioFile('/audio/take.mp3', durationMs);
    const range = { startMs: durationMs - 200, endMs: Infinity };
    const samples = await createDecoder().decodeRange(path, range, SAMPLE_RATE);
    expect(samples).toHaveLength(3200);
    expect(samples[0]).toBeCloseTo(range.startMs / 1000, 3);
  });

  test('returns no samples past the end', async () => {
    const path = addAudioFile('/audio/take.mp3', durationMs);
    const range = { startMs: durationMs, endMs: durationMs + 200 };
    await expect(
      createDecoder().decodeRange(path, range, SAMPLE_RATE),
    ).resolves.toHaveLength(0);
  });
});

test('never decodes a long file whole', async () => {
  const path = addAudioFile('/audio/long.mp3', LONG_MS);
  await createDecoder().decodeRange(path, FIRST_SECOND, SAMPLE_RATE);
  const buffer = await decodeAudioData.mock.results[0].value;
  expect(buffer.length).toBeLessThan(2 * SAMPLE_RATE);
});

test('removes the temporary file of a long range, even when decoding fails', async () => {
  const path = addAudioFile('/audio/long.mp3', LONG_MS);
  decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode'));
  await expect(
    createDecoder().decodeRange(path, FIRST_SECOND, SAMPLE_RATE),
  ).rejects.toThrow('Failed to decode');
  expect([...mockDisk.files.keys()]).toEqual([path]);
});

test('a change to the returned samples does not reach the cache', async () => {
  const decoder = createDecoder();
  const path = addAudioFile('/audio/take.wav', 2000);
  (await decoder.decodeRange(path, FIRST_SECOND, SAMPLE_RATE)).fill(9);
  const samples = await decoder.decodeRange(path, FIRST_SECOND, SAMPLE_RATE);
  expect(samples[0]).toBe(0);
});
