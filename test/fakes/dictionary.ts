import type { Dictionary } from '../../src/types/speechDevices';

export interface FakeDictionary extends Dictionary {
  /** False for a phone with no dictionary app. */
  isInstalled: boolean;
  hasOfflineDefinitions: boolean;
  openedTerms: string[];
}

export function createFakeDictionary(): FakeDictionary {
  const dictionary: FakeDictionary = {
    isInstalled: true,
    hasOfflineDefinitions: true,
    openedTerms: [],

    canDefineOffline: async () => dictionary.hasOfflineDefinitions,

    async openDefinition(term) {
      if (!dictionary.isInstalled) {
        return 'unavailable';
      }
      dictionary.openedTerms.push(term);
      return 'opened';
    },
  };
  return dictionary;
}
