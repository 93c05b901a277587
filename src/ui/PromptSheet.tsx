import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export interface PromptOptions {
  title: string;
  /** The accessible name of the field. */
  label: string;
  initialText?: string;
  submitLabel: string;
  /** Saves the text, and returns null on success or the message to show beside the field. */
  onSubmit(text: string): Promise<string | null>;
}

export function PromptSheet({
  title,
  label,
  initialText = '',
  submitLabel,
  onSubmit,
}: PromptOptions): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitText(): Promise<void> {
    setErrorMessage(await onSubmit(text));
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <TextField
        label={label}
        placeholder={label}
        variant="fill"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
