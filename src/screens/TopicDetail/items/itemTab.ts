import {
  createSingleProgram,
  type Program,
} from '../../../services/playback/programs';
import { findById, isExemplar } from '../../../storage/queries';
import type { AudioItem } from '../../../types/library';
import { useSelection, type ItemTab } from '../topicSelection';

export function getItemTab(item: AudioItem): ItemTab {
  return isExemplar(item) ? 'exemplars' : 'recordings';
}

export function createItemProgram(item: AudioItem): Program {
  return createSingleProgram(item.topicId, getItemTab(item), { audio: item });
}

export function useExpandedItem(
  tab: ItemTab,
  items: AudioItem[],
): AudioItem | undefined {
  const selectedId = useSelection(({ itemIds }) => itemIds[tab] ?? null);
  return findById(items, selectedId) ?? items.at(0);
}
