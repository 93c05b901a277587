import { PEAK_COUNT } from '../audio/peaks';
import {
  findSpeechStartMs,
  splitIntoPeakWindows,
  summarizeWindows,
} from '../audio/summary';
import { repairWavHeader } from '../audio/wav';
import { createAudioFilePath } from '../storage/paths';
import type { StagedFile } from '../storage/persistence';
import {
  ANALYSIS_SAMPLE_RATE,
  type AudioFormat,
  type TimeRange,
} from '../types/audio';
import type { FileSystem } from '../types/fileDevices';
import type { AudioFile } from '../types/library';
import type { ServiceContext } from './context';

/** Enough for a signature and for the metadata chunks before a WAV file's samples. */
export const HEADER_READ_BYTES = 64 * 1024;
/** The waveform of a longer file is sampled, so saving takes the same time at any length. */
const PEAK_WINDOW_MS = 400;
const MAX_FULL_SUMMARY_MS = PEAK_COUNT * PEAK_WINDOW_MS;

export interface StagedAudio {
  /** The fields for the record. */
  audio: AudioFile;
  /** The attachment for the commit. */
  file: StagedFile;
}

export function decodeForAnalysis(
  { devices }: ServiceContext,
  path: string,
  range: TimeRange,
): Promise<Float32Array> {
  return devices.decoder.decodeRange(path, range, ANALYSIS_SAMPLE_RATE);
}

/** Returns one window of `range` per waveform bar. */
async function decodePeakWindows(
  context: ServiceContext,
  path: string,
  range: TimeRange,
): Promise<Float32Array[]> {
  const durationMs = range.endMs - range.startMs;
  if (durationMs <= MAX_FULL_SUMMARY_MS) {
    return splitIntoPeakWindows(await decodeForAnalysis(context, path, range));
  }
  const windows: Float32Array[] = [];
  for (let index = 0; index < PEAK_COUNT; index++) {
    const startMs =
      range.startMs + Math.floor((index * durationMs) / PEAK_COUNT);
    const windowRange = { startMs, endMs: startMs + PEAK_WINDOW_MS };
    windows.push(await decodeForAnalysis(context, path, windowRange));
  }
  return windows;
}

/** Returns the waveform of a part of a library file, for which the stored one is too coarse. */
export async function measureRangePeaks(
  context: ServiceContext,
  filePath: string,
  range: TimeRange,
): Promise<string> {
  const path = context.store.resolvePath(filePath);
  return summarizeWindows(await decodePeakWindows(context, path, range)).peaks;
}

/** Measures the finished file at `sourcePath` and picks its path in the library. Rejects when it is unreadable. */
export async function stageAudioFile(
  context: ServiceContext,
  sourcePath: string,
  format: AudioFormat,
): Promise<StagedAudio> {
  const { decoder, fileSystem } = context.devices;
  const durationMs = Math.round(await decoder.getDurationMs(sourcePath));
  const sizeBytes = await fileSystem.getFileSize(sourcePath);
  const headSamples = await decodeForAnalysis(context, sourcePath, {
    startMs: 0,
    endMs: Math.min(durationMs, MAX_FULL_SUMMARY_MS),
  });
  if (!sizeBytes || headSamples.length === 0) {
    throw new Error(`sourcePath (${sourcePath}) holds no audio`);
  }
  const windows =
    durationMs <= MAX_FULL_SUMMARY_MS
      ? splitIntoPeakWindows(headSamples)
      : await decodePeakWindows(context, sourcePath, {
          startMs: 0,
          endMs: durationMs,
        });
  const filePath = createAudioFilePath(format);
  return {
    audio: {
      filePath,
      format,
      durationMs,
      sizeBytes,
      speechStartMs: findSpeechStartMs(headSamples),
      ...summarizeWindows(windows),
    },
    file: { sourcePath, filePath },
  };
}

/** Corrects the sizes in the header of an unfinished WAV file, and leaves a sound one unchanged. */
export async function repairWavFile(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  const header = repairWavHeader(
    await fileSystem.readBytes(path, 0, HEADER_READ_BYTES),
    (await fileSystem.getFileSize(path)) ?? 0,
  );
  if (header) {
    await fileSystem.overwriteBytes(path, 0, header);
  }
}
