import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../design/tokens';
import { transcribeToIpa } from '../../text/ipa';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextField } from '../../ui/TextField';
import { useDialogs } from '../../ui/useDialogs';
import { IpaKeys } from './IpaKeys';
import type { IpaEditor } from './useIpaEditor';

interface IpaFieldProps {
  editor: IpaEditor;
  practiceText: string;
  errorMessage: string | null;
}

export function IpaField({
  editor,
  practiceText,
  errorMessage,
}: IpaFieldProps): ReactElement {
  const { askConfirmation } = useDialogs();
  const [filled, setFilled] = useState({
    ipa: '',
    unknownWords: [] as string[],
  });
  const remainingWords = filled.unknownWords.filter(word =>
    editor.ipa.includes(`[${word}]`),
  );

  async function fillFromText(): Promise<void> {
    const result = transcribeToIpa(practiceText);
    const isTypedByUser = !['', filled.ipa, result.ipa].includes(editor.ipa);
    const canReplace =
      !isTypedByUser ||
      (await askConfirmation({
        title: 'Replace the current IPA?',
        confirmLabel: 'Replace',
      }));
    if (canReplace) {
      setFilled(result);
      editor.setIpa(result.ipa);
      editor.setSelection({ start: result.ipa.length, end: result.ipa.length });
    }
  }

  return (
    <>
      <SectionLabel
        title="IPA"
        trailing={
          <Button
            label="Fill from text"
            icon={WandSparkles}
            size="small"
            variant="secondary"
            disabled={!practiceText.trim()}
            onPress={fillFromText}
          />
        }
      />
      <TextField
        label="IPA"
        placeholder="Optional"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={editor.ipa}
        selection={editor.selection}
        errorMessage={errorMessage}
        onChangeText={editor.setIpa}
        onSelectionChange={({ nativeEvent }) =>
          editor.setSelection(nativeEvent.selection)
        }
        onFocus={() => editor.setIsFocused(true)}
        onBlur={() => editor.setIsFocused(false)}
        style={styles.input}
      />
      {!editor.isTyping && (
        <View style={styles.keys}>
          <IpaKeys editor={editor} />
        </View>
      )}
      {remainingWords.length > 0 && (
        <Banner
          icon={CircleAlert}
          message={`Not in the dictionary: ${remainingWords.join(
            ', ',
          )}. Replace the spelling in brackets with IPA.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 200, fontFamily: fonts.ipa },
  keys: { marginHorizontal: -spacing.page },
});
