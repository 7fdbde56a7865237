import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useLocale } from '@/i18n/useLocale';
import { MOVE_TIMING } from '@/motion/timing';
import { IconButton } from './IconButton';
import { StyleScope } from './StyleScope';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  /** Fills the screen's height and leaves scrolling and padding to `children`, as a list needs. */
  isFullHeight?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

const DISMISS_DRAG_PX = 80;

/** The content of `Sheet`'s modal: a draggable title bar above a body that avoids the keyboard. */
export function SheetPanel({
  title,
  isFullHeight = false,
  onDismiss,
  children,
}: SheetPanelProps): ReactNode {
  const { formatMessage } = useLocale();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const sizeStyle: ViewStyle = { flexShrink: 1, height: isFullHeight ? '100%' : 'auto' };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_PX) scheduleOnRN(onDismiss);
      dragOffset.set(withTiming(0, MOVE_TIMING));
    });

  // On Android, gestures inside a modal need their own root view.
  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          className="grow"
          style={{ minHeight: insets.top + 32 }}
        />
        <Animated.View style={[sizeStyle, dragStyle]}>
          <StyleScope className="w-full max-w-column shrink grow self-center">
            <View
              className="shrink grow rounded-t-3xl bg-card"
              style={{ paddingBottom: insets.bottom }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="pt-2">
                  <View className="h-1 w-10 self-center rounded-full bg-rule" />
                  <View className="flex-row items-center pe-2 ps-gutter">
                    <Text role="heading" variant="title" className="flex-1 py-2">
                      {title}
                    </Text>
                    <IconButton
                      icon={X}
                      color="secondary"
                      label={formatMessage('common.close')}
                      onPress={onDismiss}
                    />
                  </View>
                </View>
              </GestureDetector>
              {isFullHeight ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="px-gutter pb-5 pt-1"
                >
                  {children}
                </ScrollView>
              )}
            </View>
          </StyleScope>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
