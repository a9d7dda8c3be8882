export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, card: 12, lg: 16, sheet: 20, pill: 999 };

export const sizes = { touch: 48, flowTouch: 56, column: 560, page: 880, wideBreakpoint: 900 };

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.12)',
  tile: '0 2px 5px rgba(17, 24, 39, 0.14)',
  raised: '0 3px 8px rgba(17, 24, 39, 0.2)',
  bar: '0 -2px 8px rgba(17, 24, 39, 0.08)',
};
