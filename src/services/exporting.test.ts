import { decodeAudioFile } from '../../test/fakes/audioFile';
import { launchServices } from '../../test/support/launchServices';
import { addTake, addTopic } from '../../test/support/seedLibrary';
import { detectAudioFormat } from '../audio/format';
import type { EncodableFormat } from '../types/audio';
import { exportRecording } from './exporting';

async function setUp(recordFormat: EncodableFormat = 'm4a', title = 'Weather') {
  const services = await launchServices();
  await services.store.commit(library => ({
    ...library,
    settings: { ...library.settings, recordFormat },
  }));
  const take = await addTake(services, await addTopic(services, { title }));
  return { services, take, ...services.devices };
}

test.each([
  ['m4a', 'wav', 'audio/wav'],
  ['wav', 'm4a', 'audio/mp4'],
] as const)('transcodes a whole %s take to %s', async (input, format, type) => {
  const { services, take, shareSheet } = await setUp(input);
  await exportRecording(services, take, format);

  const [{ bytes, mimeType }] = shareSheet.sharedFiles;
  expect(detectAudioFormat(bytes)).toBe(format);
  expect(mimeType).toBe(type);
  expect(decodeAudioFile(bytes).samples).toHaveLength(take.durationMs * 16);
});

test('copies a take that is already in the format', async () => {
  const { services, take, shareSheet, fileSystem, trimmer } = await setUp();
  const convertRange = jest.spyOn(trimmer, 'convertRange');
  await exportRecording(services, take, 'm4a');

  expect(convertRange).not.toHaveBeenCalled();
  expect(shareSheet.sharedFiles[0].bytes).toBe(
    fileSystem.getFileBytes(services.store.resolvePath(take.filePath)),
  );
});

test('scenario 10: a take of the topic "R/L: why?" gets a valid, recognizable name', async () => {
  const { services, take, shareSheet } = await setUp('m4a', 'R/L: why?');
  await exportRecording(services, take, 'wav');
  expect(shareSheet.sharedFiles[0].name).toMatch(
    /^R L why-Take 1-2026-04-1[56]\.wav$/,
  );
});

test('a second export leaves the first file for the receiving app to read', async () => {
  const { services, take, shareSheet, fileSystem } = await setUp();
  await exportRecording(services, take, 'wav');
  await exportRecording(services, take, 'wav');

  const paths = shareSheet.sharedFiles.map(({ path }) => path);
  expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual(paths);
});

test('rejects without opening the share sheet when the disk is full', async () => {
  const { services, take, shareSheet, fileSystem } = await setUp();
  fileSystem.capacityBytes = fileSystem.getUsedBytes();
  await expect(exportRecording(services, take, 'wav')).rejects.toThrow(
    'ENOSPC',
  );
  expect(shareSheet.sharedFiles).toEqual([]);
});
