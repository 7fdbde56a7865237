import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectorButton, type SelectorOption } from './SelectorButton';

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
      {options.map((option) => (
        <SelectorButton
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}
