import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { ImportResult } from '../../../services/importing';
import { formatCount } from '../../../text/labels';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { useOverlays } from '../../../ui/overlays';
import { RowGroup } from '../../../ui/RowGroup';
import { Sheet } from '../../../ui/Sheet';

export function ImportResultsSheet({
  results,
}: {
  results: ImportResult[];
}): ReactElement {
  const { closeOverlay } = useOverlays();
  const importedCount = results.filter(({ itemId }) => itemId).length;
  return (
    <Sheet
      title={`Imported ${importedCount} of ${formatCount(
        results.length,
        'file',
      )}`}
      footer={<Button label="Done" onPress={closeOverlay} />}
    >
      <RowGroup variant="plain">
        {results.map(({ fileName, errorMessage }, index) => (
          <ListRow
            key={index}
            title={fileName}
            subtitle={errorMessage ?? 'Imported'}
            icon={errorMessage ? CircleAlert : CircleCheck}
            isDestructive={errorMessage !== null}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
