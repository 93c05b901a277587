/** Text without a match is printable ASCII with single spaces, which only needs lowercasing. */
const NEEDS_NORMALIZATION = /[^ -~]| {2}/;

const APOSTROPHES = /[‘’‛ʼ´′]/g;

/**
 * Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Kana
 * voicing marks and Indic vowel signs are absent because they change the letter.
 */
const DIACRITICS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u064b-\u0652]/g;

const STRESS_MARKS = /[ˈˌ]/g;

/** The soft hyphen, zero-width characters, direction marks and variation selectors. */
export const INVISIBLE_CHARACTERS =
  /[\ufe00-\ufe0f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Characters that Unicode does not decompose to what a keyboard types. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ɡ: 'g',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the form of `text` that search and word matching compare. Each run
 * of whitespace becomes one space; the ends are not trimmed.
 */
export function foldText(text: string): string {
  if (!NEEDS_NORMALIZATION.test(text)) {
    return text.toLowerCase();
  }
  return (
    straightenApostrophes(text)
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITICS, '')
      .replace(STRESS_MARKS, '')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(REPLACEABLE, character => REPLACEMENTS[character])
      .replace(/\s{2,}|[^\S ]/g, ' ')
      // Recomposition keeps か from matching inside が, and 하 inside 한.
      .normalize('NFC')
  );
}

export function straightenApostrophes(text: string): string {
  return text.replace(APOSTROPHES, "'");
}
