import palettes from '@mathani/config/palette';
import { StyleSheet, type TextStyle } from 'react-native';
import { getInterfaceSizeStyle, INTERFACE_FONTS, TEXT_VARIANTS } from './typography';

// Text is the commonest element, so its styles are created once instead of in every render.

function createStyles<Key extends string, Value>(
  values: Record<Key, Value>,
  createStyle: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Key, TextStyle>);
}

export const FONT_STYLES = {
  ar: createStyles(INTERFACE_FONTS.ar, (fontFamily) => ({ fontFamily, writingDirection: 'rtl' })),
  en: createStyles(INTERFACE_FONTS.en, (fontFamily) => ({ fontFamily, writingDirection: 'ltr' })),
};

export const SIZE_STYLES = {
  ar: createStyles(TEXT_VARIANTS, ({ fontSize }) => getInterfaceSizeStyle('ar', fontSize)),
  en: createStyles(TEXT_VARIANTS, ({ fontSize }) => getInterfaceSizeStyle('en', fontSize)),
};

export const COLOR_STYLES = {
  light: createStyles(palettes.light, (color) => ({ color })),
  dark: createStyles(palettes.dark, (color) => ({ color })),
};

export const ALIGNMENT_STYLES = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
