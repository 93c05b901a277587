import '../../../test/native/mockLibraries';
import {
  CAPTURE_PATH,
  createAudioDevices,
  createListener,
  createTrack,
  renderToEnd,
} from '../../../test/native/audioHarness';
import {
  countListeners,
  mockMicrophone,
} from '../../../test/native/mockAudioApi';
import { mockSystem } from '../../../test/native/mockAudioGraph';

const LONG_IDLE_MS = 60000;

function setUpDevices() {
  const { player, recorder } = createAudioDevices();
  const listener = createListener();
  const track = createTrack(50);
  return {
    listener,
    startPlayback: () => player.playTracks([track], 1, listener),
    startRecording: () => recorder.startRecording(CAPTURE_PATH, listener),
    stopRecording: recorder.stopRecording,
  };
}

test('scenario 4: playback after a recording uses the speaker category at the same level', async () => {
  const { startPlayback, startRecording, stopRecording } = setUpDevices();
  await startPlayback();
  await renderToEnd();
  await startRecording();
  await stopRecording();
  await startPlayback();
  await renderToEnd();

  const [first, second] = mockSystem.sources;
  expect(second.startSession).toEqual({
    category: 'playback',
    isActive: true,
    isObserving: true,
  });
  expect(second.output?.gain).toEqual(first.output?.gain);
  expect(second.getHeardSamples()).toEqual(first.getHeardSamples());
});

test('scenario 15: after 200 cycles of record and play, audio works and no listener remains', async () => {
  const { listener, startPlayback, startRecording, stopRecording } =
    setUpDevices();
  const initialCount = countListeners();
  for (let cycle = 0; cycle < 200; cycle++) {
    await startRecording();
    await stopRecording();
    await startPlayback();
    await renderToEnd();
  }
  expect(mockMicrophone.stop).toHaveBeenCalledTimes(200);
  expect(listener.onEnd).toHaveBeenCalledTimes(200);
  expect(countListeners()).toBe(initialCount);
  expect(mockSystem.sources.filter(source => !source.isFreed)).toEqual([]);
  expect(mockSystem.contexts).toHaveLength(1);
});

test('records with the speaker as output and without telephone-quality Bluetooth', async () => {
  await setUpDevices().startRecording();
  expect(mockSystem.options).toEqual([
    'defaultToSpeaker',
    'allowBluetoothA2DP',
  ]);
});

test('keeps the engine running through the 3 s gap of a comparison', async () => {
  (await setUpDevices().startPlayback()).stop();
  await jest.advanceTimersByTimeAsync(3000);
  expect(mockSystem.contexts[0].isRunning).toBe(true);
});

test('releases the engine, the session and audio focus when idle', async () => {
  (await setUpDevices().startPlayback()).stop();
  await jest.advanceTimersByTimeAsync(LONG_IDLE_MS);
  expect(mockSystem).toMatchObject({
    isActive: false,
    isObserving: false,
    contexts: [{ isRunning: false }],
  });
});

test('the idle timeout of an earlier playback does not end a recording', async () => {
  const { startPlayback, startRecording } = setUpDevices();
  (await startPlayback()).stop();
  await startRecording();
  await jest.advanceTimersByTimeAsync(LONG_IDLE_MS);
  expect(mockMicrophone.isRecording).toBe(true);
});

test('a cue plays to its end during a recording', async () => {
  const { listener, startPlayback, startRecording } = setUpDevices();
  await startRecording();
  await startPlayback();
  await renderToEnd();
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

test('playback during a recording leaves the recording running', async () => {
  const { startPlayback, startRecording } = setUpDevices();
  await startRecording();
  await startPlayback();
  await renderToEnd();
  await jest.advanceTimersByTimeAsync(LONG_IDLE_MS);
  expect(mockMicrophone.isRecording).toBe(true);
});

test('playback returns to the playback category after a recording with a cue', async () => {
  const { startPlayback, startRecording, stopRecording } = setUpDevices();
  await startRecording();
  await startPlayback();
  await renderToEnd();
  await stopRecording();
  await startPlayback();
  expect(mockSystem.sources.map(source => source.startSession)).toMatchObject([
    { category: 'playAndRecord', isActive: true },
    { category: 'playback', isActive: true },
  ]);
});

test('starting a recording silences a running playback', async () => {
  const { listener, startPlayback, startRecording } = setUpDevices();
  await startPlayback();
  await startRecording();
  expect(mockSystem.sources[0].isStopped).toBe(true);
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});
