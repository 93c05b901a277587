import '../../test/native/mockLibraries';
import * as library from 'react-native-zip-archive';
import { mockDisk } from '../../test/native/mockFs';
import { createZip } from './zip';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  zip: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(async () => []),
  cancel: jest.fn(),
  subscribe: jest.fn(() => ({ remove: jest.fn() })),
}));

const mockLibrary = jest.mocked(library);

test('never adds to an existing archive', async () => {
  mockDisk.files.set('/backup.zip', Buffer.from('old'));
  await createZip().createArchive(['/data.json'], '/backup.zip');
  expect(mockDisk.files.has('/backup.zip')).toBe(false);
});

test('starts no operation until a cancelled one has ended', async () => {
  let endZip = (_path: string) => {};
  mockLibrary.zip.mockReturnValueOnce(
    new Promise(resolve => (endZip = resolve)),
  );
  const zip = createZip();
  zip.createArchive(['/data.json'], '/backup.zip');
  const listing = zip.listEntries('/other.zip');
  zip.cancelOperation();
  await jest.advanceTimersByTimeAsync(0);
  expect(mockLibrary.listContents).not.toHaveBeenCalled();
  endZip('/backup.zip');
  await expect(listing).resolves.toEqual([]);
});

test('extracts nothing for an empty list of entries', async () => {
  await createZip().extractArchive('/backup.zip', '/out', { entryPaths: [] });
  expect(mockLibrary.unzip).not.toHaveBeenCalled();
});

test('forwards progress during an extraction', async () => {
  const onProgress = jest.fn();
  mockLibrary.unzip.mockImplementationOnce(async () => {
    mockLibrary.subscribe.mock.calls[0][0]({ progress: 0.5, filePath: '' });
    return '/out';
  });
  await createZip().extractArchive('/backup.zip', '/out', { onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('unsubscribes from progress after a failed extraction', async () => {
  mockLibrary.unzip.mockRejectedValueOnce(new Error('Corrupt archive'));
  await expect(
    createZip().extractArchive('/backup.zip', '/out'),
  ).rejects.toThrow('Corrupt archive');
  expect(mockLibrary.subscribe.mock.results[0].value.remove).toHaveBeenCalled();
});
