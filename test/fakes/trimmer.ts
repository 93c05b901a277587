import type { Trimmer } from '../../src/types/audioDevices';
import { decodeAudioFile, encodeAudioFile, sliceAudio } from './audioFile';
import type { FakeFileSystem } from './fileSystem';

export function createFakeTrimmer(fileSystem: FakeFileSystem): Trimmer {
  return {
    async convertRange(inputPath, outputPath, range, format) {
      if ((await fileSystem.getFileSize(outputPath)) !== null) {
        throw new Error(`EEXIST: File exists: ${outputPath}`);
      }
      const input = decodeAudioFile(fileSystem.getFileBytes(inputPath));
      const output = sliceAudio(input, range);
      if (output.samples.length === 0) {
        throw new Error(
          `range (${range.startMs} to ${range.endMs} ms) holds no samples of ${inputPath}`,
        );
      }
      await fileSystem.writeBytes(outputPath, encodeAudioFile(output, format));
    },
  };
}
