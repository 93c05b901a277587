import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { formatCount } from '../../../text/labels';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Sheet } from '../../../ui/Sheet';

interface ImportProgressSheetProps {
  fileCount: number;
  finishedCountStore: StoreApi<number>;
  onCancel(): void;
}

export function ImportProgressSheet({
  fileCount,
  finishedCountStore,
  onCancel,
}: ImportProgressSheetProps): ReactElement {
  const finishedCount = useStore(finishedCountStore);
  return (
    <Sheet
      title={`Importing ${formatCount(fileCount, 'file')}`}
      message={`${finishedCount} done`}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <ProgressBar label="Importing" fraction={finishedCount / fileCount} />
    </Sheet>
  );
}
