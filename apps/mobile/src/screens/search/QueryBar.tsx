import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Dimensions, Keyboard, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { IconButton } from '@/ui/IconButton';
import { QueryField } from '@/ui/QueryField';

interface QueryBarProps {
  error: string | undefined;
  areOptionsCollapsed: boolean;
  onCollapseOptions: () => void;
  onExpandOptions: () => void;
  onSubmit: () => void;
}

/** With less height above the keyboard, the options would leave no room for a result. */
const MIN_HEIGHT_WITH_OPTIONS = 460;

function getHeightAboveKeyboard(): number {
  // A browser reports no keyboard, and shrinks the window instead.
  const keyboardHeight = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  return Dimensions.get('window').height - keyboardHeight;
}

export function QueryBar({
  error,
  areOptionsCollapsed,
  onCollapseOptions,
  onExpandOptions,
  onSubmit,
}: QueryBarProps): ReactNode {
  const { formatMessage } = useLocale();
  const { query, mode } = useAppStore('search', (state) => state.request);
  const { updateCriteria } = useStores().search.getState();

  const handleChangeText = (text: string): void => {
    updateCriteria({ query: text });
    if (getHeightAboveKeyboard() < MIN_HEIGHT_WITH_OPTIONS) onCollapseOptions();
  };

  return (
    <View className="flex-row items-start px-gutter pb-1 pt-3">
      <QueryField
        label={formatMessage('search.title')}
        placeholder={formatMessage(`search.placeholder.${mode}`)}
        value={query}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        className="flex-1"
      />
      {areOptionsCollapsed && (
        <IconButton
          icon={SlidersHorizontal}
          color="accent"
          label={formatMessage('search.options')}
          onPress={onExpandOptions}
          className="-me-3 ms-1"
        />
      )}
    </View>
  );
}
