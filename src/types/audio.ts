/** The sample rate of all analysis and recognition input, which is mono. */
export const ANALYSIS_SAMPLE_RATE = 16000;

/** A longer file is streamed for playback and processed in ranges. */
export const MAX_WHOLE_DECODE_MS = 5 * 60 * 1000;

export type AudioFormat = 'm4a' | 'wav' | 'mp3';

/** The formats that both platforms can encode. */
export type EncodableFormat = Exclude<AudioFormat, 'mp3'>;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimedWord extends TimeRange {
  text: string;
}

export type MatchQuality = 'aligned' | 'approximate' | 'mismatch';
