import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { useLibrary } from '../hooks/useLibrary';
import { useServices } from '../hooks/useServices';
import { setItemTags } from '../services/items';
import { findItem, getItemName } from '../storage/queries';
import type { RecordReference } from '../types/library';
import { Button } from '../ui/Button';
import { useOverlays } from '../ui/overlays';
import { Sheet } from '../ui/Sheet';
import { TagPicker } from './TagPicker';

/** Tags a take or an exemplar. Each change is saved at once. */
export function TagPickerSheet({
  item,
}: {
  item: RecordReference;
}): ReactElement {
  const services = useServices();
  const runAction = useAction();
  const { closeOverlay } = useOverlays();
  const record = useLibrary(library => findItem(library, item));
  return (
    <Sheet
      title="Tags"
      message={record && getItemName(record)}
      footer={<Button label="Done" onPress={closeOverlay} />}
    >
      <TagPicker
        selectedIds={record?.tagIds ?? []}
        onChange={tagIds => runAction(setItemTags(services, item, tagIds))}
      />
    </Sheet>
  );
}
