import { Platform, type ScrollViewProps } from 'react-native';

type ListKeyboardProps = Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'>;

/** For a LegendList under a text field. Its web build would pass them on as DOM attributes. */
export const LIST_KEYBOARD_PROPS: ListKeyboardProps =
  Platform.OS === 'web'
    ? {}
    : { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' };
