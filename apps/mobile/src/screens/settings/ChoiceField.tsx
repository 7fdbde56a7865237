import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Selector } from '@/ui/Selector';
import { Text } from '@/ui/Text';

interface ChoiceFieldProps<Value extends string> extends ComponentProps<typeof Selector<Value>> {
  hint?: string | undefined;
}

/** A selector with a visible label. */
export function ChoiceField<Value extends string>({
  hint,
  ...selectorProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <View className="gap-1 pt-1">
      <Text>{selectorProps.label}</Text>
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
      <Selector {...selectorProps} />
    </View>
  );
}
