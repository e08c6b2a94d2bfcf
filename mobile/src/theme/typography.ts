// Each weight is a family of its own: on Android, `fontWeight` beside a custom font loses the font.
export const FONTS = {
  regular: 'Montserrat-Regular',
  semibold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
  extrabold: 'Montserrat-ExtraBold',
} as const;

export const MAX_TEXT_SCALE = 2;

/** Beyond this, a screen's one-word title would break in the middle on a small phone. */
export const MAX_TITLE_SCALE = 1.5;

export const TYPE = {
  largeTitle: { fontFamily: FONTS.extrabold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  lead: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  reading: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TYPE;
