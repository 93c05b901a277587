import { transcribeToIpa } from './ipa';
import { formatIpa } from './labels';

/** Returns the IPA of `phrase` between slashes, or undefined when a word is not in the lexicon. */
export function findPhraseIpa(phrase: string): string | undefined {
  const { ipa, unknownWords } = transcribeToIpa(phrase);
  return ipa && unknownWords.length === 0 ? formatIpa(ipa) : undefined;
}
