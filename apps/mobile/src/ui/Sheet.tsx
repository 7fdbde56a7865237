import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SHEET_ENTER_MS, SHEET_EXIT_MS } from '@/motion/timing';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import type { SheetControl } from './useSheet';

interface SheetProps extends Omit<SheetPanelProps, 'onDismiss'> {
  control: SheetControl;
  /** Replaces `control.close` for the backdrop, the close button, a drag and the back key. */
  onDismiss?: () => void;
}

const MODAL_STYLE: ViewStyle = { margin: 0 };
// The default backdrop reads `element.ref`, which React 19 logs as an error in the browser.
const BACKDROP = <View style={{ flex: 1, backgroundColor: 'black' }} />;

export function Sheet({
  control,
  onDismiss = control.close,
  ...panelProps
}: SheetProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const frame = useSafeAreaFrame();
  if (control.openCount === 0) return null;

  // On iOS, `onModalHide` fires before the native view controller is dismissed.
  const closedEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';
  const forwardedProps = { [closedEvent]: control.handleClosed, easing: 'ease-out' };

  return (
    <Modal
      {...forwardedProps}
      aria-label={panelProps.title}
      isVisible={control.isOpen}
      onBackButtonPress={onDismiss}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={SHEET_ENTER_MS}
      animationOutTiming={SHEET_EXIT_MS}
      backdropTransitionInTiming={SHEET_ENTER_MS}
      backdropTransitionOutTiming={SHEET_EXIT_MS}
      customBackdrop={BACKDROP}
      backdropOpacity={0.4}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      style={MODAL_STYLE}
    >
      <SheetPanel {...panelProps} onDismiss={onDismiss} />
    </Modal>
  );
}
