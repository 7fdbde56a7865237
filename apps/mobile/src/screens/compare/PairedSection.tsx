import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

interface PairedSectionProps {
  title: string;
  first: ReactNode;
  second: ReactNode;
}

/** A titled card with one row for each of the two verses. */
export function PairedSection({ title, first, second }: PairedSectionProps): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <View className="rounded-card border border-rule bg-card px-4">
        {first}
        <View className="h-px bg-rule" />
        {second}
      </View>
    </View>
  );
}
