import { SURAH_COUNT } from '@mathani/quran';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Rosette } from '@/ui/Rosette';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface NextSurahCardProps {
  surah: number;
  onOpenSurah: (surah: number) => void;
}

export function NextSurahCard({ surah, onOpenSurah }: NextSurahCardProps): ReactNode {
  const { formatMessage, getSurahName } = useLocale();

  if (surah === SURAH_COUNT) {
    return (
      <Text color="secondary" align="center" className="py-8">
        {formatMessage('reader.end')}
      </Text>
    );
  }

  const nextSurah = surah + 1;
  return (
    <Touchable
      onPress={() => onOpenSurah(nextSurah)}
      className="mx-gutter mb-3 flex-row items-center gap-3 rounded-card bg-well p-4"
    >
      <Rosette number={nextSurah} />
      <View className="flex-1">
        <Text variant="caption" color="secondary">
          {formatMessage('reader.nextSurah')}
        </Text>
        <Text variant="rowTitle">{getSurahName(nextSurah)}</Text>
      </View>
      <Icon icon={ChevronRight} color="accent" isDirectional />
    </Touchable>
  );
}
