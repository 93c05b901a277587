import { createEndpointDetector } from '../../audio/endpoint';
import type { Services } from '../createServices';
import type { CaptureTarget } from '../recording/captureFile';
import type { RecordingOutcome } from '../recording/recordingService';
import { playCue } from './cue';

/** Covers the output latency and the room's echo, so that the cue is not in the take. */
const CUE_TAIL_MS = 200;
const NO_SPEECH_TIMEOUT_MS = 6000;
/** A turn ends after this multiple of the exemplar's length, even in noise that never stops. */
const MAX_TURN_FACTOR = 4;

export interface TurnRequest {
  target: CaptureTarget;
  expectedSpeechMs: number;
  cuePath: string;
  onCueEnd(): void;
}

export interface Turn {
  /** Its reason is "discarded" when no speech was heard. */
  outcome: Promise<RecordingOutcome>;
  /** Ends the turn now, keeping the take if there was speech. */
  endTurn(): void;
}

/**
 * Records until the learner stops speaking. The cue waits for the first buffer,
 * so a slow microphone cannot miss the first word.
 */
export function recordTurn(
  { devices, recording }: Services,
  { target, expectedSpeechMs, cuePath, onCueEnd }: TurnRequest,
): Turn {
  const detector = createEndpointDetector({ expectedSpeechMs });
  const maxTurnMs = NO_SPEECH_TIMEOUT_MS + expectedSpeechMs * MAX_TURN_FACTOR;
  let isCueStarted = false;
  let hasSpeech = false;
  let turnStartMs = Infinity;

  function endTurn(): void {
    recording.stopRecording(hasSpeech ? 'stopped' : 'discarded');
  }

  async function startCue(): Promise<void> {
    isCueStarted = true;
    await playCue(devices, cuePath);
    turnStartMs = recording.state.getState().elapsedMs + CUE_TAIL_MS;
    onCueEnd();
  }

  function handleSamples(samples: Float32Array, elapsedMs: number): void {
    if (!isCueStarted) {
      startCue();
    }
    const turnMs = elapsedMs - turnStartMs;
    if (turnMs <= 0) {
      return;
    }
    const endpointState = detector.pushSamples(samples);
    hasSpeech = endpointState !== 'waiting';
    const timeoutMs = hasSpeech ? maxTurnMs : NO_SPEECH_TIMEOUT_MS;
    if (endpointState === 'ended' || turnMs >= timeoutMs) {
      endTurn();
    }
  }

  const outcome = recording.recordTake(target, {
    onSamples: handleSamples,
    // An interrupted turn with no speech is skipped whole.
    getSkippedMs: () => (hasSpeech ? turnStartMs : Infinity),
  });
  return { outcome, endTurn };
}
