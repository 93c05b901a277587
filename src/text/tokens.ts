import { INVISIBLE_CHARACTERS } from './fold';

const INITIALISM = "(?:[A-Za-z]\\.){2,}(?:['’]s)?";
const NUMBER_SEPARATOR = '\\d[.:](?=\\d)|\\d,(?=\\d{3})';
const LETTERS_OR_DIGITS = `(?:${NUMBER_SEPARATOR}|[\\p{L}\\p{N}]\\p{M}*)+`;
const CONNECTOR = "['’‘´&‐‑-]";
const STEM = `(?:${INITIALISM}|${LETTERS_OR_DIGITS})`;

/** Currency signs, "%" and "&" are kept because they are spoken. */
const WORD = new RegExp(
  `(?:[$£€](?=\\d))?${STEM}(?:${CONNECTOR}${STEM})*%?|&`,
  'gu',
);

/** Returns the words of `text` in their own spelling, without outer punctuation. */
export function splitWords(text: string): string[] {
  return text.replace(INVISIBLE_CHARACTERS, '').match(WORD) ?? [];
}
