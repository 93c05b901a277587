import { memoizeByReference } from '../storage/memoize';
import { listPlayableClips, listTakes } from '../storage/queries';
import type { Library, TopicData } from '../types/library';
import type { FocusSegment } from '../types/records';

export interface Usage {
  /** Takes and Focus attempts. */
  recordingBytes: number;
  exemplarBytes: number;
  /** The clips of Focus segments. */
  segmentBytes: number;
  totalBytes: number;
}

export interface DeletionSummary {
  takeCount: number;
  exemplarCount: number;
  segmentCount: number;
  /** Includes the attempts that go with their segment. */
  attemptCount: number;
  /** The Focus clips that go with their exemplar, out of segments that remain. */
  clipCount: number;
  starredCount: number;
  freedBytes: number;
}

export function sumBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function getSegmentBytes(segment: FocusSegment): number {
  return sumBytes(listPlayableClips(segment));
}

export const getTopicUsage = memoizeByReference(
  ({ recordings, exemplars, segments }: TopicData): Usage => {
    const recordingBytes = sumBytes(recordings);
    const exemplarBytes = sumBytes(exemplars);
    const segmentBytes = sumBytes(segments.flatMap(listPlayableClips));
    const totalBytes = recordingBytes + exemplarBytes + segmentBytes;
    return { recordingBytes, exemplarBytes, segmentBytes, totalBytes };
  },
);

export function getTotalUsage(topics: TopicData[]): Usage {
  const usages = topics.map(getTopicUsage);
  const sumField = (name: keyof Usage): number =>
    usages.reduce((sum, usage) => sum + usage[name], 0);
  return {
    recordingBytes: sumField('recordingBytes'),
    exemplarBytes: sumField('exemplarBytes'),
    segmentBytes: sumField('segmentBytes'),
    totalBytes: sumField('totalBytes'),
  };
}

/** Returns the size of all audio in the library, without backups. */
export function getLibraryBytes({ topics }: Library): number {
  return getTotalUsage(topics).totalBytes;
}

export function listUnstarredTakeIds(topicData: TopicData): string[] {
  return listTakes(topicData)
    .filter(({ starred }) => !starred)
    .map(({ id }) => id);
}

/** Returns what deleteRecords removes for `ids`, with the records and clips that depend on them. */
export function summarizeDeletion(
  topicData: TopicData,
  ids: ReadonlySet<string>,
): DeletionSummary {
  const isSelected = ({ id }: { id: string }): boolean => ids.has(id);
  const takeCount = listTakes(topicData).filter(isSelected).length;
  const exemplars = topicData.exemplars.filter(isSelected);
  const segments = topicData.segments.filter(isSelected);
  const attemptIds = new Set(segments.flatMap(({ attempts }) => attempts));
  const recordings = topicData.recordings.filter(
    ({ id }) => ids.has(id) || attemptIds.has(id),
  );
  const dependentClips = topicData.segments
    .filter(segment => !isSelected(segment))
    .flatMap(listPlayableClips)
    .filter(({ exemplarId }) => ids.has(exemplarId));
  return {
    takeCount,
    exemplarCount: exemplars.length,
    segmentCount: segments.length,
    attemptCount: recordings.length - takeCount,
    clipCount: dependentClips.length,
    starredCount: [...recordings, ...exemplars].filter(({ starred }) => starred)
      .length,
    freedBytes: sumBytes([
      ...recordings,
      ...exemplars,
      ...segments.flatMap(listPlayableClips),
      ...dependentClips,
    ]),
  };
}
