import { createSpeechSamples } from '../../../test/fixtures/audio';
import {
  launchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addImportedExemplar,
  addTake,
  addTopic,
} from '../../../test/support/seedLibrary';
import type { AudioItem } from '../../types/library';
import type { TabSettings } from '../../types/records';
import { deleteRecords } from '../deletion';
import { toggleItemStar } from '../items';
import { updateTabSettings } from '../settings';
import {
  createComparisonProgram,
  createSingleProgram,
  type Program,
} from './programs';

let services: TestServices;
let take: AudioItem;
let exemplar: AudioItem;
let takeProgram: Program;
let startTime: number;

beforeEach(async () => {
  services = await launchServices();
  const topicId = await addTopic(services);
  take = await addTake(services, topicId, createSpeechSamples(1000));
  exemplar = await addImportedExemplar(
    services,
    topicId,
    createSpeechSamples(2000),
  );
  takeProgram = createSingleProgram(topicId, 'recordings', { audio: take });
  startTime = services.devices.timer.getTime();
});

const advanceTime = (durationMs: number) =>
  services.devices.timer.advanceTime(durationMs);
const getState = () => services.playback.state.getState();

/** Returns each start of the player, as in "take+exemplar at 2000". */
function listStarts() {
  return services.devices.player.history.map(({ tracks, startedAt }) => {
    const names = tracks.map(({ path }) =>
      path.endsWith(take.filePath) ? 'take' : 'exemplar',
    );
    return `${names.join('+')} at ${startedAt - startTime}`;
  });
}

async function playComparison(
  settings: Partial<TabSettings>,
  durationMs: number,
) {
  await updateTabSettings(services, 'comparison', settings);
  const { comparison } = services.store.getLibrary().tabSettings;
  services.playback.play(
    createComparisonProgram(
      take.topicId,
      { audio: take },
      { audio: exemplar },
      comparison,
    ),
  );
  await advanceTime(durationMs);
}

async function playTake(durationMs: number) {
  services.playback.play(takeProgram);
  await advanceTime(durationMs);
}

test('loops take, gap, exemplar, gap', async () => {
  await playComparison({ loop: true, gapMs: 1000 }, 5000);
  expect(listStarts()).toEqual([
    'take at 0',
    'exemplar at 2000',
    'take at 5000',
  ]);
});

test('ends after the exemplar when loop is off', async () => {
  await playComparison({ gapMs: 0 }, 3000);
  expect(listStarts()).toEqual(['take at 0', 'exemplar at 1000']);
  expect(getState().isPlaying).toBe(false);
});

test('slows both tracks but not the gap', async () => {
  await playComparison({ loop: true, gapMs: 1000, speed: 0.5 }, 8000);
  expect(listStarts()).toEqual([
    'take at 0',
    'exemplar at 3000',
    'take at 8000',
  ]);
});

test('restarts a simultaneous loop when the longer track ends', async () => {
  await playComparison({ loop: true, compareMode: 'simultaneous' }, 2000);
  expect(listStarts()).toEqual(['take+exemplar at 0', 'take+exemplar at 2000']);
});

test('plays only the longer track after a seek beyond the shorter one', async () => {
  await playComparison({ compareMode: 'simultaneous' }, 100);
  services.playback.seekTo(getState().program!, 1500);
  await advanceTime(0);
  expect(listStarts()[1]).toBe('exemplar at 100');
});

test('restarts a loop at 0, wherever it began', async () => {
  await updateTabSettings(services, 'recordings', { loop: true });
  services.playback.play(takeProgram, { stepIndex: 0, positionMs: 600 });
  await advanceTime(400);
  expect(
    services.devices.player.history.map(({ tracks }) => tracks[0].startMs),
  ).toEqual([600, 0]);
});

test.each([
  [-200, 0],
  [400, 400],
  [1300, 1000],
])('seeks to %i ms as %i ms', (positionMs, expectedMs) => {
  services.playback.seekTo(takeProgram, positionMs);
  expect(getState()).toMatchObject({
    positionMs: expectedMs,
    isPlaying: false,
  });
});

test('plays from the start when the position is at the end', async () => {
  services.playback.play(takeProgram, { stepIndex: 0, positionMs: 1000 });
  await advanceTime(100);
  expect(getState()).toMatchObject({ positionMs: 100, isPlaying: true });
});

test('continues from the same position when the speed changes', async () => {
  await playTake(400);
  await updateTabSettings(services, 'recordings', { speed: 0.5 });
  await advanceTime(400);
  expect(getState().positionMs).toBe(600);
  expect(services.devices.player.activeCount).toBe(1);
});

test('ignores the speed of another tab', async () => {
  await playTake(400);
  await updateTabSettings(services, 'comparison', { speed: 0.5 });
  await advanceTime(400);
  expect(getState().positionMs).toBe(800);
});

test('keeps the gap when the speed changes during it', async () => {
  await playComparison({ gapMs: 1000 }, 1500);
  await updateTabSettings(services, 'comparison', { speed: 0.5 });
  await advanceTime(500);
  expect(listStarts()).toEqual(['take at 0', 'exemplar at 2000']);
  expect(services.devices.player.history[1].speed).toBe(0.5);
});

test('starts nothing more after a pause in the gap', async () => {
  await playComparison({ gapMs: 1000 }, 1500);
  services.playback.pause();
  await advanceTime(5000);
  expect(listStarts()).toEqual(['take at 0']);
});

test('plays one thing at a time, even when the first is still loading', async () => {
  const hasFirstEnded = services.playback.play(takeProgram);
  await playTake(100);
  expect(await hasFirstEnded).toBe(false);
  expect(services.devices.player.activeCount).toBe(1);
});

test.each([
  ['a call', () => services.devices.player.interrupt()],
  ['backgrounding', () => services.devices.lifecycle.setState('background')],
])('pauses in place on %s', async (_, interrupt) => {
  await playTake(400);
  interrupt();
  await advanceTime(400);
  expect(getState()).toMatchObject({ isPlaying: false, positionMs: 400 });
  expect(services.devices.player.activeCount).toBe(0);
});

test('is silent from the start of a recording to its end', async () => {
  await playTake(100);
  services.recording.recordTake({
    topicId: take.topicId,
    segmentId: null,
    sentenceIndex: null,
  });
  await playTake(100);
  expect(services.devices.player.activeCount).toBe(0);
});

test('stops without an error when a file of the program is deleted', async () => {
  await playComparison({}, 100);
  await deleteRecords(services, [exemplar]);
  await advanceTime(5000);
  expect(getState().program).toBeNull();
  expect(services.notices.state.getState().notice).toBeNull();
});

test('plays on when its take is starred', async () => {
  await playTake(100);
  await toggleItemStar(services, take);
  await advanceTime(100);
  expect(listStarts()).toEqual(['take at 0']);
  expect(getState().positionMs).toBe(200);
});

test('reports a file that is missing from the disk', async () => {
  await services.devices.fileSystem.removePath(
    services.store.resolvePath(take.filePath),
  );
  expect(await services.playback.play(takeProgram)).toBe(false);
  expect(services.notices.state.getState().notice?.message).toBe(
    'Could not play this audio',
  );
  expect(services.devices.keepAwake.isEnabled).toBe(false);
});

test('keeps the screen awake through the gaps of a loop, until it is paused', async () => {
  await playComparison({ loop: true, gapMs: 1000 }, 4500);
  expect(services.devices.keepAwake.isEnabled).toBe(true);
  services.playback.pause();
  expect(services.devices.keepAwake.isEnabled).toBe(false);
});
