import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../theme/colors';

const PaletteContext = createContext(PALETTES.light);

export function AppearanceProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => useContext(PaletteContext);

/** A hook for a style sheet that depends on the colours. It is built once for each palette. */
export function themedStyles(describe) {
  const sheets = new Map();
  const sheetFor = (palette) => {
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
