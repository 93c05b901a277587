import { getPercentile } from './arrays';

/** Frames from `start` up to, but excluding, `end`. */
export interface FrameRange {
  start: number;
  end: number;
}

/** A recording's own levels, so that no decision depends on its gain. */
export interface LevelProfile {
  noiseFloorDb: number;
  peakDb: number;
}

const NOISE_FLOOR_PERCENTILE = 15;

/** Taken over the frames above the noise, so that neither a click nor a long silence moves it. */
const PEAK_PERCENTILE = 95;

/** An anchor is certainly speech: near the peak, and longer than a click. */
const ANCHOR_ABOVE_FLOOR_DB = 7;
const ANCHOR_BELOW_PEAK_DB = 20;
const MIN_ANCHOR_MS = 50;

/** Weak consonants count as speech only when they connect to an anchor. */
const WEAK_ABOVE_FLOOR_DB = 5;
const WEAK_BELOW_PEAK_DB = 38;

/** The longest closure of a stop consonant. */
const MAX_GAP_MS = 200;

/** Returns null when no frame rises above the noise. */
export function estimateLevelProfile(
  levelsDb: Float32Array,
): LevelProfile | null {
  const noiseFloorDb = getPercentile(levelsDb, NOISE_FLOOR_PERCENTILE);
  const activeLevelsDb = levelsDb.filter(
    levelDb => levelDb > noiseFloorDb + ANCHOR_ABOVE_FLOOR_DB,
  );
  if (activeLevelsDb.length === 0) {
    return null;
  }
  return {
    noiseFloorDb,
    peakDb: getPercentile(activeLevelsDb, PEAK_PERCENTILE),
  };
}

/** The level under which a frame is silence. */
export function getWeakThresholdDb(profile: LevelProfile): number {
  return Math.max(
    profile.noiseFloorDb + WEAK_ABOVE_FLOOR_DB,
    profile.peakDb - WEAK_BELOW_PEAK_DB,
  );
}

/** Spans the first to the last run of at least minRunLength frames above thresholdDb. */
export function findFramesAbove(
  levelsDb: Float32Array,
  thresholdDb: number,
  minRunLength: number,
): FrameRange | null {
  let start = -1;
  let end = -1;
  let runLength = 0;
  for (let frame = 0; frame < levelsDb.length; frame++) {
    runLength = levelsDb[frame] > thresholdDb ? runLength + 1 : 0;
    if (runLength >= minRunLength) {
      end = frame + 1;
      start = start < 0 ? end - runLength : start;
    }
  }
  return start < 0 ? null : { start, end };
}

/** Spans the first to the last speech frame. Returns null for silence, steady noise and clicks. */
export function findSpeechFrames(
  levelsDb: Float32Array,
  profile: LevelProfile,
  frameMs: number,
): FrameRange | null {
  const anchors = findFramesAbove(
    levelsDb,
    Math.max(
      profile.noiseFloorDb + ANCHOR_ABOVE_FLOOR_DB,
      profile.peakDb - ANCHOR_BELOW_PEAK_DB,
    ),
    Math.ceil(MIN_ANCHOR_MS / frameMs),
  );
  if (!anchors) {
    return null;
  }
  const weakThresholdDb = getWeakThresholdDb(profile);

  function extendEdge(anchorFrame: number, direction: 1 | -1): number {
    let edge = anchorFrame;
    for (
      let frame = edge;
      Math.abs(frame - edge) * frameMs <= MAX_GAP_MS;
      frame += direction
    ) {
      // A single frame is a click, and a series of clicks would extend the edge indefinitely.
      if (
        Math.min(levelsDb[frame], levelsDb[frame - direction]) > weakThresholdDb
      ) {
        edge = frame;
      }
    }
    return edge;
  }

  return {
    start: extendEdge(anchors.start, -1),
    end: extendEdge(anchors.end - 1, 1) + 1,
  };
}
