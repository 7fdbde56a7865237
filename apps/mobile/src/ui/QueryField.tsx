import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface QueryFieldProps extends Omit<TextFieldProps, 'ref'> {
  onChangeText: (text: string) => void;
}

/** A search or filter input with a clear button. */
export function QueryField(props: QueryFieldProps): ReactNode {
  const { formatMessage } = useLocale();
  const inputRef = useRef<TextInput>(null);

  const clearQuery = (): void => {
    props.onChangeText('');
    inputRef.current?.focus();
  };

  return (
    <TextField
      ref={inputRef}
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="ps-3.5">
          <Icon icon={Search} size={20} color="secondary" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            size={20}
            label={formatMessage('common.clear')}
            onPress={clearQuery}
          />
        )
      }
      {...props}
    />
  );
}
