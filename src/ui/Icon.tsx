import type { ComponentType, ReactElement } from 'react';
import type { ColorName } from '../design/colors';
import { useColors } from '../design/theme';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconGlyph = ComponentType<{
  size: number;
  color: string;
  fill: string;
}>;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const value = useColors()[color];
  return <Glyph size={size} color={value} fill={isFilled ? value : 'none'} />;
}
