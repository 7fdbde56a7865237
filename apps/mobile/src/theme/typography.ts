import type { TextStyle } from 'react-native';
import type { FontFamily } from './fonts';

export type FontWeight = 'regular' | 'semibold';

export const TEXT_VARIANTS = {
  heading: { fontSize: 24, weight: 'semibold' },
  title: { fontSize: 20, weight: 'semibold' },
  rowTitle: { fontSize: 17, weight: 'semibold' },
  body: { fontSize: 16, weight: 'regular' },
  label: { fontSize: 14, weight: 'semibold' },
  caption: { fontSize: 13, weight: 'regular' },
  small: { fontSize: 12, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const INTERFACE_FONTS = {
  en: { regular: 'Inter', semibold: 'InterSemiBold' },
  ar: { regular: 'PlexArabic', semibold: 'PlexArabicSemiBold' },
} satisfies Record<string, Record<FontWeight, FontFamily>>;

const LINE_HEIGHT_RATIOS = { en: 1.45, ar: 1.6 };

export function getInterfaceSizeStyle(
  language: keyof typeof INTERFACE_FONTS,
  fontSize: number,
): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[language]) };
}

/** The Quran font for a name or another short line with no pause marks. */
export function getCalligraphyStyle(fontSize: number): TextStyle {
  return { fontFamily: 'AmiriQuran' satisfies FontFamily, fontSize, lineHeight: fontSize * 2 };
}

/** Pause marks and vowels extend beyond the line box, so the first and last line need padding. */
export function getVerseFontStyle(fontSize: number): TextStyle {
  return {
    ...getCalligraphyStyle(fontSize),
    lineHeight: Math.round(fontSize * 2.4),
    paddingTop: Math.round(fontSize * 0.4),
    paddingBottom: Math.round(fontSize * 0.2),
  };
}
