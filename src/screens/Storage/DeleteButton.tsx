import Trash from 'lucide-react-native/icons/trash';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { FloatingButton } from '../../ui/FloatingButton';
import { useDialogs } from '../../ui/useDialogs';
import { formatCounts } from './storageEntries';

interface DeleteButtonProps {
  /** Such as "2 topics". */
  countLabel: string;
  freedBytes: number;
  /** What the confirmation says is included, by singular noun. */
  includedCounts: Record<string, number>;
  onDelete(): Promise<void>;
}

function joinLabels(labels: string[]): string {
  return labels.length > 1
    ? `${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`
    : labels[0];
}

/** Deletes the selection after a confirmation. */
export function DeleteButton({
  countLabel,
  freedBytes,
  includedCounts,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { notices } = useServices();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const size = prettyBytes(freedBytes);

  async function confirmDeletion(): Promise<void> {
    const included = formatCounts(includedCounts);
    const isConfirmed = await askConfirmation({
      title: `Delete ${countLabel}?`,
      message: [
        included.length > 0 && `That includes ${joinLabels(included)}.`,
        `This frees ${size} and can’t be undone.`,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(onDelete(), 'Could not delete'))) {
      notices.showInfo(`Deleted ${countLabel}`);
    }
  }

  return (
    <FloatingButton
      label={`Delete ${countLabel} · ${size}`}
      icon={Trash}
      isDestructive
      onPress={confirmDeletion}
    />
  );
}
