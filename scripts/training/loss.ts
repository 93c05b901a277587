import {
  findAlignmentPath,
  type PathPoint,
} from '../../src/audio/alignmentPath';
import {
  createStates,
  getFrameCost,
  PAUSE_SPEECH_COST,
  type State,
} from '../../src/audio/alignmentStates';
import {
  encodeFrames,
  type EncoderWeights,
  type SpeechFrame,
} from '../../src/audio/frameEncoder';
import { SPECTRUM_FRAME_MS } from '../../src/audio/melSpectrogram';
import type { ReferenceFeatures } from '../../src/audio/referenceFeatures';
import type { Scheduler } from '../../src/audio/scheduler';
import type { FeatureFrame } from '../../src/audio/speechFeatures';
import type { TimedWord } from '../../src/types/audio';
import {
  addScaled,
  backpropagate,
  type FrameGradient,
} from './backpropagation';

/** The labels are machine-made, so a frame this near its word is not an error. */
const LABEL_TOLERANCE_MS = 30;

/** A path should cost this much more than the labelled one for each frame that it gets wrong. */
const MARGIN_COST = 0.2;

/** Keeps the labelled path inside its labels, except where a word is too short for that. */
const LABEL_VIOLATION_COST = 10;

/** Above this the loss grows only logarithmically, so that a mislabelled take cannot dominate a batch. */
const LOSS_SCALE = 10;

export interface Example {
  reference: ReferenceFeatures;
  takeFrames: FeatureFrame[];
  /** Where the reference's words are in the take. */
  expectedWords: TimedWord[];
}

/**
 * Returns the structured hinge loss of one example, and adds its derivative to
 * `gradient`. The loss is the cost of the best path that agrees with the
 * labels, less that of the best path when each wrong frame has a discount.
 */
export async function accumulateLoss(
  weights: EncoderWeights,
  { reference, takeFrames, expectedWords }: Example,
  gradient: EncoderWeights,
  scheduler: Scheduler,
): Promise<number> {
  const referenceFrames = await encodeFrames(
    weights,
    reference.frames,
    scheduler,
  );
  const frames = await encodeFrames(weights, takeFrames, scheduler);
  const states = (
    await createStates(referenceFrames, reference.wordRanges, scheduler)
  ).map(removeGapFrames);
  const findPath = (errorCost: number): Promise<PathPoint[] | null> =>
    findAlignmentPath(
      states,
      frames.length,
      (state, frame) =>
        getFrameCost(state, frames[frame]) +
        (isExpectedState(state, frame, expectedWords) ? 0 : errorCost),
      scheduler,
    );
  const labelledPath = await findPath(LABEL_VIOLATION_COST);
  const competingPath = await findPath(-MARGIN_COST);
  if (!labelledPath || !competingPath) {
    return 0;
  }
  // The search is pruned, so the competing path can be the costlier one.
  const hingeLoss = Math.max(
    0,
    sumCosts(labelledPath) - sumCosts(competingPath),
  );
  const slope = 1 / (1 + hingeLoss / LOSS_SCALE);

  const frameGradients = new Map(
    [...referenceFrames, ...frames].map(frame => [
      frame,
      { embedding: frame.embedding.map(() => 0), speechScore: 0 },
    ]),
  );
  frames.forEach((frame, index) => {
    addCostGradient(frameGradients, labelledPath[index].state, frame, slope);
    addCostGradient(frameGradients, competingPath[index].state, frame, -slope);
  });
  const listGradients = (speechFrames: SpeechFrame[]): FrameGradient[] =>
    speechFrames.map(frame => frameGradients.get(frame)!);
  backpropagate(
    weights,
    reference.frames,
    listGradients(referenceFrames),
    gradient,
  );
  backpropagate(weights, takeFrames, listGradients(frames), gradient);
  return LOSS_SCALE * Math.log1p(hingeLoss / LOSS_SCALE);
}

function sumCosts(path: PathPoint[]): number {
  return path.reduce(
    (sum, { stepCost, frameCost }) => sum + (stepCost + frameCost),
    0,
  );
}

/** The encoder has to recognize a pause without help from the reference. */
function removeGapFrames(state: State): State {
  return state.kind === 'pause' ? { ...state, gapFrames: [] } : state;
}

function isExpectedState(
  state: State,
  frame: number,
  words: TimedWord[],
): boolean {
  const { startMs, endMs } =
    state.kind === 'word'
      ? words[state.wordIndex]
      : {
          startMs: words[state.nextWordIndex - 1]?.endMs ?? 0,
          endMs: words[state.nextWordIndex]?.startMs ?? Infinity,
        };
  const timeMs = (frame + 0.5) * SPECTRUM_FRAME_MS;
  return (
    timeMs >= startMs - LABEL_TOLERANCE_MS &&
    timeMs <= endMs + LABEL_TOLERANCE_MS
  );
}

/** Adds `factor` times the derivative of getFrameCost(state, frame). */
function addCostGradient(
  frameGradients: Map<SpeechFrame, FrameGradient>,
  state: State,
  frame: SpeechFrame,
  factor: number,
): void {
  const frameGradient = frameGradients.get(frame)!;
  if (state.kind === 'pause') {
    frameGradient.speechScore += factor * PAUSE_SPEECH_COST;
    return;
  }
  const { referenceFrame } = state;
  addScaled(frameGradient.embedding, referenceFrame.embedding, -factor);
  addScaled(
    frameGradients.get(referenceFrame)!.embedding,
    frame.embedding,
    -factor,
  );
}
