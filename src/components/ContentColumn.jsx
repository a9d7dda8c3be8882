import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/index.js';

/** The enclosing screen's `width`: 'column', 'page' or 'full'. */
export const ContentWidthContext = createContext('column');

/** Centres its children at the screen's content width, so header, body and footer line up. */
export function ContentColumn({ style, children }) {
  const width = useContext(ContentWidthContext);
  return <View style={[styles.centered, styles[width], style]}>{children}</View>;
}

const styles = StyleSheet.create({
  centered: { width: '100%', alignSelf: 'center' },
  column: { maxWidth: sizes.column },
  page: { maxWidth: sizes.page },
});
