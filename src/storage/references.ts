import type { Library, TopicData } from '../types/library';
import { findTopicData, listPlayableClips } from './queries';
import { listChanged } from './updates';

/** The audio files and transcripts that records refer to. */
export interface References {
  filePaths: Set<string>;
  transcriptIds: Set<string>;
}

export function collectReferences(topics: TopicData[]): References {
  const filePaths = new Set<string>();
  const transcriptIds = new Set<string>();
  for (const { recordings, exemplars, segments } of topics) {
    for (const item of [...recordings, ...exemplars]) {
      filePaths.add(item.filePath);
      if (item.transcriptId) {
        transcriptIds.add(item.transcriptId);
      }
    }
    for (const clip of segments.flatMap(listPlayableClips)) {
      filePaths.add(clip.filePath);
    }
  }
  return { filePaths, transcriptIds };
}

export function hasFile(
  { recordings, exemplars, segments }: TopicData,
  filePath: string,
): boolean {
  return [exemplars, segments.flatMap(listPlayableClips), recordings].some(
    owners => owners.some(owner => owner.filePath === filePath),
  );
}

function subtract<T>(items: Iterable<T>, excluded: Set<T>): T[] {
  return [...items].filter(item => !excluded.has(item));
}

/** Returns what `previous` refers to and `next` does not. Visits only the changed topics. */
export function findDroppedReferences(
  previous: Library,
  next: Library,
): { filePaths: string[]; transcriptIds: string[] } {
  const before = collectReferences(
    listChanged(previous.topics, next.topics).map(topicData => ({
      ...topicData,
      recordings: listChanged(
        topicData.recordings,
        findTopicData(next, topicData.topic.id)?.recordings ?? [],
      ),
    })),
  );
  const after = collectReferences(listChanged(next.topics, previous.topics));
  return {
    filePaths: subtract(before.filePaths, after.filePaths),
    transcriptIds: subtract(before.transcriptIds, after.transcriptIds),
  };
}
