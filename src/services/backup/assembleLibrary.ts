import { findById } from '../../storage/queries';
import type { AudioItem, Library, TopicData } from '../../types/library';
import type {
  FocusSegment,
  SegmentClip,
  Transcript,
} from '../../types/records';
import type { BackupData } from './format';
import { unifyTags } from './unifyTags';

const UNKNOWN_EXEMPLAR_LABEL = 'Exemplar';

/** A consistent library: each id, file and transcript has one owner, and each reference resolves. */
export interface AssembledLibrary {
  library: Library;
  transcripts: Transcript[];
  /** Takes, exemplars and clips that are left out because the archive lacks their file. */
  missingAudioCount: number;
  /** Records that are left out because they repeat an id or belong to no topic. */
  invalidRecordCount: number;
}

/** Builds a library from `data`, whose records may use only `availableFilePaths`. */
export function assembleLibrary(
  data: BackupData,
  availableFilePaths: string[],
): AssembledLibrary {
  const { tags, retagRecord } = unifyTags([], data.tags);
  const unusedFilePaths = new Set(availableFilePaths);
  const transcriptsById = new Map(
    data.transcripts.map(transcript => [transcript.id, transcript]),
  );
  const usedIds = new Set<string>();
  const topicsById = new Map<string, TopicData>();
  /** The topic of each recording that is not yet an attempt of a segment. */
  const topicIdsByTakeId = new Map<string, string>();
  const transcripts: Transcript[] = [];
  let missingAudioCount = 0;
  let invalidRecordCount = 0;

  function claimId(id: string, hasParent: boolean): boolean {
    if (!hasParent || usedIds.has(id)) {
      invalidRecordCount += 1;
      return false;
    }
    usedIds.add(id);
    return true;
  }

  function claimFile(filePath: string): boolean {
    const isAvailable = unusedFilePaths.delete(filePath);
    missingAudioCount += isAvailable ? 0 : 1;
    return isAvailable;
  }

  /** An item without its transcript can be transcribed again. */
  function claimTranscript<T extends AudioItem>(item: T): T {
    if (item.transcriptId === null) {
      return item;
    }
    const transcript = transcriptsById.get(item.transcriptId);
    if (transcript?.ownerId === item.id) {
      transcripts.push(transcript);
      return item;
    }
    const transcriptStatus =
      item.transcriptStatus === 'done' ? 'none' : item.transcriptStatus;
    return {
      ...item,
      transcriptStatus,
      transcriptId: null,
      transcriptText: '',
    };
  }

  function addItem<T extends AudioItem>(item: T, items?: T[]): boolean {
    const isValid = claimId(item.id, !!items) && claimFile(item.filePath);
    if (isValid) {
      items?.push(claimTranscript(retagRecord(item)));
    }
    return isValid;
  }

  /** Without its file a clip is dropped, so that Focus offers to cut it again. */
  function repairClip(topicData: TopicData, clip: SegmentClip): SegmentClip[] {
    const { exemplarId } = clip;
    if (clip.status === 'removed') {
      return [clip];
    }
    if (!findById(topicData.exemplars, exemplarId)) {
      const exemplarLabel =
        findById(data.exemplars, exemplarId)?.label ?? UNKNOWN_EXEMPLAR_LABEL;
      return [{ status: 'removed', exemplarId, exemplarLabel }];
    }
    return clip.status === 'ok' && !claimFile(clip.filePath) ? [] : [clip];
  }

  function repairSegment(
    topicData: TopicData,
    segment: FocusSegment,
  ): FocusSegment {
    const clipsByExemplarId = new Map(
      segment.clips.map(clip => [clip.exemplarId, clip]),
    );
    return {
      ...segment,
      clips: [...clipsByExemplarId.values()].flatMap(clip =>
        repairClip(topicData, clip),
      ),
      attempts: segment.attempts.filter(
        id =>
          topicIdsByTakeId.get(id) === segment.topicId &&
          topicIdsByTakeId.delete(id),
      ),
    };
  }

  for (const topic of data.topics) {
    if (claimId(topic.id, true)) {
      topicsById.set(topic.id, {
        topic: retagRecord(topic),
        recordings: [],
        exemplars: [],
        segments: [],
      });
    }
  }
  for (const recording of data.recordings) {
    if (addItem(recording, topicsById.get(recording.topicId)?.recordings)) {
      topicIdsByTakeId.set(recording.id, recording.topicId);
    }
  }
  for (const exemplar of data.exemplars) {
    addItem(exemplar, topicsById.get(exemplar.topicId)?.exemplars);
  }
  for (const segment of data.segments) {
    const topicData = topicsById.get(segment.topicId);
    if (claimId(segment.id, !!topicData)) {
      topicData?.segments.push(repairSegment(topicData, segment));
    }
  }

  const { settings, tabSettings } = data;
  return {
    library: { topics: [...topicsById.values()], tags, settings, tabSettings },
    transcripts,
    missingAudioCount,
    invalidRecordCount,
  };
}
