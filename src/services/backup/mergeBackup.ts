import { v4 as createUuid } from 'uuid';
import { createAudioFilePath } from '../../storage/paths';
import { collectReferences } from '../../storage/references';
import type { AudioFile, AudioItem, Library } from '../../types/library';
import type { Transcript } from '../../types/records';
import type { ServiceContext } from '../context';
import { countRecords, type RecordCounts } from './format';
import { listRecordIds, mergeLibraries } from './mergeLibraries';
import { extractAudio, type OpenedBackup } from './openBackup';
import type { BackupTask } from './task';

interface RenamedLibrary {
  library: Library;
  /** The name in the backup of each renamed file and transcript, by its new name. */
  originalNames: Map<string, string>;
}

/** A file or transcript of the old name may still be stored, awaiting cleanup or owned by another record. */
function renameAttachments(library: Library): RenamedLibrary {
  const originalNames = new Map<string, string>();

  function registerName(name: string, originalName: string): string {
    originalNames.set(name, originalName);
    return name;
  }

  function renameFile<T extends AudioFile>(record: T): T {
    const filePath = createAudioFilePath(record.format);
    return { ...record, filePath: registerName(filePath, record.filePath) };
  }

  function renameItem<T extends AudioItem>(item: T): T {
    const transcriptId =
      item.transcriptId && registerName(createUuid(), item.transcriptId);
    return { ...renameFile(item), transcriptId };
  }

  const topics = library.topics.map(topicData => ({
    topic: topicData.topic,
    recordings: topicData.recordings.map(renameItem),
    exemplars: topicData.exemplars.map(renameItem),
    segments: topicData.segments.map(segment => ({
      ...segment,
      clips: segment.clips.map(clip =>
        clip.status === 'ok' ? renameFile(clip) : clip,
      ),
    })),
  }));
  return { library: { ...library, topics }, originalNames };
}

export function countAddedRecords(
  previous: Library,
  next: Library,
): RecordCounts {
  const previousCounts = countRecords(previous);
  const counts = countRecords(next);
  for (const name of Object.keys(counts) as (keyof RecordCounts)[]) {
    counts[name] -= previousCounts[name];
  }
  return counts;
}

/** Adds in one commit what the library lacks, and returns how much that was. */
export async function mergeBackup(
  { store, devices }: ServiceContext,
  backup: OpenedBackup,
  stagingDirectory: string,
  task: BackupTask,
): Promise<RecordCounts> {
  const { library: incoming, originalNames } = renameAttachments(
    backup.library,
  );
  const planned = store.getLibrary();
  const plannedIds = listRecordIds(planned);
  const merged = mergeLibraries(planned, incoming, new Set(plannedIds));
  let addedCounts = countAddedRecords(planned, merged);
  if (merged === planned) {
    return addedCounts;
  }

  const directory = await extractAudio(devices, backup, stagingDirectory, task);
  task.startPhase('saving');
  const { filePaths, transcriptIds } = collectReferences(merged.topics);
  const transcriptsById = new Map<string | undefined, Transcript>(
    backup.transcripts.map(transcript => [transcript.id, transcript]),
  );
  const files = [...filePaths].flatMap(filePath => {
    const name = originalNames.get(filePath);
    return name ? { sourcePath: `${directory}/${name}`, filePath } : [];
  });
  const transcripts = [...transcriptIds].flatMap(id => {
    const transcript = transcriptsById.get(originalNames.get(id));
    return transcript ? { ...transcript, id } : [];
  });

  await store.commit(
    library => {
      if (library === planned) {
        return merged;
      }
      // A record that was deleted during extraction stays skipped, since it has no attachment.
      const skippedIds = new Set([...plannedIds, ...listRecordIds(library)]);
      const next = mergeLibraries(library, incoming, skippedIds);
      addedCounts = countAddedRecords(library, next);
      return next;
    },
    { files, transcripts },
  );
  return addedCounts;
}
