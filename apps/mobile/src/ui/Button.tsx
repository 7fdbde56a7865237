import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Button({
  label,
  tone = 'solid',
  icon,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <Touchable
      {...props}
      className={`min-h-touch flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${background} ${className}`}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
