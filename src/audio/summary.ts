import { ANALYSIS_SAMPLE_RATE } from '../types/audio';
import { createFilter } from './filters';
import { LEVEL_FRAME_MS, measureFrameLevels } from './levels';
import { encodePeaks, PEAK_COUNT } from './peaks';
import { estimateLevelProfile, findSpeechFrames } from './speechActivity';

/** Frames further below the loudest one are pauses, and do not count toward loudness. */
const LOUDNESS_GATE_DB = 25;
const SILENT_LEVEL_DB = -100;
/** The level at which the live meter shows nothing, about that of a quiet room. */
const METER_FLOOR_DB = -58;
const METER_CEILING_DB = -12;
/** Keeps the thump of the tap on the record button from counting as the first word. */
const ONSET_HIGH_PASS_HZ = 200;
/** Aliasing keeps the energy of a frame, so its level needs only every fourth sample. */
const ONSET_DECIMATION = 4;

function findLoudestDb(levelsDb: ArrayLike<number>): number {
  return Array.from(levelsDb).reduce(
    (loudestDb, levelDb) => Math.max(loudestDb, levelDb),
    SILENT_LEVEL_DB,
  );
}

/** Returns the mean power of the speech, in whole dBFS. */
function measureLoudnessDb(levelsDb: number[]): number {
  const gateDb = findLoudestDb(levelsDb) - LOUDNESS_GATE_DB;
  const powers = levelsDb
    .filter(levelDb => levelDb >= gateDb)
    .map(levelDb => 10 ** (levelDb / 10));
  const totalPower = powers.reduce((sum, power) => sum + power, 0);
  return totalPower > 0
    ? Math.round(10 * Math.log10(totalPower / powers.length))
    : SILENT_LEVEL_DB;
}

/** Divides `samples` into one equal window per waveform bar. */
export function splitIntoPeakWindows(samples: Float32Array): Float32Array[] {
  const windowLength = samples.length / PEAK_COUNT;
  return Array.from({ length: PEAK_COUNT }, (_, index) =>
    samples.subarray(
      Math.floor(index * windowLength),
      Math.floor((index + 1) * windowLength),
    ),
  );
}

/** Returns the waveform and the loudness of a file, from one window of it per bar. */
export function summarizeWindows(windows: Float32Array[]): {
  peaks: string;
  loudnessDb: number;
} {
  const levelsByWindow = windows.map(samples =>
    Array.from(measureFrameLevels(samples)),
  );
  return {
    peaks: encodePeaks(
      levelsByWindow.map(levelsDb => {
        const levelDb = findLoudestDb(levelsDb);
        return levelDb > SILENT_LEVEL_DB ? 10 ** (levelDb / 20) : 0;
      }),
    ),
    loudnessDb: measureLoudnessDb(levelsByWindow.flat()),
  };
}

/** Returns the start of the first word, without padding, or 0 when nothing stands out from the background. */
export function findSpeechStartMs(samples: Float32Array): number {
  const sampleRate = ANALYSIS_SAMPLE_RATE / ONSET_DECIMATION;
  const decimated = new Float32Array(
    Math.floor(samples.length / ONSET_DECIMATION),
  );
  for (let index = 0; index < decimated.length; index++) {
    decimated[index] = samples[index * ONSET_DECIMATION];
  }
  createFilter('highPass', ONSET_HIGH_PASS_HZ, sampleRate)(decimated);
  const levelsDb = measureFrameLevels(
    decimated,
    (sampleRate * LEVEL_FRAME_MS) / 1000,
  );
  const profile = estimateLevelProfile(levelsDb);
  const frames = profile && findSpeechFrames(levelsDb, profile, LEVEL_FRAME_MS);
  return (frames?.start ?? 0) * LEVEL_FRAME_MS;
}

/** Returns the height of the live level meter for one buffer, from 0 to 1. */
export function measureMeterLevel(samples: Float32Array): number {
  const levelDb = findLoudestDb(measureFrameLevels(samples));
  const fraction =
    (levelDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(1, Math.max(0, fraction));
}
