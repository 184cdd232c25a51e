export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADII = { sm: 6, input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const MAX_FONT_SCALE = 1.4;
/** A title with more characters needs the full width of its row. */
export const LONG_TITLE_LENGTH = 40;

export const DURATIONS_MS = { normal: 240 } as const;

export const SHADOWS = {
  floating: { boxShadow: '0 6px 16px #0F172A1A' },
} as const;

// The face selects the weight. Adding `fontWeight` would double the bolding on Android.
export const FONT_FAMILIES = {
  serif: 'Fraunces_700Bold',
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

interface TextStyleTokens {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  fontVariant: 'no-common-ligatures'[];
}

function defineTextStyle(
  face: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): TextStyleTokens {
  // The fi ligature drops the dot, which makes it a different letter in Turkish.
  return {
    fontFamily: FONT_FAMILIES[face],
    fontSize,
    lineHeight,
    fontVariant: ['no-common-ligatures'],
  };
}

/** No size is below 12, so that text stays readable in a cab. */
export const TYPOGRAPHY = {
  display: defineTextStyle('serif', 28, 34),
  pageTitle: defineTextStyle('serif', 24, 30),
  sheetTitle: defineTextStyle('serif', 20, 26),
  figure: defineTextStyle('bold', 28, 36),
  heading: defineTextStyle('bold', 20, 26),
  subheading: defineTextStyle('semibold', 17, 24),
  body: defineTextStyle('regular', 16, 24),
  bodyStrong: defineTextStyle('semibold', 16, 22),
  small: defineTextStyle('regular', 14, 20),
  smallStrong: defineTextStyle('semibold', 14, 20),
  caption: defineTextStyle('regular', 12, 16),
  captionStrong: defineTextStyle('semibold', 12, 16),
};
export type TextVariant = keyof typeof TYPOGRAPHY;
