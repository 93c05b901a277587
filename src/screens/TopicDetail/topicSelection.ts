import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeNavigationProp,
} from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { RootNavigation, RootStackParams } from '../../navigation/routes';
import type { ComparisonChoice } from '../../services/comparison/comparisonPair';
import type { WordSelection } from '../../services/focus';
import { findSegmentOfAttempt } from '../../storage/queries';
import type { TabName, TopicData } from '../../types/library';

/** What the learner has open on each tab. It lasts as long as the screen. */
export interface TopicSelection {
  tab: TabName;
  /** The expanded take and exemplar. The first of the list when absent. */
  itemIds: { recordings?: string; exemplars?: string };
  /** The search result that its list shows alone. */
  matchedItemId: string | null;
  wordSelection: WordSelection | null;
  comparison: ComparisonChoice;
  segmentId: string | null;
  /** The exemplar whose clip Focus plays. */
  clipExemplarId: string | null;
}

export type SelectionStore = StoreApi<TopicSelection>;
export type ItemTab = keyof TopicSelection['itemIds'];
export type TopicTabParams = Record<TabName, undefined>;

export function createSelectionStore(
  topicData: TopicData | undefined,
  { tab = 'recordings', itemId }: RootStackParams['TopicDetail'],
): SelectionStore {
  const segment =
    topicData && itemId ? findSegmentOfAttempt(topicData, itemId) : undefined;
  return createStore<TopicSelection>(() => ({
    tab,
    itemIds: { recordings: itemId, exemplars: itemId },
    matchedItemId: itemId ?? null,
    wordSelection: null,
    comparison: {},
    segmentId: segment?.id ?? null,
    clipExemplarId: null,
  }));
}

export function selectItem(
  selectionStore: SelectionStore,
  tab: ItemTab,
  itemId: string,
): void {
  selectionStore.setState(({ itemIds, matchedItemId }) => ({
    itemIds: { ...itemIds, [tab]: itemId },
    matchedItemId: matchedItemId === itemId ? itemId : null,
    wordSelection: null,
  }));
}

export const SelectionContext = createContext<SelectionStore | null>(null);

export function useSelectionStore(): SelectionStore {
  const selectionStore = useContext(SelectionContext);
  if (!selectionStore) {
    throw new Error('useSelectionStore must be called inside SelectionContext');
  }
  return selectionStore;
}

export function useSelection<T>(select: (selection: TopicSelection) => T): T {
  return useStore(useSelectionStore(), select);
}

/** Reaches both the four tabs and the root stack. */
export function useTabNavigation(): CompositeNavigationProp<
  BottomTabNavigationProp<TopicTabParams>,
  RootNavigation
> {
  return useNavigation();
}
