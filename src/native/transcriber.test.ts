import '../../test/native/mockLibraries';
import { Platform } from 'react-native';
import { TranscriberError } from '../types/speechDevices';
import { AudioManager } from '../../test/native/mockAudioApi';
import { NativeRecognizer } from '../../test/native/mockSaybackNative';
import { createTranscriber } from './transcriber';

const RESULTS = [{ text: 'rather', segments: [], isComplete: true }];
const BUSY = { code: 'busy', message: 'Code 8' };

/** Returns the results or the error, after every retry delay has passed. */
async function runToEnd(transcription: Promise<unknown>): Promise<unknown> {
  const outcome = transcription.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  NativeRecognizer.transcribeFile.mockResolvedValue(JSON.stringify(RESULTS));
});

test.each([
  ['unavailable', 'unavailable'],
  ['permission_denied', 'permission_denied'],
  ['dictation_disabled', 'dictation_disabled'],
  ['EUNSPECIFIED', 'failed'],
])('maps the native code %s to %s', async (code, expectedCode) => {
  NativeRecognizer.transcribeFile.mockRejectedValue({ code, message: 'Cause' });
  const error = await runToEnd(
    createTranscriber().transcribeFile('/chunk.wav'),
  );
  expect(error).toBeInstanceOf(TranscriberError);
  expect(error).toMatchObject({ code: expectedCode, message: 'Cause' });
});

test('returns the results after the recognizer was busy', async () => {
  NativeRecognizer.transcribeFile.mockRejectedValueOnce(BUSY);
  expect(
    await runToEnd(createTranscriber().transcribeFile('/chunk.wav')),
  ).toEqual(RESULTS);
});

test('fails after three attempts on a busy recognizer', async () => {
  NativeRecognizer.transcribeFile.mockRejectedValue(BUSY);
  const error = await runToEnd(
    createTranscriber().transcribeFile('/chunk.wav'),
  );
  expect(error).toMatchObject({ code: 'failed' });
  expect(NativeRecognizer.transcribeFile).toHaveBeenCalledTimes(3);
});

test('cancelling between attempts starts no further session', async () => {
  NativeRecognizer.transcribeFile.mockRejectedValueOnce(BUSY);
  const transcriber = createTranscriber();
  const transcription = transcriber.transcribeFile('/chunk.wav');
  transcriber.cancelTranscription();
  expect(await runToEnd(transcription)).toBeInstanceOf(TranscriberError);
  expect(NativeRecognizer.transcribeFile).toHaveBeenCalledTimes(1);
});

test('on Android, needs the microphone permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  AudioManager.checkRecordingPermissions.mockResolvedValueOnce('Denied');
  AudioManager.requestRecordingPermissions.mockResolvedValueOnce('Denied');
  await expect(createTranscriber().prepareRecognition()).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('on Android, asks for no permission when recognition is unavailable', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeRecognizer.prepareRecognition.mockRejectedValueOnce({
    code: 'unavailable',
  });
  await expect(createTranscriber().prepareRecognition()).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(AudioManager.checkRecordingPermissions).not.toHaveBeenCalled();
});
