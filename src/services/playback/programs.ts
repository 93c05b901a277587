import type { TimeRange } from '../../types/audio';
import type { AudioFile, TabName } from '../../types/library';
import type { TabSettings } from '../../types/records';

/** Leaves about 20 dB of headroom for the peaks of speech. */
const TARGET_LOUDNESS_DB = -22;
/** A larger boost would mostly amplify noise, so the louder track is lowered instead. */
const MAX_BOOST_DB = 24;
/** Keeps an exemplar audible beside a take that holds only room noise. */
const MIN_TARGET_LOUDNESS_DB = -32;
/** What is kept before first words that are lined up, so that a soft onset is not cut. */
const LEAD_IN_MS = 100;
/** Keeps the sum of two centered tracks from clipping. */
const MIX_GAIN = 0.7;

export interface Track extends TimeRange {
  filePath: string;
  gain: number;
  pan: number;
}

export type PlaybackSettings = Pick<TabSettings, 'speed' | 'loop' | 'gapMs'>;

/** Steps play one after the other with a gap between them. The tracks of a step start together. */
export interface Program {
  /** Where the tracks' files are: a topic in the library, or a temporary directory. */
  source: { topicId: string } | { directory: string };
  /** The tab whose settings apply. */
  tab: TabName;
  overrides?: Partial<PlaybackSettings>;
  steps: Track[][];
}

/** A file, or a range of it. */
export interface Excerpt {
  audio: AudioFile;
  range?: TimeRange;
}

export function getExcerptRange({ audio, range }: Excerpt): TimeRange {
  return range ?? { startMs: 0, endMs: audio.durationMs };
}

function createTrack(excerpt: Excerpt, gain: number): Track {
  const { startMs, endMs } = getExcerptRange(excerpt);
  return { filePath: excerpt.audio.filePath, startMs, endMs, gain, pan: 0 };
}

function createMatchedTracks(excerpts: Excerpt[]): Track[] {
  const reachableDb = Math.min(
    TARGET_LOUDNESS_DB,
    ...excerpts.map(({ audio }) => audio.loudnessDb + MAX_BOOST_DB),
  );
  const targetDb = Math.max(MIN_TARGET_LOUDNESS_DB, reachableDb);
  return excerpts.map(excerpt => {
    const gainDb = Math.min(MAX_BOOST_DB, targetDb - excerpt.audio.loudnessDb);
    return createTrack(excerpt, 10 ** (gainDb / 20));
  });
}

export function getStepDurationMs(step: Track[]): number {
  return Math.max(...step.map(({ startMs, endMs }) => endMs - startMs));
}

export function createSingleProgram(
  topicId: string,
  tab: TabName,
  excerpt: Excerpt,
): Program {
  return { source: { topicId }, tab, steps: [[createTrack(excerpt, 1)]] };
}

/** Plays `excerpts` in turn, at the same loudness. */
export function createAlternatingProgram(
  topicId: string,
  tab: TabName,
  excerpts: Excerpt[],
): Program {
  const steps = createMatchedTracks(excerpts).map(track => [track]);
  return { source: { topicId }, tab, steps };
}

/** Starts each excerpt equally long before its first word. A range starts at its first word already. */
function alignSpeechStarts(excerpts: Excerpt[]): Excerpt[] {
  const leadInMs = Math.min(
    LEAD_IN_MS,
    ...excerpts.map(({ audio, range }) => (range ? 0 : audio.speechStartMs)),
  );
  return excerpts.map(({ audio, range }) => ({
    audio,
    range: range ?? {
      startMs: audio.speechStartMs - leadInMs,
      endMs: audio.durationMs,
    },
  }));
}

export function createComparisonProgram(
  topicId: string,
  take: Excerpt,
  exemplar: Excerpt,
  { compareMode, alignFirstWords, splitChannels }: TabSettings,
): Program {
  const excerpts = [take, exemplar];
  if (compareMode === 'alternating') {
    return createAlternatingProgram(topicId, 'comparison', excerpts);
  }
  const tracks = createMatchedTracks(
    alignFirstWords ? alignSpeechStarts(excerpts) : excerpts,
  ).map((track, index) =>
    splitChannels
      ? { ...track, pan: index === 0 ? -1 : 1 }
      : { ...track, gain: track.gain * MIX_GAIN },
  );
  return { source: { topicId }, tab: 'comparison', steps: [tracks] };
}
