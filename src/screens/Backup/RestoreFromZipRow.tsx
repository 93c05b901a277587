import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreFromZipRow(): ReactElement {
  const { restorePickedFile } = useRestoreFlow();
  return (
    <RowGroup>
      <ListRow
        title="Restore from ZIP"
        icon={ArchiveRestore}
        hasChevron
        onPress={restorePickedFile}
      />
    </RowGroup>
  );
}
