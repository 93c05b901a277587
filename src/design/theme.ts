import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type PaletteName } from './colors';

/** App provides the system's scheme. A dark surface overrides it for its content. */
export const PaletteContext = createContext<PaletteName>('light');

export function useColors(): Colors {
  return palettes[useContext(PaletteContext)];
}

/** Returns a hook that yields the styles for the current palette, creating each sheet once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const sheets: Partial<Record<PaletteName, Styles>> = {};
  return function useStyles() {
    const name = useContext(PaletteContext);
    return (sheets[name] ??= StyleSheet.create(createStyles(palettes[name])));
  };
}
