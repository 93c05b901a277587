import fc from 'fast-check';
import { foldText } from './fold';

test.each([
  ['case', 'Rather WARM', 'rather warm'],
  ['diacritics', 'Café Ångström Việt', 'cafe angstrom viet'],
  ['curly apostrophes', 'It’s ‘itʼs’', "it's 'it's'"],
  ['ß', 'Straße STRAẞE', 'strasse strasse'],
  ['Turkish i', 'ılık İstanbul', 'ilik istanbul'],
  ['IPA stress marks and ɡ', 'əˈɡɛn ˌræðɚ', 'əgɛn ræðɚ'],
  ['whitespace', 'a\u00a0b\r\nc\td  e', 'a b c d e'],
  ['zero-width characters', '\ufeffra\u200bth\u00ader', 'rather'],
  ['ligatures', 'ﬁne', 'fine'],
  ['the final sigma', 'ΟΔΟΣ οδός', 'οδοσ οδοσ'],
])('folds %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['が', 'か'],
  ['한', '하'],
  ['ʃɪp', 'ʃip'],
])('keeps %s from containing %s', (text, query) => {
  expect(foldText(text.normalize('NFD'))).not.toContain(foldText(query));
});

test('folds NFC and NFD input alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(foldText(text.normalize('NFD'))).toBe(
        foldText(text.normalize('NFC')),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('folds ASCII the same beside non-ASCII text', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(foldText(`${text}é`)).toBe(`${foldText(text)}e`);
    }),
    { seed: 1 },
  );
});
