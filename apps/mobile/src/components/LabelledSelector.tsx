import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Selector, type SelectorOption } from '@/ui/Selector';
import { Text } from '@/ui/Text';

interface LabelledSelectorProps<Value> {
  label: string;
  options: readonly SelectorOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A selector beside its label. Labels share one width, so that stacked selectors line up. */
export function LabelledSelector<Value extends string>(
  props: LabelledSelectorProps<Value>,
): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text
        aria-hidden
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={1.4}
        className="w-[64px]"
      >
        {props.label}
      </Text>
      <Selector {...props} className="flex-1" />
    </View>
  );
}
