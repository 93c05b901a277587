import { NativeConverter } from 'sayback-native';
import type { Trimmer } from '../../types/audioDevices';
import { awaitOutputFile } from '../outputFile';

export const trimmer: Trimmer = {
  async convertRange(inputPath, outputPath, { startMs, endMs }, format) {
    // iOS selects the container by extension, and a failure removes the output.
    if (!outputPath.endsWith(`.${format}`) || outputPath === inputPath) {
      throw new Error(
        `outputPath (${outputPath}) must be a new .${format} file`,
      );
    }
    await awaitOutputFile(
      outputPath,
      NativeConverter.convertRange(
        inputPath,
        outputPath,
        startMs,
        endMs,
        format,
      ),
    );
  },
};
