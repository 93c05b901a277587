const VOWELS: Record<string, string> = {
  AA: 'ɑ',
  AE: 'æ',
  AH: 'ʌ',
  AO: 'ɔ',
  AW: 'aʊ',
  AY: 'aɪ',
  EH: 'ɛ',
  ER: 'ɝ',
  EY: 'eɪ',
  IH: 'ɪ',
  IY: 'i',
  OW: 'oʊ',
  OY: 'ɔɪ',
  UH: 'ʊ',
  UW: 'u',
};

const REDUCED_VOWELS: Record<string, string> = { AH0: 'ə', ER0: 'ɚ' };

/** Every other consonant is its own ARPAbet letter in lowercase. */
const CONSONANTS: Record<string, string> = {
  CH: 'tʃ',
  DH: 'ð',
  G: 'ɡ',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};

const STRESS_MARKS: Record<string, string> = { 0: '', 1: 'ˈ', 2: 'ˌ' };

/** The consonant sequences that can start an English syllable. */
const ONSET =
  /^(?:(?!NG)[A-Z]+|(?:P|B|T|D|K|G|F|TH|SH) R|[PBKGFS] L|[TDKGS] W|(?:P|B|K|G|F|V|M|HH) Y|S [PTKMNF]|S [PTK] R|S P L|S K W|S [PK] Y)$/;

/** A vowel ends in its stress digit. */
function isVowel(phoneme: string): boolean {
  return /\d$/.test(phoneme);
}

function convertPhoneme(phoneme: string): string {
  return isVowel(phoneme)
    ? REDUCED_VOWELS[phoneme] ?? VOWELS[phoneme.slice(0, -1)]
    : CONSONANTS[phoneme] ?? phoneme.toLowerCase();
}

/** Returns where the syllable of the vowel at `vowelIndex` starts, by the maximal onset principle. */
function findSyllableStart(phonemes: string[], vowelIndex: number): number {
  let startIndex = phonemes.slice(0, vowelIndex).findLastIndex(isVowel) + 1;
  while (
    startIndex > 0 &&
    startIndex < vowelIndex &&
    !ONSET.test(phonemes.slice(startIndex, vowelIndex).join(' '))
  ) {
    startIndex++;
  }
  return startIndex;
}

/** Converts one word, such as "R AE1 DH ER0". A monosyllable gets no stress mark. */
export function convertArpabetToIpa(pronunciation: string): string {
  // The r of "around" starts the stressed syllable: əˈraʊnd, not ɚˈaʊnd.
  const phonemes = pronunciation
    .replace(/ER0(?= [A-Z]{2}[12])/g, 'AH0 R')
    .split(' ');
  const symbols = phonemes.map(convertPhoneme);
  if (phonemes.filter(isVowel).length > 1) {
    phonemes.forEach((phoneme, index) => {
      if (isVowel(phoneme)) {
        const startIndex = findSyllableStart(phonemes, index);
        symbols[startIndex] =
          STRESS_MARKS[phoneme.slice(-1)] + symbols[startIndex];
      }
    });
  }
  return symbols.join('');
}
