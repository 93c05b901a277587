import '../../test/native/mockLibraries';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './filePicker';
import { mockDisk } from '../../test/native/mockFs';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { audio: 'public.audio', zip: 'public.zip-archive' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const mockPick = pick as jest.Mock;
const mockKeepLocalCopy = keepLocalCopy as jest.Mock;

async function pickFile(size: number | null) {
  mockPick.mockResolvedValueOnce([
    { uri: 'content://1', name: '../100% 🎤.mp3', size },
  ]);
  const [file] = await filePicker.pickAudioFiles();
  return file;
}

test('cancelling yields no file', async () => {
  mockPick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  await expect(filePicker.pickArchive()).resolves.toBeNull();
});

test('any other picker failure rejects', async () => {
  mockPick.mockRejectedValueOnce(new Error('No presenter'));
  await expect(filePicker.pickAudioFiles()).rejects.toThrow('No presenter');
});

test('picks in import mode, which leaves the original in place', async () => {
  await pickFile(3);
  expect(mockPick.mock.calls[0][0].mode).toBe('import');
});

test.each(['file://', 'file:'])(
  'moves a copy with the URL prefix %s and removes its directory',
  async prefix => {
    mockKeepLocalCopy.mockImplementationOnce(async ({ files }) => {
      const path = `/app data/uuid/${files[0].fileName}`;
      mockDisk.directories.set('/app data/uuid', {});
      mockDisk.files.set(path, Buffer.from('abc'));
      return [{ status: 'success', localUri: prefix + encodeURI(path) }];
    });
    await (await pickFile(null)).copyTo('/import.mp3');
    expect([...mockDisk.files.keys(), ...mockDisk.directories.keys()]).toEqual([
      '/import.mp3',
    ]);
  },
);

test('rejects when the copy resolves with an error', async () => {
  mockKeepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'Provider failed' },
  ]);
  await expect((await pickFile(3)).copyTo('/import.mp3')).rejects.toThrow(
    'Provider failed',
  );
});

test('copies an empty file, which Android would refuse', async () => {
  await (await pickFile(0)).copyTo('/import.mp3');
  expect(mockDisk.files.get('/import.mp3')).toHaveLength(0);
});
