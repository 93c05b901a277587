import '../../../test/native/mockLibraries';
import {
  createAudioDevices,
  createListener,
  createTrack,
  flushPromises,
  renderToEnd,
} from '../../../test/native/audioHarness';
import {
  countListeners,
  decodeAudioData,
  emitSystemEvent,
} from '../../../test/native/mockAudioApi';
import { mockSystem } from '../../../test/native/mockAudioGraph';
import { mockDisk } from '../../../test/native/mockFs';
import { outputDisconnectListeners } from '../../../test/native/mockSaybackNative';
import type { PlayerTrack } from '../../types/audioDevices';

const HOUR_MS = 3600000;
const FRAMES_PER_MS = 48;

async function startPlayback(tracks: PlayerTrack[], speed = 1) {
  const { player } = createAudioDevices();
  const listener = createListener();
  const handle = await player.playTracks(tracks, speed, listener);
  const [source] = mockSystem.sources;
  return { player, listener, handle, source };
}

test.each([1, 0.25])(
  'plays a range to its last sample at speed %d',
  async speed => {
    const track = createTrack(3000, { startMs: 500, endMs: 1500 });
    const { source } = await startPlayback([track], speed);
    await renderToEnd();
    const heard = source.getHeardSamples();
    expect(heard).toHaveLength(1000 * FRAMES_PER_MS);
    expect(heard[0]).toBeCloseTo(0.5, 4);
  },
);

test.each([
  [1, false],
  [0.5, true],
])('at speed %d sets pitch correction to %s', async (speed, isStretched) => {
  const { source } = await startPlayback([createTrack(500)], speed);
  expect(source).toMatchObject({ isStretched, playbackRate: { value: speed } });
});

test('streams a range of a long file without a gap or an overlap', async () => {
  const track = createTrack(HOUR_MS, { startMs: 1000, endMs: 18000 });
  const { source } = await startPlayback([track]);
  await renderToEnd();
  const heard = source.getHeardSamples();
  const wrongIndex = heard.findIndex(
    (sample, index) => Math.abs(sample - 1 - index / 48000) > 0.00001,
  );
  expect([heard.length, wrongIndex]).toEqual([17000 * FRAMES_PER_MS, -1]);
});

test('queues at most 15 s of a long file', async () => {
  const { source } = await startPlayback([createTrack(HOUR_MS)]);
  await flushPromises();
  const frameCount = source.queue.reduce((sum, { length }) => sum + length, 0);
  expect(frameCount).toBe(15000 * FRAMES_PER_MS);
});

test('starts all tracks at one context time in the future', async () => {
  const { source } = await startPlayback([createTrack(500), createTrack(900)]);
  expect(mockSystem.sources[1].startTime).toBe(source.startTime);
  expect(source.startTime).toBeGreaterThan(source.context.currentTime);
});

test('applies the gain and pan of a track', async () => {
  const { source } = await startPlayback([
    createTrack(500, { gain: 0.5, pan: -1 }),
  ]);
  expect(source.output?.gain.value).toBe(0.5);
  expect(source.output?.output?.pan.value).toBe(-1);
});

test('calls onEnd once, after the longest track', async () => {
  const { listener, source } = await startPlayback([
    createTrack(500),
    createTrack(900),
  ]);
  await renderToEnd(source);
  expect(listener.onEnd).not.toHaveBeenCalled();
  await renderToEnd();
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('ends a track that starts past the end of its file', async () => {
  const { listener } = await startPlayback([
    createTrack(500, { startMs: 800, endMs: 900 }),
  ]);
  await renderToEnd();
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('never calls onEnd after stop', async () => {
  const { listener, handle, source } = await startPlayback([createTrack(500)]);
  const pendingEvent = source.onBufferEnded!;
  handle.stop();
  handle.stop();
  pendingEvent();
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test.each([
  [1, 1000],
  [0.5, 430],
])(
  'at speed %d reports %d ms heard after one second',
  async (speed, expectedMs) => {
    const { handle, source } = await startPlayback([createTrack(3000)], speed);
    source.context.currentTime = source.startTime! + 1;
    expect(handle.getElapsedMs()).toBeCloseTo(expectedMs);
  },
);

test('keeps the elapsed time fixed after stop', async () => {
  const { handle, source } = await startPlayback([createTrack(3000)]);
  source.context.currentTime = source.startTime! + 1;
  handle.stop();
  source.context.currentTime += 1;
  expect(handle.getElapsedMs()).toBeCloseTo(1000);
});

test('decodes each file once while alternating and seeking', async () => {
  const tracks = [createTrack(500), createTrack(900)];
  const { player } = createAudioDevices();
  for (const startMs of [0, 100, 200]) {
    for (const track of tracks) {
      (
        await player.playTracks([{ ...track, startMs }], 1, createListener())
      ).stop();
    }
  }
  expect(decodeAudioData).toHaveBeenCalledTimes(2);
});

test('stopping a stale handle leaves an overlapping playback running', async () => {
  const { player } = createAudioDevices();
  const track = createTrack(500);
  const listener = createListener();
  const [staleHandle] = await Promise.all([
    player.playTracks([track], 1, createListener()),
    player.playTracks([track], 1, listener),
  ]);
  staleHandle.stop();
  await jest.advanceTimersByTimeAsync(60000);
  await renderToEnd();
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test.each<[string, () => void]>([
  ['a call', () => emitSystemEvent('interruption', { type: 'began' })],
  [
    'unplugging on iOS',
    () => emitSystemEvent('routeChange', { reason: 'OldDeviceUnavailable' }),
  ],
  [
    'unplugging on Android',
    () => outputDisconnectListeners.forEach(entry => entry.listener()),
  ],
])('%s stops playback and reports an interruption', async (_, interrupt) => {
  const { listener, source } = await startPlayback([createTrack(500)]);
  interrupt();
  expect(source.isStopped).toBe(true);
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test('ignores the route change that its own category change causes', async () => {
  const { listener } = await startPlayback([createTrack(500)]);
  emitSystemEvent('routeChange', { reason: 'CategoryChange' });
  expect(listener.onInterruption).not.toHaveBeenCalled();
});

test('plays again after an interruption', async () => {
  const { player, listener } = await startPlayback([createTrack(500)]);
  emitSystemEvent('interruption', { type: 'began' });
  await player.playTracks([createTrack(500)], 1, listener);
  await renderToEnd();
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('reports an interruption when the file disappears during playback', async () => {
  const { listener } = await startPlayback([createTrack(HOUR_MS)]);
  mockDisk.files.clear();
  await renderToEnd();
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test('rejects an unreadable file and keeps no listener', async () => {
  const track = createTrack(500, { path: '/audio/missing.m4a' });
  await expect(startPlayback([track])).rejects.toThrow('ENOENT');
  expect(countListeners()).toBe(0);
});
