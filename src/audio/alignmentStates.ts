import { computeDotProduct } from './arrays';
import type { SpeechFrame } from './frameEncoder';
import type { Scheduler } from './scheduler';
import type { FrameRange } from './speechActivity';

// Costs are in units of cosine distance: 0 for equal frames, about 1 for unrelated ones.
// The frame encoder was trained with them. After a change, run `npm run train:encoder`.

/** The cost of advancing by 0, 1, 2 or 3 reference frames in one recording frame. */
export const ADVANCE_COSTS = [0.05, 0, 0.5, 1.4];

/** Keeps the closure of a stop consonant from becoming a pause between words. */
const PAUSE_ENTRY_COST = 0.4;

/** A pause absorbs a frame that the encoder takes for speech only when no word matches it. */
export const PAUSE_SPEECH_COST = 0.9;

/** Holds for sounds unlike those that the encoder was trained on. */
const PAUSE_LOUDNESS_COST = 0.45;

/** Multiplies the distance from a frame of the reference's gap, so that only a close match beats a word. */
const GAP_DISTANCE_FACTOR = 4;

/** Bounds the work of a pause: 1.5 s of the sound in its gap. */
const MAX_GAP_FRAME_COUNT = 75;

/** One frame of a reference word. */
interface WordState {
  kind: 'word';
  wordIndex: number;
  referenceFrame: SpeechFrame;
  /** Element n is the cost of arriving from the state n positions earlier. */
  stepCosts: number[];
}

/** The optional pause before, between or after the words. */
interface PauseState {
  kind: 'pause';
  nextWordIndex: number;
  /** The audible frames that the reference has there, such as a breath. */
  gapFrames: SpeechFrame[];
  stepCosts: number[];
}

export type State = WordState | PauseState;

/** Lists a pause, then the frames of each word followed by a pause. */
export async function createStates(
  frames: SpeechFrame[],
  wordRanges: FrameRange[],
  scheduler: Scheduler,
): Promise<State[]> {
  const states: State[] = [
    createPauseState(0, frames.slice(0, wordRanges[0].start), 0),
  ];
  let previousWordLength = 0;
  await scheduler.forEachIndex(wordRanges.length, wordIndex => {
    const { start, end } = wordRanges[wordIndex];
    frames.slice(start, end).forEach((referenceFrame, offset) => {
      const stepCosts = listStepCosts(offset, previousWordLength);
      states.push({ kind: 'word', wordIndex, referenceFrame, stepCosts });
    });
    previousWordLength = end - start;
    const gap = frames.slice(end, wordRanges[wordIndex + 1]?.start);
    states.push(createPauseState(wordIndex + 1, gap, previousWordLength));
  });
  return states;
}

function createPauseState(
  nextWordIndex: number,
  gap: SpeechFrame[],
  previousWordLength: number,
): PauseState {
  const entryCosts = ADVANCE_COSTS.slice(1, previousWordLength + 1).map(
    cost => cost + PAUSE_ENTRY_COST,
  );
  return {
    kind: 'pause',
    nextWordIndex,
    gapFrames: gap
      .filter(({ loudness }) => loudness > 0)
      .slice(0, MAX_GAP_FRAME_COUNT),
    stepCosts: [0, ...entryCosts],
  };
}

/** The steps into the frame at `offset` of a word. None skips the whole previous word. */
function listStepCosts(offset: number, previousWordLength: number): number[] {
  const pauseStep = offset + 1;
  if (pauseStep >= ADVANCE_COSTS.length) {
    return ADVANCE_COSTS;
  }
  // A step over the pause state is one longer than the frames that it advances.
  return [
    ...ADVANCE_COSTS.slice(0, pauseStep + 1),
    ...ADVANCE_COSTS.slice(pauseStep, pauseStep + previousWordLength),
  ];
}

/** The cost of assigning a frame of the recording to `state`. */
export function getFrameCost(state: State, frame: SpeechFrame): number {
  return state.kind === 'word'
    ? 1 - computeDotProduct(state.referenceFrame.embedding, frame.embedding)
    : getPauseCost(state, frame);
}

/** Sound that the reference's timings exclude from its words must not lengthen a word of the recording. */
function getPauseCost({ gapFrames }: PauseState, frame: SpeechFrame): number {
  return Math.min(
    PAUSE_SPEECH_COST * frame.speechScore +
      PAUSE_LOUDNESS_COST * frame.loudness,
    ...gapFrames.map(
      ({ embedding }) =>
        GAP_DISTANCE_FACTOR *
        (1 - computeDotProduct(embedding, frame.embedding)),
    ),
  );
}
