import { createTone } from '../../audio/tone';
import { encodeWav } from '../../audio/wav';
import type { DeviceServices } from '../../types/devices';
import { createTemporaryDirectory } from '../temporaryFiles';

const CUE_FREQUENCY_HZ = 880;
const CUE_DURATION_MS = 140;
const CUE_SAMPLE_RATE = 44100;
const CUE_GAIN = 0.35;

/** Returns the path of the beep that tells the learner to speak. */
export async function writeCueFile({
  fileSystem,
}: DeviceServices): Promise<string> {
  const path = `${await createTemporaryDirectory(fileSystem)}/cue.wav`;
  const samples = createTone(
    CUE_FREQUENCY_HZ,
    CUE_DURATION_MS,
    CUE_SAMPLE_RATE,
  );
  await fileSystem.writeBytes(path, encodeWav(samples, CUE_SAMPLE_RATE));
  return path;
}

/** Resolves when the cue is over. A cue that cannot play is skipped, since the screen shows it too. */
export function playCue(
  { player }: DeviceServices,
  path: string,
): Promise<void> {
  const track = {
    path,
    startMs: 0,
    endMs: CUE_DURATION_MS,
    gain: CUE_GAIN,
    pan: 0,
  };
  return new Promise(resolve => {
    player
      .playTracks([track], 1, { onEnd: resolve, onInterruption: resolve })
      .catch(() => resolve());
  });
}
