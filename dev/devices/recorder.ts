import type { Recorder } from '../../src/types/audioDevices';
import type { Timer } from '../../src/types/devices';
import type { KeyValueStore } from '../../src/types/fileDevices';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { createFakeRecorder } from '../../test/fakes/recorder';
import { readCaptureText } from './intendedText';
import { createMicrophoneRecorder } from './microphoneRecorder';
import { synthesizeReading } from './synthesizer';

/** Uses the browser's microphone. Where there is none, it captures a synthesized reading. */
export async function createBrowserRecorder(
  storage: { fileSystem: FakeFileSystem; keyValueStore: KeyValueStore },
  timer: Timer,
): Promise<Recorder> {
  const mediaDevices = await navigator.mediaDevices.enumerateDevices();
  if (mediaDevices.some(({ kind }) => kind === 'audioinput')) {
    return createMicrophoneRecorder(storage.fileSystem);
  }
  const recorder = createFakeRecorder(storage.fileSystem, timer);
  return {
    requestPermission: recorder.requestPermission,
    stopRecording: recorder.stopRecording,

    async startRecording(path, listener) {
      const text = await readCaptureText(storage, path);
      recorder.queueInput(await synthesizeReading(text));
      await recorder.startRecording(path, listener);
    },
  };
}
