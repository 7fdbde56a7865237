import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useAppStore } from '@/stores/useAppStore';
import { Text } from '@/ui/Text';

/** Shows the toast store's message above its parent, and closes a keyboard that would cover it. */
export function Toast(): ReactNode {
  const message = useAppStore('toast', (state) => state.message);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [message]);

  if (message === null) return null;
  return (
    <View
      className="absolute inset-x-0 bottom-full items-center px-gutter pb-3"
      style={{ pointerEvents: 'none' }}
    >
      <View role="status" className="rounded-card bg-primary px-4 py-2.5">
        <Text variant="label" color="page" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}
