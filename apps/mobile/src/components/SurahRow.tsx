import type { Surah } from '@mathani/quran';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Calligraphy } from '@/ui/Calligraphy';
import { Text } from '@/ui/Text';
import { NumberedRow } from './NumberedRow';

export function SurahRow({ surah, onPress }: { surah: Surah; onPress: () => void }): ReactNode {
  const { language, formatMessage, getSurahName } = useLocale();
  const details = [
    formatMessage(`revelation.${surah.revelation}`),
    formatMessage('count.verses', { count: surah.verseCount }),
  ];

  return (
    <NumberedRow
      number={surah.number}
      title={getSurahName(surah.number)}
      detail={details.join(formatMessage('common.separator'))}
      onPress={onPress}
      trailing={
        language === 'en' ? (
          <Calligraphy fontSize={24} color="accent">
            {surah.nameAr}
          </Calligraphy>
        ) : (
          <Text variant="caption" color="secondary" language="en">
            {surah.nameEn}
          </Text>
        )
      }
    />
  );
}
