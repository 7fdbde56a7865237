import type { Language } from '@mathani/quran';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  language?: Language | undefined;
  tone?: Tone;
  icon?: LucideIcon | undefined;
  trailingIcon?: LucideIcon | undefined;
}

/** A 36 px pill inside a 48 px touch target. */
export function Chip({
  label,
  language,
  tone = 'tinted',
  icon,
  trailingIcon,
  className = '',
  ...props
}: ChipProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <Touchable
      {...props}
      className={`min-h-touch min-w-touch max-w-full justify-center rounded-full ${className}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3 py-1 ${background}`}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} language={language} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
