import { strToU8 } from 'fflate';
import { encodeWav } from '../../src/audio/wav';
import type { AudioFormat, TimeRange } from '../../src/types/audio';
import { decodeWav } from '../fixtures/decodeWav';
import { concatenateBytes } from './bytes';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

/** An MPEG-1 Layer III frame at 128 kbit/s and 44.1 kHz. */
const MPEG_FRAME = new Uint8Array(417);
MPEG_FRAME.set([0xff, 0xfb, 0x90, 0xc0]);

const SIGNATURES: Record<AudioFormat, Uint8Array> = {
  m4a: strToU8('\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom'),
  mp3: concatenateBytes([MPEG_FRAME, MPEG_FRAME, MPEG_FRAME, MPEG_FRAME]),
  wav: new Uint8Array(0),
};

/** A fake m4a or mp3 file is the format's real signature followed by a WAV file. */
export function encodeAudioFile(
  { samples, sampleRate }: MonoAudio,
  format: AudioFormat,
): Uint8Array {
  return concatenateBytes([SIGNATURES[format], encodeWav(samples, sampleRate)]);
}

/** Throws when `bytes` is corrupt or declares no samples. */
export function decodeAudioFile(bytes: Uint8Array): MonoAudio {
  const signature =
    [SIGNATURES.m4a, SIGNATURES.mp3].find(candidate =>
      candidate.every((byte, index) => bytes[index] === byte),
    ) ?? SIGNATURES.wav;
  const audio = decodeWav(bytes.subarray(signature.length));
  if (audio.samples.length === 0) {
    throw new Error('bytes holds no audio samples');
  }
  return audio;
}

export function getAudioDurationMs({ samples, sampleRate }: MonoAudio): number {
  return (samples.length * 1000) / sampleRate;
}

/** Returns a copy of `range`, clamped to the audio. */
export function sliceAudio(
  { samples, sampleRate }: MonoAudio,
  { startMs, endMs }: TimeRange,
): MonoAudio {
  const getIndex = (timeMs: number): number =>
    Math.max(0, Math.round((timeMs * sampleRate) / 1000));
  return {
    samples: samples.slice(getIndex(startMs), getIndex(endMs)),
    sampleRate,
  };
}

/** Interpolates linearly, with no anti-aliasing filter. */
export function resampleAudio(
  { samples, sampleRate }: MonoAudio,
  outputSampleRate: number,
): Float32Array {
  if (sampleRate === outputSampleRate) {
    return samples;
  }
  const step = sampleRate / outputSampleRate;
  return new Float32Array(Math.round(samples.length / step)).map((_, index) => {
    const fraction = (index * step) % 1;
    const sourceIndex = index * step - fraction;
    const current = samples[sourceIndex];
    const next = samples[sourceIndex + 1] ?? current;
    return current + (next - current) * fraction;
  });
}
