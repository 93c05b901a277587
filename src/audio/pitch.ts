import { getPercentile } from './arrays';
import { findPitchCandidates, type PitchCandidate } from './pitchCandidates';
import { createScheduler, type Scheduler } from './scheduler';

export { PITCH_FRAME_MS } from './pitchCandidates';

/** The strength of the unvoiced state: a weaker candidate needs support from its neighbors. */
const VOICING_THRESHOLD = 0.35;

/** Transition costs, in units of strength. The voice moves smoothly and seldom switches. */
const COST_PER_OCTAVE = 0.5;
const VOICING_SWITCH_COST = 0.2;

/** A speaker stays near their median pitch, and a candidate far from it is seldom real. */
const USUAL_RANGE_OCTAVES = 0.75;
const OUT_OF_RANGE_COST_PER_OCTAVE = 0.5;

/** The median is estimated from the frames that are at least this periodic. */
const MIN_CERTAIN_STRENGTH = 0.7;

/** The end of the best path into one state of one frame. */
interface PathNode {
  /** log2 of the frequency in Hz, or null for the unvoiced state. */
  octave: number | null;
  score: number;
  previous: PathNode | null;
}

/** Returns the pitch in Hz at every multiple of PITCH_FRAME_MS, and 0 where unvoiced. */
export async function trackPitch(samples: Float32Array): Promise<Float32Array> {
  const scheduler = createScheduler();
  const candidates = await findPitchCandidates(samples, scheduler);
  return findBestTrack(candidates, scheduler);
}

/** Viterbi search over each frame's candidates and its unvoiced state. */
async function findBestTrack(
  candidates: PitchCandidate[][],
  scheduler: Scheduler,
): Promise<Float32Array> {
  const medianOctave = estimateMedianOctave(candidates);
  let nodes: PathNode[] = [{ octave: null, score: 0, previous: null }];
  await scheduler.forEachIndex(candidates.length, frame => {
    nodes = [
      extendPath(nodes, null, VOICING_THRESHOLD),
      ...candidates[frame].map(({ octave, strength }) =>
        extendPath(
          nodes,
          octave,
          strength - getRangeCost(octave, medianOctave),
        ),
      ),
    ];
  });

  const pitchHz = new Float32Array(candidates.length);
  let node = extendPath(nodes, null, 0).previous;
  for (let frame = pitchHz.length - 1; frame >= 0 && node; frame--) {
    pitchHz[frame] = node.octave === null ? 0 : 2 ** node.octave;
    node = node.previous;
  }
  return pitchHz;
}

function estimateMedianOctave(candidates: PitchCandidate[][]): number | null {
  const octaves = candidates
    .filter(
      frame => frame.length > 0 && frame[0].strength >= MIN_CERTAIN_STRENGTH,
    )
    .map(frame => frame[0].octave);
  return octaves.length > 0 ? getPercentile(octaves, 50) : null;
}

function getRangeCost(octave: number, medianOctave: number | null): number {
  const distance = Math.abs(octave - (medianOctave ?? octave));
  return (
    OUT_OF_RANGE_COST_PER_OCTAVE * Math.max(0, distance - USUAL_RANGE_OCTAVES)
  );
}

function extendPath(
  previousNodes: PathNode[],
  octave: number | null,
  strength: number,
): PathNode {
  const node: PathNode = { octave, score: -Infinity, previous: null };
  for (const previous of previousNodes) {
    const score =
      previous.score + strength - getTransitionCost(previous.octave, octave);
    if (score > node.score) {
      node.score = score;
      node.previous = previous;
    }
  }
  return node;
}

function getTransitionCost(
  fromOctave: number | null,
  toOctave: number | null,
): number {
  if (fromOctave === null || toOctave === null) {
    return fromOctave === toOctave ? 0 : VOICING_SWITCH_COST;
  }
  return COST_PER_OCTAVE * Math.abs(toOctave - fromOctave);
}
