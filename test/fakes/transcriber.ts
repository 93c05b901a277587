import { parseWavLayout } from '../../src/audio/wav';
import { ANALYSIS_SAMPLE_RATE, type TimedWord } from '../../src/types/audio';
import type { Timer } from '../../src/types/devices';
import {
  type RecognitionResult,
  type Transcriber,
  TranscriberError,
  type TranscriberErrorCode,
} from '../../src/types/speechDevices';
import { decodeWav } from '../fixtures/decodeWav';
import type { FakeFileSystem } from './fileSystem';

const MAX_INPUT_SECONDS = 50;
const WAV_HEADER_BYTES = 44;
/** -46 dBFS. */
const SPEECH_AMPLITUDE = 0.005;
const SAMPLES_PER_MS = ANALYSIS_SAMPLE_RATE / 1000;

export interface FakeTranscriber extends Transcriber {
  /** Recognized in every file that is not silent, spread evenly over its speech. */
  words: string[];
  /** When set, returned for every file instead of `words`. */
  results: RecognitionResult[] | null;
  /** False omits the segments, as on Android 13. */
  hasTimings: boolean;
  /** Time that each file takes. At 0, transcribeFile resolves without the timer. */
  delayMs: number;
  /** Rejects transcribeFile, and prepareRecognition too unless it is "failed". */
  errorCode: TranscriberErrorCode | null;
  transcribedPaths: string[];
}

type SpreadWords = (words: string[], samples: Float32Array) => TimedWord[];

function decodeInput(bytes: Uint8Array): Float32Array {
  if (parseWavLayout(bytes)?.dataOffset === WAV_HEADER_BYTES) {
    const { samples, sampleRate } = decodeWav(bytes);
    if (
      sampleRate === ANALYSIS_SAMPLE_RATE &&
      samples.length <= MAX_INPUT_SECONDS * sampleRate
    ) {
      return samples;
    }
  }
  throw new TranscriberError(
    'failed',
    `The input must be a 16 kHz WAV file of at most ${MAX_INPUT_SECONDS} s`,
  );
}

function isSpeechSample(sample: number): boolean {
  return sample > SPEECH_AMPLITUDE || sample < -SPEECH_AMPLITUDE;
}

function spreadWordsEvenly(
  words: string[],
  samples: Float32Array,
): TimedWord[] {
  const firstIndex = samples.findIndex(isSpeechSample);
  if (firstIndex < 0) {
    return [];
  }
  const speechLength = samples.findLastIndex(isSpeechSample) + 1 - firstIndex;
  const getBoundaryMs = (index: number): number =>
    Math.round(
      (firstIndex + (speechLength * index) / words.length) / SAMPLES_PER_MS,
    );
  return words.map((text, index) => ({
    text,
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
  }));
}

function createResults(words: TimedWord[]): RecognitionResult[] {
  const segments = words.map(({ text, startMs, endMs }) => ({
    text,
    startMs,
    durationMs: endMs - startMs,
    confidence: 0.9,
  }));
  const text = words.map(word => word.text).join(' ');
  return text ? [{ text, segments, isComplete: true }] : [];
}

export function createFakeTranscriber(
  fileSystem: FakeFileSystem,
  timer: Timer,
  spreadWords: SpreadWords = spreadWordsEvenly,
): FakeTranscriber {
  let cancelRunningCall: (() => void) | null = null;

  function waitForDelay(): Promise<void> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = timer.startTimeout(resolve, transcriber.delayMs);
      cancelRunningCall = () => {
        cancelTimeout();
        reject(new TranscriberError('failed', 'Recognition was cancelled'));
      };
    });
  }

  function createError(code: TranscriberErrorCode): TranscriberError {
    return new TranscriberError(code, `Recognition error: ${code}`);
  }

  const transcriber: FakeTranscriber = {
    words: ["It's", 'rather', 'warm'],
    results: null,
    hasTimings: true,
    delayMs: 0,
    errorCode: null,
    transcribedPaths: [],

    async prepareRecognition() {
      if (transcriber.errorCode && transcriber.errorCode !== 'failed') {
        throw createError(transcriber.errorCode);
      }
    },

    async transcribeFile(path) {
      transcriber.transcribedPaths.push(path);
      const samples = decodeInput(fileSystem.getFileBytes(path));
      if (transcriber.delayMs > 0) {
        await waitForDelay();
      }
      if (transcriber.errorCode) {
        throw createError(transcriber.errorCode);
      }
      const results =
        transcriber.results ??
        createResults(spreadWords(transcriber.words, samples));
      return transcriber.hasTimings
        ? results
        : results.map(result => ({ ...result, segments: [] }));
    },

    cancelTranscription: () => cancelRunningCall?.(),
  };
  return transcriber;
}
