import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { BackButton } from './BackButton';

interface TopBarProps {
  title: string;
  /** Controls at the end of the bar. */
  children?: ReactNode;
}

/** The bar of a nested screen. */
export function TopBar({ title, children }: TopBarProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center pe-2 ps-1">
      <BackButton />
      <Text role="heading" variant="title" className="flex-1 py-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
