export { radius, shadows, sizes, spacing } from './metrics.js';
export { createStyles, useColors } from './styles.js';
export { ThemeProvider } from './ThemeProvider.jsx';
export { fontWeights, getFont, MAX_HEADER_FONT_SCALE, textVariants } from './typography.js';
