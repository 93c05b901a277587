const tagColors = {
  green: '#34C759',
  blue: '#0A84FF',
  purple: '#BF5AF2',
  pink: '#FF5C8A',
  orange: '#FF9500',
  yellow: '#F5B800',
  teal: '#30B0C7',
  gray: '#8E8E93',
};

/** Blue is always the learner, and yellow always the exemplar. Text colors keep 4.5:1 on their surfaces. */
const lightColors = {
  background: '#F9F9FB',
  card: '#FFFFFF',
  fill: '#F2F2F7',
  /** The selected segment of a segmented control. */
  raisedFill: '#FFFFFF',
  border: '#E5E5EA',
  text: '#1A1A1A',
  secondaryText: '#6C6C70',
  /** Decoration that carries no text, such as a chevron or an idle waveform. */
  muted: '#C7C7CC',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  panel: '#1C1C1E',
  capsule: '#262628',
  recording: '#0A6FDB',
  recordingText: '#0862C4',
  recordingTint: '#E3F0FF',
  exemplar: '#E0A800',
  exemplarText: '#8A5C00',
  exemplarTint: '#FEF6CD',
  record: '#FF3B30',
  onRecord: '#FFFFFF',
  /** A darker red than `record`, so that white text on it is legible. */
  destructive: '#D70015',
  destructiveText: '#C90014',
  destructiveTint: '#FFECEB',
  star: '#FFCC00',
  success: '#1F9D4D',
  segment: '#BF5AF2',
  backdrop: '#000000',
  /** From no practice to the most. */
  activity: ['#F2F2F7', '#B9DBFF', '#5AAEFF', '#0A6FDB'],
  tags: tagColors,
};

export type Colors = typeof lightColors;

/** The names of the single colors. */
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

const darkColors: Colors = {
  ...lightColors,
  background: '#0E0E10',
  card: '#1C1C1E',
  fill: '#2D2D30',
  raisedFill: '#545458',
  border: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#A1A1A6',
  muted: '#58585C',
  primary: '#FFFFFF',
  onPrimary: '#000000',
  panel: '#26262A',
  capsule: '#48484C',
  recording: '#5AAEFF',
  recordingText: '#5AAEFF',
  recordingTint: '#12304F',
  exemplar: '#FDE047',
  exemplarText: '#FDE047',
  exemplarTint: '#3A3412',
  destructiveText: '#FF7A72',
  destructiveTint: '#3B1715',
  success: '#63CE84',
  activity: ['#2D2D30', '#17406B', '#2477D1', '#5AAEFF'],
};

/** For content on a panel, which is dark in both schemes. */
const panelColors: Colors = {
  ...darkColors,
  card: '#FFFFFF0D',
  fill: '#FFFFFF1F',
  border: '#FFFFFF24',
  secondaryText: '#B4B4B9',
};

export const palettes = {
  light: lightColors,
  dark: darkColors,
  panel: panelColors,
};

export type PaletteName = keyof typeof palettes;

export const shadows = {
  card: '0 6px 18px rgba(0, 0, 0, 0.05)',
  control: '0 1px 4px rgba(0, 0, 0, 0.12)',
  floating: '0 10px 24px rgba(0, 0, 0, 0.2)',
  record: '0 6px 14px rgba(255, 59, 48, 0.3)',
};
