import pLimit from 'p-limit';
import {
  AudioContext,
  AudioManager,
  type SessionOptions,
} from 'react-native-audio-api';
import type { Unsubscribe } from '../../types/devices';
import { timer } from '../timer';
import { subscribeToInterruptions } from './interruptions';

/** Fixed, because the device's rate drops to 16 kHz with some headsets. The system resamples. */
export const DEVICE_SAMPLE_RATE = 48000;

/** Longer than the 3 s gap of a comparison, so that a loop keeps the engine running. */
const IDLE_TIMEOUT_MS = 4000;

type SessionMode = 'playback' | 'recording';

/** iOS only. Every field is set, because the library sends an omitted one as "". */
const SESSION_OPTIONS: Record<SessionMode, SessionOptions> = {
  playback: {
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: [],
    // Otherwise paused music would resume between repetitions.
    iosNotifyOthersOnDeactivation: false,
  },
  recording: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // Not allowBluetoothHFP, which records in telephone quality.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosNotifyOthersOnDeactivation: false,
  },
};

export interface AudioSession {
  /** The one output context, which runs while a playback lease is held. */
  getContext(): AudioContext;
  /**
   * Prepares the system for `mode` and returns the function that releases the
   * lease. A recording interrupts playback. Playback during a recording, such
   * as the hands-free cue, shares the recording's session.
   */
  acquireLease(
    mode: SessionMode,
    onInterruption: () => void,
  ): Promise<Unsubscribe>;
}

/** Owns the iOS audio session, Android's audio focus and the output context. */
export function createAudioSession(): AudioSession {
  const enqueue = pLimit(1);
  const leases = new Set<{ mode: SessionMode; onInterruption(): void }>();
  let context: AudioContext | null = null;
  let activeMode: SessionMode | null = null;
  let cancelIdleTimeout: Unsubscribe | null = null;

  function getContext(): AudioContext {
    context ??= new AudioContext({ sampleRate: DEVICE_SAMPLE_RATE });
    return context;
  }

  async function deactivateSession(): Promise<void> {
    activeMode = null;
    await context?.suspend();
    // iOS rejects while its I/O is still stopping, but deactivates the session anyway.
    await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
  }

  async function activateSession(mode: SessionMode): Promise<void> {
    // The library discards the error of a category change on an active session.
    if (activeMode !== null && activeMode !== mode) {
      await deactivateSession();
    }
    activeMode = mode;
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
    // On Android this is the audio focus request.
    AudioManager.observeAudioInterruptions(true);
    await AudioManager.setAudioSessionActivity(true);
    if (mode === 'playback') {
      // The context does not restart by itself after a suspension or an interruption.
      await getContext().resume();
    }
  }

  function restartIdleTimeout(): void {
    cancelIdleTimeout?.();
    cancelIdleTimeout = timer.startTimeout(() => {
      enqueue(async () => {
        // Deactivating would end a recording, so check after the earlier calls finish.
        if (leases.size === 0) {
          AudioManager.observeAudioInterruptions(false);
          await deactivateSession();
        }
      });
    }, IDLE_TIMEOUT_MS);
  }

  async function acquireLease(
    mode: SessionMode,
    onInterruption: () => void,
  ): Promise<Unsubscribe> {
    const isRecording = [...leases].some(lease => lease.mode === 'recording');
    if (mode === 'recording') {
      if (isRecording) {
        throw new Error('Cannot start recording during a recording');
      }
      [...leases].forEach(lease => lease.onInterruption());
    }
    try {
      await (isRecording ? getContext().resume() : activateSession(mode));
    } catch (error) {
      restartIdleTimeout();
      throw error;
    }
    const lease = { mode, onInterruption };
    const unsubscribe = subscribeToInterruptions(onInterruption);
    leases.add(lease);
    return () => {
      if (leases.delete(lease)) {
        unsubscribe();
        restartIdleTimeout();
      }
    };
  }

  return {
    getContext,
    acquireLease: (...args) => enqueue(() => acquireLease(...args)),
  };
}
