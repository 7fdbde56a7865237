import type { ReactNode } from 'react';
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

interface SelectorProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectorOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Selector<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SelectorProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row ${className}`}>
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-well" />
      {options.map((option) => {
        const isSelected = option.value === value;
        const text = option.shortLabel ?? option.label;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-touch min-w-touch shrink grow rounded-full px-[3px] py-[7px]"
          >
            <View
              className={`grow justify-center rounded-full px-1 ${isSelected ? 'bg-accent' : 'bg-well'}`}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'inverse' : 'secondary'}
                language={detectLanguage(text)}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
