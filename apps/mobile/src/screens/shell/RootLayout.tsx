import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LanguageContext } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { ColorSchemeContext } from '@/theme/palette';
import { StyleScope } from '@/ui/StyleScope';
import { SystemChrome } from './SystemChrome';
import { TabNavigator } from './TabNavigator';

export function RootLayout(): ReactNode {
  const language = useAppStore('settings', (state) => state.uiLanguage);
  const theme = useAppStore('settings', (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    hideSplashScreen();
  }, []);

  // The keyboard and the share sheet take their colours from the native appearance.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
        <GestureHandlerRootView>
          <StyleScope className="flex-1">
            <TabNavigator />
          </StyleScope>
        </GestureHandlerRootView>
        <SystemChrome />
      </ColorSchemeContext>
    </LanguageContext>
  );
}
