import type { Library } from '../types/library';
import type { TabSettings } from '../types/records';

const DEFAULT_TAB_SETTINGS: TabSettings = {
  speed: 1,
  loop: false,
  seekStepMs: 500,
  compareMode: 'alternating',
  gapMs: 1000,
  alignFirstWords: false,
  splitChannels: false,
};

export const EMPTY_LIBRARY: Library = {
  topics: [],
  tags: [],
  settings: {
    recordFormat: 'm4a',
    autoTranscribe: true,
    estimateTimings: false,
    silenceThresholdDb: -45,
    defaultVoiceId: null,
    handsFreeRoundCount: 10,
    handsFreeCompare: true,
    autoBackup: 'weekly',
    lastAutoBackupAt: null,
    lastAutoBackupDigest: null,
    lastExportAt: null,
    keepBackups: 3,
  },
  tabSettings: {
    recordings: DEFAULT_TAB_SETTINGS,
    exemplars: DEFAULT_TAB_SETTINGS,
    comparison: DEFAULT_TAB_SETTINGS,
    focus: { ...DEFAULT_TAB_SETTINGS, loop: true },
  },
};
