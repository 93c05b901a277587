import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { findById } from '../storage/queries';
import {
  mapChanged,
  mergeChanged,
  updateAllTopics,
  updateById,
} from '../storage/updates';
import { findInputError, TagNameSchema } from '../types/inputs';
import type { Library } from '../types/library';
import { TAG_COLORS, type Tag } from '../types/records';
import type { ServiceContext } from './context';
import { UserError } from './errors';

export interface TagUsage {
  topicCount: number;
  /** Includes Focus attempts. */
  takeCount: number;
  exemplarCount: number;
}

function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  const nameKey = getNameKey(name);
  return tags.find(tag => getNameKey(tag.name) === nameKey);
}

function parseTagName(nameInput: string): string {
  const errorMessage = findInputError(TagNameSchema, nameInput);
  if (errorMessage) {
    throw new UserError(errorMessage);
  }
  return v.parse(TagNameSchema, nameInput);
}

function assertNameAvailable(otherTags: Tag[], name: string): void {
  const duplicate = findTagByName(otherTags, name);
  if (duplicate) {
    throw new UserError(`You already have a tag named “${duplicate.name}”`);
  }
}

/** Returns the color that the fewest `tags` have. */
export function suggestTagColor(tags: Tag[]): Tag['color'] {
  const counts = TAG_COLORS.map(
    color => tags.filter(tag => tag.color === color).length,
  );
  return TAG_COLORS[counts.indexOf(Math.min(...counts))];
}

/** Rejects with a UserError when the name is invalid or taken. */
export async function createTag(
  { store }: ServiceContext,
  input: Omit<Tag, 'id'>,
): Promise<void> {
  const tag = { ...input, id: createUuid(), name: parseTagName(input.name) };
  await store.commit(library => {
    assertNameAvailable(library.tags, tag.name);
    return { ...library, tags: [...library.tags, tag] };
  });
}

/** Returns the id of the tag named `nameInput` in any case, creating the tag if there is none. */
export async function findOrCreateTag(
  { store }: ServiceContext,
  nameInput: string,
): Promise<string> {
  const name = parseTagName(nameInput);
  let id = createUuid();
  await store.commit(library => {
    const existingTag = findTagByName(library.tags, name);
    if (existingTag) {
      id = existingTag.id;
      return library;
    }
    const tag = { id, name, color: suggestTagColor(library.tags) };
    return { ...library, tags: [...library.tags, tag] };
  });
  return id;
}

/** Rejects with a UserError when the name is invalid or another tag has it. */
export async function editTag(
  { store }: ServiceContext,
  tagId: string,
  input: Omit<Tag, 'id'>,
): Promise<void> {
  const changes = { ...input, name: parseTagName(input.name) };
  await store.commit(library => {
    const otherTags = library.tags.filter(({ id }) => id !== tagId);
    assertNameAvailable(otherTags, changes.name);
    return mergeChanged(library, {
      tags: updateById(library.tags, tagId, () => changes),
    });
  });
}

/** Also removes the tag from every topic, take and exemplar, in the same commit. */
export function deleteTag(
  { store }: ServiceContext,
  tagId: string,
): Promise<void> {
  function removeTagId<T extends { tagIds: string[] }>(record: T): T {
    return record.tagIds.includes(tagId)
      ? { ...record, tagIds: record.tagIds.filter(id => id !== tagId) }
      : record;
  }
  return store.commit(library => ({
    ...updateAllTopics(library, topicData =>
      mergeChanged(topicData, {
        topic: removeTagId(topicData.topic),
        recordings: mapChanged(topicData.recordings, removeTagId),
        exemplars: mapChanged(topicData.exemplars, removeTagId),
      }),
    ),
    tags: library.tags.filter(({ id }) => id !== tagId),
  }));
}

/** Returns each tag with its usage, in the order of the library's tags. */
export function listTagUsage({
  tags,
  topics,
}: Pick<Library, 'tags' | 'topics'>): (Tag & TagUsage)[] {
  const usages = tags.map(tag => ({
    ...tag,
    topicCount: 0,
    takeCount: 0,
    exemplarCount: 0,
  }));
  function addUsage(
    records: { tagIds: string[] }[],
    countName: keyof TagUsage,
  ): void {
    for (const tagId of records.flatMap(({ tagIds }) => tagIds)) {
      const usage = findById(usages, tagId);
      if (usage) {
        usage[countName]++;
      }
    }
  }
  for (const { topic, recordings, exemplars } of topics) {
    addUsage([topic], 'topicCount');
    addUsage(recordings, 'takeCount');
    addUsage(exemplars, 'exemplarCount');
  }
  return usages;
}
