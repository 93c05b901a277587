import { concatenateArrays } from './arrays';
import { createLevelMeter, LEVEL_FRAME_MS, MIN_LEVEL_DB } from './levels';
import {
  estimateLevelProfile,
  findFramesAbove,
  findSpeechFrames,
  type FrameRange,
} from './speechActivity';

/** The silence that ends an utterance that is probably complete. */
const END_SILENCE_MS = 1200;

/** The silence that ends an utterance that probably has more to come. */
const HESITATION_SILENCE_MS = 2500;

/** An utterance shorter than this share of expectedSpeechMs is probably incomplete. */
const MIN_COMPLETE_RATIO = 0.7;

/** A longer text has several sentences, and its reader may pause after any of them. */
const MAX_SENTENCE_MS = 8000;

/** Speech begins with a vowel: longer than a click, and louder than a rustle. */
const MIN_ONSET_MS = 80;
const ONSET_ABOVE_FLOOR_DB = 9;
const MIN_ONSET_DB = -60;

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
  const meter = createLevelMeter();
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
      appendLevels(meter.pushSamples(samples).highPassedLevelsDb);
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
  const onsets = findFramesAbove(
    levelsDb,
    Math.max(MIN_ONSET_DB, profile.noiseFloorDb + ONSET_ABOVE_FLOOR_DB),
    MIN_ONSET_MS / LEVEL_FRAME_MS,
  );
  return onsets && findSpeechFrames(levelsDb, profile, LEVEL_FRAME_MS);
}

function getSilenceTimeoutMs(
  spokenMs: number,
  expectedSpeechMs: number,
): number {
  const isComplete =
    expectedSpeechMs <= MAX_SENTENCE_MS &&
    spokenMs >= MIN_COMPLETE_RATIO * expectedSpeechMs;
  return isComplete ? END_SILENCE_MS : HESITATION_SILENCE_MS;
}
