import { createLibraryStore } from '../storage/libraryStore';
import type { DeviceServices } from '../types/devices';
import {
  createBackupService,
  type BackupService,
} from './backup/backupService';
import type { ServiceContext } from './context';
import { createNotices } from './notices';
import {
  createPlaybackService,
  type PlaybackService,
} from './playback/playbackService';
import {
  createRecordingService,
  type RecordingService,
} from './recording/recordingService';
import {
  createTranscriptionQueue,
  type TranscriptionQueue,
} from './transcription/transcriptionQueue';
import { createWakeLock, type WakeLock } from './wakeLock';

/** The context, and the services that hold state. Other use cases are functions of the context. */
export interface Services extends ServiceContext {
  backup: BackupService;
  playback: PlaybackService;
  recording: RecordingService;
  transcription: TranscriptionQueue;
  wakeLock: WakeLock;
}

/** Touches no device. Call startServices to load the library. */
export function createServices(devices: DeviceServices): Services {
  const context: ServiceContext = {
    devices,
    store: createLibraryStore(devices),
    notices: createNotices(),
  };
  const wakeLock = createWakeLock(devices.keepAwake);
  const playback = createPlaybackService(context, wakeLock);
  const transcription = createTranscriptionQueue(context);
  const dependencies = { playback, transcription, wakeLock };
  return {
    ...context,
    ...dependencies,
    recording: createRecordingService(context, dependencies),
    backup: createBackupService(context, dependencies),
  };
}
