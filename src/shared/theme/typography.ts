/** Each weight is its own family, so `fontWeight` is never set. */
export const FONT_FAMILY = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

/** The advance width of a Nunito digit, in em. */
export const DIGIT_WIDTH_EM = 0.6;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Caps the system text size, since text that is already large needs less of it. */
  maxScale: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

const { regular, bold, black } = FONT_FAMILY;

export const TEXT_VARIANTS = {
  hero: { fontFamily: black, fontSize: 44, lineHeight: 54, maxScale: 1.2, letterSpacing: -1 },
  tabTitle: { fontFamily: black, fontSize: 28, lineHeight: 36, maxScale: 1.2, letterSpacing: -0.4 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 27, maxScale: 1.5 },
  figure: { fontFamily: black, fontSize: 20, lineHeight: 27, maxScale: 1.5 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  tabLabel: { fontFamily: bold, fontSize: 11, lineHeight: 15, maxScale: 1.1 },
  heading: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    maxScale: 2,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the style of `variant` at the system text size `fontScale`. */
export function scaleTextVariant(
  variant: TextVariant,
  fontScale: number,
): Omit<TextVariantStyle, 'maxScale'> {
  const { maxScale, ...style }: TextVariantStyle = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
