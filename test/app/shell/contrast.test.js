import { darkColors, lightColors } from '../../../src/theme/colors.js';

const WCAG_AA_RATIO = 4.5;
const TONES = ['good', 'bad', 'warning', 'info', 'neutral'];
const TASK_TYPES = ['receive', 'putaway', 'pick', 'pack', 'handover', 'count'];

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const COLOR_PAIRS = [
  ...combineColors(
    ['text', 'muted', 'heading', 'primary', ...TONES],
    ['page', 'card', 'cardWave', 'field'],
  ),
  ...[...TONES, ...TASK_TYPES].flatMap(tone =>
    combineColors([tone, 'text', 'muted'], [`${tone}Tint`]),
  ),
  ...combineColors(['onHeader', 'onHeaderMuted', 'onHeaderGood', 'accent'], ['header']),
  ...combineColors(['onSolid'], ['goodSolid', 'badSolid', 'slate', 'slateDark']),
  ...combineColors(['onPrimary'], ['primary', 'primaryGloss']),
  ['onAccent', 'accent'],
  ['onDisabled', 'disabled'],
];

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s palette meets WCAG AA', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    pair => getContrastRatio(pair.map(name => colors[name])) < WCAG_AA_RATIO,
  );
  expect(failingPairs).toEqual([]);
});

test('both palettes define the same colours', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});
