import type { TextStyle } from 'react-native';

/** PostScript names of the files in assets/fonts. A weight is selected by its family. */
export const FONTS = {
  displayBold: 'Sora-Bold',
  display: 'Sora-SemiBold',
  semiBold: 'Figtree-SemiBold',
  medium: 'Figtree-Medium',
  regular: 'Figtree-Regular',
  monospace: 'SplineSansMono-Regular',
};

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 44 },
  screenTitle: { fontFamily: FONTS.displayBold, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: FONTS.display, fontSize: 19, lineHeight: 26 },
  sectionTitle: { fontFamily: FONTS.display, fontSize: 16, lineHeight: 22 },
  key: { fontFamily: FONTS.medium, fontSize: 26, lineHeight: 32 },
  listAmount: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  itemTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  cellAmount: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  toolbar: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  rowNumber: { fontFamily: FONTS.monospace, fontSize: 11, lineHeight: 16 },
  tape: { fontFamily: FONTS.monospace, fontSize: 15, lineHeight: 21 },
  expression: { fontFamily: FONTS.monospace, fontSize: 19, lineHeight: 26 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system text scale for grids and keypads, whose cells cannot wrap. */
export const MAX_GRID_FONT_SCALE = 1.3;
/** The largest scale at which a row of toolbar buttons fits in 360 pt. */
export const MAX_TOOLBAR_FONT_SCALE = 1.1;
