const HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;
const FIRST_CHUNK_OFFSET = 12;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32767;

export interface WavLayout {
  /** Byte offset of the first sample. */
  dataOffset: number;
  /** The size that the data chunk declares, which an unfinished file gets wrong. */
  declaredDataBytes: number;
  /** Bytes per sample frame, or per block of a compressed encoding. */
  blockBytes: number;
}

export function readAscii(
  bytes: Uint8Array,
  offset: number,
  length: number,
): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function encodeAscii(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Encodes mono samples as 16-bit PCM with a 44-byte header. */
export function encodeWav(
  samples: Float32Array,
  sampleRate: number,
): Uint8Array {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = createView(bytes);
  bytes.set(encodeAscii('RIFF'), 0);
  view.setUint32(4, bytes.length - CHUNK_HEADER_BYTES, true);
  bytes.set(encodeAscii('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encodeAscii('data'), 36);
  view.setUint32(40, dataBytes, true);

  // Typed arrays use the host's byte order, which is little-endian on every phone.
  const pcm = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    pcm[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * INT16_MAX;
  }
  return bytes;
}

/** Returns null when `headerBytes` holds no format chunk followed by a data chunk. */
export function parseWavLayout(headerBytes: Uint8Array): WavLayout | null {
  const view = createView(headerBytes);
  let blockBytes = 0;
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_BYTES <= headerBytes.length) {
    const chunkId = readAscii(headerBytes, offset, 4);
    const chunkBytes = view.getUint32(offset + 4, true);
    const bodyOffset = offset + CHUNK_HEADER_BYTES;
    if (chunkId === 'fmt ' && bodyOffset + 14 <= headerBytes.length) {
      blockBytes = view.getUint16(bodyOffset + 12, true);
    }
    if (chunkId === 'data' && blockBytes > 0) {
      return {
        dataOffset: bodyOffset,
        declaredDataBytes: chunkBytes,
        blockBytes,
      };
    }
    // Chunks are padded to an even size.
    offset = bodyOffset + chunkBytes + (chunkBytes % 2);
  }
  return null;
}

/**
 * Returns the header with the sizes of a file of `fileSizeBytes`, or null when
 * it needs no repair or is not a WAV header. A killed recorder leaves the data
 * size at 0; a streaming encoder or a truncated copy leaves it too large.
 */
export function repairWavHeader(
  headerBytes: Uint8Array,
  fileSizeBytes: number,
): Uint8Array | null {
  const layout = parseWavLayout(headerBytes);
  if (!layout) {
    return null;
  }
  const { dataOffset, declaredDataBytes } = layout;
  const isIntact =
    declaredDataBytes > 0 && dataOffset + declaredDataBytes <= fileSizeBytes;
  return isIntact ? null : resizeWavHeader(headerBytes, layout, fileSizeBytes);
}

/** Returns the header of a file whose samples run to `fileSizeBytes`. */
export function resizeWavHeader(
  headerBytes: Uint8Array,
  { dataOffset, blockBytes }: WavLayout,
  fileSizeBytes: number,
): Uint8Array {
  const availableBytes = fileSizeBytes - dataOffset;
  const dataBytes = availableBytes - (availableBytes % blockBytes);
  const header = headerBytes.slice(0, dataOffset);
  const view = createView(header);
  view.setUint32(4, dataOffset + dataBytes - CHUNK_HEADER_BYTES, true);
  view.setUint32(dataOffset - 4, dataBytes, true);
  return header;
}
