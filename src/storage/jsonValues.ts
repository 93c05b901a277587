import * as v from 'valibot';
import type { KeyValueStore } from '../types/fileDevices';

/** Older SQLite versions bind at most 999 variables in a statement. */
export const MAX_KEYS_PER_CALL = 500;
/** In UTF-16 code units. Even at 3 bytes each, a part fits Android's 2 MiB row. */
const MAX_PART_LENGTH = 512 * 1024;
/** Starts the value of a key that was split, followed by the part count. No JSON starts this way. */
const SPLIT_MARKER = 'parts:';
const PART_SEPARATOR = '#';

export type Entry = [key: string, value: string];

function splitIntoBatches<T>(items: T[]): T[][] {
  const batches: T[][] = [];
  for (let index = 0; index < items.length; index += MAX_KEYS_PER_CALL) {
    batches.push(items.slice(index, index + MAX_KEYS_PER_CALL));
  }
  return batches;
}

function getPartKey(key: string, partIndex: number): string {
  return `${key}${PART_SEPARATOR}${partIndex}`;
}

/** Returns the key whose value a part key continues, or `key` itself. */
export function getBaseKey(key: string): string {
  return key.split(PART_SEPARATOR, 1)[0];
}

/** Returns the keys of the parts that `storedValue` refers to. */
export function listPartKeys(
  key: string,
  storedValue: string | null,
): string[] {
  if (!storedValue?.startsWith(SPLIT_MARKER)) {
    return [];
  }
  const partCount = Number(storedValue.slice(SPLIT_MARKER.length));
  return Array.from({ length: partCount }, (_, index) =>
    getPartKey(key, index),
  );
}

/** Serializes `value`, splitting it over several entries when it is too large for one. */
export function createEntries(key: string, value: unknown): Entry[] {
  return splitJson(key, JSON.stringify(value));
}

/** Like createEntries, for a value that is already serialized. */
export function splitJson(key: string, json: string): Entry[] {
  if (json.length <= MAX_PART_LENGTH) {
    return [[key, json]];
  }
  const parts: Entry[] = [];
  let startIndex = 0;
  while (startIndex < json.length) {
    let endIndex = startIndex + MAX_PART_LENGTH;
    // SQLite stores UTF-8, which cannot encode half of a surrogate pair.
    if ((json.codePointAt(endIndex - 1) ?? 0) > 0xffff) {
      endIndex -= 1;
    }
    parts.push([
      getPartKey(key, parts.length),
      json.slice(startIndex, endIndex),
    ]);
    startIndex = endIndex;
  }
  return [[key, `${SPLIT_MARKER}${parts.length}`], ...parts];
}

/** Atomic only for up to MAX_KEYS_PER_CALL entries. */
export async function writeEntries(
  keyValueStore: KeyValueStore,
  entries: Entry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await keyValueStore.setMany(Object.fromEntries(batch));
  }
}

export async function removeKeys(
  keyValueStore: KeyValueStore,
  keys: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await keyValueStore.removeMany(batch);
  }
}

export async function readStoredValues(
  keyValueStore: KeyValueStore,
  keys: string[],
): Promise<Record<string, string | null>> {
  const values: Record<string, string | null> = {};
  for (const batch of splitIntoBatches(keys)) {
    Object.assign(values, await keyValueStore.getMany(batch));
  }
  return values;
}

/** Throws an error that names `key` when `json` does not match `schema`. Applies none of its defaults or transformations. */
export function parseJson<T>(
  key: string,
  json: string,
  schema: v.GenericSchema<T>,
): T {
  try {
    const value: unknown = JSON.parse(json);
    // The copy that v.parse returns is slower to read and to serialize than `value`.
    v.assert(schema, value);
    return value;
  } catch (error) {
    throw new Error(`Value of key ${key} is invalid: ${error}`);
  }
}

function requireValue(
  values: Record<string, string | null>,
  key: string,
): string {
  const value = values[key];
  if (value === null) {
    throw new Error(`Stored key ${key} is missing`);
  }
  return value;
}

/** Validates one of the values that were read. Throws an error that names `key` when it is missing or invalid. */
export type ValueParser = <T>(key: string, schema: v.GenericSchema<T>) => T;

/** Reads `keys` with all their parts. */
export async function readJsonValues(
  keyValueStore: KeyValueStore,
  keys: string[],
): Promise<ValueParser> {
  const values = await readStoredValues(keyValueStore, keys);
  const parts = await readStoredValues(
    keyValueStore,
    keys.flatMap(key => listPartKeys(key, values[key])),
  );
  return (key, schema) => {
    const partKeys = listPartKeys(key, values[key]);
    const json =
      partKeys.length > 0
        ? partKeys.map(partKey => requireValue(parts, partKey)).join('')
        : requireValue(values, key);
    return parseJson(key, json, schema);
  };
}
