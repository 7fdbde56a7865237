import { getSurah, getVerseText } from '@mathani/content';
import { hasBasmalaHeading, SURAH_COUNT, type DisplayMode } from '@mathani/quran';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { getVerseFontStyle } from '@/theme/typography';
import { Calligraphy } from '@/ui/Calligraphy';
import { Cartouche } from '@/ui/Cartouche';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

interface SurahHeadingProps {
  surah: number;
  displayMode: DisplayMode;
  fontSize: number;
  onOpenSurah: (surah: number) => void;
}

const BASMALA_LOCATION = { surah: 1, verse: 1 };

export function SurahHeading({
  surah,
  displayMode,
  fontSize,
  onOpenSurah,
}: SurahHeadingProps): ReactNode {
  const { language, formatMessage } = useLocale();
  const { nameAr, nameEn, meaningEn, revelation, verseCount } = getSurah(surah);
  const details = [
    language === 'en' && meaningEn,
    formatMessage(`revelation.${revelation}`),
    formatMessage('count.verses', { count: verseCount }),
  ].filter(Boolean);

  return (
    <View className="px-gutter pt-1">
      <Cartouche>
        <Calligraphy role="heading" fontSize={26} align="center">{`سورة ${nameAr}`}</Calligraphy>
      </Cartouche>
      <View className="-mx-3 mt-2 flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          color="secondary"
          isDirectional
          label={formatMessage('reader.previousSurah')}
          disabled={surah === 1}
          onPress={() => onOpenSurah(surah - 1)}
        />
        <View className="flex-1">
          {language === 'en' && (
            <Text variant="title" align="center">
              {nameEn}
            </Text>
          )}
          <Text variant="caption" color="secondary" align="center">
            {details.join(formatMessage('common.separator'))}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          color="secondary"
          isDirectional
          label={formatMessage('reader.nextSurah')}
          disabled={surah === SURAH_COUNT}
          onPress={() => onOpenSurah(surah + 1)}
        />
      </View>
      {hasBasmalaHeading(surah) &&
        (displayMode === 'en' ? (
          <Text testID="basmala" language="en" align="center" className="py-3">
            {getVerseText(BASMALA_LOCATION, 'en')}
          </Text>
        ) : (
          <Text testID="basmala" language="ar" align="center" style={getVerseFontStyle(fontSize)}>
            {getVerseText(BASMALA_LOCATION, 'ar')}
          </Text>
        ))}
    </View>
  );
}
