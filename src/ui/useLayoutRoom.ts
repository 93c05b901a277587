import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../design/tokens';

/** Up to this width, at the default text size, a row has no room for decoration. */
const NARROW_WIDTH = 350;

export function useLayoutRoom(): { isNarrow: boolean; isTextLarge: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale <= NARROW_WIDTH,
    isTextLarge: fontScale > COMPACT_FONT_SCALE,
  };
}
