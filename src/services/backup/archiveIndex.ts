import type { DeviceServices } from '../../types/devices';
import type { ArchiveEntry } from '../../types/fileDevices';
import { UserError } from '../errors';
import { sumBytes } from '../storageUsage';
import { DATA_FILE_NAME, MANIFEST_FILE_NAME } from './format';
import { REFUSALS } from './refusals';

const MAX_ENTRY_COUNT = 250_000;
const MAX_ARCHIVE_BYTES = 32e9;
/** The data file is parsed as one string. */
const MAX_JSON_BYTES = 256e6;
/** Every ZIP record starts with these two characters. */
const ZIP_SIGNATURE = 'PK';
/** Finder stores file attributes there, in a copy of the directory tree. */
const FINDER_METADATA_DIRECTORY = '__MACOSX';

export interface ArchiveIndex {
  /** Where the manifest is extracted to, relative to the output directory: "" or "/wrapper". */
  rootSuffix: string;
  /** The files, by their path relative to the manifest's directory. */
  files: Map<string, ArchiveEntry>;
  /** The size of all entries after extraction. */
  totalBytes: number;
}

/** Returns the path with one leading slash and forward slashes only. Refuses one that leaves the output directory. */
function normalizeEntryPath({ path }: ArchiveEntry): string {
  const names = path.split(/[/\\]/).filter(name => name !== '' && name !== '.');
  if (names.includes('..') || /^([/\\].|[a-z]:[/\\])/i.test(path)) {
    throw new UserError(REFUSALS.unsafePath);
  }
  return `/${names.join('/')}`;
}

function findRootSuffix(paths: string[]): string {
  const manifestSuffix = `/${MANIFEST_FILE_NAME}`;
  const roots = paths
    .filter(path => path.endsWith(manifestSuffix))
    .filter(path => !path.includes(`/${FINDER_METADATA_DIRECTORY}/`))
    .map(path => path.slice(0, -manifestSuffix.length));
  const pathSet = new Set(paths);
  const completeRoots = roots.filter(root =>
    pathSet.has(`${root}/${DATA_FILE_NAME}`),
  );
  if (roots.length === 0) {
    throw new UserError(REFUSALS.otherApp);
  }
  if (completeRoots.length > 1) {
    throw new UserError(REFUSALS.severalBackups);
  }
  return completeRoots[0] ?? roots[0];
}

export function checkArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new UserError(REFUSALS.tooLarge);
  }
}

/** Locates the backup among `entries`, and applies the limits to the sizes that they claim. */
export function indexEntries(entries: ArchiveEntry[]): ArchiveIndex {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new UserError(REFUSALS.tooManyEntries);
  }
  const paths = entries.map(normalizeEntryPath);
  const rootSuffix = findRootSuffix(paths);
  const totalBytes = sumBytes(entries);
  checkArchiveSize(totalBytes);

  const files = new Map<string, ArchiveEntry>();
  entries.forEach((entry, index) => {
    if (!entry.isDirectory && paths[index].startsWith(`${rootSuffix}/`)) {
      files.set(paths[index].slice(rootSuffix.length + 1), entry);
    }
  });
  const jsonEntries = [MANIFEST_FILE_NAME, DATA_FILE_NAME].flatMap(
    name => files.get(name) ?? [],
  );
  if (sumBytes(jsonEntries) > MAX_JSON_BYTES) {
    throw new UserError(REFUSALS.dataTooLarge);
  }
  return { rootSuffix, files, totalBytes };
}

export async function readArchiveIndex(
  { zip, fileSystem }: DeviceServices,
  archivePath: string,
): Promise<ArchiveIndex> {
  const head = await fileSystem.readBytes(archivePath, 0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...head) !== ZIP_SIGNATURE) {
    throw new UserError(REFUSALS.notZip);
  }
  // The list of entries is at the end of the file, so a truncated one has none.
  const entries = await zip.listEntries(archivePath).catch(() => {
    throw new UserError(REFUSALS.truncated);
  });
  return indexEntries(entries);
}
