import type { Unsubscribe } from '../types/devices';
import type { Services } from './createServices';
import { clearTemporaryFiles } from './temporaryFiles';

/** Runs at launch and at each return to the app, but never on a store that failed to load. */
async function runForegroundTasks(services: Services): Promise<void> {
  if (services.store.state.getState().status === 'ready') {
    await services.recording.recoverCaptures();
  }
}

/** Loads the library and starts the background work. Returns a function that stops it. */
export function startServices(services: Services): Unsubscribe {
  const { devices, store, playback, transcription } = services;
  let resumeTranscription: Unsubscribe | undefined;

  const stopFunctions = [
    transcription.startTranscription(),
    store.state.subscribe(async ({ status }, previous) => {
      if (status === 'ready' && previous.status !== 'ready') {
        await store.removeOrphans();
        await runForegroundTasks(services);
      }
    }),
    devices.lifecycle.subscribe(lifecycleState => {
      if (lifecycleState === 'background') {
        playback.pause();
        resumeTranscription ??= transcription.suspendTranscription();
      } else {
        resumeTranscription?.();
        resumeTranscription = undefined;
        runForegroundTasks(services);
      }
    }),
    playback.stop,
  ];

  clearTemporaryFiles(devices.fileSystem).then(store.loadLibrary);
  return () => stopFunctions.forEach(stop => stop());
}
