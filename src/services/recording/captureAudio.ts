import { ANALYSIS_SAMPLE_RATE } from '../../types/audio';
import type { DeviceServices } from '../../types/devices';
import { isDiskFullError } from '../errors';

const MAX_CAPTURE_MS = 60 * 60 * 1000;
const FIRST_BUFFER_TIMEOUT_MS = 5000;
const SPACE_CHECK_INTERVAL_MS = 2000;
/** Room for the store's commit, beyond a copy of the capture. */
const RESERVED_BYTES = 10 * 1000 * 1000;

export type CaptureEndReason =
  | 'stopped'
  | 'discarded'
  | 'left_topic'
  | 'interrupted'
  | 'backgrounded'
  | 'time_limit'
  | 'disk_full'
  | 'microphone_failed';

export interface CaptureControl {
  /** Settles with the first reason that anyone gives to `endCapture`. */
  endReason: Promise<CaptureEndReason>;
  endCapture(reason: CaptureEndReason): void;
  hasEnded(): boolean;
}

export function createCaptureControl(): CaptureControl {
  let hasEnded = false;
  let resolveReason!: CaptureControl['endCapture'];
  const endReason = new Promise<CaptureEndReason>(resolve => {
    resolveReason = resolve;
  });
  return {
    endReason,
    hasEnded: () => hasEnded,
    endCapture(reason) {
      hasEnded = true;
      resolveReason(reason);
    },
  };
}

function getFailureReason(error: unknown): CaptureEndReason {
  return isDiskFullError(error) ? 'disk_full' : 'microphone_failed';
}

/** Ends the capture while there is still room to save it. */
async function checkFreeSpace(
  { fileSystem }: DeviceServices,
  path: string,
  { endCapture }: CaptureControl,
): Promise<void> {
  const captureBytes = (await fileSystem.getFileSize(path)) ?? 0;
  if ((await fileSystem.getFreeBytes()) < captureBytes + RESERVED_BYTES) {
    endCapture('disk_full');
  }
}

/** Runs the microphone into `path` until something ends the capture. Never rejects. */
export async function captureAudio(
  devices: DeviceServices,
  path: string,
  control: CaptureControl,
  onSamples: (samples: Float32Array, elapsedMs: number) => void,
): Promise<CaptureEndReason> {
  // A stop during the permission prompt must not open the microphone afterwards.
  if (control.hasEnded()) {
    return control.endReason;
  }
  const { recorder, timer } = devices;
  const { endCapture } = control;
  let elapsedMs = 0;
  let nextSpaceCheckMs = SPACE_CHECK_INTERVAL_MS;

  const cancelStartTimeout = timer.startTimeout(
    () => endCapture('microphone_failed'),
    FIRST_BUFFER_TIMEOUT_MS,
  );

  function handleSamples(samples: Float32Array): void {
    if (control.hasEnded()) {
      return;
    }
    cancelStartTimeout();
    elapsedMs += (samples.length / ANALYSIS_SAMPLE_RATE) * 1000;
    onSamples(samples, elapsedMs);
    if (elapsedMs >= MAX_CAPTURE_MS) {
      endCapture('time_limit');
    } else if (elapsedMs >= nextSpaceCheckMs) {
      nextSpaceCheckMs += SPACE_CHECK_INTERVAL_MS;
      checkFreeSpace(devices, path, control).catch(() => {
        // A full disk still ends the capture, through the recorder's onError.
      });
    }
  }

  try {
    await recorder.startRecording(path, {
      onSamples: handleSamples,
      onInterruption: () => endCapture('interrupted'),
      onError: error => endCapture(getFailureReason(error)),
    });
    const reason = await control.endReason;
    await recorder.stopRecording();
    return reason;
  } catch (error) {
    endCapture(getFailureReason(error));
    return control.endReason;
  } finally {
    cancelStartTimeout();
  }
}
