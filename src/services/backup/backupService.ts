import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServiceContext } from '../context';
import { describeError, UserError } from '../errors';
import type { PlaybackService } from '../playback/playbackService';
import { updateSettings } from '../settings';
import type { TranscriptionQueue } from '../transcription/transcriptionQueue';
import type { WakeLock } from '../wakeLock';
import { createAutomaticBackup, isBackupDue } from './automaticBackup';
import type { BackupInfo } from './keptBackups';
import {
  restoreBackup,
  type ModeChooser,
  type RestoreResult,
  type RestoreSource,
} from './restoreBackup';
import {
  prepareAudioFiles,
  prepareExport,
  prepareKeptBackup,
} from './sharedArchives';
import { clearStagingDirectory } from './staging';
import {
  createBackupTask,
  isCancellable,
  type BackupProgress,
  type BackupTask,
} from './task';

const ZIP_MIME_TYPE = 'application/zip';

export interface BackupState {
  /** The task that the user started. */
  task: (BackupProgress & { kind: 'share' | 'restore' }) | null;
  isAutomaticBackupRunning: boolean;
  /** Why the automatic backup that is due was not made. */
  warning: string | null;
  /** Increases whenever the kept backups may have changed. */
  revision: number;
}

/** Runs one task at a time. A task that the user cancels resolves without a result. */
export interface BackupService {
  state: StoreApi<BackupState>;
  exportBackup(): Promise<void>;
  shareBackup(backup: BackupInfo): Promise<void>;
  shareAudioFiles(): Promise<void>;
  deleteBackup(backup: BackupInfo): Promise<void>;
  restoreBackup(
    source: RestoreSource,
    chooseMode: ModeChooser,
  ): Promise<RestoreResult | null>;
  cancelTask(): void;
  /** Backs up if one is due and nothing else is running. Reports its own failures, and never rejects. */
  runAutomaticBackup(): Promise<void>;
}

interface BackupDependencies {
  playback: PlaybackService;
  transcription: TranscriptionQueue;
  wakeLock: WakeLock;
}

export function createBackupService(
  context: ServiceContext,
  { playback, transcription, wakeLock }: BackupDependencies,
): BackupService {
  const { store, devices, notices } = context;
  const state = createStore<BackupState>(() => ({
    task: null,
    isAutomaticBackupRunning: false,
    warning: null,
    revision: 0,
  }));
  const enqueue = pLimit(1);
  /** Belongs to the task that was started last, until it ends. */
  let latestController: AbortController | null = null;

  function incrementRevision(): void {
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function abortLatestTask(): void {
    if (latestController) {
      latestController.abort();
      devices.zip.cancelOperation();
    }
  }

  async function runTask<T>(
    work: (task: BackupTask) => Promise<T>,
    onProgress?: (progress: BackupProgress) => void,
  ): Promise<T | null> {
    const controller = new AbortController();
    latestController = controller;
    try {
      const task = createBackupTask(controller.signal, onProgress);
      task.startPhase('waiting');
      return await enqueue(() => work(task));
    } catch (error) {
      if (controller.signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      if (latestController === controller) {
        latestController = null;
      }
      incrementRevision();
    }
  }

  /** Takes over from an automatic backup, which stays due. */
  async function runUserTask<T>(
    kind: 'share' | 'restore',
    work: (task: BackupTask) => Promise<T>,
  ): Promise<T | null> {
    if (state.getState().task) {
      throw new UserError('Wait until the running export or restore ends');
    }
    abortLatestTask();
    const releaseWakeLock = wakeLock.acquireWakeLock();
    try {
      return await runTask(work, progress =>
        state.setState({ task: { ...progress, kind } }),
      );
    } finally {
      releaseWakeLock();
      state.setState({ task: null });
    }
  }

  /** Returns true when the user chose a destination. */
  async function shareArchive(
    prepare: (task: BackupTask) => Promise<string>,
  ): Promise<boolean> {
    const path = await runUserTask('share', prepare);
    return (
      path !== null &&
      (await devices.shareSheet.shareFile(path, ZIP_MIME_TYPE)) === 'shared'
    );
  }

  async function backUpIfDue(task: BackupTask): Promise<void> {
    await clearStagingDirectory(devices.fileSystem);
    if (await isBackupDue(context)) {
      state.setState({ isAutomaticBackupRunning: true });
      await createAutomaticBackup(context, task);
    }
    state.setState({ warning: null });
  }

  function showWarning(error: unknown): void {
    const cause = describeError(error, 'The backup could not be written.');
    const warning = `Automatic backup skipped. ${cause}`;
    // The Backup screen keeps showing it, so one toast is enough.
    if (state.getState().warning === null) {
      notices.showNotice({ kind: 'error', message: warning });
    }
    state.setState({ warning });
  }

  return {
    state,

    async exportBackup() {
      if (await shareArchive(task => prepareExport(context, task))) {
        const lastExportAt = devices.timer.getTime();
        await updateSettings(context, { lastExportAt }).catch(error =>
          notices.showError(error, 'Could not save the date of the export'),
        );
      }
    },

    async shareBackup(backup) {
      await shareArchive(task => prepareKeptBackup(context, backup, task));
    },

    async shareAudioFiles() {
      await shareArchive(task => prepareAudioFiles(context, task));
    },

    async deleteBackup({ filePath }) {
      await devices.fileSystem.removePath(filePath);
      incrementRevision();
    },

    async restoreBackup(source, chooseMode) {
      playback.stop();
      const releaseFunctions = [
        playback.blockPlayback(),
        transcription.suspendTranscription(),
      ];
      try {
        return await runUserTask('restore', task =>
          restoreBackup(context, source, chooseMode, task),
        );
      } finally {
        releaseFunctions.forEach(release => release());
      }
    },

    cancelTask() {
      const { task } = state.getState();
      if (task && isCancellable(task)) {
        state.setState({
          task: { ...task, phase: 'cancelling', fraction: null },
        });
        abortLatestTask();
      }
    },

    async runAutomaticBackup() {
      if (latestController || store.state.getState().status !== 'ready') {
        return;
      }
      await runTask(backUpIfDue).catch(showWarning);
      state.setState({ isAutomaticBackupRunning: false });
    },
  };
}
