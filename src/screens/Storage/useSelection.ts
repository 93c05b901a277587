import { useCallback, useState } from 'react';

export interface Selection {
  /** May hold the ids of records that were deleted since. */
  selectedIds: ReadonlySet<string>;
  setSelected(ids: string[], isSelected: boolean): void;
  replaceSelection(ids: string[]): void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState(() => new Set<string>());
  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setSelectedIds(current => {
      const next = new Set(current);
      ids.forEach(id => (isSelected ? next.add(id) : next.delete(id)));
      return next;
    });
  }, []);
  return {
    selectedIds,
    setSelected,
    replaceSelection: ids => setSelectedIds(new Set(ids)),
  };
}
