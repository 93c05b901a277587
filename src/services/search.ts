import { memoizeByReference } from '../storage/memoize';
import {
  findSegmentOfAttempt,
  getItemName,
  isExemplar,
} from '../storage/queries';
import { foldText } from '../text/fold';
import { formatIpa } from '../text/labels';
import { countCharacters } from '../types/inputs';
import type { AudioItem, Library, TabName, TopicData } from '../types/library';
import type { Tag } from '../types/records';

export const MIN_QUERY_LENGTH = 2;

/** Folded text holds no line break, so a query cannot match across two fields. */
const FIELD_SEPARATOR = '\n';

export interface SearchGroup {
  topicData: TopicData;
  /** The matching exemplars, then the matching takes and attempts. Empty when only the topic matches. */
  items: AudioItem[];
}

export interface SearchResults {
  foldedQuery: string;
  /** The tags whose names match. */
  tags: Tag[];
  /** In the user's order of topics. */
  groups: SearchGroup[];
}

export interface ItemLocation {
  tab: Exclude<TabName, 'comparison'>;
  itemId: string;
}

interface TopicIndex {
  topicText: string;
  items: AudioItem[];
  /** The folded fields of each of `items`. */
  itemTexts: string[];
}

const getTopicIndex = memoizeByReference(
  ({ topic, exemplars, recordings }: TopicData): TopicIndex => {
    const items = [...exemplars, ...recordings];
    // Takes of one sentence mostly share a transcript.
    const foldedTranscripts = new Map<string, string>();
    const itemTexts = items.map(item => {
      let transcript = foldedTranscripts.get(item.transcriptText);
      if (transcript === undefined) {
        transcript = foldText(item.transcriptText);
        foldedTranscripts.set(item.transcriptText, transcript);
      }
      return foldText(getItemName(item)) + FIELD_SEPARATOR + transcript;
    });
    const topicText = [
      topic.title,
      topic.text,
      topic.ipa && formatIpa(topic.ipa),
    ]
      .map(text => foldText(text ?? ''))
      .join(FIELD_SEPARATOR);
    return { topicText, items, itemTexts };
  },
);

/** Returns null when `query` has fewer than MIN_QUERY_LENGTH characters. */
export function searchLibrary(
  library: Pick<Library, 'topics' | 'tags'>,
  query: string,
): SearchResults | null {
  const foldedQuery = foldText(query).trim();
  if (countCharacters(foldedQuery) < MIN_QUERY_LENGTH) {
    return null;
  }
  const tags = library.tags.filter(({ name }) =>
    foldText(name).includes(foldedQuery),
  );
  const matchingTagIds = new Set(tags.map(({ id }) => id));
  const isMatchingTag = (tagId: string): boolean => matchingTagIds.has(tagId);

  const groups = library.topics.flatMap(topicData => {
    const index = getTopicIndex(topicData);
    const items = index.items.filter(
      (item, itemIndex) =>
        index.itemTexts[itemIndex].includes(foldedQuery) ||
        (tags.length > 0 && item.tagIds.some(isMatchingTag)),
    );
    const isMatch =
      items.length > 0 ||
      index.topicText.includes(foldedQuery) ||
      topicData.topic.tagIds.some(isMatchingTag);
    return isMatch ? [{ topicData, items }] : [];
  });
  return { foldedQuery, tags, groups };
}

/** Returns where the topic screen shows `item`. An attempt shows under its segment. */
export function locateItem(
  topicData: TopicData,
  item: AudioItem,
): ItemLocation {
  if (isExemplar(item)) {
    return { tab: 'exemplars', itemId: item.id };
  }
  const isAttempt = findSegmentOfAttempt(topicData, item.id) !== undefined;
  return { tab: isAttempt ? 'focus' : 'recordings', itemId: item.id };
}
