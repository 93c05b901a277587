import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../../design/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../design/tokens';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import type { IpaEditor } from './useIpaEditor';

/** The symbols of English that a phone keyboard lacks, each with the name that a screen reader says. */
const IPA_KEYS = [
  ['ˈ', 'primary stress'],
  ['ə', 'a as in about'],
  ['ɪ', 'i as in kit'],
  ['ʊ', 'oo as in foot'],
  ['æ', 'a as in cat'],
  ['ɑ', 'a as in father'],
  ['ɔ', 'aw as in saw'],
  ['θ', 'th as in thin'],
  ['ð', 'th as in this'],
  ['ʃ', 'sh as in ship'],
  ['ʒ', 's as in measure'],
  ['ŋ', 'ng as in sing'],
  ['ɛ', 'e as in bed'],
  ['ʌ', 'u as in cup'],
  ['ɚ', 'er as in butter'],
  ['ɝ', 'ir as in bird'],
  ['ɜ', 'British ir as in bird'],
  ['ɒ', 'British o as in lot'],
  ['ɹ', 'r as in red'],
  ['ɾ', 't as in water'],
  ['ʔ', 'glottal stop'],
  ['ˌ', 'secondary stress'],
  ['ː', 'length mark'],
];

interface IpaKeysProps {
  editor: IpaEditor;
}

export function IpaKeys({ editor }: IpaKeysProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {IPA_KEYS.map(([symbol, name]) => (
        <Touchable
          key={symbol}
          label={`Insert ${symbol}, ${name}`}
          onPress={() => editor.insertSymbol(symbol)}
          style={styles.key}
        >
          <AppText variant="ipa" style={styles.symbol}>
            {symbol}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** The same keys, docked above the keyboard while the IPA field has it open. */
export function StickyIpaKeys({ editor }: IpaKeysProps): ReactElement | null {
  const styles = useStyles();
  return editor.isTyping ? (
    <KeyboardStickyView style={styles.sticky}>
      <IpaKeys editor={editor} />
    </KeyboardStickyView>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  keys: { gap: 6, paddingHorizontal: spacing.page },
  key: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  symbol: { fontSize: 19, lineHeight: 26 },
  sticky: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 6,
    backgroundColor: colors.card,
  },
}));
