import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { NowPlayingBar } from '@/components/playback/NowPlayingBar';
import { SavedDataNotice } from '@/components/SavedDataNotice';
import { useLocale } from '@/i18n/useLocale';
import { usePalette } from '@/theme/palette';
import { renderScene } from './Scene';
import { TabBar } from './TabBar';
import { TAB_DEFINITIONS } from './tabs';
import { Toast } from './Toast';

export function TabNavigator(): ReactNode {
  const { isRtl } = useLocale();
  const { page } = usePalette();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  return (
    <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
      <ThemeProvider value={navigationTheme}>
        <Tabs
          screenOptions={{ headerShown: false }}
          screenLayout={renderScene}
          tabBar={(props) => (
            <View>
              <Toast />
              <SavedDataNotice />
              <NowPlayingBar />
              <TabBar {...props} />
            </View>
          )}
        >
          {TAB_DEFINITIONS.map(({ routeName }) => (
            <Tabs.Screen key={routeName} name={routeName} />
          ))}
        </Tabs>
      </ThemeProvider>
    </LocaleProvider>
  );
}
