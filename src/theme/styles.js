import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightColors } from './colors.js';

export const ColorsContext = createContext(lightColors);

export function useColors() {
  return useContext(ColorsContext);
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes, cached per palette. */
export function createStyles(buildStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!styleSheets.has(colors)) {
      styleSheets.set(colors, StyleSheet.create(buildStyles(colors)));
    }
    return styleSheets.get(colors);
  };
}
