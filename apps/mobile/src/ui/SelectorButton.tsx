import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { detectLanguage } from '@/i18n/detectLanguage';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectorOption<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, which remains the accessible name. */
  shortLabel?: string;
}

interface SelectorButtonProps<Value> extends SelectorOption<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function OptionButton<Value>({
  value,
  label,
  shortLabel = label,
  isSelected,
  onSelect,
}: SelectorButtonProps<Value>): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(value)}
      className="min-h-touch min-w-touch shrink grow rounded-full px-[3px] py-[7px]"
    >
      <View
        className={`grow justify-center rounded-full px-1 ${isSelected ? 'bg-accent' : 'bg-well'}`}
      >
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'inverse' : 'secondary'}
          language={detectLanguage(shortLabel)}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {shortLabel}
        </Text>
      </View>
    </Touchable>
  );
}

// The cast restores the type parameter that `memo` drops.
export const SelectorButton = memo(OptionButton) as typeof OptionButton;
