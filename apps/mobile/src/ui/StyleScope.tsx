import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { usePalette } from '@/theme/palette';

/**
 * Sets the palette's CSS variables and the layout direction for its subtree. A modal needs its own,
 * because it is mounted outside the root view.
 */
export function StyleScope({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  const direction = useLocale().isRtl ? 'rtl' : 'ltr';
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--color-${role}`, hex])),
      ),
    [palette],
  );

  return Platform.OS === 'web' ? (
    <View {...props} {...{ dir: direction }} style={[variables, style]} />
  ) : (
    <View {...props} style={[variables, { direction }, style]} />
  );
}
