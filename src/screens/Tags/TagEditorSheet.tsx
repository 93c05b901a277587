import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { describeError } from '../../services/errors';
import { createTag, editTag, suggestTagColor } from '../../services/tags';
import type { Tag } from '../../types/records';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { TagColorPicker } from './TagColorPicker';

/** Without a `tag` it creates one. */
export function TagEditorSheet({ tag }: { tag?: Tag }): ReactElement {
  const services = useServices();
  const { closeOverlay } = useOverlays();
  const [name, setName] = useState(tag?.name ?? '');
  const [color, setColor] = useState(
    () => tag?.color ?? suggestTagColor(services.store.getLibrary().tags),
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveTag(): Promise<void> {
    try {
      await (tag
        ? editTag(services, tag.id, { name, color })
        : createTag(services, { name, color }));
      closeOverlay();
    } catch (error) {
      setErrorMessage(describeError(error, 'Could not save the tag'));
    }
  }

  return (
    <Sheet
      title={tag ? 'Edit tag' : 'New tag'}
      footer={<Button label="Save" onPress={saveTag} />}
    >
      <TextField
        label="Tag name"
        placeholder="Tag name"
        variant="fill"
        autoFocus={!tag}
        autoCapitalize="none"
        returnKeyType="done"
        value={name}
        errorMessage={errorMessage}
        onChangeText={text => {
          setName(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={saveTag}
      />
      <TagColorPicker value={color} onChange={setColor} />
    </Sheet>
  );
}
