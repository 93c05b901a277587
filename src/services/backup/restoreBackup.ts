import type { PickedFile } from '../../types/fileDevices';
import type { ServiceContext } from '../context';
import { checkArchiveSize } from './archiveIndex';
import { countRecords, type RecordCounts } from './format';
import { requireFreeSpace } from './freeSpace';
import { keepArchive, type BackupInfo } from './keptBackups';
import { countAddedRecords, mergeBackup } from './mergeBackup';
import { mergeLibraries } from './mergeLibraries';
import {
  extractAudio,
  getRestoreBytes,
  openBackup,
  type OpenedBackup,
} from './openBackup';
import { withSnapshot } from './snapshot';
import { withStagingDirectory } from './staging';
import type { BackupTask } from './task';
import { getPeakWriteBytes, writeArchive } from './writeArchive';

export type RestoreSource = BackupInfo | PickedFile;
export type RestoreMode = 'replace' | 'merge';

export interface RestoreSummary {
  createdAt: number;
  sizeBytes: number;
  /** What can be restored, without the records that are left out. */
  counts: RecordCounts;
  /** What Merge would add. Null when the store failed to load, so that only Replace is possible. */
  mergeCounts: RecordCounts | null;
  missingAudioCount: number;
  invalidRecordCount: number;
}

/** Resolves with null to leave the library as it is. */
export type ModeChooser = (
  summary: RestoreSummary,
) => Promise<RestoreMode | null>;

export interface RestoreResult {
  mode: RestoreMode;
  /** The whole library after Replace, and what was added after Merge. */
  counts: RecordCounts;
}

async function getArchivePath(
  { devices: { fileSystem } }: ServiceContext,
  source: RestoreSource,
  stagingDirectory: string,
): Promise<string> {
  if ('filePath' in source) {
    return source.filePath;
  }
  checkArchiveSize(source.sizeBytes ?? 0);
  await requireFreeSpace(fileSystem, source.sizeBytes ?? 0);
  const path = `${stagingDirectory}/picked.zip`;
  await source.copyTo(path);
  return path;
}

function summarizeBackup(
  { store }: ServiceContext,
  backup: OpenedBackup,
): RestoreSummary {
  const { status, library } = store.state.getState();
  return {
    createdAt: backup.createdAt,
    sizeBytes: backup.index.totalBytes,
    counts: countRecords(backup.library),
    mergeCounts:
      status === 'ready'
        ? countAddedRecords(library, mergeLibraries(library, backup.library))
        : null,
    missingAudioCount: backup.missingAudioCount,
    invalidRecordCount: backup.invalidRecordCount,
  };
}

async function replaceWithBackup(
  context: ServiceContext,
  backup: OpenedBackup,
  stagingDirectory: string,
  task: BackupTask,
): Promise<RecordCounts> {
  const { store, devices } = context;
  const { fileSystem } = devices;
  // A store that failed to load is empty here, and replaceLibrary retains its data.
  const hasTopics = store.getLibrary().topics.length > 0;
  const safetyBackupBytes = hasTopics
    ? await withSnapshot(context, async snapshot => getPeakWriteBytes(snapshot))
    : 0;
  await requireFreeSpace(
    fileSystem,
    getRestoreBytes(backup.index) + safetyBackupBytes,
  );
  const sourceDirectory = await extractAudio(
    devices,
    backup,
    stagingDirectory,
    task,
  );
  const safetyArchive =
    hasTopics &&
    (await withSnapshot(context, snapshot =>
      writeArchive(context, snapshot, stagingDirectory, task),
    ));

  task.startPhase('saving');
  if (safetyArchive) {
    await keepArchive(fileSystem, safetyArchive, 'manual');
  }
  // These describe this phone's own backups.
  const { lastAutoBackupAt, lastAutoBackupDigest, lastExportAt } =
    store.getLibrary().settings;
  const settings = {
    ...backup.library.settings,
    lastAutoBackupAt,
    lastAutoBackupDigest,
    lastExportAt,
  };
  await store.replaceLibrary({
    library: { ...backup.library, settings },
    transcripts: backup.transcripts,
    sourceDirectory,
  });
  return countRecords(backup.library);
}

/** Validates `source`, asks `chooseMode`, and applies the choice atomically. Returns null when there is none. */
export function restoreBackup(
  context: ServiceContext,
  source: RestoreSource,
  chooseMode: ModeChooser,
  task: BackupTask,
): Promise<RestoreResult | null> {
  const { devices } = context;
  return withStagingDirectory(devices.fileSystem, async directory => {
    task.startPhase('reading');
    const archivePath = await getArchivePath(context, source, directory);
    const backup = await openBackup(devices, archivePath, directory, task);
    task.checkNotCancelled();
    const mode = await chooseMode(summarizeBackup(context, backup));
    if (!mode) {
      return null;
    }
    task.startPhase('waiting');
    const applyBackup = mode === 'merge' ? mergeBackup : replaceWithBackup;
    return {
      mode,
      counts: await applyBackup(context, backup, directory, task),
    };
  });
}
