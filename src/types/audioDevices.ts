import type { EncodableFormat, TimeRange } from './audio';

export interface RecorderListener {
  /** Receives the captured audio as mono buffers at ANALYSIS_SAMPLE_RATE, about every 50 ms. */
  onSamples(samples: Float32Array): void;
  /** A call or another app took the microphone. The caller must still call stopRecording. */
  onInterruption(): void;
  /** Capture or the file write failed. The caller must still call stopRecording. */
  onError(error: Error): void;
}

export interface Recorder {
  /** Shows the system prompt when the user has not decided yet. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /**
   * Captures mono 16-bit WAV to `path`, whose parent is an existing
   * subdirectory of the documents directory. The file grows during capture,
   * and the sizes in its header are valid only after stopRecording.
   */
  startRecording(path: string, listener: RecorderListener): Promise<void>;
  stopRecording(): Promise<void>;
}

/** The range `startMs` to `endMs` of one file. */
export interface PlayerTrack extends TimeRange {
  path: string;
  /** Linear amplitude factor. */
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

export interface PlayerListener {
  /** The longest track has ended. Never called after stop. */
  onEnd(): void;
  /** A call, another app or a disconnected output took the audio away. */
  onInterruption(): void;
}

export interface PlaybackHandle {
  /** Source milliseconds heard since the tracks started, whatever the speed. */
  getElapsedMs(): number;
  /** Silences the tracks and releases them. Safe to call twice, or after onEnd. */
  stop(): void;
}

export interface Player {
  /** Starts all tracks together with pitch preserved. Works during a recording too. Rejects when a file is unreadable. */
  playTracks(
    tracks: PlayerTrack[],
    speed: number,
    listener: PlayerListener,
  ): Promise<PlaybackHandle>;
}

export interface AudioDecoder {
  /** Rejects when the file is missing, corrupt or holds no audio. */
  getDurationMs(path: string): Promise<number>;
  /**
   * Returns `range`, clamped to the file, mixed to mono at `sampleRate`.
   * Memory use is bounded for files over MAX_WHOLE_DECODE_MS.
   */
  decodeRange(
    path: string,
    range: TimeRange,
    sampleRate: number,
  ): Promise<Float32Array>;
}

export interface Trimmer {
  /** Writes `range`, clamped to the input, to a new file in bounded memory. */
  convertRange(
    inputPath: string,
    outputPath: string,
    range: TimeRange,
    format: EncodableFormat,
  ): Promise<void>;
}
