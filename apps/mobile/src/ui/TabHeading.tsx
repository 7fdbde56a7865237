import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface TabHeadingProps {
  title: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function TabHeading({ title, children }: TabHeadingProps): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-x-3 px-gutter pb-1 pt-3">
      <Text role="heading" variant="heading" className="py-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
