import type { PlayerTrack } from '../../src/types/audioDevices';
import type { DeviceServices } from '../../src/types/devices';
import { createAudioSession } from '../../src/native/audio/audioSession';
import { createDecoder } from '../../src/native/audio/decoder';
import { createPlayer } from '../../src/native/audio/player';
import { createRecorder } from '../../src/native/audio/recorder';
import { addAudioFile } from './mockAudioFiles';
import { mockSystem } from './mockAudioGraph';
import { DocumentDirectoryPath } from './mockFs';

export const CAPTURE_PATH = `${DocumentDirectoryPath}/library/captures/take.wav`;

export function createAudioDevices(): Pick<
  DeviceServices,
  'player' | 'recorder'
> {
  const session = createAudioSession();
  return {
    player: createPlayer(session, createDecoder()),
    recorder: createRecorder(session),
  };
}

/** Adds a file of `durationMs` and returns a track that plays all of it. */
export function createTrack(
  durationMs: number,
  overrides: Partial<PlayerTrack> = {},
): PlayerTrack {
  const path = addAudioFile(`/audio/${durationMs}.m4a`, durationMs);
  return { path, startMs: 0, endMs: durationMs, gain: 1, pan: 0, ...overrides };
}

export function createListener(): Record<
  'onEnd' | 'onInterruption' | 'onSamples' | 'onError',
  jest.Mock
> {
  return {
    onEnd: jest.fn(),
    onInterruption: jest.fn(),
    onSamples: jest.fn(),
    onError: jest.fn(),
  };
}

export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Renders `source` until its queue stays empty. */
export async function renderToEnd(
  source = mockSystem.sources.at(-1)!,
): Promise<void> {
  do {
    await flushPromises();
  } while (source.renderNextBuffer());
}
