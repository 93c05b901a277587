import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../design/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
