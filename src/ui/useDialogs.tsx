import { useMemo } from 'react';
import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { useOverlays } from './overlays';
import { PromptSheet, type PromptOptions } from './PromptSheet';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import type { SheetTitleProps } from './SheetTitle';

export interface MenuAction extends ListRowProps {
  onPress(): void;
}

interface MenuOptions extends SheetTitleProps {
  actions: MenuAction[];
}

interface ConfirmOptions extends SheetTitleProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** An action runs after the menu has closed. */
  showMenu(options: MenuOptions): void;
  /** Resolves after the sheet has closed, with false when it was dismissed. */
  askConfirmation(options: ConfirmOptions): Promise<boolean>;
  /** Stays open until `onSubmit` succeeds, so that typed text is not lost. */
  promptText(options: PromptOptions): Promise<void>;
}

export function useDialogs(): Dialogs {
  const { openOverlay, closeOverlay } = useOverlays();
  return useMemo(
    () => ({
      async showMenu({ actions, ...titleProps }) {
        let chosenAction: MenuAction | undefined;
        await openOverlay(
          <Sheet {...titleProps}>
            <RowGroup variant="plain">
              {actions.map(action => (
                <ListRow
                  key={action.title}
                  {...action}
                  onPress={() => {
                    chosenAction = action;
                    closeOverlay();
                  }}
                />
              ))}
            </RowGroup>
          </Sheet>,
        );
        chosenAction?.onPress();
      },

      async askConfirmation({
        confirmLabel,
        cancelLabel = 'Cancel',
        isDestructive,
        ...titleProps
      }) {
        let isConfirmed = false;
        const footer = (
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => {
                isConfirmed = true;
                closeOverlay();
              }}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={closeOverlay}
            />
          </>
        );
        await openOverlay(<Sheet {...titleProps} footer={footer} />);
        return isConfirmed;
      },

      promptText({ onSubmit, ...options }) {
        async function submitAndClose(text: string): Promise<string | null> {
          const errorMessage = await onSubmit(text);
          if (errorMessage === null) {
            closeOverlay();
          }
          return errorMessage;
        }
        return openOverlay(
          <PromptSheet {...options} onSubmit={submitAndClose} />,
        );
      },
    }),
    [openOverlay, closeOverlay],
  );
}
