export type BackupPhase =
  | 'waiting'
  | 'reading'
  | 'collecting'
  | 'archiving'
  | 'copying'
  | 'extracting'
  | 'saving'
  | 'cancelling';

export interface BackupProgress {
  phase: BackupPhase;
  /** From 0 to 1, or null when the phase reports none. */
  fraction: number | null;
}

/** Connects long work to its progress display and its Cancel button. */
export interface BackupTask {
  /** Throws when the task was cancelled. */
  startPhase(phase: BackupPhase): void;
  reportFraction(fraction: number): void;
  /** Throws when the task was cancelled. */
  checkNotCancelled(): void;
}

/** The "saving" phase is the commit, which runs to its end. */
export function isCancellable({ phase }: BackupProgress): boolean {
  return phase !== 'saving' && phase !== 'cancelling';
}

export function createBackupTask(
  signal: AbortSignal,
  onProgress?: (progress: BackupProgress) => void,
): BackupTask {
  let progress: BackupProgress = { phase: 'waiting', fraction: null };

  function checkNotCancelled(): void {
    if (signal.aborted) {
      throw new Error(`Backup task was cancelled in phase ${progress.phase}`);
    }
  }

  return {
    checkNotCancelled,

    startPhase(phase) {
      checkNotCancelled();
      progress = { phase, fraction: null };
      onProgress?.(progress);
    },

    reportFraction(exactFraction) {
      // Extraction reports once per file, so rounding bounds the number of renders.
      const fraction = Math.floor(exactFraction * 100) / 100;
      if (fraction !== progress.fraction && !signal.aborted) {
        progress = { ...progress, fraction };
        onProgress?.(progress);
      }
    },
  };
}
