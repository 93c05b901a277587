import * as v from 'valibot';
import type { KeyValueStore } from '../types/fileDevices';
import type { Library } from '../types/library';
import {
  AppSettingsSchema,
  ExemplarSchema,
  FocusSegmentSchema,
  IdSchema,
  RecordingSchema,
  TabSettingsByTabSchema,
  TagSchema,
  TopicSchema,
} from '../types/records';
import { createEntries, readJsonValues, type Entry } from './jsonValues';
import {
  getLibraryKey,
  getTopicKey,
  TOPIC_COLLECTIONS,
  type Pointer,
} from './keys';

const SHARED_COLLECTIONS = ['tags', 'settings', 'tabSettings'] as const;

function listTopicIds(library: Library): string[] {
  return library.topics.map(({ topic }) => topic.id);
}

function listSharedKeys(pointer: Pointer): string[] {
  return (['topicIds', ...SHARED_COLLECTIONS] as const).map(collection =>
    getLibraryKey(pointer, collection),
  );
}

function listTopicKeys(pointer: Pointer, topicIds: string[]): string[] {
  return topicIds.flatMap(topicId =>
    TOPIC_COLLECTIONS.map(name => getTopicKey(pointer, name, topicId)),
  );
}

/** Returns the keys that hold the records of `library`, without transcripts and parts. */
export function listRecordKeys(pointer: Pointer, library: Library): string[] {
  return [
    ...listSharedKeys(pointer),
    ...listTopicKeys(pointer, listTopicIds(library)),
  ];
}

/** Returns the entries in which `next` differs from `previous`, or all of them when `previous` is null. */
export function createChangedEntries(
  pointer: Pointer,
  previous: Library | null,
  next: Library,
): Entry[] {
  const entries: Entry[] = [];
  for (const name of SHARED_COLLECTIONS) {
    if (next[name] !== previous?.[name]) {
      entries.push(...createEntries(getLibraryKey(pointer, name), next[name]));
    }
  }

  const topicIds = listTopicIds(next);
  if (!previous || topicIds.join() !== listTopicIds(previous).join()) {
    entries.push(
      ...createEntries(getLibraryKey(pointer, 'topicIds'), topicIds),
    );
  }

  const previousById = new Map(
    previous?.topics.map(topicData => [topicData.topic.id, topicData]),
  );
  for (const topicData of next.topics) {
    const previousData = previousById.get(topicData.topic.id);
    for (const name of TOPIC_COLLECTIONS) {
      if (topicData[name] !== previousData?.[name]) {
        const key = getTopicKey(pointer, name, topicData.topic.id);
        entries.push(...createEntries(key, topicData[name]));
      }
    }
  }
  return entries;
}

/** Reads and validates all records except the transcripts. */
export async function readLibrary(
  keyValueStore: KeyValueStore,
  pointer: Pointer,
): Promise<Library> {
  const parseShared = await readJsonValues(
    keyValueStore,
    listSharedKeys(pointer),
  );
  const topicIds = parseShared(
    getLibraryKey(pointer, 'topicIds'),
    v.array(IdSchema),
  );
  const parseTopic = await readJsonValues(
    keyValueStore,
    listTopicKeys(pointer, topicIds),
  );
  return {
    tags: parseShared(getLibraryKey(pointer, 'tags'), v.array(TagSchema)),
    settings: parseShared(
      getLibraryKey(pointer, 'settings'),
      AppSettingsSchema,
    ),
    tabSettings: parseShared(
      getLibraryKey(pointer, 'tabSettings'),
      TabSettingsByTabSchema,
    ),
    topics: topicIds.map(topicId => ({
      topic: parseTopic(getTopicKey(pointer, 'topic', topicId), TopicSchema),
      recordings: parseTopic(
        getTopicKey(pointer, 'recordings', topicId),
        v.array(RecordingSchema),
      ),
      exemplars: parseTopic(
        getTopicKey(pointer, 'exemplars', topicId),
        v.array(ExemplarSchema),
      ),
      segments: parseTopic(
        getTopicKey(pointer, 'segments', topicId),
        v.array(FocusSegmentSchema),
      ),
    })),
  };
}
