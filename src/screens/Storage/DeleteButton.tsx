import Trash from 'lucide-react-native/icons/trash';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { FloatingButton } from '../../ui/FloatingButton';
import { useDialogs } from '../../ui/useDialogs';

interface DeleteButtonProps {
  /** Such as "2 topics". */
  countLabel: string;
  freedBytes: number;
  /** The sentences that the confirmation starts with. Null ones are left out. */
  notes: (string | null)[];
  onDelete(): Promise<void>;
}

/** Deletes the selection after a confirmation. */
export function DeleteButton({
  countLabel,
  freedBytes,
  notes,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { notices } = useServices();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const size = prettyBytes(freedBytes);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${countLabel}?`,
      message: [...notes, `This frees ${size} and can’t be undone.`]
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
