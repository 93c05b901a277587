import type { Scheduler } from './scheduler';
import { computeDotProduct, type SpeechFrame } from './speechFeatures';

// Costs are in units of cosine distance: 0 for equal frames, about 1 for unrelated ones.

/** The cost of advancing by 0, 1, 2 or 3 reference frames in one recording frame. */
const ADVANCE_COSTS = [0.1, 0, 0.4, 1.6];

/** Keeps the closure of a stop consonant from becoming a pause between words. */
const PAUSE_ENTRY_COST = 0.8;

/** A pause absorbs silence cheaply, and speech only when no word matches it. */
const SILENT_PAUSE_COST = 0.1;
const LOUD_PAUSE_COST = 1.2;

/** Added to the distance from a frame of the reference's gap, so that only a close match beats a word. */
const GAP_MATCH_COST = 0.45;

/** Bounds the work of a pause: 1 s of the sound in its gap. */
const MAX_GAP_FRAME_COUNT = 50;

/** A path this much costlier than the best leaves the band. It allows for a skipped sentence. */
const BEAM_COST = 120;

/** Bounds time and memory per frame: 8 s of the reference on each side of the best path. */
const MAX_BAND_RADIUS = 400;

/** A reference frame of a word, or the optional pause before, between or after the words. */
interface State {
  /** null for a pause. */
  wordIndex: number | null;
  features: number[] | null;
  /** For a pause, the audible frames that the reference has there, such as a breath. */
  gapFrames?: SpeechFrame[];
  /** Element n is the cost of arriving from the state n positions earlier. */
  stepCosts: number[];
}

/** The states that are still in the search at one recording frame. */
interface Band {
  firstState: number;
  costs: number[];
}

/** For each state of a band, the step by which its best path arrived. */
interface Backpointers {
  firstState: number;
  steps: Uint8Array;
}

export interface PathPoint {
  /** null in a pause. */
  wordIndex: number | null;
  cost: number;
}

/**
 * Assigns each recording frame to a reference word or a pause, by a banded
 * Viterbi search that visits every word in order. Returns null when the
 * recording is too short to hold the words. referenceGaps holds the frames
 * before each word, and then those after the last.
 */
export async function findAlignmentPath(
  referenceWords: SpeechFrame[][],
  frames: SpeechFrame[],
  scheduler: Scheduler,
  referenceGaps: SpeechFrame[][] = [],
): Promise<PathPoint[] | null> {
  const states = await createStates(referenceWords, referenceGaps, scheduler);
  const firstViableStates = listFirstViableStates(states);
  if (firstViableStates.length > frames.length + 1) {
    return null;
  }

  const history: Backpointers[] = [];
  let band: Band = { firstState: 0, costs: [0] };
  await scheduler.forEachIndex(frames.length, frame => {
    const remainingFrameCount = frames.length - 1 - frame;
    const firstState = Math.max(
      band.firstState,
      firstViableStates[remainingFrameCount] ?? 0,
    );
    const { costs, steps } = advanceBand(
      band,
      firstState,
      states,
      frames[frame],
    );
    history.push({ firstState, steps });
    band = pruneBand({ firstState, costs });
  });

  const path = new Array<PathPoint>(frames.length);
  let stateIndex = band.firstState + findMinIndex(band.costs);
  await scheduler.forEachIndex(frames.length, offset => {
    const frame = frames.length - 1 - offset;
    const state = states[stateIndex];
    const step = history[frame].steps[stateIndex - history[frame].firstState];
    path[frame] = {
      wordIndex: state.wordIndex,
      cost: state.stepCosts[step] + getFrameCost(state, frames[frame]),
    };
    stateIndex -= step;
  });
  return path;
}

async function createStates(
  referenceWords: SpeechFrame[][],
  referenceGaps: SpeechFrame[][],
  scheduler: Scheduler,
): Promise<State[]> {
  const states = [createPauseState([], referenceGaps[0])];
  await scheduler.forEachIndex(referenceWords.length, wordIndex => {
    const wordFrames = referenceWords[wordIndex];
    const previousWordLength = referenceWords[wordIndex - 1]?.length ?? 0;
    wordFrames.forEach(({ features }, offset) => {
      const stepCosts = listStepCosts(offset, previousWordLength);
      states.push({ wordIndex, features, stepCosts });
    });
    const entryCosts = ADVANCE_COSTS.slice(1, wordFrames.length + 1).map(
      cost => cost + PAUSE_ENTRY_COST,
    );
    states.push(createPauseState(entryCosts, referenceGaps[wordIndex + 1]));
  });
  return states;
}

function createPauseState(
  entryCosts: number[],
  gap: SpeechFrame[] = [],
): State {
  return {
    wordIndex: null,
    features: null,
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

/**
 * Element n is the first state that can finish the last word in n more frames.
 * The band never falls behind it, so pruning cannot remove every complete path.
 */
function listFirstViableStates(states: State[]): number[] {
  let first = states.length - 2;
  const firstStates = [first];
  while (first > 0) {
    first -= states[first].stepCosts.length - 1;
    firstStates.push(first);
  }
  return firstStates;
}

function getFrameCost(state: State, frame: SpeechFrame): number {
  return state.features
    ? 1 - computeDotProduct(state.features, frame.features)
    : getPauseCost(state, frame);
}

/** Sound that the reference's timings exclude from its words must not lengthen a word of the recording. */
function getPauseCost({ gapFrames = [] }: State, frame: SpeechFrame): number {
  return Math.min(
    SILENT_PAUSE_COST + frame.loudness * (LOUD_PAUSE_COST - SILENT_PAUSE_COST),
    ...gapFrames.map(
      ({ features }) =>
        GAP_MATCH_COST + 1 - computeDotProduct(features, frame.features),
    ),
  );
}

/** Extends the paths of `previous` by one frame, into the states from firstState on. */
function advanceBand(
  previous: Band,
  firstState: number,
  states: State[],
  frame: SpeechFrame,
): { costs: number[]; steps: Uint8Array } {
  const previousCosts = previous.costs;
  const endState = Math.min(
    states.length,
    previous.firstState + previousCosts.length + ADVANCE_COSTS.length,
  );
  const costs: number[] = [];
  const steps = new Uint8Array(endState - firstState);
  for (let index = 0; index < steps.length; index++) {
    const state = states[firstState + index];
    const { stepCosts } = state;
    const previousIndex = firstState + index - previous.firstState;
    const maxStep = Math.min(stepCosts.length - 1, previousIndex);
    let bestCost = Infinity;
    for (let step = 0; step <= maxStep; step++) {
      // Beyond the end of previousCosts the cost is NaN, which is never the best.
      const cost = previousCosts[previousIndex - step] + stepCosts[step];
      if (cost < bestCost) {
        bestCost = cost;
        steps[index] = step;
      }
    }
    costs.push(bestCost + getFrameCost(state, frame));
  }
  return { costs, steps };
}

function pruneBand({ firstState, costs }: Band): Band {
  const bestIndex = findMinIndex(costs);
  const maxCost = costs[bestIndex] + BEAM_COST;
  let first = Math.max(0, bestIndex - MAX_BAND_RADIUS);
  let last = Math.min(costs.length - 1, bestIndex + MAX_BAND_RADIUS);
  while (costs[first] > maxCost) {
    first++;
  }
  while (costs[last] > maxCost) {
    last--;
  }
  return {
    firstState: firstState + first,
    costs: costs.slice(first, last + 1),
  };
}

function findMinIndex(values: number[]): number {
  return values.indexOf(Math.min(...values));
}
