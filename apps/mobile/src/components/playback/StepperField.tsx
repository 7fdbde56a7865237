import { clampNumber, parseInteger } from '@mathani/quran';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { parseBoundedInteger, type IntegerBounds } from '@/audio/repeatForm';
import { useLocale } from '@/i18n/useLocale';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

interface StepperFieldProps {
  label: string;
  text: string;
  bounds: IntegerBounds;
  onChangeText: (text: string) => void;
}

const INPUT_STYLE: TextStyle = { textAlign: 'center', paddingLeft: 0, paddingRight: 0 };

/** An integer that can be typed, or stepped with two buttons. */
export function StepperField({ label, text, bounds, onChangeText }: StepperFieldProps): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const { min, max } = bounds;
  const value = parseInteger(text) ?? 0;
  const isValid = parseBoundedInteger(text, bounds) !== null;

  const stepValue = (step: number): void =>
    onChangeText(formatNumber(clampNumber(value + step, min, max)));

  return (
    <View className="flex-row items-start gap-3">
      <Text className="flex-1 pt-3">{label}</Text>
      <TextField
        label={label}
        isLabelHidden
        value={text}
        onChangeText={onChangeText}
        error={isValid ? undefined : formatMessage('repeat.outOfRange', { min, max })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={2}
        style={INPUT_STYLE}
        className="w-[172px]"
        leading={
          <IconButton
            icon={Minus}
            size={18}
            color="accent"
            label={formatMessage('repeat.decrease', { label })}
            disabled={value <= min}
            onPress={() => stepValue(-1)}
          />
        }
        trailing={
          <IconButton
            icon={Plus}
            size={18}
            color="accent"
            label={formatMessage('repeat.increase', { label })}
            disabled={value >= max}
            onPress={() => stepValue(1)}
          />
        }
      />
    </View>
  );
}
