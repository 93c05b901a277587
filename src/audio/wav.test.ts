import { decodeWav } from '../../test/fixtures/decodeWav';
import { encodeWav, parseWavLayout, repairWavHeader } from './wav';

const WAV = encodeWav(new Float32Array(100), 16000);

test('encodes samples at their rate, clipped to full scale', () => {
  const { samples, sampleRate } = decodeWav(
    encodeWav(Float32Array.of(0.5, 2, -2), 44100),
  );
  expect(sampleRate).toBe(44100);
  expect([...samples]).toEqual([expect.closeTo(0.5), 1, -1]);
});

test('finds the samples behind a chunk of odd size', () => {
  const chunk = Buffer.from('LIST\x03\0\0\0abc\0');
  const bytes = Buffer.concat([WAV.subarray(0, 36), chunk, WAV.subarray(36)]);
  expect(parseWavLayout(bytes)?.dataOffset).toBe(44 + chunk.length);
});

test('does not repair a file that has metadata after its samples', () => {
  expect(repairWavHeader(WAV, WAV.length + 128)).toBeNull();
});

test('repairs a file cut within a sample to its whole samples', () => {
  const expected = encodeWav(new Float32Array(10), 16000).slice(0, 44);
  expect(repairWavHeader(WAV, 44 + 21)).toEqual(expected);
});
