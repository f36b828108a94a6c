export { TONE_COLORS, type ColorName, type Tone } from './colors';
export { RADIUS, SIZE, SPACING } from './layout';
export { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from './typography';
export { HEADER_THEME, ThemeOverrideContext, useTheme, type Theme } from './useTheme';
