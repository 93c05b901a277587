import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { transcribeToIpa } from '../../text/ipa';

interface TextSelection {
  start: number;
  end: number;
}

/** The state that the IPA field shares with its row of keys. */
export interface IpaEditor {
  ipa: string;
  selection: TextSelection;
  /** True while the keyboard is open for the IPA field. */
  isTyping: boolean;
  /** The words that the last fill left in brackets, and that are still there. */
  unknownWords: string[];
  setIpa(ipa: string): void;
  setSelection(selection: TextSelection): void;
  setIsFocused(isFocused: boolean): void;
  /** Replaces the selection, and puts the caret after `symbol`. */
  insertSymbol(symbol: string): void;
  /** True while the IPA is the unedited transcription of `text`. */
  isFilledFrom(text: string): boolean;
  fillFromText(text: string): void;
}

export function useIpaEditor(
  ipa: string,
  setIpa: (ipa: string) => void,
): IpaEditor {
  const [selection, setSelection] = useState({
    start: ipa.length,
    end: ipa.length,
  });
  const [isFocused, setIsFocused] = useState(false);
  const [unknownWords, setUnknownWords] = useState<string[]>([]);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return {
    ipa,
    selection,
    isTyping: isFocused && isKeyboardVisible,
    unknownWords: unknownWords.filter(word => ipa.includes(`[${word}]`)),
    setIpa,
    setSelection,
    setIsFocused,
    insertSymbol(symbol) {
      const textBeforeCaret = ipa.slice(0, selection.start) + symbol;
      setIpa(textBeforeCaret + ipa.slice(selection.end));
      setSelection({
        start: textBeforeCaret.length,
        end: textBeforeCaret.length,
      });
    },
    isFilledFrom: text => ipa !== '' && ipa === transcribeToIpa(text).ipa,
    fillFromText(text) {
      const transcription = transcribeToIpa(text);
      const { length } = transcription.ipa;
      setIpa(transcription.ipa);
      setUnknownWords(transcription.unknownWords);
      setSelection({ start: length, end: length });
    },
  };
}
