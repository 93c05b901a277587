import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  WavOutputFormat,
} from 'mediabunny';
import type { Trimmer } from '../../src/types/audioDevices';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';

const ENCODINGS = {
  // At 16 kHz the encoder can loop forever on digital silence.
  m4a: {
    Format: Mp4OutputFormat,
    audio: { codec: 'aac', bitrate: 96000, sampleRate: 48000 },
  },
  wav: { Format: WavOutputFormat, audio: { codec: 'pcm-s16' } },
} as const;

// Chromium on Linux has no AAC encoder.
registerAacEncoder();

export function createBrowserTrimmer(fileSystem: FakeFileSystem): Trimmer {
  return {
    async convertRange(inputPath, outputPath, range, format) {
      const { Format, audio } = ENCODINGS[format];
      const source = new BufferSource(fileSystem.getFileBytes(inputPath));
      const target = new BufferTarget();
      const conversion = await Conversion.init({
        input: new Input({ source, formats: ALL_FORMATS }),
        output: new Output({ target, format: new Format() }),
        audio: { ...audio, forceTranscode: true },
        trim: { start: range.startMs / 1000, end: range.endMs / 1000 },
        tags: {},
      });
      await conversion.execute();
      const bytes = new Uint8Array(target.buffer as ArrayBuffer);
      await fileSystem.writeBytes(outputPath, bytes);
    },
  };
}
