import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../design/tokens';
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

  async function fillFromText(): Promise<void> {
    const canReplace =
      editor.ipa === '' ||
      editor.isFilledFrom(practiceText) ||
      (await askConfirmation({
        title: 'Replace the current IPA?',
        confirmLabel: 'Replace',
      }));
    if (canReplace) {
      editor.fillFromText(practiceText);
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
      {editor.unknownWords.length > 0 && (
        <Banner
          icon={CircleAlert}
          message={`Not in the dictionary: ${editor.unknownWords.join(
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
