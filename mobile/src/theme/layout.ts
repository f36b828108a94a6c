export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADIUS = { control: 8, card: 12, sheet: 24, pill: 999 };

export const SIZE = {
  border: 1,
  touchTarget: 48,
  control: 52,
  mainAction: 72,
  maxContentWidth: 720,
};
