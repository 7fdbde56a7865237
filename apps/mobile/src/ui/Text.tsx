import type { Language } from '@mathani/quran';
import { use, type ReactNode } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { ColorSchemeContext, type ColorRole } from '@/theme/palette';
import { ALIGNMENT_STYLES, COLOR_STYLES, FONT_STYLES, SIZE_STYLES } from '@/theme/textStyles';
import { TEXT_VARIANTS, type FontWeight, type TextVariant } from '@/theme/typography';

type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
  /** The text's own language, which sets its font and direction. Defaults to the interface's. */
  language?: Language | undefined;
  /** Relative to the direction of `language`. */
  align?: Alignment;
}

function getTextAlign(
  align: Alignment,
  isTextRtl: boolean,
  isLayoutRtl: boolean,
): keyof typeof ALIGNMENT_STYLES {
  if (align === 'center') return 'center';
  const isRightAligned = isTextRtl === (align === 'start');
  // iOS and Android swap left and right in an RTL layout, and the browser does not.
  const isSwapped = isLayoutRtl && Platform.OS !== 'web';
  return isRightAligned === isSwapped ? 'left' : 'right';
}

export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'primary',
  language,
  align = 'start',
  style,
  ...props
}: TextProps): ReactNode {
  const locale = useLocale();
  const colorScheme = use(ColorSchemeContext);
  const textLanguage = language ?? locale.language;
  const direction = textLanguage === 'ar' ? 'rtl' : 'ltr';
  // react-native-web constructs an Intl.Locale for every `lang`, so the page's own is left implicit.
  const langProp = textLanguage !== locale.language && { lang: textLanguage };
  const languageProps =
    Platform.OS === 'web'
      ? { ...langProp, dir: direction }
      : { accessibilityLanguage: textLanguage };
  const styles = [
    FONT_STYLES[textLanguage][weight],
    SIZE_STYLES[textLanguage][variant],
    COLOR_STYLES[colorScheme][color],
    ALIGNMENT_STYLES[getTextAlign(align, direction === 'rtl', locale.isRtl)],
    style,
  ];

  return <NativeText {...languageProps} {...props} style={styles} />;
}
