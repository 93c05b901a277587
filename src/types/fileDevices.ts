/** Each call takes at most 500 keys, and a value must stay under 2 MiB. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  isDirectory: boolean;
}

/**
 * All paths are absolute, without a URL scheme or percent-encoding. A write
 * rejects when the parent directory is missing.
 */
export interface FileSystem {
  /** May differ between launches, so it is never stored. */
  documentsDirectory: string;
  cacheDirectory: string;
  /** Creates missing parents too, and excludes the directory from OS backups. */
  makeDirectory(path: string): Promise<void>;
  /** Returns no entries when the directory is missing. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns null when the file is missing. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces bytes inside an existing file. */
  overwriteBytes(
    path: string,
    offset: number,
    bytes: Uint8Array,
  ): Promise<void>;
  /** Reads a whole UTF-8 file. */
  readText(path: string): Promise<string>;
  /** Appends UTF-8 text, creating the file when it is missing. */
  appendText(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file or a directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

export interface ArchiveEntry {
  /** As stored in the archive, which may use backslashes. */
  path: string;
  /** The uncompressed size that the archive claims. */
  sizeBytes: number;
  isDirectory: boolean;
}

export interface ExtractOptions {
  /** Extracts only these entries, given as listEntries returns them. */
  entryPaths?: string[];
  onProgress?(fraction: number): void;
}

/** Runs one operation at a time. A failed or cancelled one leaves partial output. */
export interface Zip {
  /**
   * A source file is stored under its base name. A source directory
   * contributes its contents, without its own name.
   */
  createArchive(sourcePaths: string[], archivePath: string): Promise<void>;
  /** Rejects when the file is not a readable ZIP archive. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options?: ExtractOptions,
  ): Promise<void>;
  /** Asks the running operation to end early. It may still run to completion. */
  cancelOperation(): void;
}

export interface PickedFile {
  /** Display name, with its extension. */
  name: string;
  /** Null when the document provider does not report it. */
  sizeBytes: number | null;
  /** Can be called once. The user's original file is left unchanged. */
  copyTo(destinationPath: string): Promise<void>;
}

/** Cancelling the picker is not an error: it yields no file. */
export interface FilePicker {
  pickAudioFiles(): Promise<PickedFile[]>;
  pickArchive(): Promise<PickedFile | null>;
}

export interface ShareSheet {
  /**
   * `path` must be inside the cache directory, and must stay there until the
   * next launch because the receiving app may read it later.
   */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'dismissed'>;
}
