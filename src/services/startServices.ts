import type { Unsubscribe } from '../types/devices';
import type { Services } from './createServices';
import { clearTemporaryFiles } from './temporaryFiles';

/** Lets the first screen render before the backup competes with it. */
export const AUTOMATIC_BACKUP_DELAY_MS = 3000;

/** Loads the library and starts the background work. Returns a function that stops it. */
export function startServices(services: Services): Unsubscribe {
  const { devices, store, playback, transcription } = services;
  const backgroundHolds: Unsubscribe[] = [];
  let cancelBackupTimeout: Unsubscribe | undefined;

  /** Runs at launch and at each return to the app, but never on a store that failed to load. */
  async function runForegroundTasks(): Promise<void> {
    if (store.state.getState().status === 'ready') {
      cancelBackupTimeout?.();
      cancelBackupTimeout = devices.timer.startTimeout(
        services.backup.runAutomaticBackup,
        AUTOMATIC_BACKUP_DELAY_MS,
      );
      await services.recording.recoverCaptures();
    }
  }

  const stopFunctions = [
    transcription.startTranscription(),
    store.state.subscribe(async ({ status }, previous) => {
      if (status === 'ready' && previous.status !== 'ready') {
        await store.removeOrphans();
        await runForegroundTasks();
      }
    }),
    devices.lifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'background') {
        cancelBackupTimeout?.();
        backgroundHolds.push(
          playback.blockPlayback(),
          transcription.suspendTranscription(),
        );
      } else {
        backgroundHolds.splice(0).forEach(release => release());
        runForegroundTasks();
      }
    }),
    playback.stop,
    () => cancelBackupTimeout?.(),
  ];

  clearTemporaryFiles(devices.fileSystem).then(store.loadLibrary);
  return () => stopFunctions.forEach(stop => stop());
}
