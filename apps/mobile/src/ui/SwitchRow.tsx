import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  className?: string;
}

/** A switch whose label is part of its touch target. */
export function SwitchRow({ label, isOn, onChange, className = '' }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      className={`min-h-touch flex-row items-center justify-between gap-2 ${className}`}
    >
      <Text variant="caption" color="secondary" className="shrink">
        {label}
      </Text>
      <View
        className={`h-6 w-10 flex-row items-center rounded-full border px-0.5 ${isOn ? 'justify-end border-accent bg-accent' : 'justify-start border-secondary bg-well'}`}
      >
        <View
          className={`h-[18px] w-[18px] rounded-full ${isOn ? 'bg-inverse' : 'bg-secondary'}`}
        />
      </View>
    </Touchable>
  );
}
