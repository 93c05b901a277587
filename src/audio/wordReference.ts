import { concatenateArrays } from './arrays';
import { LEVEL_FRAME_MS, measureFrameLevels, MIN_LEVEL_DB } from './levels';
import type { WordReference } from './referenceFeatures';
import { convertMsToSamples, convertSamplesToMs } from './sampleTime';
import { findFramesAbove } from './speechActivity';

/** Removes a synthesizer's padding and keeps weak consonants. */
const TRIM_BELOW_PEAK_DB = 35;

/** A silent word, such as a dash, keeps a duration so that it still has a position. */
const SILENT_WORD_MS = 20;

/** Joins words that were synthesized one at a time into a reference with exact boundaries. */
export function concatenateWords(
  wordAudio: { text: string; samples: Float32Array }[],
): WordReference {
  const clips = wordAudio.map(({ samples }) => trimWord(samples));
  let sampleCount = 0;
  const words = wordAudio.map(({ text }, index) => {
    const startMs = convertSamplesToMs(sampleCount);
    sampleCount += clips[index].length;
    return { text, startMs, endMs: convertSamplesToMs(sampleCount) };
  });
  return { samples: concatenateArrays(clips), words };
}

function trimWord(samples: Float32Array): Float32Array {
  const levelsDb = measureFrameLevels(samples);
  const thresholdDb = Math.max(
    MIN_LEVEL_DB,
    Math.max(...levelsDb) - TRIM_BELOW_PEAK_DB,
  );
  const frames = findFramesAbove(levelsDb, thresholdDb, 1);
  if (!frames) {
    return new Float32Array(convertMsToSamples(SILENT_WORD_MS));
  }
  return samples.subarray(
    convertMsToSamples(frames.start * LEVEL_FRAME_MS),
    convertMsToSamples(frames.end * LEVEL_FRAME_MS),
  );
}
