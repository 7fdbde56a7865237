import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  detail?: string | undefined;
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  detail,
  trailing,
  className = '',
  ...props
}: MenuRowProps): ReactNode {
  return (
    <Touchable
      {...props}
      className={`min-h-[52px] flex-row items-center gap-3.5 py-2 ${className}`}
    >
      <Icon icon={icon} color="accent" />
      <View className="flex-1">
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
