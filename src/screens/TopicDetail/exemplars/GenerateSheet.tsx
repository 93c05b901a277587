import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { VoiceList } from '../../../components/VoiceList';
import { useBusyAction } from '../../../hooks/useAction';
import { useLibrary } from '../../../hooks/useLibrary';
import { useServices } from '../../../hooks/useServices';
import { useVoices } from '../../../hooks/useVoices';
import { generateExemplar } from '../../../services/generation';
import { NORMAL_SPEECH_RATE, selectVoice } from '../../../services/voices';
import { findInputError, PracticeTextSchema } from '../../../types/inputs';
import { Button } from '../../../ui/Button';
import { useOverlays } from '../../../ui/overlays';
import { Sheet } from '../../../ui/Sheet';
import { Slider } from '../../../ui/Slider';
import { TextField } from '../../../ui/TextField';

const RATE_STEP = 0.25;
const RATE_LABELS = new Map([
  [0.5, 'Very slow'],
  [0.75, 'Slow'],
  [1, 'Normal'],
  [1.25, 'Fast'],
]);

interface GenerateSheetProps {
  topicId: string;
  initialText: string;
  /** Lets the tab keep an edited text when the sheet is dismissed. */
  onTextChange(text: string): void;
  onGenerated(exemplarId: string): void;
}

export function GenerateSheet({
  topicId,
  initialText,
  onTextChange,
  onGenerated,
}: GenerateSheetProps): ReactElement {
  const services = useServices();
  const { closeOverlay } = useOverlays();
  const { isBusy, runAction } = useBusyAction();
  // On a small phone the slider would leave no room for the text above the keyboard.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const voices = useVoices();
  const defaultVoiceId = useLibrary(({ settings }) => settings.defaultVoiceId);
  const [text, setText] = useState(initialText);
  const [chosenVoiceId, setChosenVoiceId] = useState<string | null>(null);
  const [rate, setRate] = useState(NORMAL_SPEECH_RATE);
  const voice = selectVoice(voices.value ?? [], chosenVoiceId, defaultVoiceId);
  const textError = findInputError(PracticeTextSchema, text);

  // A sheet that was dismissed during synthesis must not close the next one.
  const isOpen = useRef(true);
  useEffect(
    () => () => {
      isOpen.current = false;
    },
    [],
  );

  async function generateAndClose(): Promise<void> {
    const request = { text, voiceId: voice?.id ?? null, rate };
    const exemplarId = await generateExemplar(services, topicId, request);
    if (isOpen.current) {
      await closeOverlay();
      onGenerated(exemplarId);
    }
  }

  return (
    <Sheet
      title="Generate an exemplar"
      footer={
        <>
          {!isKeyboardVisible && (
            <Slider
              label="Speaking rate"
              valueText={RATE_LABELS.get(rate) ?? ''}
              value={rate}
              min={Math.min(...RATE_LABELS.keys())}
              max={Math.max(...RATE_LABELS.keys())}
              step={RATE_STEP}
              onChange={setRate}
            />
          )}
          <Button
            label="Generate"
            disabled={!voice || textError !== null}
            isLoading={isBusy}
            onPress={() =>
              runAction(generateAndClose(), 'Could not generate the exemplar')
            }
          />
        </>
      }
    >
      <TextField
        label="Text to speak"
        variant="fill"
        multiline
        value={text}
        errorMessage={textError}
        onChangeText={value => {
          setText(value);
          onTextChange(value);
        }}
        style={styles.text}
      />
      <VoiceList
        voices={voices}
        selectedId={voice?.id}
        rate={rate}
        onSelect={setChosenVoiceId}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 72, maxHeight: 140 },
});
