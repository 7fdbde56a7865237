import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

interface CardSectionProps {
  title?: string;
  /** Each child is one row. */
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional heading. */
export function CardSection({ title, children }: CardSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="label" color="secondary">
          {title}
        </Text>
      )}
      <View className="rounded-card border border-rule bg-card px-4">
        {Children.map(children, (row, index) => (
          <View className={`border-rule py-2 ${index > 0 ? 'border-t' : ''}`}>{row}</View>
        ))}
      </View>
    </View>
  );
}
