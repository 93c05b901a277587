import { collectReferences } from '../../storage/references';
import type { FileSystem } from '../../types/fileDevices';
import type { Library } from '../../types/library';
import type { ServiceContext } from '../context';
import type { BackupData } from './format';
import type { BackupTask } from './task';

/** Each batch ends in a file write, which frees the JavaScript thread. */
const RECORDS_PER_BATCH = 200;

type RecordLists = Omit<BackupData, 'settings' | 'tabSettings' | 'transcripts'>;

function listRecords({ topics, tags }: Library): RecordLists {
  return {
    tags,
    topics: topics.map(({ topic }) => topic),
    recordings: topics.flatMap(({ recordings }) => recordings),
    exemplars: topics.flatMap(({ exemplars }) => exemplars),
    segments: topics.flatMap(({ segments }) => segments),
  };
}

async function forEachBatch<T>(
  items: T[],
  task: BackupTask,
  visit: (batch: T[]) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += RECORDS_PER_BATCH) {
    task.checkNotCancelled();
    await visit(items.slice(index, index + RECORDS_PER_BATCH));
  }
}

/** Writes the data file to `path`, one record a line. An unreadable transcript is left out. */
export async function writeDataFile(
  { store, devices: { fileSystem } }: ServiceContext,
  library: Library,
  path: string,
  task: BackupTask,
): Promise<void> {
  const recordLists = listRecords(library);
  const transcriptIds = [...collectReferences(library.topics).transcriptIds];
  const totalCount = Object.values(recordLists).reduce(
    (sum, records) => sum + records.length,
    transcriptIds.length,
  );
  let writtenCount = 0;

  async function appendList<T>(
    name: string,
    items: T[],
    loadRecords: (batch: T[]) => Promise<unknown[]>,
  ): Promise<void> {
    let separator = '\n';
    await fileSystem.appendText(path, `,\n"${name}":[`);
    await forEachBatch(items, task, async batch => {
      const lines = (await loadRecords(batch))
        .filter(record => record !== null)
        .map(record => JSON.stringify(record));
      if (lines.length > 0) {
        await fileSystem.appendText(path, separator + lines.join(',\n'));
        separator = ',\n';
      }
      writtenCount += batch.length;
      task.reportFraction(writtenCount / totalCount);
    });
    await fileSystem.appendText(path, '\n]');
  }

  const settings = JSON.stringify(library.settings);
  const tabSettings = JSON.stringify(library.tabSettings);
  await fileSystem.appendText(
    path,
    `{\n"settings":${settings},\n"tabSettings":${tabSettings}`,
  );
  for (const [name, records] of Object.entries<unknown[]>(recordLists)) {
    await appendList(name, records, async batch => batch);
  }
  await appendList('transcripts', transcriptIds, store.readTranscripts);
  await fileSystem.appendText(path, '\n}\n');
}

/** A record has its keys in another order after a relaunch than when it was created. */
function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) =>
      first < second ? -1 : 1,
    ),
  );
}

/**
 * Digests the records, using `scratchPath`. Audio and transcripts are immutable,
 * so their names stand for them. Settings do not count as a change.
 */
export async function digestRecords(
  fileSystem: FileSystem,
  library: Library,
  scratchPath: string,
  task: BackupTask,
): Promise<string> {
  const records = Object.values<unknown[]>(listRecords(library)).flat();
  await forEachBatch(records, task, batch =>
    fileSystem.appendText(scratchPath, JSON.stringify(batch, sortKeys)),
  );
  const digest = await fileSystem.hashFile(scratchPath);
  await fileSystem.removePath(scratchPath);
  return digest;
}
