import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '@/i18n/useLocale';

interface ChartSliderProps {
  /** The accessible name. */
  label: string;
  /** From 1 to `maximum`. */
  value: number;
  maximum: number;
  /** What a screen reader says in place of `value`. */
  valueText: string;
  width: number;
  /** Called for a tap, a hold and a horizontal drag, with the distance from the start edge. */
  onTouch: (x: number) => void;
  /** Called for a key or a screen reader's swipe. `stepCount` can lead out of range. */
  onStep: (stepCount: number) => void;
  children: ReactNode;
}

const DRAG_SLOP_PX = 8;
const HOLD_MS = 250;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a drawing adjustable by touch, keyboard and screen reader. A vertical drag scrolls past it. */
export function ChartSlider({
  label,
  value,
  maximum,
  valueText,
  width,
  onTouch,
  onStep,
  children,
}: ChartSliderProps): ReactNode {
  const { isRtl } = useLocale();

  const handleTouch = ({ x }: { x: number }): void => onTouch(isRtl ? width - x : x);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_SLOP_PX, DRAG_SLOP_PX])
      .failOffsetY([-DRAG_SLOP_PX, DRAG_SLOP_PX])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_SLOP_PX).onStart(handleTouch),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(HOLD_MS)
      .onStart(handleTouch)
      .onUpdate(handleTouch),
  );

  const handleKeyDown = (event: KeyboardEvent): void => {
    const rightStep = isRtl ? -1 : 1;
    const stepCounts: Record<string, number> = {
      ArrowRight: rightStep,
      ArrowLeft: -rightStep,
      ArrowUp: 1,
      ArrowDown: -1,
      End: maximum,
      Home: -maximum,
    };
    const stepCount = stepCounts[event.key];
    if (stepCount === undefined) return;
    event.preventDefault();
    onStep(stepCount);
  };

  // iOS derives its adjustable trait from `accessibilityRole`, and not from `role="slider"`.
  const platformProps: object =
    Platform.OS === 'web'
      ? { role: 'slider', tabIndex: 0, onKeyDown: handleKeyDown }
      : { accessibilityRole: 'adjustable' };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...platformProps}
        accessible
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        collapsable={false}
        style={{ width }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
