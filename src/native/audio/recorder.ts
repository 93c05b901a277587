import pLimit from 'p-limit';
import {
  AudioRecorder,
  BitDepth,
  FileDirectory,
  FileFormat,
  FilePreset,
  type Result,
} from 'react-native-audio-api';
import { ANALYSIS_SAMPLE_RATE } from '../../types/audio';
import type { Recorder, RecorderListener } from '../../types/audioDevices';
import type { Unsubscribe } from '../../types/devices';
import { fileSystem } from '../fileSystem';
import { requestMicrophonePermission } from '../microphonePermission';
import { awaitWrite, createWriteError } from '../nativeErrors';
import { DEVICE_SAMPLE_RATE, type AudioSession } from './audioSession';

const SAMPLES_INTERVAL_MS = 50;

const SAMPLES_OPTIONS = {
  sampleRate: ANALYSIS_SAMPLE_RATE,
  bufferLength: (ANALYSIS_SAMPLE_RATE * SAMPLES_INTERVAL_MS) / 1000,
  channelCount: 1,
};

/** The library reports a failure in its result instead of rejecting. */
async function assertSuccess(
  pendingResult: Result<unknown> | Promise<Result<unknown>>,
): Promise<void> {
  const result = await pendingResult;
  if (result.status === 'error') {
    throw new Error(result.message);
  }
}

/** The library takes a subdirectory of the documents directory and a name without extension. */
function splitCapturePath(path: string): {
  subDirectory: string;
  fileName: string;
} {
  const prefix = `${fileSystem.documentsDirectory}/`;
  const match = /^(.+)\/([^/]+)\.wav$/.exec(path.slice(prefix.length));
  if (!path.startsWith(prefix) || !match) {
    throw new Error(
      `path (${path}) must be a .wav file in a subdirectory of ${prefix}`,
    );
  }
  return { subDirectory: match[1], fileName: match[2] };
}

async function startCapture(
  recorder: AudioRecorder,
  path: string,
  listener: RecorderListener,
): Promise<void> {
  const { subDirectory, fileName } = splitCapturePath(path);
  await assertSuccess(
    recorder.enableFileOutput({
      directory: FileDirectory.Document,
      subDirectory,
      format: FileFormat.Wav,
      channelCount: 1,
      preset: {
        ...FilePreset.High,
        sampleRate: DEVICE_SAMPLE_RATE,
        bitDepth: BitDepth.Bit16,
      },
    }),
  );
  recorder.onError(async ({ message }) => {
    // A failing disk reports again for every buffer.
    recorder.clearOnError();
    listener.onError(await createWriteError(new Error(message)));
  });
  await assertSuccess(
    recorder.onAudioReady(SAMPLES_OPTIONS, ({ buffer, numFrames }) =>
      listener.onSamples(buffer.getChannelData(0).slice(0, numFrames)),
    ),
  );
  await assertSuccess(recorder.start({ fileNameOverride: fileName }));
}

export function createRecorder(session: AudioSession): Recorder {
  // A stop that arrives while the microphone is starting waits for the start.
  const enqueue = pLimit(1);
  const recorder = new AudioRecorder();
  let releaseLease: Unsubscribe | null = null;

  function releaseCapture(): void {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    releaseLease?.();
    releaseLease = null;
  }

  async function startRecording(
    path: string,
    listener: RecorderListener,
  ): Promise<void> {
    releaseLease = await session.acquireLease('recording', () =>
      listener.onInterruption(),
    );
    try {
      await awaitWrite(startCapture(recorder, path, listener));
    } catch (error) {
      releaseCapture();
      throw error;
    }
  }

  async function stopRecording(): Promise<void> {
    if (!releaseLease) {
      return;
    }
    try {
      await awaitWrite(assertSuccess(recorder.stop()));
    } finally {
      releaseCapture();
    }
  }

  return {
    requestPermission: async () =>
      (await requestMicrophonePermission()) ? 'granted' : 'denied',
    startRecording: (...args) => enqueue(() => startRecording(...args)),
    stopRecording: () => enqueue(stopRecording),
  };
}
