export const FONT_FAMILIES = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' };

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  displayLarge: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 48,
    lineHeight: 56,
    letterSpacing: -1,
  },
  display: { fontFamily: FONT_FAMILIES.medium, fontSize: 34, lineHeight: 40, letterSpacing: -0.75 },
  title: { fontFamily: FONT_FAMILIES.medium, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
