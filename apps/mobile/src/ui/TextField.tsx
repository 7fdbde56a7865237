import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { detectLanguage } from '@/i18n/detectLanguage';
import { useLocale } from '@/i18n/useLocale';
import { usePalette } from '@/theme/palette';
import { INTERFACE_FONTS } from '@/theme/typography';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input whose font and direction follow what is typed. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  leading,
  trailing,
  className = '',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const locale = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const language = detectLanguage(props.value) ?? locale.language;
  const focusBorder = isFocused ? 'border-accent' : 'border-rule';

  return (
    <View className={`gap-1 ${className}`}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center rounded-card border bg-card ${error ? 'border-error' : focusBorder}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.accent}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="web:outline-none min-h-touch min-w-0 flex-1 px-3 py-2"
          style={[
            {
              color: palette.primary,
              fontFamily: INTERFACE_FONTS[language].regular,
              fontSize: 17,
              // Unlike Text, a TextInput does not swap left and right in an RTL layout.
              textAlign: language === 'ar' ? 'right' : 'left',
              writingDirection: language === 'ar' ? 'rtl' : 'ltr',
            },
            style,
          ]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}
