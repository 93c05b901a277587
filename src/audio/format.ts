/* eslint-disable no-bitwise -- MPEG and ID3 headers are bit fields. */
import type { AudioFormat } from '../types/audio';
import { readAscii } from './wav';

const ID3_HEADER_BYTES = 10;
const ID3_FOOTER_FLAG = 0x10;
const MP3_HEADER_BYTES = 4;
/** One frame header occurs by chance in any data; three in a row do not. */
const MP3_CONFIRMING_FRAMES = 3;

const MPEG1_BIT_RATES_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_BIT_RATES_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];

/** By the header's version bits: MPEG 2.5, reserved, MPEG 2 and MPEG 1. */
const MPEG_SAMPLE_RATES = [
  [11025, 12000, 8000],
  [],
  [22050, 24000, 16000],
  [44100, 48000, 32000],
];

/** ISO media brands of QuickTime movies and of images. */
const UNSUPPORTED_BRANDS = ['qt  ', 'heic', 'heix', 'mif1', 'avif'];

const UNSUPPORTED_PREFIXES = [
  'OggS',
  'fLaC',
  'FORM', // AIFF
  'caff',
  '\x1a\x45\xdf\xa3', // WebM and Matroska
  '#!AMR',
  '\x30\x26\xb2\x75', // WMA
  'RIFF', // AVI and WebP; WAV is detected first.
  'RIFX',
  'RF64',
  'riff', // Wave64
  '.snd',
  'MAC ',
  'wvpk',
  'MThd',
  'FLV\x01',
  '\x0b\x77', // AC-3
  'ADIF',
  // ADTS AAC, whose sync word is that of MPEG audio with layer bits 00.
  '\xff\xf0',
  '\xff\xf1',
  '\xff\xf8',
  '\xff\xf9',
];

/** Returns the size of a leading ID3v2 tag, header and footer included, or 0 without one. */
export function getId3TagBytes(headerBytes: Uint8Array): number {
  const sizeBytes = headerBytes.subarray(6, ID3_HEADER_BYTES);
  const majorVersion = headerBytes[3];
  if (
    headerBytes.length < ID3_HEADER_BYTES ||
    readAscii(headerBytes, 0, 3) !== 'ID3' ||
    majorVersion > 4 ||
    sizeBytes.some(byte => byte >= 0x80)
  ) {
    return 0;
  }
  // Each size byte holds 7 bits.
  const bodyBytes = sizeBytes.reduce((size, byte) => size * 0x80 + byte, 0);
  const hasFooter =
    majorVersion === 4 && (headerBytes[5] & ID3_FOOTER_FLAG) !== 0;
  return bodyBytes + ID3_HEADER_BYTES * (hasFooter ? 2 : 1);
}

function skipId3Tags(bytes: Uint8Array): Uint8Array {
  let content = bytes;
  while (getId3TagBytes(content) > 0) {
    content = content.subarray(getId3TagBytes(content));
  }
  return content;
}

/** Returns the size of the MPEG Layer III frame at `offset`, or 0 when none starts there. */
function getMp3FrameBytes(bytes: Uint8Array, offset: number): number {
  const isLayer3 =
    bytes[offset] === 0xff && (bytes[offset + 1] & 0xe6) === 0xe2;
  if (!isLayer3 || offset + MP3_HEADER_BYTES > bytes.length) {
    return 0;
  }
  const versionBits = (bytes[offset + 1] >> 3) & 3;
  const isMpeg1 = versionBits === 3;
  const rateBits = bytes[offset + 2];
  const bitRateKbps = (isMpeg1 ? MPEG1_BIT_RATES_KBPS : MPEG2_BIT_RATES_KBPS)[
    rateBits >> 4
  ];
  const sampleRate = MPEG_SAMPLE_RATES[versionBits][(rateBits >> 2) & 3];
  if (!bitRateKbps || !sampleRate) {
    return 0;
  }
  const frameSamples = isMpeg1 ? 1152 : 576;
  const paddingBytes = (rateBits >> 1) & 1;
  return (
    Math.floor((frameSamples * bitRateKbps * 125) / sampleRate) + paddingBytes
  );
}

function hasMp3FramesAt(bytes: Uint8Array, startOffset: number): boolean {
  // Only the first bytes are trusted when `bytes` ends before the frames are confirmed.
  const canEndEarly = startOffset === 0;
  let offset = startOffset;
  for (let count = 0; count < MP3_CONFIRMING_FRAMES; count++) {
    const frameBytes = getMp3FrameBytes(bytes, offset);
    if (frameBytes === 0) {
      return (
        canEndEarly && count > 0 && offset + MP3_HEADER_BYTES > bytes.length
      );
    }
    offset += frameBytes;
  }
  return true;
}

/** Padding, or the partial frame of a cut stream, may precede the first frame. */
function hasMp3Frames(bytes: Uint8Array): boolean {
  let offset = bytes.indexOf(0xff);
  while (offset >= 0 && !hasMp3FramesAt(bytes, offset)) {
    offset = bytes.indexOf(0xff, offset + 1);
  }
  return offset >= 0;
}

function isWav(bytes: Uint8Array): boolean {
  return readAscii(bytes, 0, 4) === 'RIFF' && readAscii(bytes, 8, 4) === 'WAVE';
}

function isIsoMedia(bytes: Uint8Array): boolean {
  return readAscii(bytes, 4, 4) === 'ftyp';
}

/** Whether the file is of a known format other than m4a, wav and mp3. */
export function hasUnsupportedSignature(headerBytes: Uint8Array): boolean {
  const content = skipId3Tags(headerBytes);
  if (isIsoMedia(content)) {
    return UNSUPPORTED_BRANDS.includes(readAscii(content, 8, 4));
  }
  return (
    !isWav(content) &&
    UNSUPPORTED_PREFIXES.some(
      prefix => readAscii(content, 0, prefix.length) === prefix,
    )
  );
}

/**
 * Detects the format from the first bytes of a file. An ID3 tag that hides the
 * content gives "mp3"; getId3TagBytes tells where to read to make sure.
 */
export function detectAudioFormat(headerBytes: Uint8Array): AudioFormat | null {
  if (hasUnsupportedSignature(headerBytes)) {
    return null;
  }
  const content = skipId3Tags(headerBytes);
  if (isWav(content)) {
    return 'wav';
  }
  if (isIsoMedia(content)) {
    return 'm4a';
  }
  const isHiddenByTag =
    content !== headerBytes && content.length < MP3_HEADER_BYTES;
  return isHiddenByTag || hasMp3Frames(content) ? 'mp3' : null;
}
