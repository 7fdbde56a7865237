import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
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
