import type { SearchGroup } from '../../services/search';
import type { AudioItem, TopicData } from '../../types/library';

/** A phrase of a topic's text matches all its takes, which would bury the next topic. */
const COLLAPSED_ITEM_COUNT = 5;

export type ResultRow = {
  key: string;
  topicData: TopicData;
  isLastInGroup: boolean;
} & (
  | { kind: 'topic' }
  | { kind: 'item'; item: AudioItem }
  | { kind: 'more'; hiddenCount: number }
);

/** Flattens `groups` for one virtualized list. */
export function listResultRows(
  groups: SearchGroup[],
  expandedTopicIds: string[],
): ResultRow[] {
  return groups.flatMap(({ topicData, items }) => {
    const topicId = topicData.topic.id;
    // A "more" row never stands in for a single item.
    const isCollapsed =
      items.length > COLLAPSED_ITEM_COUNT + 1 &&
      !expandedTopicIds.includes(topicId);
    const visibleItems = isCollapsed
      ? items.slice(0, COLLAPSED_ITEM_COUNT)
      : items;
    const rows: ResultRow[] = [
      { kind: 'topic', key: topicId, topicData, isLastInGroup: false },
    ];
    for (const item of visibleItems) {
      rows.push({
        kind: 'item',
        key: item.id,
        topicData,
        item,
        isLastInGroup: false,
      });
    }
    if (isCollapsed) {
      rows.push({
        kind: 'more',
        key: `${topicId}/more`,
        topicData,
        hiddenCount: items.length - visibleItems.length,
        isLastInGroup: false,
      });
    }
    rows[rows.length - 1].isLastInGroup = true;
    return rows;
  });
}
