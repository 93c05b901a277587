import '../../../test/native/mockLibraries';
import {
  CAPTURE_PATH,
  createAudioDevices,
  createListener,
  flushPromises,
} from '../../../test/native/audioHarness';
import {
  AudioManager,
  BitDepth,
  countListeners,
  emitSystemEvent,
  FileDirectory,
  FileFormat,
  mockMicrophone,
} from '../../../test/native/mockAudioApi';
import { MockBuffer } from '../../../test/native/mockAudioGraph';
import { mockDisk } from '../../../test/native/mockFs';

async function startRecording(path = CAPTURE_PATH) {
  const { recorder } = createAudioDevices();
  const listener = createListener();
  await recorder.startRecording(path, listener);
  return { recorder, listener };
}

test('captures mono 16-bit WAV at the requested path', async () => {
  await startRecording();
  expect(mockMicrophone.enableFileOutput.mock.calls[0][0]).toMatchObject({
    directory: FileDirectory.Document,
    subDirectory: 'library/captures',
    format: FileFormat.Wav,
    channelCount: 1,
    preset: { bitDepth: BitDepth.Bit16 },
  });
  expect(mockMicrophone.start).toHaveBeenCalledWith({
    fileNameOverride: 'take',
  });
});

test('rejects a path outside the documents directory', async () => {
  await expect(startRecording('/elsewhere/take.wav')).rejects.toThrow(
    'must be a .wav file in a subdirectory',
  );
});

test('delivers only the valid frames of a buffer', async () => {
  const { listener } = await startRecording();
  const buffer = new MockBuffer(1, 3, 16000);
  buffer.getChannelData(0).set([0.5, -0.5, 1]);
  mockMicrophone.onAudioReady!({ buffer, numFrames: 2 });
  expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.5));
});

test('rejects and keeps no listener when start resolves with an error', async () => {
  mockMicrophone.start.mockResolvedValueOnce({
    status: 'error',
    message: 'No input',
  });
  await expect(startRecording()).rejects.toThrow('No input');
  expect(countListeners()).toBe(0);
});

test('rejects and keeps no listener when stop resolves with an error', async () => {
  const { recorder } = await startRecording();
  mockMicrophone.stop.mockResolvedValueOnce({
    status: 'error',
    message: 'Not closed',
  });
  await expect(recorder.stopRecording()).rejects.toThrow('Not closed');
  expect(countListeners()).toBe(0);
});

test('a stop during a slow start leaves the microphone off', async () => {
  const { recorder } = createAudioDevices();
  await Promise.all([
    recorder.startRecording(CAPTURE_PATH, createListener()),
    recorder.stopRecording(),
  ]);
  expect(mockMicrophone.stop).toHaveBeenCalledTimes(1);
  expect(mockMicrophone.isRecording).toBe(false);
});

test('a second start is refused and leaves the first recording running', async () => {
  const { recorder } = await startRecording();
  await expect(
    recorder.startRecording(CAPTURE_PATH, createListener()),
  ).rejects.toThrow('during a recording');
  await recorder.stopRecording();
  expect(mockMicrophone.stop).toHaveBeenCalledTimes(1);
});

test('reports a call and leaves the file for stopRecording to finish', async () => {
  const { listener } = await startRecording();
  emitSystemEvent('interruption', { type: 'began' });
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  expect(mockMicrophone.isRecording).toBe(true);
});

test('reports repeated write failures on a full disk once, as ENOSPC', async () => {
  const { listener } = await startRecording();
  mockDisk.freeBytes = 0;
  mockMicrophone.onError?.({ message: 'Failed to write' });
  mockMicrophone.onError?.({ message: 'Failed to write' });
  await flushPromises();
  expect(listener.onError.mock.calls).toEqual([
    [new Error('ENOSPC: No space left on device (Failed to write)')],
  ]);
});

test('requests no permission that is already granted', async () => {
  const { recorder } = createAudioDevices();
  await expect(recorder.requestPermission()).resolves.toBe('granted');
  expect(AudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
});

test.each(['Denied', 'Undetermined'])(
  'treats the answer %s as denied',
  async status => {
    AudioManager.checkRecordingPermissions.mockResolvedValueOnce(
      'Undetermined',
    );
    AudioManager.requestRecordingPermissions.mockResolvedValueOnce(status);
    const { recorder } = createAudioDevices();
    await expect(recorder.requestPermission()).resolves.toBe('denied');
  },
);
