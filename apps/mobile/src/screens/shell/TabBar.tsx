import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabButton } from './TabButton';
import { TAB_DEFINITIONS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View className="border-t border-rule bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const tab = TAB_DEFINITIONS.find(({ routeName }) => routeName === route.name);
          if (!tab) return null;
          return (
            <TabButton
              key={route.key}
              tab={tab}
              routeKey={route.key}
              isSelected={index === state.index}
              navigation={navigation}
            />
          );
        })}
      </View>
    </View>
  );
}
