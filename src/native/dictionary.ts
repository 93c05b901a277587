import { NativeDictionary } from 'sayback-native';
import type { Dictionary } from '../types/speechDevices';

export const dictionary: Dictionary = {
  canDefineOffline: term => NativeDictionary.canDefineOffline(term),

  async openDefinition(term) {
    const isOpened = await NativeDictionary.openDefinition(term);
    return isOpened ? 'opened' : 'unavailable';
  },
};
