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
import { parseJson, readJsonValues, splitJson, type Entry } from './jsonValues';
import {
  getLibraryKey,
  getTopicKey,
  TOPIC_COLLECTIONS,
  type Pointer,
} from './keys';
import { createListSchema } from './listSchema';
import { memoizeByReference } from './memoize';
import { listChanged } from './updates';

const SHARED_COLLECTIONS = ['tags', 'settings', 'tabSettings'] as const;

const SCHEMAS = {
  topicIds: v.array(IdSchema),
  tags: v.array(TagSchema),
  settings: AppSettingsSchema,
  tabSettings: TabSettingsByTabSchema,
  topic: TopicSchema,
  recordings: createListSchema(RecordingSchema),
  exemplars: v.array(ExemplarSchema),
  segments: v.array(FocusSegmentSchema),
};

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

const serializeRecord = memoizeByReference((record: object) =>
  JSON.stringify(record),
);

/** Validates and serializes only what differs from `previousValue`, so a change to a long list stays fast. */
function serializeValue(
  key: string,
  schema: v.GenericSchema,
  value: unknown,
  previousValue: unknown,
): string {
  if (Array.isArray(value) && Array.isArray(previousValue)) {
    parseJson(key, JSON.stringify(listChanged(value, previousValue)), schema);
    return `[${value.map(serializeRecord).join(',')}]`;
  }
  const json = JSON.stringify(value);
  parseJson(key, json, schema);
  return json;
}

/**
 * Returns the entries in which `next` differs from `previous`, or all of them
 * when `previous` is null. Throws for a value that would fail the next load,
 * such as a NaN, which JSON turns into null.
 */
export function createChangedEntries(
  pointer: Pointer,
  previous: Library | null,
  next: Library,
): Entry[] {
  const entries: Entry[] = [];
  function addEntries(
    key: string,
    schema: v.GenericSchema,
    value: unknown,
    previousValue?: unknown,
  ): void {
    entries.push(
      ...splitJson(key, serializeValue(key, schema, value, previousValue)),
    );
  }

  for (const name of SHARED_COLLECTIONS) {
    if (next[name] !== previous?.[name]) {
      addEntries(getLibraryKey(pointer, name), SCHEMAS[name], next[name]);
    }
  }

  const topicIds = listTopicIds(next);
  if (!previous || topicIds.join() !== listTopicIds(previous).join()) {
    addEntries(getLibraryKey(pointer, 'topicIds'), SCHEMAS.topicIds, topicIds);
  }

  const previousById = new Map(
    previous?.topics.map(topicData => [topicData.topic.id, topicData]),
  );
  for (const topicData of next.topics) {
    const previousData = previousById.get(topicData.topic.id);
    for (const name of TOPIC_COLLECTIONS) {
      if (topicData[name] !== previousData?.[name]) {
        const key = getTopicKey(pointer, name, topicData.topic.id);
        addEntries(key, SCHEMAS[name], topicData[name], previousData?.[name]);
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
    SCHEMAS.topicIds,
  );
  const parseTopic = await readJsonValues(
    keyValueStore,
    listTopicKeys(pointer, topicIds),
  );
  return {
    tags: parseShared(getLibraryKey(pointer, 'tags'), SCHEMAS.tags),
    settings: parseShared(getLibraryKey(pointer, 'settings'), SCHEMAS.settings),
    tabSettings: parseShared(
      getLibraryKey(pointer, 'tabSettings'),
      SCHEMAS.tabSettings,
    ),
    topics: topicIds.map(topicId => ({
      topic: parseTopic(getTopicKey(pointer, 'topic', topicId), SCHEMAS.topic),
      recordings: parseTopic(
        getTopicKey(pointer, 'recordings', topicId),
        SCHEMAS.recordings,
      ),
      exemplars: parseTopic(
        getTopicKey(pointer, 'exemplars', topicId),
        SCHEMAS.exemplars,
      ),
      segments: parseTopic(
        getTopicKey(pointer, 'segments', topicId),
        SCHEMAS.segments,
      ),
    })),
  };
}
