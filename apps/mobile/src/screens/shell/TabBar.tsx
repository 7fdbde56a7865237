import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { TAB_DEFINITIONS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { formatMessage } = useLocale();

  return (
    <View className="border-t border-rule bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const tab = TAB_DEFINITIONS.find(({ routeName }) => routeName === route.name);
          if (!tab) return null;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondary';

          const selectTab = (): void => {
            // The selected tab's stack handles `tabPress` by popping to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          };

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1 pt-2"
            >
              <Icon icon={tab.icon} color={color} />
              <Text
                variant="small"
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {formatMessage(tab.labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
