import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findItem } from '../../storage/queries';
import type { TabName } from '../../types/library';
import type { Services } from '../createServices';
import {
  createAlternatingProgram,
  getExcerptRange,
  type Excerpt,
} from '../playback/programs';
import type { CaptureTarget } from '../recording/captureFile';
import { writeCueFile } from './cue';
import { recordTurn, type Turn } from './recordTurn';

/** A breath before each round, which also lets the screen finish opening. */
const LEAD_IN_MS = 700;
const MAX_SILENT_ROUNDS = 2;

export interface Exercise {
  target: CaptureTarget;
  /** What the learner listens to and says back. */
  model: Excerpt;
  /** The tab whose speed and gap apply. */
  tab: TabName;
}

export type PauseReason = 'user' | 'silence' | 'interrupted' | 'denied';

export interface HandsFreeState {
  status: 'running' | 'paused' | 'finished';
  phase: 'listen' | 'cue' | 'speak' | 'compare';
  roundNumber: number;
  pauseReason: PauseReason | null;
  /** One per saved round, oldest first. */
  recordingIds: string[];
}

export interface HandsFreeSession {
  state: StoreApi<HandsFreeState>;
  /** Also resumes, from the start of the round that is not saved yet. */
  startRounds(): void;
  pauseRounds(): void;
  /** Resolves when a take in progress has been saved. */
  finishRounds(): Promise<void>;
}

export function createHandsFreeSession(
  services: Services,
  { target, model, tab }: Exercise,
): HandsFreeSession {
  const { devices, store, playback, notices } = services;
  const state = createStore<HandsFreeState>(() => ({
    status: 'running',
    phase: 'listen',
    roundNumber: 1,
    pauseReason: null,
    recordingIds: [],
  }));
  // A resumed run waits until the previous one has saved its take.
  const enqueue = pLimit(1);
  let controller = new AbortController();
  let turn: Turn | undefined;

  function stopRun(changes: Partial<HandsFreeState>): void {
    controller.abort();
    turn?.endTurn();
    playback.stop();
    state.setState(changes);
  }

  function pauseRun(signal: AbortSignal, pauseReason: PauseReason): void {
    if (!signal.aborted) {
      stopRun({ status: 'paused', pauseReason });
    }
  }

  async function playExcerpts(
    signal: AbortSignal,
    excerpts: Excerpt[],
  ): Promise<void> {
    const program = createAlternatingProgram(target.topicId, tab, excerpts);
    if (
      !signal.aborted &&
      !(await playback.play({ ...program, overrides: { loop: false } }))
    ) {
      pauseRun(signal, 'interrupted');
    }
  }

  /** Returns the id of the saved take, or null when there is none. */
  async function captureRound(
    signal: AbortSignal,
    cuePath: string,
  ): Promise<string | null> {
    const { startMs, endMs } = getExcerptRange(model);
    state.setState({ phase: 'cue' });
    turn = recordTurn(services, {
      target,
      cuePath,
      expectedSpeechMs: endMs - startMs,
      onCueEnd: () => state.setState({ phase: 'speak' }),
    });
    const { reason, recordingId } = await turn.outcome;
    turn = undefined;
    if (recordingId) {
      const { recordingIds } = state.getState();
      state.setState({ recordingIds: [...recordingIds, recordingId] });
    }
    if (reason !== 'stopped' && reason !== 'discarded') {
      pauseRun(signal, reason === 'denied' ? 'denied' : 'interrupted');
    }
    return recordingId;
  }

  async function runRound(
    signal: AbortSignal,
    cuePath: string,
  ): Promise<boolean> {
    const roundNumber = state.getState().recordingIds.length + 1;
    state.setState({ phase: 'listen', roundNumber });
    await new Promise<void>(resolve =>
      devices.timer.startTimeout(resolve, LEAD_IN_MS),
    );
    await playExcerpts(signal, [model]);
    const id = signal.aborted ? null : await captureRound(signal, cuePath);
    const library = store.getLibrary();
    const take = id && findItem(library, { topicId: target.topicId, id });
    if (take && library.settings.handsFreeCompare) {
      state.setState({ phase: 'compare' });
      await playExcerpts(signal, [{ audio: take }, model]);
    }
    return id !== null;
  }

  async function runRounds(signal: AbortSignal): Promise<void> {
    const cuePath = await writeCueFile(devices);
    let silentRoundCount = 0;
    while (!signal.aborted) {
      const { handsFreeRoundCount } = store.getLibrary().settings;
      if (state.getState().recordingIds.length >= handsFreeRoundCount) {
        stopRun({ status: 'finished' });
      } else if (silentRoundCount >= MAX_SILENT_ROUNDS) {
        pauseRun(signal, 'silence');
      } else {
        const isSaved = await runRound(signal, cuePath);
        silentRoundCount = isSaved ? 0 : silentRoundCount + 1;
      }
    }
  }

  async function runWithResources(signal: AbortSignal): Promise<void> {
    const releaseFunctions = [
      services.wakeLock.acquireWakeLock(),
      // Each round would abort the job, and its permission prompt would need a tap.
      services.transcription.suspendTranscription(),
      devices.lifecycle.subscribe(lifecycleState => {
        if (lifecycleState === 'background') {
          pauseRun(signal, 'interrupted');
        }
      }),
    ];
    try {
      await runRounds(signal);
    } catch (error) {
      notices.showError(error, 'Could not start the round');
      pauseRun(signal, 'interrupted');
    } finally {
      releaseFunctions.forEach(release => release());
    }
  }

  return {
    state,

    startRounds() {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      state.setState({ status: 'running', phase: 'listen', pauseReason: null });
      enqueue(() => runWithResources(signal));
    },

    pauseRounds: () => pauseRun(controller.signal, 'user'),

    async finishRounds() {
      const outcome = turn?.outcome;
      stopRun({});
      await outcome;
      state.setState({ status: 'finished' });
    },
  };
}
