import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { TabDefinition } from './tabs';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: TabDefinition;
  routeKey: string;
  isSelected: boolean;
}

export const TabButton = memo(function TabButton({
  tab,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { formatMessage } = useLocale();
  const color = isSelected ? 'accent' : 'secondary';

  const selectTab = (): void => {
    // The selected tab's stack handles `tabPress` by popping to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(tab.routeName);
  };

  return (
    <Touchable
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
});
