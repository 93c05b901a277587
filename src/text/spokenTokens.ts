import { toWords, toWordsOrdinal } from 'number-to-words';
import { foldText } from './fold';
import { splitWords } from './tokens';

/** number-to-words throws above Number.MAX_SAFE_INTEGER, which has 16 digits. */
const MAX_CARDINAL_DIGITS = 15;

const PLAIN_WORD = /^[a-z]+(?:'[a-z]+)?$/;
const YEAR = /^(?:1[6-9]\d\d|20[1-9]\d)$/;
const NUMERAL = /([$£€]?)(\d+(?:[.,:]\d+)*)((?:st|nd|rd|th|'?s)\b|%)?/g;

const CURRENCY_NAMES: Record<string, string> = {
  $: 'dollar',
  '£': 'pound',
  '€': 'euro',
};

/** Recognizers write these in either form. */
const FULL_FORMS = new Map([
  ['ok', 'okay'],
  ['mr', 'mister'],
  ['dr', 'doctor'],
]);

function spellDigits(digits: string): string {
  return Array.from(digits, digit => toWords(digit)).join(' ');
}

/** Spells the minutes of a time or the last two digits of a year. */
function spellDigitPair(digits: string): string {
  return digits.startsWith('0') ? `oh ${toWords(digits)}` : toWords(digits);
}

function spellInteger(numeral: string): string {
  if (YEAR.test(numeral)) {
    const lastDigits = numeral.slice(2);
    const ending = lastDigits === '00' ? 'hundred' : spellDigitPair(lastDigits);
    return `${toWords(numeral.slice(0, 2))} ${ending}`;
  }
  const digits = numeral.replace(/\D/g, '');
  return digits.startsWith('0') || digits.length > MAX_CARDINAL_DIGITS
    ? spellDigits(digits)
    : toWords(digits);
}

function spellNumber(numeral: string): string {
  const time = /^(\d\d?):(\d\d)$/.exec(numeral);
  if (time) {
    const minutes = time[2] === '00' ? '' : spellDigitPair(time[2]);
    return `${toWords(time[1])} ${minutes}`;
  }
  return numeral
    .replace(/\.(\d+)/g, (_, digits) => ` point ${spellDigits(digits)}`)
    .replace(/\d[\d,]*/g, spellInteger);
}

function spellAmount(numeral: string, currencyName: string): string {
  const [, units = numeral, cents = '00'] =
    /^([\d,]+)\.(\d\d)$/.exec(numeral) ?? [];
  const unitName = units === '1' ? currencyName : `${currencyName}s`;
  const spelledCents = cents === '00' ? '' : toWords(cents);
  return `${spellNumber(units)} ${unitName} ${spelledCents}`;
}

function spellNumeral(currency: string, numeral: string, suffix = ''): string {
  if (currency) {
    return spellAmount(numeral, CURRENCY_NAMES[currency]);
  }
  if (suffix === '%') {
    return `${spellNumber(numeral)} percent`;
  }
  if (suffix.endsWith('s')) {
    return `${spellNumber(numeral).replace(/y$/, 'ie').replace(/x$/, 'xe')}s`;
  }
  const digits = numeral.replace(/\D/g, '');
  return suffix && digits.length <= MAX_CARDINAL_DIGITS
    ? toWordsOrdinal(digits)
    : spellNumber(numeral);
}

/**
 * Returns the folded tokens that a speaker says for `word`: "21" and
 * "Twenty-one," both give ["twenty", "one"]. Punctuation alone gives none.
 */
export function getSpokenTokens(word: string): string[] {
  const foldedWord = foldText(word);
  const tokens = PLAIN_WORD.test(foldedWord)
    ? [foldedWord]
    : splitWords(
        foldedWord
          .replace(
            NUMERAL,
            (_, currency, numeral, suffix) =>
              ` ${spellNumeral(currency, numeral, suffix)} `,
          )
          .replace(/&/g, ' and ')
          .replace(/-/g, ' ')
          .replace(/\./g, ''),
      );
  return tokens.map(token => FULL_FORMS.get(token) ?? token);
}

export interface TokenSequence {
  tokens: string[];
  /** For each token, the index of the word that it came from. */
  wordIndexes: number[];
}

export function createTokenSequence(words: string[]): TokenSequence {
  const sequence: TokenSequence = { tokens: [], wordIndexes: [] };
  const tokensByWord = new Map<string, string[]>();
  words.forEach((word, wordIndex) => {
    const tokens = tokensByWord.get(word) ?? getSpokenTokens(word);
    tokensByWord.set(word, tokens);
    for (const token of tokens) {
      sequence.tokens.push(token);
      sequence.wordIndexes.push(wordIndex);
    }
  });
  return sequence;
}

/** Whether a word starts at `tokenIndex`, or the sequence ends there. */
export function isWordBoundary(
  { wordIndexes }: TokenSequence,
  tokenIndex: number,
): boolean {
  return wordIndexes[tokenIndex] !== wordIndexes[tokenIndex - 1];
}
