import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  page: 20,
};

export const radii = {
  field: 12,
  button: 14,
  card: 20,
  panel: 24,
  sheet: 28,
  round: 999,
};

export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 240;
export const MAX_FONT_SCALE = 2;
/** Caps the text size in bars whose controls must share one row. */
export const COMPACT_FONT_SCALE = 1.2;

/** One family per weight, named like its file, which is how both platforms find a bundled font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  /** Inter lacks the syllabic mark. */
  ipa: 'NotoSans-Regular',
};

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle(fonts.bold, 32, 38, -0.8),
  title: createTextStyle(fonts.bold, 24, 30, -0.5),
  heading: createTextStyle(fonts.bold, 20, 26, -0.4),
  passage: createTextStyle(fonts.semiBold, 18, 25, -0.3),
  navigation: createTextStyle(fonts.bold, 17, 22, -0.3),
  row: createTextStyle(fonts.semiBold, 16, 21, -0.2),
  menu: createTextStyle(fonts.medium, 16, 21, -0.2),
  field: createTextStyle(fonts.regular, 17, 24, -0.2),
  body: createTextStyle(fonts.regular, 15, 21, -0.1),
  label: createTextStyle(fonts.semiBold, 13, 18),
  caption: createTextStyle(fonts.medium, 13, 18),
  small: createTextStyle(fonts.medium, 12, 16),
  tiny: createTextStyle(fonts.semiBold, 11, 14),
  section: createTextStyle(fonts.semiBold, 12, 16, 0.7),
  ipa: createTextStyle(fonts.ipa, 15, 22),
  ipaSmall: createTextStyle(fonts.ipa, 13, 19),
};

export type TextVariant = keyof typeof typography;
