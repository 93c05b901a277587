import {
  detectAudioFormat,
  getId3TagBytes,
  hasUnsupportedSignature,
} from './format';
import { encodeWav } from './wav';

/** MPEG 1 Layer III at 128 kbit/s and 44.1 kHz, and MPEG 2 at 32 kbit/s and 16 kHz. */
const MPEG1_FRAME = '\xff\xfb\x90\x00'.padEnd(417, '\0');
const MPEG2_FRAME = '\xff\xf3\x48\x00'.padEnd(144, '\0');
const MP3 = MPEG1_FRAME.repeat(3);
/** Its size field is 1 × 128 + 2. */
const ID3_TAG = 'ID3\x03\0\0\0\0\x01\x02'.padEnd(140, '\0');

function encodeBytes(content: string): Uint8Array {
  return Buffer.from(content, 'latin1');
}

test('detects the output of encodeWav', () => {
  expect(detectAudioFormat(encodeWav(new Float32Array(8), 16000))).toBe('wav');
});

test.each([
  ['m4a', 'the M4A brand', '\0\0\0\x18ftypM4A '],
  ['m4a', 'the 3GP brand of some Android recorders', '\0\0\0\x18ftyp3gp4'],
  ['mp3', 'MPEG 1 frames', MP3],
  ['mp3', 'MPEG 2 frames', MPEG2_FRAME.repeat(3)],
  ['mp3', 'a first frame that the header cuts off', MP3.slice(0, 12)],
  ['mp3', 'a stream that starts inside a frame', MP3.slice(100) + MP3],
  ['mp3', 'frames behind two tags', ID3_TAG + ID3_TAG + MP3],
  ['mp3', 'a tag larger than the header', ID3_TAG.slice(0, 64)],
  ['m4a', 'an m4a file behind a tag', `${ID3_TAG}\0\0\0\x18ftypM4A `],
])('detects %s from %s', (format, _, content) => {
  expect(detectAudioFormat(encodeBytes(content))).toBe(format);
  expect(hasUnsupportedSignature(encodeBytes(content))).toBe(false);
});

test.each([
  ['ogg', 'OggS\0\x02'],
  ['flac', 'fLaC\0'],
  ['flac behind a tag', `${ID3_TAG}fLaC\0`],
  ['aiff', 'FORM\0\0\0\0AIFF'],
  ['caf', 'caff\0\x01'],
  ['webm', '\x1a\x45\xdf\xa3'],
  ['amr', '#!AMR\n'],
  ['wma', '\x30\x26\xb2\x75\x8e\x66'],
  ['ADTS aac', '\xff\xf1\x50\x80'],
  ['avi with MP3 audio', `RIFF\0\0\0\0AVI ${MP3}`],
  ['heic', '\0\0\0\x18ftypheic'],
])('reports %s as unsupported', (_, content) => {
  expect(detectAudioFormat(encodeBytes(content))).toBeNull();
  expect(hasUnsupportedSignature(encodeBytes(content))).toBe(true);
});

test.each([
  ['an empty file', ''],
  ['text that starts with "ID3"', 'ID3 tags hold the title'],
  ['UTF-16 text with a byte-order mark', '\xff\xfeH\0e\0l\0l\0o\0'],
  ['a frame header with no frame after it', MPEG1_FRAME.padEnd(900, 'x')],
  ['text behind a tag', `${ID3_TAG}not audio`],
])('finds no signature in %s', (_, content) => {
  expect(detectAudioFormat(encodeBytes(content))).toBeNull();
  expect(hasUnsupportedSignature(encodeBytes(content))).toBe(false);
});

test.each([
  ['no tag', 0, MP3],
  ['a tag', 140, ID3_TAG],
  ['a tag with a footer', 150, 'ID3\x04\0\x10\0\0\x01\x02'],
])('measures %s as %i bytes', (_, expectedBytes, content) => {
  expect(getId3TagBytes(encodeBytes(content))).toBe(expectedBytes);
});
