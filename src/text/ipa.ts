import { convertArpabetToIpa } from './arpabet';
import { foldText } from './fold';
import { loadLexicon } from './lexicon';
import { getSpokenTokens } from './spokenTokens';
import { splitWords } from './tokens';

const SIBILANT_ENDING = /\b(?:S|Z|SH|ZH|CH|JH)$/;
const VOICELESS_ENDING = /\b(?:P|T|K|F|TH)$/;

export interface IpaTranscription {
  ipa: string;
  /** Each once, in its own spelling. They appear in `ipa` inside square brackets. */
  unknownWords: string[];
}

function appendPossessiveSuffix(pronunciation: string): string {
  if (SIBILANT_ENDING.test(pronunciation)) {
    return `${pronunciation} IH0 Z`;
  }
  return `${pronunciation} ${VOICELESS_ENDING.test(pronunciation) ? 'S' : 'Z'}`;
}

function findPronunciation(foldedWord: string): string | null {
  const lexicon = loadLexicon();
  if (Object.hasOwn(lexicon, foldedWord)) {
    // Some entries end in a comment.
    return lexicon[foldedWord].replace(/ #.*/, '');
  }
  const stem = foldedWord.endsWith("'s")
    ? findPronunciation(foldedWord.slice(0, -2))
    : null;
  return stem && appendPossessiveSuffix(stem);
}

/** Returns null when any part of `word` is unknown. */
function transcribeWord(word: string): string | null {
  const foldedWord = foldText(word);
  const pronunciation = findPronunciation(foldedWord);
  if (pronunciation) {
    return convertArpabetToIpa(pronunciation);
  }
  // The lexicon lists the name of a letter with its period, as "a.".
  const tokens = foldedWord.match(/[a-z]\.(?:'s)?/g) ?? getSpokenTokens(word);
  const pronunciations = tokens.map(findPronunciation);
  return tokens.length > 0 && pronunciations.every(entry => entry !== null)
    ? pronunciations.map(convertArpabetToIpa).join(' ')
    : null;
}

/** A hyphenated word that the lexicon lacks is transcribed part by part. */
function splitUnlistedCompound(word: string): string[] {
  return findPronunciation(foldText(word)) ? [word] : word.split(/[‐‑-]/);
}

/** Transcribes `text` into General American IPA, keeping line breaks and dropping punctuation. */
export function transcribeToIpa(text: string): IpaTranscription {
  const unknownWords = new Set<string>();
  const lines = text.split(/\r\n?|\n/).map(line =>
    splitWords(line)
      .flatMap(splitUnlistedCompound)
      .map(word => {
        const ipa = transcribeWord(word);
        if (ipa === null) {
          unknownWords.add(word);
        }
        return ipa ?? `[${word}]`;
      })
      .join(' '),
  );
  return { ipa: lines.join('\n'), unknownWords: [...unknownWords] };
}
