/** Returns ARPAbet pronunciations by lowercase word. The inline require keeps 28 MB out of the launch. */
export function loadLexicon(): Record<string, string> {
  return require('cmu-pronouncing-dictionary').dictionary;
}
