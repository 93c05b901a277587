import '../../../test/native/mockLibraries';
import { addAudioFile } from '../../../test/native/mockAudioFiles';
import { mockDisk } from '../../../test/native/mockFs';
import { NativeConverter } from '../../../test/native/mockSaybackNative';
import { trimmer } from './trimmer';

const RANGE = { startMs: 0, endMs: 500 };

test('removes the partial output of a conversion that fills the disk', async () => {
  NativeConverter.convertRange.mockImplementationOnce(async (_, outputPath) => {
    addAudioFile(outputPath, 100);
    mockDisk.freeBytes = 0;
    throw new Error('writeSampleData returned an error');
  });
  await expect(
    trimmer.convertRange('/in.wav', '/out.m4a', RANGE, 'm4a'),
  ).rejects.toThrow('No space left on device');
  expect(mockDisk.files.size).toBe(0);
});

test.each(['/out.tmp', '/in.wav'])(
  'refuses the output path %s',
  async outputPath => {
    const inputPath = addAudioFile('/in.wav', 1000);
    await expect(
      trimmer.convertRange(inputPath, outputPath, RANGE, 'wav'),
    ).rejects.toThrow('must be a new .wav file');
    expect([...mockDisk.files.keys()]).toEqual([inputPath]);
  },
);
