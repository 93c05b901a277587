import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadows } from '../design/colors';
import { createThemedStyles } from '../design/theme';
import { radii } from '../design/tokens';

/** A rounded surface with no padding of its own. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
