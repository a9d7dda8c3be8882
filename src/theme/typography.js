import { Platform } from 'react-native';

// Only a browser takes a fallback, which it shows while a weight is loading.
const FONT_FAMILY = Platform.OS === 'web' ? 'Inter, system-ui, sans-serif' : 'Inter';

/** Limits text in headers and tabs, which do not scroll, so that the content keeps its room. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  heavy: '800',
};

export function getFont(weight) {
  return { fontFamily: FONT_FAMILY, fontWeight: fontWeights[weight] };
}

function defineVariant(fontSize, lineHeight, weight, color = 'text') {
  return { style: { ...getFont(weight), fontSize, lineHeight }, color };
}

export const textVariants = {
  caption: defineVariant(13, 17, 'regular'),
  secondary: defineVariant(14, 19, 'regular', 'muted'),
  label: defineVariant(14, 19, 'semibold', 'muted'),
  body: defineVariant(16, 22, 'regular'),
  strong: defineVariant(16, 21, 'bold'),
  subtitle: defineVariant(17, 22, 'bold'),
  title: defineVariant(19, 24, 'bold'),
  headline: defineVariant(22, 28, 'bold'),
  display: defineVariant(26, 32, 'bold'),
  instruction: defineVariant(28, 34, 'heavy', 'heading'),
  location: defineVariant(54, 62, 'heavy', 'heading'),
};
