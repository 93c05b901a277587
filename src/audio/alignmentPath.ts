import { ADVANCE_COSTS, type State } from './alignmentStates';
import type { Scheduler } from './scheduler';

/** A path this much costlier than the best leaves the band. It allows for a skipped sentence. */
const BEAM_COST = 120;

/** Bounds time and memory per frame: 8 s of the reference on each side of the best path. */
const MAX_BAND_RADIUS = 400;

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
  state: State;
  /** The cost of the step into `state`, and that of the frame in it. */
  stepCost: number;
  frameCost: number;
}

export type CostFunction = (state: State, frame: number) => number;

/**
 * Assigns each recording frame to a state, by a banded Viterbi search that
 * visits every word in order. Returns null when the recording is too short to
 * hold the words.
 */
export async function findAlignmentPath(
  states: State[],
  frameCount: number,
  getCost: CostFunction,
  scheduler: Scheduler,
): Promise<PathPoint[] | null> {
  const firstViableStates = listFirstViableStates(states);
  if (firstViableStates.length > frameCount + 1) {
    return null;
  }

  const history: Backpointers[] = [];
  let band: Band = { firstState: 0, costs: [0] };
  await scheduler.forEachIndex(frameCount, frame => {
    const remainingFrameCount = frameCount - 1 - frame;
    const firstState = Math.max(
      band.firstState,
      firstViableStates[remainingFrameCount] ?? 0,
    );
    const { costs, steps } = advanceBand(
      band,
      firstState,
      states,
      frame,
      getCost,
    );
    history.push({ firstState, steps });
    band = pruneBand({ firstState, costs });
  });

  const path = new Array<PathPoint>(frameCount);
  let stateIndex = band.firstState + findMinIndex(band.costs);
  await scheduler.forEachIndex(frameCount, offset => {
    const frame = frameCount - 1 - offset;
    const state = states[stateIndex];
    const step = history[frame].steps[stateIndex - history[frame].firstState];
    path[frame] = {
      state,
      stepCost: state.stepCosts[step],
      frameCost: getCost(state, frame),
    };
    stateIndex -= step;
  });
  return path;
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

/** Extends the paths of `previous` by one frame, into the states from firstState on. */
function advanceBand(
  previous: Band,
  firstState: number,
  states: State[],
  frame: number,
  getCost: CostFunction,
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
    costs.push(bestCost + getCost(state, frame));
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
