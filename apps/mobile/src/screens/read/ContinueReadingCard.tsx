import { getSurah, getVerseDivisions } from '@mathani/content';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { openReader } from '@/components/navigation';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Calligraphy } from '@/ui/Calligraphy';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function ContinueReadingCard(): ReactNode {
  const { language, formatMessage, getSurahName } = useLocale();
  // The position changes only as the Reader opens or scrolls, and the Reader must render first.
  const position = useDeferredValue(useAppStore('position', (state) => state.position));
  if (!position) return null;

  const { nameAr, verseCount } = getSurah(position.surah);
  const details = [
    formatMessage('verse.position', { verse: position.verse, verseCount }),
    formatMessage('verse.juz', { juz: getVerseDivisions(position).juz }),
  ];

  return (
    <Touchable
      onPress={() => openReader(position, position.displayMode)}
      className="gap-3 rounded-2xl bg-accent px-5 py-4"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="inverse">
            {formatMessage('read.continue')}
          </Text>
          <Text variant="title" color="inverse">
            {getSurahName(position.surah)}
          </Text>
          <Text variant="caption" color="inverse">
            {details.join(formatMessage('common.separator'))}
          </Text>
        </View>
        {language === 'en' ? (
          <Calligraphy fontSize={32} color="inverse">
            {nameAr}
          </Calligraphy>
        ) : (
          <Icon icon={ChevronRight} color="inverse" isDirectional />
        )}
      </View>
      <ProgressBar fraction={position.verse / verseCount} color="inverse" />
    </Touchable>
  );
}
