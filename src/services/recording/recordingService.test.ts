import { createSpeechSamples } from '../../../test/fixtures/audio';
import {
  launchServices,
  relaunchServices,
  type TestServices,
} from '../../../test/support/launchServices';
import {
  addTake,
  addTopic,
  getTopicData,
} from '../../../test/support/seedLibrary';
import { DISK_FULL_MESSAGE } from '../errors';
import { createSingleProgram } from '../playback/programs';
import { updateSettings } from '../settings';
import type { RecordingObserver } from './recordingService';

let services: TestServices;
let topicId: string;

beforeEach(async () => {
  services = await launchServices();
  topicId = await addTopic(services);
});

function recordTake(observer?: RecordingObserver) {
  return services.recording.recordTake(
    { topicId, segmentId: null, sentenceIndex: null },
    observer,
  );
}

const advanceTime = (durationMs: number) =>
  services.devices.timer.advanceTime(durationMs);
const getMessage = () => services.notices.state.getState().notice?.message;
const getStatus = () => services.recording.state.getState().status;
const listDurations = () =>
  getTopicData(services, topicId).recordings.map(
    ({ durationMs }) => durationMs,
  );

test('scenario 3: saves the take with a notice when the screen locks', async () => {
  const outcome = recordTake();
  await advanceTime(2000);
  services.devices.lifecycle.setState('background');
  await outcome;
  expect(listDurations()).toEqual([2000]);
  expect(getMessage()).toBe(
    'Recording stopped when you left the app. Your take was saved.',
  );
});

test('scenario 5: saves a take interrupted at 3 s once, and none interrupted at 0.4 s', async () => {
  for (const durationMs of [400, 3000]) {
    const outcome = recordTake();
    await advanceTime(durationMs);
    services.devices.recorder.interrupt();
    services.devices.lifecycle.setState('background');
    await outcome;
    services.devices.lifecycle.setState('foreground');
  }
  services = await relaunchServices(services);
  expect(listDurations()).toEqual([3000]);
});

test('scenario 6: stops and saves while the disk still has room', async () => {
  const { fileSystem } = services.devices;
  fileSystem.capacityBytes = 10.3e6;
  const outcome = recordTake();
  await advanceTime(10000);
  expect((await outcome).reason).toBe('disk_full');
  expect(listDurations()).toEqual([6000]);
  expect(getMessage()).toBe(`${DISK_FULL_MESSAGE}. Your take was saved.`);
});

test('scenario 6: keeps the audio when the disk fills at once, and adds it when there is room', async () => {
  const { fileSystem, lifecycle } = services.devices;
  const outcome = recordTake();
  await advanceTime(3000);
  fileSystem.capacityBytes = fileSystem.getUsedBytes();
  await advanceTime(100);
  await outcome;
  expect(getMessage()).toContain(DISK_FULL_MESSAGE);
  fileSystem.capacityBytes = 1e9;
  lifecycle.setState('foreground');
  await advanceTime(0);
  expect(listDurations()).toEqual([3000]);
});

test('scenario 7: shows "recording" only once the first buffer has arrived', async () => {
  services.devices.recorder.startDelayMs = 800;
  recordTake();
  await advanceTime(800);
  expect(getStatus()).toBe('starting');
  await advanceTime(50);
  expect(getStatus()).toBe('recording');
});

test('scenario 15: 200 cycles of record and play leave no listener or timeout', async () => {
  const { lifecycle, player, recorder, keepAwake, timer } = services.devices;
  const { listenerCount } = lifecycle;
  const subscribe = jest.spyOn(services.store.state, 'subscribe');
  for (let cycle = 0; cycle < 200; cycle++) {
    const audio = await addTake(services, topicId, createSpeechSamples(500));
    const hasEnded = services.playback.play(
      createSingleProgram(topicId, 'recordings', { audio }),
    );
    await advanceTime(500);
    expect(await hasEnded).toBe(true);
  }
  const startTimeout = jest.spyOn(timer, 'startTimeout');
  await advanceTime(1000);
  expect(startTimeout).not.toHaveBeenCalled();
  expect(subscribe).not.toHaveBeenCalled();
  expect(lifecycle.listenerCount).toBe(listenerCount);
  expect([
    player.activeCount,
    recorder.isRecording,
    keepAwake.isEnabled,
  ]).toEqual([0, false, false]);
});

test('stops and saves at 60 minutes', async () => {
  await updateSettings(services, { autoTranscribe: false });
  const outcome = recordTake();
  await advanceTime(61 * 60 * 1000);
  expect((await outcome).reason).toBe('time_limit');
  expect(listDurations()).toEqual([60 * 60 * 1000]);
});

test('saves nothing under 0.5 s, and says so', async () => {
  await addTake(services, topicId, createSpeechSamples(450));
  expect(listDurations()).toEqual([]);
  expect(getMessage()).toMatch(/^Too short/);
});

test('shows the banner and saves nothing when permission is denied', async () => {
  services.devices.recorder.permission = 'denied';
  expect(await recordTake()).toEqual({ reason: 'denied', recordingId: null });
  expect(services.recording.state.getState()).toMatchObject({
    status: 'idle',
    isPermissionDenied: true,
  });
});

test('saves one take for a double tap on record', async () => {
  const outcomes = Promise.all([recordTake(), recordTake()]);
  await advanceTime(1000);
  services.recording.stopRecording('stopped');
  await outcomes;
  expect(listDurations()).toEqual([1000]);
});

test.each([
  ['a stop', () => services.recording.stopRecording('left_topic')],
  ['backgrounding', () => services.devices.lifecycle.setState('background')],
])(
  'does not open the microphone after %s during the permission prompt',
  async (_, endCapture) => {
    const { recorder } = services.devices;
    const startRecording = jest.spyOn(recorder, 'startRecording');
    jest.spyOn(recorder, 'requestPermission').mockImplementation(async () => {
      endCapture();
      return 'granted';
    });
    expect((await recordTake()).recordingId).toBeNull();
    expect(startRecording).not.toHaveBeenCalled();
    expect(getStatus()).toBe('idle');
  },
);

test('ignores a buffer that arrives after the stop', async () => {
  const startRecording = jest.spyOn(
    services.devices.recorder,
    'startRecording',
  );
  await addTake(services, topicId);
  startRecording.mock.calls[0][1].onSamples(createSpeechSamples(50));
  expect(getStatus()).toBe('idle');
});

test('reports a microphone that delivers no buffer', async () => {
  services.devices.recorder.startDelayMs = Infinity;
  const outcome = recordTake();
  await advanceTime(5000);
  await outcome;
  expect(getMessage()).toBe(
    'The microphone could not record. Nothing was saved.',
  );
});

test('keeps the screen awake during capture', async () => {
  recordTake();
  await advanceTime(100);
  expect(services.devices.keepAwake.isEnabled).toBe(true);
});

test('never recovers a discarded capture', async () => {
  const outcome = recordTake();
  await advanceTime(1000);
  services.recording.stopRecording('discarded');
  await outcome;
  services = await relaunchServices(services);
  expect(listDurations()).toEqual([]);
});

test('leaves out the start that the observer skips', async () => {
  const outcome = recordTake({ onSamples: jest.fn(), getSkippedMs: () => 300 });
  await advanceTime(1000);
  services.recording.stopRecording('stopped');
  await outcome;
  expect(listDurations()).toEqual([700]);
});
