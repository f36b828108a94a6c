export const LIGHT_COLORS = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F7',
  border: '#DCE3EF',
  header: '#172033',
  scrim: '#0C111C99',
  text: '#172033',
  textSecondary: '#4F5B70',
  textStale: '#646E83',
  primary: '#2F59D6',
  onPrimary: '#FFFFFF',
  success: '#0B6B4B',
  successSurface: '#E3F6EE',
  warning: '#84500A',
  warningSurface: '#FCF0DA',
  danger: '#B3261E',
  dangerSurface: '#FCEAEA',
  info: '#2447B0',
  infoSurface: '#E9EFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0C111C',
  surface: '#172033',
  surfaceMuted: '#232F47',
  border: '#2E3B57',
  header: '#172033',
  scrim: '#000000B3',
  text: '#E6EBF5',
  textSecondary: '#A9B5CC',
  textStale: '#8D99B0',
  primary: '#8FA9F8',
  onPrimary: '#0C111C',
  success: '#5FD9A8',
  successSurface: '#10322A',
  warning: '#F2BC66',
  warningSurface: '#3A2A10',
  danger: '#FF9C94',
  dangerSurface: '#401C1C',
  info: '#A9BDFB',
  infoSurface: '#1C2A52',
};

/** The navy header has the dark `surface` color itself, so cards on it are one step lighter. */
export const HEADER_COLORS: Colors = {
  ...DARK_COLORS,
  background: DARK_COLORS.header,
  surface: DARK_COLORS.surfaceMuted,
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  info: { foreground: 'info', background: 'infoSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
