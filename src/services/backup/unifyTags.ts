import type { Tag } from '../../types/records';
import { findTagByName } from '../tags';

export interface UnifiedTags {
  /** The local tags, followed by the incoming ones whose id and name are both new. */
  tags: Tag[];
  /** Points an incoming record at the unified tags, and drops ids that name no tag. */
  retagRecord<T extends { tagIds: string[] }>(record: T): T;
}

export function unifyTags(localTags: Tag[], incomingTags: Tag[]): UnifiedTags {
  let tags = localTags;
  const unifiedIds = new Map(localTags.map(({ id }) => [id, id]));
  for (const tag of incomingTags) {
    if (!unifiedIds.has(tag.id)) {
      const namesake = findTagByName(tags, tag.name);
      unifiedIds.set(tag.id, (namesake ?? tag).id);
      tags = namesake ? tags : [...tags, tag];
    }
  }
  return {
    tags,
    retagRecord(record) {
      const tagIds = record.tagIds.flatMap(id => unifiedIds.get(id) ?? []);
      return tagIds.join() === record.tagIds.join()
        ? record
        : { ...record, tagIds: [...new Set(tagIds)] };
    },
  };
}
