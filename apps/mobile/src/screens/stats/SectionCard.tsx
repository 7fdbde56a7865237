import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

interface SectionCardProps {
  title: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

const PADDING = 12;
const BORDER_WIDTH = 1;

export function getCardContentWidth(cardWidth: number): number {
  return cardWidth - 2 * (PADDING + BORDER_WIDTH);
}

export function SectionCard({ title, accessory, children }: SectionCardProps): ReactNode {
  return (
    <View
      className="rounded-card border-rule bg-card py-1"
      style={{ paddingHorizontal: PADDING, borderWidth: BORDER_WIDTH }}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 ps-1">
        <Text role="heading" weight="semibold" className="py-2">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
