import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Unlike the preset's mock, it fires `onDismiss` on iOS, as the native modal does. */
export function FakeModal({ visible, onDismiss, children }) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible && <View role="dialog">{children}</View>;
}
