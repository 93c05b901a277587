import { useStore } from 'zustand';
import type { RecordingState } from '../services/recording/recordingService';
import { useServices } from './useServices';

export function useRecording<T>(select: (state: RecordingState) => T): T {
  return useStore(useServices().recording.state, select);
}

export function useIsRecorderBusy(): boolean {
  return useRecording(({ status }) => status !== 'idle');
}

/** True from the tap on Record until the microphone is off. */
export function isCapturing({ status }: RecordingState): boolean {
  return status === 'starting' || status === 'recording';
}
