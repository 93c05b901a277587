import { findById } from '../../storage/queries';
import type { TopicData } from '../../types/library';
import type { Tag } from '../../types/records';

export type TopicFilter =
  | { kind: 'all' | 'favorites' }
  | { kind: 'tag'; tagId: string };

export const NO_FILTER: TopicFilter = { kind: 'all' };
export const FAVORITES_FILTER: TopicFilter = { kind: 'favorites' };

/** Drops a filter whose tag was deleted. */
export function resolveFilter(filter: TopicFilter, tags: Tag[]): TopicFilter {
  return filter.kind === 'tag' && !findById(tags, filter.tagId)
    ? NO_FILTER
    : filter;
}

/** A tag matches a topic through the topic itself, or through one of its takes or exemplars. */
export function filterTopics(
  topics: TopicData[],
  filter: TopicFilter,
): TopicData[] {
  if (filter.kind === 'tag') {
    const hasTag = ({ tagIds }: { tagIds: string[] }): boolean =>
      tagIds.includes(filter.tagId);
    return topics.filter(
      ({ topic, exemplars, recordings }) =>
        hasTag(topic) || exemplars.some(hasTag) || recordings.some(hasTag),
    );
  }
  return filter.kind === 'favorites'
    ? topics.filter(({ topic }) => topic.favorite)
    : topics;
}
