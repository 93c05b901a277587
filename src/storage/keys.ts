import * as v from 'valibot';
import type { Library, TopicData } from '../types/library';
import { IdSchema } from '../types/records';

export const POINTER_KEY = 'pointer';

/** Names the keys and the directory in use. Rewriting it commits a change of any size. */
export const PointerSchema = v.object({
  schemaVersion: v.number(),
  libraryId: IdSchema,
  generation: IdSchema,
  /** Libraries that failed to load. Their keys and audio are never deleted. */
  retainedLibraryIds: v.array(v.string()),
});

export type Pointer = v.InferOutput<typeof PointerSchema>;

type LibraryCollection = 'topicIds' | Exclude<keyof Library, 'topics'>;

export const TOPIC_COLLECTIONS: (keyof TopicData)[] = [
  'topic',
  'recordings',
  'exemplars',
  'segments',
];

export function getLibraryKey(
  pointer: Pointer,
  collection: LibraryCollection,
): string {
  return `${pointer.libraryId}/${pointer.generation}/${collection}`;
}

export function getTopicKey(
  pointer: Pointer,
  collection: keyof TopicData,
  topicId: string,
): string {
  return `${pointer.libraryId}/${pointer.generation}/${collection}/${topicId}`;
}

/** Transcripts are immutable, so all generations of a library share them. */
export function getTranscriptKey(
  pointer: Pointer,
  transcriptId: string,
): string {
  return `${pointer.libraryId}/transcripts/${transcriptId}`;
}

export function getLibraryIdOfKey(key: string): string {
  return key.split('/', 1)[0];
}
