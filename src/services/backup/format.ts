import * as v from 'valibot';
import { listTakes } from '../../storage/queries';
import type { Library } from '../../types/library';
import type {
  Exemplar,
  FocusSegment,
  Recording,
  Topic,
  Transcript,
} from '../../types/records';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const DATA_FILE_NAME = 'data.json';
export const APP_NAME = 'Sayback';

/** The part of the manifest that every schema version must keep. */
export const ManifestHeaderSchema = v.object({
  app: v.literal(APP_NAME),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  createdAt: v.number(),
});

/** The content of the data file. Each list is in the user's order. */
export interface BackupData extends Omit<Library, 'topics'> {
  topics: Topic[];
  recordings: Recording[];
  exemplars: Exemplar[];
  segments: FocusSegment[];
  transcripts: Transcript[];
}

export interface RecordCounts {
  topics: number;
  takes: number;
  attempts: number;
  exemplars: number;
  segments: number;
  tags: number;
}

export function countRecords({ topics, tags }: Library): RecordCounts {
  const counts = { takes: 0, attempts: 0, exemplars: 0, segments: 0 };
  for (const topicData of topics) {
    const takeCount = listTakes(topicData).length;
    counts.takes += takeCount;
    counts.attempts += topicData.recordings.length - takeCount;
    counts.exemplars += topicData.exemplars.length;
    counts.segments += topicData.segments.length;
  }
  return { topics: topics.length, ...counts, tags: tags.length };
}
