import {
  concatenateSamples,
  createSilence,
} from '../../../test/fixtures/audio';
import { synthesizeTurn } from '../../../test/fixtures/synthesizeTurn';
import { launchServices } from '../../../test/support/launchServices';
import {
  addExemplar,
  addSegment,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { createTone } from '../../audio/tone';
import type { AppSettings } from '../../types/records';
import { updateSettings } from '../settings';
import { createHandsFreeSession } from './handsFreeSession';

const LONG_ENOUGH_MS = 40000;
const SILENT_TURN = createSilence(100);

/** Prepares a session whose microphone hears one of `turns` in each round. */
async function setUpSession(
  turns: Float32Array[],
  settings: Partial<AppSettings> = {},
) {
  const services = await launchServices();
  const { devices } = services;
  const topicId = await addTopic(services);
  const exemplar = await addExemplar(services, topicId);
  await updateSettings(services, { handsFreeRoundCount: 2, ...settings });
  turns.forEach(samples => devices.recorder.queueInput(samples));
  const exercise = {
    target: { topicId, segmentId: null, sentenceIndex: null },
    model: { audio: exemplar },
    tab: 'comparison' as const,
  };
  const session = createHandsFreeSession(services, exercise);

  async function advanceToPhase(phase: string) {
    for (let step = 0; step < 400; step++) {
      if (session.state.getState().phase === phase) {
        return;
      }
      await devices.timer.advanceTime(50);
    }
    throw new Error(`phase (${phase}) was not reached`);
  }

  return {
    ...devices,
    services,
    exemplar,
    exercise,
    session,
    advanceToPhase,
    listTakes: () => getTopicData(services, topicId).recordings,
    listPlayedFiles: () =>
      devices.player.history.map(({ tracks: [{ path }] }) => {
        if (path.endsWith(exemplar.filePath)) {
          return 'exemplar';
        }
        return path.endsWith('cue.wav') ? 'cue' : 'take';
      }),
    runToEnd() {
      session.startRounds();
      return devices.timer.advanceTime(LONG_ENOUGH_MS);
    },
  };
}

test('saves one ordinary take per round and then finishes', async () => {
  const { session, runToEnd, listTakes } = await setUpSession([
    synthesizeTurn(),
    synthesizeTurn(),
  ]);
  await runToEnd();
  expect(listTakes().map(({ name }) => name)).toEqual(['Take 2', 'Take 1']);
  expect(session.state.getState().status).toBe('finished');
});

test('a round plays the exemplar, the cue, the take and the exemplar', async () => {
  const { runToEnd, listPlayedFiles } = await setUpSession([synthesizeTurn()], {
    handsFreeRoundCount: 1,
  });
  await runToEnd();
  expect(listPlayedFiles()).toEqual(['exemplar', 'cue', 'take', 'exemplar']);
});

test('skips the compare step when it is turned off', async () => {
  const { runToEnd, listPlayedFiles } = await setUpSession([synthesizeTurn()], {
    handsFreeRoundCount: 1,
    handsFreeCompare: false,
  });
  await runToEnd();
  expect(listPlayedFiles()).toEqual(['exemplar', 'cue']);
});

test('scenario 7: the cue waits for a microphone that takes 800 ms to start', async () => {
  const { session, recorder, timer, advanceToPhase, listPlayedFiles } =
    await setUpSession([synthesizeTurn()]);
  recorder.startDelayMs = 800;
  session.startRounds();
  await advanceToPhase('cue');

  await timer.advanceTime(750);
  expect(listPlayedFiles()).not.toContain('cue');
  await timer.advanceTime(150);
  expect(listPlayedFiles()).toContain('cue');
});

test('leaves the cue that the microphone heard out of the take', async () => {
  const heardCue = concatenateSamples(
    createSilence(100),
    createTone(880, 140, 16000),
  );
  const { services, decoder, runToEnd, listTakes } = await setUpSession(
    [concatenateSamples(heardCue, synthesizeTurn())],
    { handsFreeRoundCount: 1 },
  );
  await runToEnd();
  const path = services.store.resolvePath(listTakes()[0].filePath);
  const head = await decoder.decodeRange(
    path,
    { startMs: 0, endMs: 400 },
    16000,
  );
  expect(Math.max(...head)).toBe(0);
});

test('repeats a round with no speech without saving it', async () => {
  const { session, runToEnd, listTakes } = await setUpSession(
    [SILENT_TURN, synthesizeTurn()],
    { handsFreeRoundCount: 1 },
  );
  await runToEnd();
  expect(listTakes()).toHaveLength(1);
  expect(session.state.getState().status).toBe('finished');
});

test('pauses after two rounds in a row with no speech', async () => {
  const { session, runToEnd } = await setUpSession([SILENT_TURN, SILENT_TURN]);
  await runToEnd();
  expect(session.state.getState()).toMatchObject({
    pauseReason: 'silence',
    recordingIds: [],
  });
});

test('a call during speech pauses and keeps the partial take', async () => {
  const { session, recorder, timer, advanceToPhase } = await setUpSession([
    synthesizeTurn(),
  ]);
  session.startRounds();
  await advanceToPhase('speak');
  await timer.advanceTime(1500);
  recorder.interrupt();
  await timer.advanceTime(LONG_ENOUGH_MS);
  expect(session.state.getState()).toMatchObject({
    pauseReason: 'interrupted',
    recordingIds: [expect.any(String)],
  });
});

test('pauses when the app is backgrounded between steps', async () => {
  const { session, lifecycle, timer, listPlayedFiles } = await setUpSession([]);
  session.startRounds();
  await timer.advanceTime(100);
  lifecycle.setState('background');
  await timer.advanceTime(LONG_ENOUGH_MS);
  expect(session.state.getState().pauseReason).toBe('interrupted');
  expect(listPlayedFiles()).toEqual([]);
});

test('pauses when the microphone is denied', async () => {
  const { session, recorder, runToEnd } = await setUpSession([]);
  recorder.permission = 'denied';
  await runToEnd();
  expect(session.state.getState().pauseReason).toBe('denied');
});

test('resuming right after a pause completes each round once', async () => {
  const { session, timer, advanceToPhase, runToEnd, listTakes } =
    await setUpSession([synthesizeTurn(), synthesizeTurn()]);
  session.startRounds();
  await advanceToPhase('speak');
  await timer.advanceTime(1500);
  session.pauseRounds();
  await runToEnd();
  expect(listTakes()).toHaveLength(2);
});

test('keeps the screen awake until the practice pauses', async () => {
  const { session, timer, keepAwake } = await setUpSession([]);
  session.startRounds();
  await timer.advanceTime(100);
  expect(keepAwake.isEnabled).toBe(true);
  session.pauseRounds();
  await timer.advanceTime(1000);
  expect(keepAwake.isEnabled).toBe(false);
});

test('saves the rounds of a segment as its attempts', async () => {
  const { services, timer, exemplar, exercise } = await setUpSession(
    [synthesizeTurn()],
    { handsFreeRoundCount: 1 },
  );
  const { id: segmentId } = await addSegment(services, exemplar, 1);
  const target = { ...exercise.target, segmentId };
  createHandsFreeSession(services, { ...exercise, target }).startRounds();
  await timer.advanceTime(LONG_ENOUGH_MS);
  const [segment] = getTopicData(services, exemplar.topicId).segments;
  expect(segment.attempts).toHaveLength(1);
});
