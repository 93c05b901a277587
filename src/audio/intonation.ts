import type { TimedWord, TimeRange } from '../types/audio';
import { getMean, getPercentile } from './arrays';
import { PITCH_FRAME_MS } from './pitch';

/** The spacing of a word's points in the exemplar. */
const POINT_SPACING_MS = 20;
const MIN_POINT_COUNT = 3;

/** No voice moves this far in one frame, so such a step is a tracking error. */
const MAX_STEP_SEMITONES = 4;

/** A shorter voiced run is a consonant's transient, not melody. */
const MIN_RUN_FRAME_COUNT = 4;

/** A run that averages this far from the median is creak, or is an octave error if it is brief. */
const OUTLIER_SEMITONES = 9;
const MIN_HIGH_RUN_FRAME_COUNT = 12;

/** Averaging over 70 ms removes jitter and keeps the shape of a syllable. */
const SMOOTHING_RADIUS_FRAMES = 3;

/** The median of a longer passage comes from a sample of its frames, which bounds the sort. */
const MAX_MEDIAN_FRAME_COUNT = 2000;

export interface PitchedSpeech {
  pitchHz: Float32Array;
  words: TimedWord[];
}

/** Evenly spaced points across a word, in semitones from the speaker's median; null where unvoiced. */
export type Contour = (number | null)[];

export interface WordIntonation {
  text: string;
  exemplarRange: TimeRange;
  takeRange: TimeRange;
  exemplarSemitones: Contour;
  /** As many points as exemplarSemitones. */
  takeSemitones: Contour;
}

/** Warps the take's melody onto the exemplar's words. */
export function compareIntonation(
  exemplar: PitchedSpeech,
  take: PitchedSpeech,
): WordIntonation[] {
  if (exemplar.words.length !== take.words.length) {
    throw new Error(
      `take.words.length (${take.words.length}) must equal exemplar.words.length (${exemplar.words.length})`,
    );
  }
  const exemplarMelody = extractMelody(exemplar);
  const takeMelody = extractMelody(take);
  return exemplar.words.map(({ text, startMs, endMs }, index) => {
    const takeWord = take.words[index];
    const exemplarRange = { startMs, endMs };
    const takeRange = { startMs: takeWord.startMs, endMs: takeWord.endMs };
    const pointCount = Math.max(
      MIN_POINT_COUNT,
      Math.round((endMs - startMs) / POINT_SPACING_MS),
    );
    return {
      text,
      exemplarRange,
      takeRange,
      exemplarSemitones: sampleContour(
        exemplarMelody,
        exemplarRange,
        pointCount,
      ),
      takeSemitones: sampleContour(takeMelody, takeRange, pointCount),
    };
  });
}

/** Returns the smoothed semitones of each pitch frame, and NaN where there is no melody. */
function extractMelody({ pitchHz, words }: PitchedSpeech): Float32Array {
  const melody = new Float32Array(pitchHz.length).fill(NaN);
  const firstFrame = Math.floor((words[0]?.startMs ?? 0) / PITCH_FRAME_MS);
  const endFrame = Math.ceil((words.at(-1)?.endMs ?? 0) / PITCH_FRAME_MS);
  const spokenHz = pitchHz.subarray(firstFrame, endFrame);
  const medianHz = estimateMedianHz(spokenHz);
  const maxStepRatio = 2 ** (MAX_STEP_SEMITONES / 12);

  let run: number[] = [];
  for (let frame = 0; frame <= spokenHz.length; frame++) {
    const hz = spokenHz[frame];
    const ratio = hz / spokenHz[frame - 1];
    const isContinuous = ratio < maxStepRatio && ratio > 1 / maxStepRatio;
    if (!isContinuous && run.length > 0) {
      if (isMelodic(run)) {
        writeSmoothedRun(run, melody, firstFrame + frame - run.length);
      }
      run = [];
    }
    if (hz > 0) {
      run.push(12 * Math.log2(hz / medianHz));
    }
  }
  return melody;
}

function estimateMedianHz(pitchHz: Float32Array): number {
  const stride = Math.ceil(pitchHz.length / MAX_MEDIAN_FRAME_COUNT);
  const voicedHz: number[] = [];
  for (let frame = 0; frame < pitchHz.length; frame += stride) {
    if (pitchHz[frame] > 0) {
      voicedHz.push(pitchHz[frame]);
    }
  }
  return getPercentile(voicedHz, 50);
}

function isMelodic(run: number[]): boolean {
  const mean = getMean(run);
  const minFrameCount =
    mean > OUTLIER_SEMITONES ? MIN_HIGH_RUN_FRAME_COUNT : MIN_RUN_FRAME_COUNT;
  return mean > -OUTLIER_SEMITONES && run.length >= minFrameCount;
}

/** A moving average whose window is truncated at the ends of the run. */
function writeSmoothedRun(
  run: number[],
  melody: Float32Array,
  firstFrame: number,
): void {
  let sum = 0;
  let start = 0;
  let end = 0;
  for (let index = 0; index < run.length; index++) {
    while (end < run.length && end <= index + SMOOTHING_RADIUS_FRAMES) {
      sum += run[end++];
    }
    if (start < index - SMOOTHING_RADIUS_FRAMES) {
      sum -= run[start++];
    }
    melody[firstFrame + index] = sum / (end - start);
  }
}

function sampleContour(
  melody: Float32Array,
  { startMs, endMs }: TimeRange,
  pointCount: number,
): Contour {
  const points: Contour = [];
  for (let index = 0; index < pointCount; index++) {
    const timeMs = startMs + ((index + 0.5) * (endMs - startMs)) / pointCount;
    const semitones = melody[Math.round(timeMs / PITCH_FRAME_MS)];
    points.push(Number.isFinite(semitones) ? semitones : null);
  }
  return points.map(smoothPoint);
}

/** Rounds the corner where two runs meet, and drops an isolated point, which would draw as a dot. */
function smoothPoint(
  point: number | null,
  index: number,
  points: Contour,
): number | null {
  const previous = points[index - 1] ?? null;
  const next = points[index + 1] ?? null;
  if (point === null || (previous === null && next === null)) {
    return null;
  }
  return previous === null || next === null
    ? point
    : (previous + 2 * point + next) / 4;
}
