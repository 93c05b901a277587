import type { Recorder, RecorderListener } from '../../src/types/audioDevices';
import type { Timer, Unsubscribe } from '../../src/types/devices';
import { createSilence, createSpeechSamples } from '../fixtures/audio';
import {
  createCaptureFile,
  encodeCapturedSamples,
  finalizeCaptureFile,
} from './captureFile';
import type { FakeFileSystem } from './fileSystem';

const BUFFER_MS = 50;
const SPEECH_LOOP = createSpeechSamples(1000);

export interface FakeRecorder extends Recorder {
  permission: 'granted' | 'denied';
  /** Time from startRecording until capture begins. The first buffer arrives 50 ms later. */
  startDelayMs: number;
  /** True from startRecording until stopRecording. */
  readonly isRecording: boolean;
  /** Queues the input of one recording, which silence follows. The default is continuous speech. */
  queueInput(samples: Float32Array): void;
  /** Ends the buffers and calls onInterruption, as a phone call does. */
  interrupt(): void;
}

interface Capture {
  path: string;
  listener: RecorderListener;
  input: Float32Array | undefined;
  sampleCount: number;
  cancelTimeout?: Unsubscribe;
}

function readNextBuffer({ input, sampleCount }: Capture): Float32Array {
  const buffer = createSilence(BUFFER_MS);
  const offset = input ? sampleCount : sampleCount % SPEECH_LOOP.length;
  buffer.set((input ?? SPEECH_LOOP).subarray(offset, offset + buffer.length));
  return buffer;
}

export function createFakeRecorder(
  fileSystem: FakeFileSystem,
  timer: Timer,
): FakeRecorder {
  const queuedInputs: Float32Array[] = [];
  let activeCapture: Capture | null = null;

  function scheduleBuffer(capture: Capture, delayMs: number): void {
    capture.cancelTimeout = timer.startTimeout(() => {
      const buffer = readNextBuffer(capture);
      try {
        fileSystem.appendBytes(capture.path, encodeCapturedSamples(buffer));
      } catch (error) {
        capture.listener.onError(error as Error);
        return;
      }
      capture.sampleCount += buffer.length;
      scheduleBuffer(capture, BUFFER_MS);
      capture.listener.onSamples(buffer);
    }, delayMs);
  }

  const recorder: FakeRecorder = {
    permission: 'granted',
    startDelayMs: 0,

    get isRecording() {
      return activeCapture !== null;
    },

    queueInput(samples) {
      queuedInputs.push(samples);
    },

    interrupt() {
      activeCapture?.cancelTimeout?.();
      activeCapture?.listener.onInterruption();
    },

    requestPermission: async () => recorder.permission,

    async startRecording(path, listener) {
      if (recorder.permission === 'denied') {
        throw new Error('Microphone permission is denied');
      }
      await createCaptureFile(fileSystem, path);
      if (activeCapture) {
        throw new Error(`Already recording to ${activeCapture.path}`);
      }
      const input = queuedInputs.shift();
      activeCapture = { path, listener, input, sampleCount: 0 };
      scheduleBuffer(activeCapture, recorder.startDelayMs + BUFFER_MS);
    },

    async stopRecording() {
      if (!activeCapture) {
        throw new Error('stopRecording was called with no active recording');
      }
      const { path, cancelTimeout } = activeCapture;
      activeCapture = null;
      cancelTimeout?.();
      await finalizeCaptureFile(fileSystem, path);
    },
  };
  return recorder;
}
