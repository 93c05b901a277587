import { AUDIO_DIRECTORY_NAME } from '../../storage/paths';
import type { FileSystem } from '../../types/fileDevices';
import type { Library } from '../../types/library';
import type { ServiceContext } from '../context';

/** Upper estimates of the JSON and the ZIP headers, which are small beside the audio. */
const BASE_BYTES = 4000;
const TOPIC_BYTES = 1000;
const ITEM_BYTES = 1200;
const TRANSCRIPT_BYTES_PER_CHARACTER = 25;

/** The library at one instant, whose files and transcripts stay readable. */
export interface Snapshot {
  library: Library;
  directory: string;
  /** The size of each file on disk, by its path in the library. */
  fileSizes: Map<string, number>;
  estimatedDataBytes: number;
  estimatedArchiveBytes: number;
}

function estimateDataBytes({ topics }: Library): number {
  let sizeBytes = BASE_BYTES;
  for (const { topic, recordings, exemplars, segments } of topics) {
    sizeBytes += TOPIC_BYTES + topic.text.length + segments.length * ITEM_BYTES;
    for (const { transcriptText } of [...recordings, ...exemplars]) {
      sizeBytes +=
        ITEM_BYTES + transcriptText.length * TRANSCRIPT_BYTES_PER_CHARACTER;
    }
  }
  return sizeBytes;
}

/** Returns the size of each audio file under `directory`, by its path relative to `directory`. */
export async function listAudioFileSizes(
  fileSystem: FileSystem,
  directory: string,
): Promise<Map<string, number>> {
  const files = await fileSystem.listDirectory(
    `${directory}/${AUDIO_DIRECTORY_NAME}`,
  );
  return new Map(
    files.map(file => [`${AUDIO_DIRECTORY_NAME}/${file.name}`, file.sizeBytes]),
  );
}

/** Runs `read` outside the write queue, so practice goes on meanwhile. */
export async function withSnapshot<T>(
  { store, devices }: ServiceContext,
  read: (snapshot: Snapshot) => Promise<T>,
): Promise<T> {
  const resumeCleanup = store.suspendCleanup();
  try {
    // An empty commit waits for queued changes, and for deletions that already began.
    await store.commit(library => library);
    const library = store.getLibrary();
    const directory = store.getDirectory();
    const fileSizes = await listAudioFileSizes(devices.fileSystem, directory);
    const estimatedDataBytes = estimateDataBytes(library);
    return await read({
      library,
      directory,
      fileSizes,
      estimatedDataBytes,
      estimatedArchiveBytes: [...fileSizes.values()].reduce(
        (sum, sizeBytes) => sum + sizeBytes,
        estimatedDataBytes,
      ),
    });
  } finally {
    await resumeCleanup();
  }
}
