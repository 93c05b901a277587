import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, PaletteContext } from '../design/theme';
import { radii, spacing } from '../design/tokens';

/** The dark surface for a screen's main content. Components inside it get the panel palette. */
export function Panel({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <View style={[useStyles().panel, style]} {...props}>
      <PaletteContext value="panel">{children}</PaletteContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
}));
