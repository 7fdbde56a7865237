import type { ReactNode } from 'react';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  onPress,
  disabled = false,
  className = '',
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`h-touch w-touch items-center justify-center rounded-full ${className}`}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}
