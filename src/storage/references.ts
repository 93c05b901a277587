import type { Library, TopicData } from '../types/library';
import { listPlayableClips } from './queries';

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

function subtract<T>(items: Iterable<T>, excluded: Set<T>): T[] {
  return [...items].filter(item => !excluded.has(item));
}

/** Returns what `previous` refers to and `next` does not. Visits only the changed topics. */
export function findDroppedReferences(
  previous: Library,
  next: Library,
): { filePaths: string[]; transcriptIds: string[] } {
  const before = collectReferences(
    subtract(previous.topics, new Set(next.topics)),
  );
  const after = collectReferences(
    subtract(next.topics, new Set(previous.topics)),
  );
  return {
    filePaths: subtract(before.filePaths, after.filePaths),
    transcriptIds: subtract(before.transcriptIds, after.transcriptIds),
  };
}
