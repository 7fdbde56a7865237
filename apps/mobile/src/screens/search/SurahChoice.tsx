import type { SurahCount } from '@mathani/quran/search';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Rosette } from '@/ui/Rosette';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface SurahChoiceProps extends SurahCount {
  isSelected: boolean;
  onPress: () => void;
}

export const SURAH_CHOICE_MIN_HEIGHT = 53;

export function SurahChoice({ surah, count, isSelected, onPress }: SurahChoiceProps): ReactNode {
  const { formatMessage, getSurahName } = useLocale();
  return (
    <View className="px-gutter">
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        className="flex-row items-center gap-3 border-b border-rule py-1.5"
        style={{ minHeight: SURAH_CHOICE_MIN_HEIGHT }}
      >
        <Rosette number={surah} />
        <Text
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'accent' : 'primary'}
          className="flex-1"
        >
          {getSurahName(surah)}
        </Text>
        {isSelected && <Icon icon={Check} size={18} color="accent" />}
        <Text variant="caption" color="secondary">
          {formatMessage('count.verses', { count })}
        </Text>
      </Touchable>
    </View>
  );
}
