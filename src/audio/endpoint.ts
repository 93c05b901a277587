import { ANALYSIS_SAMPLE_RATE } from '../types/audio';
import { concatenateArrays } from './arrays';
import { createFilter } from './filters';
import { createLevelMeter, LEVEL_FRAME_MS, MIN_LEVEL_DB } from './levels';
import {
  estimateLevelProfile,
  findFramesAbove,
  type FrameRange,
} from './speechActivity';

/** The silence that ends an utterance that is probably complete. */
const END_SILENCE_MS = 1250;

/** The silence that ends an utterance that probably has more to come. */
const HESITATION_SILENCE_MS = 2500;

/** A fluent learner can be this much quicker than the exemplar. */
const MIN_DURATION_RATIO = 0.8;

/** The exemplar's silent ends and outer consonants, which the span of the vowels lacks. */
const UNVOICED_EDGES_MS = 700;

/** A longer text has several sentences, and its reader may pause after any of them. */
const MAX_SENTENCE_MS = 8000;

/** Vowels are loud in this band, and breath, hiss and rumble are not. */
const HIGH_PASS_HZ = 200;
const LOW_PASS_HZ = 1000;

/** A vowel is above the room's noise, near the speaker's own peak, and longer than a click. */
const VOWEL_ABOVE_FLOOR_DB = 6;
const VOWEL_BELOW_PEAK_DB = 20;
const MIN_VOWEL_MS = 70;

/** A faint sound must rise further above the noise, since a quiet room is full of rustles. */
const FAINT_DB = -48;
const FAINT_VOWEL_ABOVE_FLOOR_DB = 18;

/** Bounds the work per buffer, and lets the noise floor follow the room. */
const HISTORY_MS = 6000;

export type EndpointState = 'waiting' | 'speaking' | 'ended';

export interface EndpointDetector {
  /** Takes the next microphone buffer, of any size. 'ended' is final. */
  pushSamples(samples: Float32Array): EndpointState;
}

/**
 * Detects the end of an utterance. Each buffer reevaluates the recent history,
 * so speech that starts in the first buffer is found once a quieter moment
 * reveals the noise floor.
 */
export function createEndpointDetector({
  expectedSpeechMs,
}: {
  expectedSpeechMs: number;
}): EndpointDetector {
  const meter = createLevelMeter([
    createFilter('highPass', HIGH_PASS_HZ, ANALYSIS_SAMPLE_RATE),
    createFilter('lowPass', LOW_PASS_HZ, ANALYSIS_SAMPLE_RATE),
  ]);
  let historyDb: Float32Array = new Float32Array(0);
  let elapsedMs = 0;
  let speechStartMs = 0;
  let speechEndMs = 0;
  let state: EndpointState = 'waiting';

  function appendLevels(levelsDb: Float32Array): void {
    // A microphone delivers zeros while it starts, and they are not the room's noise.
    const firstFrame =
      historyDb.length > 0
        ? 0
        : levelsDb.findIndex(levelDb => levelDb > MIN_LEVEL_DB);
    if (firstFrame >= 0) {
      historyDb = concatenateArrays([
        historyDb.subarray(-HISTORY_MS / LEVEL_FRAME_MS),
        levelsDb.subarray(firstFrame),
      ]);
    }
    elapsedMs += levelsDb.length * LEVEL_FRAME_MS;
  }

  return {
    pushSamples(samples) {
      if (state === 'ended') {
        return state;
      }
      appendLevels(meter.pushSamples(samples));
      const speech = findUtterance(historyDb);
      if (speech) {
        const historyStartMs = elapsedMs - historyDb.length * LEVEL_FRAME_MS;
        if (state === 'waiting' || elapsedMs <= HISTORY_MS) {
          speechStartMs = historyStartMs + speech.start * LEVEL_FRAME_MS;
        }
        speechEndMs = historyStartMs + speech.end * LEVEL_FRAME_MS;
        state = 'speaking';
      }
      const timeoutMs = getSilenceTimeoutMs(
        speechEndMs - speechStartMs,
        expectedSpeechMs,
      );
      if (state === 'speaking' && elapsedMs - speechEndMs >= timeoutMs) {
        state = 'ended';
      }
      return state;
    },
  };
}

function findUtterance(levelsDb: Float32Array): FrameRange | null {
  const profile = estimateLevelProfile(levelsDb);
  if (!profile) {
    return null;
  }
  const thresholdDb = Math.max(
    Math.min(FAINT_DB, profile.noiseFloorDb + FAINT_VOWEL_ABOVE_FLOOR_DB),
    profile.noiseFloorDb + VOWEL_ABOVE_FLOOR_DB,
    profile.peakDb - VOWEL_BELOW_PEAK_DB,
  );
  return findFramesAbove(levelsDb, thresholdDb, MIN_VOWEL_MS / LEVEL_FRAME_MS);
}

function getSilenceTimeoutMs(
  spokenMs: number,
  expectedSpeechMs: number,
): number {
  const isComplete =
    expectedSpeechMs <= MAX_SENTENCE_MS &&
    spokenMs + UNVOICED_EDGES_MS >= MIN_DURATION_RATIO * expectedSpeechMs;
  return isComplete ? END_SILENCE_MS : HESITATION_SILENCE_MS;
}
