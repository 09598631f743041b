import type { TextStyle } from 'react-native';

/** The largest system text size that layouts support. */
export const MAX_FONT_SCALE = 2;

/** From this size, rows drop their decoration. It is also the limit for tabs and tags. */
export const LARGE_FONT_SCALE = 1.5;

/** The limit for bars and badges, whose text cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;

// Each weight is its own family: Android does not select a loaded font by fontWeight.
export const fontFamilies = {
  heading: 'PlayfairDisplay_700Bold',
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  quote: 'NotoSerif_400Regular_Italic',
} as const;

function createHeadingStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: fontFamilies.heading, fontSize, lineHeight, fontVariant: ['lining-nums'] };
}

export const typography = {
  display: createHeadingStyle(34, 42),
  title: createHeadingStyle(23, 30),
  heading: createHeadingStyle(20, 26),
  subheading: createHeadingStyle(17, 23),
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  quote: { fontFamily: fontFamilies.quote, fontSize: 16, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Headings grow less than body text, as the systems' own do, so that long words still fit a line. */
export const MAX_VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.6,
  subheading: 1.75,
};
