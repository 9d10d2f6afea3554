import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 10, md: 16, lg: 22, xl: 30, pill: 999 } as const;

export const durations = { fast: 120, medium: 220, slow: 320 } as const;

export const sizes = { button: 52, touchTarget: 44, maxContentWidth: 640 } as const;

export const MAX_FONT_SCALE = 1.5;

/** Each value is both the font's PostScript name (iOS) and its file name (Android). */
export const fonts = {
  display: 'Outfit-SemiBold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 30, lineHeight: 37 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.display, fontSize: 19, lineHeight: 24 },
  figure: { fontFamily: fonts.display, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  footnote: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
