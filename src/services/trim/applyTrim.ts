import { v4 as createUuid } from 'uuid';
import type { StagedFile } from '../../storage/persistence';
import { findById, findTopicData } from '../../storage/queries';
import { mapChanged, updateById, updateTopicData } from '../../storage/updates';
import type { TimeRange } from '../../types/audio';
import type { AudioFile, Library } from '../../types/library';
import type { FocusSegment, Recording, Transcript } from '../../types/records';
import { stageAudioFile } from '../audioFiles';
import type { ServiceContext } from '../context';
import { withTemporaryDirectory } from '../temporaryFiles';

/** Encoders round to whole frames. A larger shortfall means that speech was lost. */
const MAX_SHORTFALL_MS = 150;

/** A recording and the segments of its topic, at one moment. */
interface Snapshot {
  recording: Recording;
  segments: FocusSegment[];
}

export interface AppliedTrim {
  before: Snapshot;
  after: Recording;
  removedHeadMs: number;
  /** Holds the original file. A restore switches to a directory without it. */
  libraryDirectory: string;
}

interface AudioChange {
  fields: AudioFile & Pick<Recording, 'trimmedAt'>;
  /** Added to the times of the transcript and the segments. */
  offsetMs: number;
  files: StagedFile[];
  /** The change applies only to the library in this directory. */
  libraryDirectory: string;
  /** The trim that the change reverts. Its times are restored, since a shift cannot undo clamping. */
  revertedTrim?: AppliedTrim;
}

/** Returns the stored state of `recording`, or null once it was deleted or its audio replaced. */
function findSnapshot(library: Library, recording: Recording): Snapshot | null {
  const topicData = findTopicData(library, recording.topicId);
  const stored = topicData && findById(topicData.recordings, recording.id);
  return topicData && stored?.filePath === recording.filePath
    ? { recording: stored, segments: topicData.segments }
    : null;
}

export function isAudioCurrent(
  library: Library,
  recording: Recording,
): boolean {
  return findSnapshot(library, recording) !== null;
}

function shiftTime(timeMs: number, { offsetMs, fields }: AudioChange): number {
  return Math.min(fields.durationMs, Math.max(0, timeMs + offsetMs));
}

function shiftSegment(
  segment: FocusSegment,
  change: AudioChange,
): FocusSegment {
  const original = findById(
    change.revertedTrim?.before.segments ?? [],
    segment.id,
  );
  return {
    ...segment,
    sourceStartMs:
      original?.sourceStartMs ?? shiftTime(segment.sourceStartMs, change),
    sourceEndMs:
      original?.sourceEndMs ?? shiftTime(segment.sourceEndMs, change),
  };
}

/** Returns the transcript id for the new audio, and the transcripts to store for it. */
async function shiftTranscript(
  { store }: ServiceContext,
  transcriptId: string | null,
  change: AudioChange,
): Promise<{ transcriptId: string | null; transcripts: Transcript[] }> {
  const { revertedTrim } = change;
  if (revertedTrim?.after.transcriptId === transcriptId) {
    const originalId = revertedTrim.before.recording.transcriptId;
    return { transcriptId: originalId, transcripts: [] };
  }
  const [transcript] = await store.readTranscripts(
    transcriptId ? [transcriptId] : [],
  );
  if (!transcript) {
    return { transcriptId, transcripts: [] };
  }
  const id = createUuid();
  const words = transcript.words.map(word => ({
    ...word,
    startMs: shiftTime(word.startMs, change),
    endMs: shiftTime(word.endMs, change),
  }));
  return { transcriptId: id, transcripts: [{ ...transcript, id, words }] };
}

/** Commits the audio, transcript and segment times together. Returns null when `recording` is no longer current. */
async function replaceAudio(
  context: ServiceContext,
  recording: Recording,
  change: AudioChange,
): Promise<Pick<AppliedTrim, 'before' | 'after'> | null> {
  const { store } = context;
  const { id, topicId } = recording;
  const findTarget = (library: Library): Snapshot | null =>
    store.getDirectory() === change.libraryDirectory
      ? findSnapshot(library, recording)
      : null;
  const readId = findTarget(store.getLibrary())?.recording.transcriptId;
  if (readId === undefined) {
    return null;
  }
  const { transcriptId, transcripts } = await shiftTranscript(
    context,
    readId,
    change,
  );
  let result: Pick<AppliedTrim, 'before' | 'after'> | undefined;
  await store.commit(
    library => {
      const before = findTarget(library);
      if (before?.recording.transcriptId !== readId) {
        return library;
      }
      const after = { ...before.recording, ...change.fields, transcriptId };
      result = { before, after };
      return updateTopicData(library, topicId, topicData => ({
        ...topicData,
        recordings: updateById(topicData.recordings, id, () => after),
        segments: mapChanged(topicData.segments, segment =>
          segment.sourceOwnerId === id
            ? shiftSegment(segment, change)
            : segment,
        ),
      }));
    },
    { files: change.files, transcripts },
  );
  // Without a result, a transcription may have finished after the read, so its words need the shift.
  return result ?? replaceAudio(context, recording, change);
}

/** Writes `keptRange` to a new file and commits it. Returns null when `recording` changed meanwhile. */
export function applyTrim(
  context: ServiceContext,
  recording: Recording,
  keptRange: TimeRange,
): Promise<AppliedTrim | null> {
  const { store, devices } = context;
  const { recordFormat } = store.getLibrary().settings;
  const format = recording.format === 'mp3' ? recordFormat : recording.format;
  const libraryDirectory = store.getDirectory();
  return withTemporaryDirectory(devices.fileSystem, async directory => {
    const inputPath = store.resolvePath(recording.filePath);
    const path = `${directory}/trimmed.${format}`;
    await devices.trimmer.convertRange(inputPath, path, keptRange, format);
    const { audio, file } = await stageAudioFile(context, path, format);
    const expectedMs = keptRange.endMs - keptRange.startMs;
    if (audio.durationMs < expectedMs - MAX_SHORTFALL_MS) {
      throw new Error(
        `durationMs (${audio.durationMs}) of the output is less than expectedMs (${expectedMs})`,
      );
    }
    const result = await replaceAudio(context, recording, {
      fields: { ...audio, trimmedAt: devices.timer.getTime() },
      offsetMs: -keptRange.startMs,
      files: [file],
      libraryDirectory,
    });
    return (
      result && {
        ...result,
        removedHeadMs: keptRange.startMs,
        libraryDirectory,
      }
    );
  });
}

/**
 * Restores the audio from before `trim`, whose file and transcript must still
 * exist. Returns false when the recording was since deleted, trimmed or restored.
 */
export async function revertTrim(
  context: ServiceContext,
  trim: AppliedTrim,
): Promise<boolean> {
  const original = trim.before.recording;
  const result = await replaceAudio(context, trim.after, {
    fields: {
      filePath: original.filePath,
      format: original.format,
      durationMs: original.durationMs,
      sizeBytes: original.sizeBytes,
      peaks: original.peaks,
      loudnessDb: original.loudnessDb,
      speechStartMs: original.speechStartMs,
      trimmedAt: original.trimmedAt,
    },
    offsetMs: trim.removedHeadMs,
    files: [],
    libraryDirectory: trim.libraryDirectory,
    revertedTrim: trim,
  });
  return result !== null;
}
