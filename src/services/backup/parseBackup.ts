import * as v from 'valibot';
import { createScheduler } from '../../audio/scheduler';
import {
  AppSettingsSchema,
  ExemplarSchema,
  FocusSegmentSchema,
  RecordingSchema,
  SCHEMA_VERSION,
  TabSettingsByTabSchema,
  TagSchema,
  TopicSchema,
  TranscriptSchema,
} from '../../types/records';
import { UserError } from '../errors';
import {
  DATA_FILE_NAME,
  MANIFEST_FILE_NAME,
  ManifestHeaderSchema,
  type BackupData,
} from './format';
import { describeDamage, REFUSALS } from './refusals';
import type { BackupTask } from './task';

const ListSchema = v.array(v.unknown());

/** Leaves the records of each list to be validated in time slices. */
const DataOutlineSchema = v.object({
  settings: AppSettingsSchema,
  tabSettings: TabSettingsByTabSchema,
  tags: ListSchema,
  topics: ListSchema,
  recordings: ListSchema,
  exemplars: ListSchema,
  segments: ListSchema,
  transcripts: ListSchema,
});

type ListName = Exclude<keyof BackupData, 'settings' | 'tabSettings'>;

function parseJson(text: string, fileName: string): unknown {
  try {
    // Windows editors add a byte-order mark.
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new UserError(describeDamage(`${fileName} is not valid JSON`));
  }
}

function parseValue<T>(
  schema: v.GenericSchema<T>,
  value: unknown,
  fileName: string,
  parentPath: (string | number)[] = [],
): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const path = [...parentPath, v.getDotPath(issue) ?? []].flat().join('.');
  // Only ids and file paths have a pattern.
  const isUnsafe = issue.type === 'regex' && /[/\\]/.test(String(issue.input));
  throw new UserError(
    isUnsafe
      ? REFUSALS.unsafePath
      : describeDamage(`${fileName} has no valid ${path || 'content'}`),
  );
}

/** Returns when the backup was made. Refuses another app's manifest and a newer schema version. */
export function parseManifest(text: string): { createdAt: number } {
  const json = parseJson(text, MANIFEST_FILE_NAME);
  if (!v.is(v.pick(ManifestHeaderSchema, ['app']), json)) {
    throw new UserError(REFUSALS.otherApp);
  }
  const { schemaVersion } = parseValue(
    v.pick(ManifestHeaderSchema, ['schemaVersion']),
    json,
    MANIFEST_FILE_NAME,
  );
  if (schemaVersion > SCHEMA_VERSION) {
    throw new UserError(REFUSALS.newerVersion);
  }
  return parseValue(ManifestHeaderSchema, json, MANIFEST_FILE_NAME);
}

export async function parseData(
  text: string,
  task: BackupTask,
): Promise<BackupData> {
  const json = parseJson(text, DATA_FILE_NAME);
  const outline = parseValue(DataOutlineSchema, json, DATA_FILE_NAME);
  const { settings, tabSettings, ...lists } = outline;
  const totalCount = Object.values(lists).flat().length;
  const scheduler = createScheduler();
  let parsedCount = 0;

  async function parseList<T>(
    name: ListName,
    schema: v.GenericSchema<T>,
  ): Promise<T[]> {
    const records: T[] = [];
    await scheduler.forEachIndex(lists[name].length, index => {
      task.checkNotCancelled();
      records.push(
        parseValue(schema, lists[name][index], DATA_FILE_NAME, [name, index]),
      );
      task.reportFraction(++parsedCount / totalCount);
    });
    return records;
  }

  return {
    settings,
    tabSettings,
    tags: await parseList('tags', TagSchema),
    topics: await parseList('topics', TopicSchema),
    recordings: await parseList('recordings', RecordingSchema),
    exemplars: await parseList('exemplars', ExemplarSchema),
    segments: await parseList('segments', FocusSegmentSchema),
    transcripts: await parseList('transcripts', TranscriptSchema),
  };
}
