import '../../test/native/mockLibraries';
import { randomBytes } from 'node:crypto';
import { fileSystem } from './fileSystem';
import { mockDisk } from '../../test/native/mockFs';
import { createWriteError } from './nativeErrors';

function addFile(path: string, text: string): string {
  mockDisk.files.set(path, Buffer.from(text));
  return path;
}

test('reads back a file that spans several transfer chunks', async () => {
  const bytes = randomBytes(2500000);
  await fileSystem.writeBytes('/large', bytes);
  const actual = await fileSystem.readBytes('/large', 0, bytes.length);
  expect(bytes.equals(actual)).toBe(true);
});

test('writeBytes replaces a longer file', async () => {
  await fileSystem.writeBytes(addFile('/file', 'abcdef'), Buffer.from('xy'));
  expect(String(mockDisk.files.get('/file'))).toBe('xy');
});

test.each([
  [4, 10, 'ef'],
  [6, 10, ''],
  [9, 1, ''],
  [0, 0, ''],
])(
  'readBytes at offset %d with length %d returns "%s"',
  async (offset, length, expected) => {
    const bytes = await fileSystem.readBytes(
      addFile('/file', 'abcdef'),
      offset,
      length,
    );
    expect(String(Buffer.from(bytes))).toBe(expected);
  },
);

test('overwriteBytes keeps the bytes around the change', async () => {
  await fileSystem.overwriteBytes(
    addFile('/file', 'abcdef'),
    2,
    Buffer.from('XY'),
  );
  expect(String(mockDisk.files.get('/file'))).toBe('abXYef');
});

test('overwriteBytes creates no file', async () => {
  await expect(
    fileSystem.overwriteBytes('/missing', 2, Buffer.from('XY')),
  ).rejects.toThrow('ENOENT');
});

test.each(['copyFile', 'movePath'] as const)(
  '%s never replaces its destination',
  async method => {
    await expect(
      fileSystem[method](
        addFile('/source', 'new'),
        addFile('/destination', 'old'),
      ),
    ).rejects.toThrow('EEXIST');
    expect(String(mockDisk.files.get('/destination'))).toBe('old');
  },
);

test('a missing path is not an error for listing, sizing or removing', async () => {
  await expect(fileSystem.listDirectory('/missing')).resolves.toEqual([]);
  await expect(fileSystem.getFileSize('/missing')).resolves.toBeNull();
  await expect(fileSystem.removePath('/missing')).resolves.toBeUndefined();
});

test('lists 20,000 files with their sizes', async () => {
  await fileSystem.makeDirectory('/audio');
  for (let index = 0; index < 20000; index++) {
    addFile(`/audio/${index}.m4a`, 'abc');
  }
  const entries = await fileSystem.listDirectory('/audio');
  expect(entries).toHaveLength(20000);
  expect(entries[7]).toEqual({
    name: '7.m4a',
    sizeBytes: 3,
    isDirectory: false,
  });
});

test('excludes a new directory from iCloud backup', async () => {
  await fileSystem.makeDirectory('/audio');
  expect(mockDisk.directories.get('/audio')).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reports a full disk as ENOSPC where iOS reports ENOENT', async () => {
  mockDisk.freeBytes = 0;
  await expect(
    fileSystem.writeBytes('/file', Buffer.from('x')),
  ).rejects.toThrow(/^ENOSPC/);
});

test('recognizes the localized iOS error for a copy that does not fit', async () => {
  const error = await createWriteError({
    code: 'NSCocoaErrorDomain:640',
    message: 'Espace insuffisant',
  });
  expect(error.message).toMatch(/^ENOSPC/);
});
