import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Selector } from '@/ui/Selector';
import type { SelectorOption } from '@/ui/SelectorButton';
import { Text } from '@/ui/Text';

interface LabelledSelectorProps<Value> {
  label: string;
  options: readonly SelectorOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const LABEL_WIDTH = 64;
/** At a font scale of 1. In a narrower window, the label goes above the selector. */
const MIN_INLINE_WIDTH = 320;

/** A selector beside its label. Labels share one width, so that stacked selectors line up. */
export function LabelledSelector<Value extends string>(
  props: LabelledSelectorProps<Value>,
): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width >= MIN_INLINE_WIDTH * fontScale;

  return (
    <View className={isInline ? 'flex-row items-center gap-1' : ''}>
      <Text
        aria-hidden
        variant="caption"
        color="secondary"
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {props.label}
      </Text>
      <Selector {...props} className={isInline ? 'flex-1' : ''} />
    </View>
  );
}
