/** Stands in for @dr.pogodin/react-native-fs, with the less helpful behavior of each platform. */
const DEFAULT_FREE_BYTES = 2 ** 30;

export const DocumentDirectoryPath = '/app data/Documents';
export const CachesDirectoryPath = '/app data/Caches';

export const mockDisk = {
  files: new Map<string, Buffer>(),
  directories: new Map<string, { NSURLIsExcludedFromBackupKey?: boolean }>(),
  freeBytes: DEFAULT_FREE_BYTES,
};

export function resetMockDisk(): void {
  mockDisk.files.clear();
  mockDisk.directories.clear();
  mockDisk.freeBytes = DEFAULT_FREE_BYTES;
}

function getFile(path: string): Buffer {
  const file = mockDisk.files.get(path);
  if (!file) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return file;
}

/** iOS reports a full disk as ENOENT. */
function setFile(path: string, bytes: Buffer): void {
  if (mockDisk.freeBytes === 0) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  mockDisk.files.set(path, bytes);
}

export async function exists(path: string): Promise<boolean> {
  return mockDisk.files.has(path) || mockDisk.directories.has(path);
}

export async function stat(path: string): Promise<object> {
  return { size: getFile(path).length, mtime: new Date(0) };
}

export async function mkdir(path: string, options = {}): Promise<void> {
  mockDisk.directories.set(path, options);
}

export async function readDir(directory: string): Promise<object[]> {
  if (!mockDisk.directories.has(directory)) {
    throw new Error('Folder does not exist');
  }
  return [...mockDisk.files]
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, bytes]) => ({
      name: path.slice(directory.length + 1),
      size: bytes.length,
      isDirectory: () => false,
    }));
}

export async function read(
  path: string,
  length: number,
  position: number,
): Promise<string> {
  const file = getFile(path);
  if (position >= file.length) {
    throw new Error('Android cannot encode a byte count of -1');
  }
  // On iOS, a length of 0 reads to the end of the file.
  const end = length === 0 ? file.length : position + length;
  return file.subarray(position, end).toString('base64');
}

export async function writeFile(path: string, base64: string): Promise<void> {
  setFile(path, Buffer.from(base64, 'base64'));
}

export async function write(
  path: string,
  base64: string,
  position: number,
): Promise<void> {
  const bytes = Buffer.from(base64, 'base64');
  const file = mockDisk.files.get(path) ?? Buffer.alloc(0);
  const tail = file.subarray(position + bytes.length);
  setFile(path, Buffer.concat([file.subarray(0, position), bytes, tail]));
}

/** Android overwrites an existing destination, here and in moveFile. */
export async function copyFile(from: string, to: string): Promise<void> {
  setFile(to, getFile(from));
}

export async function moveFile(from: string, to: string): Promise<void> {
  await copyFile(from, to);
  mockDisk.files.delete(from);
}

export async function unlink(path: string): Promise<void> {
  if (!mockDisk.files.delete(path) && !mockDisk.directories.delete(path)) {
    throw new Error('File does not exist');
  }
}

export async function getFSInfo(): Promise<object> {
  return { freeSpace: mockDisk.freeBytes };
}
