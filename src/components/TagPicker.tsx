import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { useLibrary } from '../hooks/useLibrary';
import { useServices } from '../hooks/useServices';
import { describeError } from '../services/errors';
import { findOrCreateTag } from '../services/tags';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { TextField } from '../ui/TextField';

interface TagPickerProps {
  selectedIds: string[];
  onChange(tagIds: string[]): void;
  /** Reports the name that is typed but not added yet, for a form to include when it saves. */
  onDraftChange?(name: string): void;
}

export function TagPicker({
  selectedIds,
  onChange,
  onDraftChange,
}: TagPickerProps): ReactElement {
  const services = useServices();
  const tags = useLibrary(library => library.tags);
  /** Null while the field for a new tag is closed. */
  const [newName, setNewName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeName(name: string | null): void {
    setNewName(name);
    setErrorMessage(null);
    onDraftChange?.(name ?? '');
  }

  function toggleTag(tagId: string): void {
    onChange(
      selectedIds.includes(tagId)
        ? selectedIds.filter(id => id !== tagId)
        : [...selectedIds, tagId],
    );
  }

  /** Also runs when the field loses focus, so that a typed name is not lost. */
  async function addTag(name: string): Promise<void> {
    if (name.trim() === '') {
      changeName(null);
      return;
    }
    try {
      const tagId = await findOrCreateTag(services, name);
      if (!selectedIds.includes(tagId)) {
        toggleTag(tagId);
      }
      changeName(null);
    } catch (error) {
      setErrorMessage(describeError(error, 'Could not save the tag'));
    }
  }

  return (
    <View style={styles.picker}>
      <View style={styles.pills}>
        {tags.map(({ id, name }) => (
          <Pill
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleTag(id)}
            style={styles.pill}
          />
        ))}
        {newName === null && (
          <Button
            label="New tag"
            icon={Plus}
            size="small"
            variant="secondary"
            onPress={() => changeName('')}
          />
        )}
      </View>
      {newName !== null && (
        <View style={styles.form}>
          <View style={styles.field}>
            <TextField
              label="Tag name"
              placeholder="Tag name"
              variant="fill"
              autoFocus
              autoCapitalize="none"
              returnKeyType="done"
              submitBehavior="submit"
              value={newName}
              errorMessage={errorMessage}
              onChangeText={changeName}
              onSubmitEditing={() => addTag(newName)}
              onBlur={() => addTag(newName)}
            />
          </View>
          <Button label="Add" onPress={() => addTag(newName)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: { maxWidth: '100%' },
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
