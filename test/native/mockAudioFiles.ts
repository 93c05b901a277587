import type { TimeRange } from '../../src/types/audio';
import { mockDisk } from './mockFs';

/** A mock audio file holds its range of a ramp whose sample value is the time in seconds. */
export interface MockAudio extends TimeRange {
  channelCount: number;
}

export function writeMockAudio(path: string, audio: MockAudio): void {
  mockDisk.files.set(path, Buffer.from(JSON.stringify(audio)));
}

export function addAudioFile(
  path: string,
  durationMs: number,
  channelCount = 1,
): string {
  writeMockAudio(path, { startMs: 0, endMs: durationMs, channelCount });
  return path;
}

/** Throws when the file is missing or corrupt. */
export function readMockAudio(path: string): MockAudio {
  return JSON.parse(String(mockDisk.files.get(path)));
}
