import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { measureMeterLevel } from '../../audio/summary';
import { formatCount } from '../../text/labels';
import type { ServiceContext } from '../context';
import type { PlaybackService } from '../playback/playbackService';
import type { TranscriptionQueue } from '../transcription/transcriptionQueue';
import type { WakeLock } from '../wakeLock';
import {
  captureAudio,
  createCaptureControl,
  type CaptureControl,
  type CaptureEndReason,
} from './captureAudio';
import {
  getCapturePath,
  getCapturesDirectory,
  parseCaptureFileName,
  type CaptureTarget,
} from './captureFile';
import { createCaptureNotice, createSaveFailureNotice } from './captureNotices';
import { saveCapture } from './saveCapture';

export interface RecordingState {
  /** Becomes "recording" only once the first buffer has arrived. */
  status: 'idle' | 'starting' | 'recording' | 'saving';
  target: CaptureTarget | null;
  elapsedMs: number;
  /** The level of the latest buffer, from 0 to 1. */
  meterLevel: number;
  isPermissionDenied: boolean;
}

export interface RecordingOutcome {
  reason: CaptureEndReason | 'denied';
  /** Null when nothing was saved. */
  recordingId: string | null;
}

export interface RecordingObserver {
  onSamples(samples: Float32Array, elapsedMs: number): void;
  /** Returns how much of the start to leave out of the saved take. */
  getSkippedMs(): number;
}

export interface RecordingService {
  state: StoreApi<RecordingState>;
  /** Captures until stopRecording or an interruption, then saves. Reports its own failures, and never rejects. */
  recordTake(
    target: CaptureTarget,
    observer?: RecordingObserver,
  ): Promise<RecordingOutcome>;
  stopRecording(reason: CaptureEndReason): void;
  dismissPermissionBanner(): void;
  /** Saves the captures that a crash or a full disk left behind. Never rejects. */
  recoverCaptures(): Promise<void>;
}

interface RecordingDependencies {
  playback: PlaybackService;
  transcription: TranscriptionQueue;
  wakeLock: WakeLock;
}

export function createRecordingService(
  context: ServiceContext,
  { playback, transcription, wakeLock }: RecordingDependencies,
): RecordingService {
  const { devices, notices } = context;
  const { fileSystem, lifecycle, recorder, timer } = devices;
  const state = createStore<RecordingState>(() => ({
    status: 'idle',
    target: null,
    elapsedMs: 0,
    meterLevel: 0,
    isPermissionDenied: false,
  }));
  // Keeps recovery from saving a capture that is still being written.
  const enqueue = pLimit(1);
  let currentControl: CaptureControl | null = null;

  async function captureAndSave(
    target: CaptureTarget,
    control: CaptureControl,
    observer: RecordingObserver | undefined,
  ): Promise<RecordingOutcome> {
    const isPermissionDenied =
      (await recorder.requestPermission()) === 'denied';
    state.setState({ isPermissionDenied });
    if (isPermissionDenied) {
      return { reason: 'denied', recordingId: null };
    }

    const recordingId = createUuid();
    const capture = { ...target, recordingId, startedAt: timer.getTime() };
    const path = getCapturePath(fileSystem, capture);
    await fileSystem.makeDirectory(getCapturesDirectory(fileSystem));
    const reason = await captureAudio(
      devices,
      path,
      control,
      (samples, elapsedMs) => {
        const meterLevel = measureMeterLevel(samples);
        state.setState({ status: 'recording', elapsedMs, meterLevel });
        observer?.onSamples(samples, elapsedMs);
      },
    );
    state.setState({ status: 'saving', meterLevel: 0 });
    if (reason === 'discarded') {
      await fileSystem.removePath(path);
      return { reason, recordingId: null };
    }

    try {
      const skippedMs = observer?.getSkippedMs() ?? 0;
      const isSaved = await saveCapture(context, capture, skippedMs);
      const notice = createCaptureNotice(reason, isSaved);
      if (notice) {
        notices.showNotice(notice);
      }
      return { reason, recordingId: isSaved ? recordingId : null };
    } catch (error) {
      notices.showNotice(createSaveFailureNotice(error));
      return { reason, recordingId: null };
    }
  }

  async function saveLeftoverCaptures(): Promise<void> {
    const directory = getCapturesDirectory(fileSystem);
    const captures = (await fileSystem.listDirectory(directory))
      .flatMap(({ name }) => parseCaptureFileName(name) ?? [])
      .sort((first, second) => first.startedAt - second.startedAt);
    let savedCount = 0;
    for (const capture of captures) {
      try {
        if (await saveCapture(context, capture, 0)) {
          savedCount += 1;
          notices.showInfo(`Recovered ${formatCount(savedCount, 'take')}`);
        }
      } catch (error) {
        notices.showNotice(createSaveFailureNotice(error));
      }
    }
  }

  return {
    state,
    stopRecording: reason => currentControl?.endCapture(reason),
    dismissPermissionBanner: () =>
      state.setState({ isPermissionDenied: false }),

    async recordTake(target, observer) {
      if (currentControl) {
        return { reason: 'discarded', recordingId: null };
      }
      const control = createCaptureControl();
      currentControl = control;
      const releaseFunctions = [
        playback.blockPlayback(),
        transcription.suspendTranscription(),
        wakeLock.acquireWakeLock(),
        lifecycle.subscribe(lifecycleState => {
          if (lifecycleState === 'background') {
            control.endCapture('backgrounded');
          }
        }),
      ];
      state.setState({ status: 'starting', target, elapsedMs: 0 });
      try {
        return await enqueue(() => captureAndSave(target, control, observer));
      } catch (error) {
        notices.showError(error, 'Could not record');
        return { reason: 'microphone_failed', recordingId: null };
      } finally {
        currentControl = null;
        releaseFunctions.forEach(release => release());
        state.setState({ status: 'idle', target: null });
      }
    },

    recoverCaptures: () =>
      enqueue(saveLeftoverCaptures).catch(error =>
        notices.showError(error, 'Could not check for unsaved takes'),
      ),
  };
}
