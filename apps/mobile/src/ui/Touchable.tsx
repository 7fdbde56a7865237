import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** A Pressable with pressed and disabled states. Its role defaults to `button`. */
export function Touchable({
  role = 'button',
  className = '',
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web handles Space only for buttons, but it also operates a radio, switch or tab.
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  const keyboardProps: object =
    Platform.OS === 'web' && role !== 'button' ? { onKeyDown: handleKeyDown } : {};

  return (
    <Pressable
      {...props}
      {...keyboardProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
    />
  );
}
