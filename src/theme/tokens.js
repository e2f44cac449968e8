const BRAND_COLORS = {
  action: '#FFB347',
  onAction: '#22243A',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#C3C4D6',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F6F4F1',
  surface: '#FFFFFF',
  text: '#22243A',
  secondaryText: '#62647A',
  divider: '#E6E3DE',
  inputOutline: '#8C8DA0',
  summary: '#22243A',
  backdrop: 'rgba(20, 21, 31, 0.55)',
  accentText: '#8F4E00',
  accentTint: '#FFF0D9',
  purpleText: '#6B3FA8',
  purpleTint: '#EFE6FB',
  blueText: '#2A56A8',
  blueTint: '#E3ECFC',
  redText: '#B3261E',
  redTint: '#FDE7E5',
  greenText: '#1E6B45',
  greenTint: '#DFF3E7',
  grayText: '#4F5166',
  grayTint: '#ECEBF0',
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#14151F',
  surface: '#1F2130',
  text: '#F3F1EE',
  secondaryText: '#A9AABD',
  divider: '#313449',
  inputOutline: '#777990',
  summary: '#2B2E47',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  accentText: '#FFC46E',
  accentTint: '#3A2E1A',
  purpleText: '#D0B6F7',
  purpleTint: '#33254B',
  blueText: '#A9C4F8',
  blueTint: '#1E2E4F',
  redText: '#FFB4AB',
  redTint: '#47201D',
  greenText: '#7FD6A6',
  greenTint: '#173828',
  grayText: '#C5C6D6',
  grayTint: '#303244',
};

/** Segment colors of the breakdown bar, which is always on the summary card. */
export const BREAKDOWN_COLORS = {
  wax: '#FFB347',
  fragrance: '#C9A4F5',
  items: '#8FB3F7',
  waste: '#FF9A8B',
  labor: '#7FD6A6',
  overhead: '#C3C4D6',
};

// Each weight is its own family, named by PostScript name, so no style sets fontWeight.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  display: 'Fraunces-SemiBold',
};

export const TEXT_VARIANTS = {
  hero: {fontFamily: FONTS.display, fontSize: 40, lineHeight: 48},
  title: {fontFamily: FONTS.display, fontSize: 30, lineHeight: 38},
  figure: {fontFamily: FONTS.display, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  button: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  input: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  strong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  medium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  small: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
};

export const SPACING = {edge: 16, gap: 12};
export const RADIUS = {card: 16, button: 14, input: 12};
export const MIN_TOUCH_SIZE = 44;

// A tone names a pair of colors: `${tone}Text` on `${tone}Tint`.
export const CATEGORY_STYLES = {
  wax: {icon: 'cube-outline', tone: 'accent'},
  fragrance: {icon: 'water-outline', tone: 'purple'},
  vessel: {icon: 'cup-outline', tone: 'blue'},
  wick: {icon: 'fire', tone: 'red'},
  packaging: {icon: 'package-variant-closed', tone: 'green'},
  other: {icon: 'shape-outline', tone: 'gray'},
};

export const STATUS_TONES = {
  poured: 'gray',
  curing: 'accent',
  testing: 'blue',
  complete: 'green',
};
