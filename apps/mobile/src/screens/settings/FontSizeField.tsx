import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VerseBody } from '@/components/VerseBody';
import { useLocale } from '@/i18n/useLocale';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/stores/savedData/records';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

interface FontSizeFieldProps {
  fontSize: number;
  onChange: (fontSize: number) => void;
}

const FONT_SIZE_STEP = 2;
const SAMPLE_LOCATION = { surah: 1, verse: 2 };

export function FontSizeField({ fontSize, onChange }: FontSizeFieldProps): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const label = formatMessage('settings.fontSize');

  return (
    <View role="group" aria-label={label} className="gap-3 pb-2 pt-1">
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">{label}</Text>
        <View className="flex-row items-center rounded-full bg-well">
          <IconButton
            icon={Minus}
            size={20}
            color="accent"
            label={formatMessage('settings.decreaseFontSize')}
            disabled={fontSize === MIN_FONT_SIZE}
            onPress={() => onChange(Math.max(MIN_FONT_SIZE, fontSize - FONT_SIZE_STEP))}
          />
          <Text weight="semibold" align="center" aria-live="polite" className="min-w-6">
            {formatNumber(fontSize)}
          </Text>
          <IconButton
            icon={Plus}
            size={20}
            color="accent"
            label={formatMessage('settings.increaseFontSize')}
            disabled={fontSize === MAX_FONT_SIZE}
            onPress={() => onChange(Math.min(MAX_FONT_SIZE, fontSize + FONT_SIZE_STEP))}
          />
        </View>
      </View>
      <View testID="font-size-sample" className="items-center rounded-card bg-page px-3">
        <VerseBody location={SAMPLE_LOCATION} displayMode="ar" fontSize={fontSize} />
      </View>
    </View>
  );
}
