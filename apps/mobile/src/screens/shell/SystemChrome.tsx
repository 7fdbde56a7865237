import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { use, useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { ColorSchemeContext, usePalette } from '@/theme/palette';

/** Applies the theme and language to the status bar, the root window and the HTML document. */
export function SystemChrome(): ReactNode {
  const { language, isRtl, formatMessage } = useLocale();
  const colorScheme = use(ColorSchemeContext);
  const { page } = usePalette();

  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.title = formatMessage('app.name');
    document.documentElement.lang = language;
    document.documentElement.dir = isRtl ? 'rtl' : 'ltr';
    document.documentElement.style.colorScheme = colorScheme;
  }, [language, isRtl, colorScheme, formatMessage]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
