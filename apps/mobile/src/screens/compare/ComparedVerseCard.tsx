import { getVerse } from '@mathani/content';
import type { VerseLocation } from '@mathani/quran';
import { DIFFERENCE_KINDS, type WordDifferences } from '@mathani/quran/similarity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openReader } from '@/components/navigation';
import { useRowFontSize } from '@/components/useRowFontSize';
import { VerseTitleButton } from '@/components/VerseTitleButton';
import { useLocale } from '@/i18n/useLocale';
import { ComparedWord } from './ComparedWord';
import { listMarkedWords } from './markedWords';
import { PlayVerseButton } from './PlayVerseButton';

interface ComparedVerseCardProps {
  location: VerseLocation;
  differences: WordDifferences;
  /** The title of the second verse, in which words are added or missing. */
  otherTitle: string;
}

export function ComparedVerseCard({
  location,
  differences,
  otherTitle,
}: ComparedVerseCardProps): ReactNode {
  const { formatMessage, isRtl } = useLocale();
  const fontSize = useRowFontSize();
  const { id, textAr } = getVerse(location);
  const words = listMarkedWords(textAr, differences);

  const spokenDifferences = DIFFERENCE_KINDS.flatMap((kind) => {
    const texts = words.filter((word) => word.kind === kind).map(({ text }) => text);
    const label = formatMessage(`compare.${kind}`, { title: otherTitle });
    return texts.length > 0 ? [`${label}: ${texts.join(' ')}`] : [];
  });

  return (
    <View testID={`compared-verse-${id}`} className="rounded-card border border-rule bg-card pb-5">
      <View className="flex-row items-center pe-1 ps-4">
        <VerseTitleButton location={location} onPress={() => openReader(location)} />
        <PlayVerseButton location={location} />
      </View>
      <View
        accessible
        role="group"
        aria-label={[textAr, ...spokenDifferences].join('. ')}
        className={`flex-wrap gap-y-2 px-3 ${isRtl ? 'flex-row' : 'flex-row-reverse'}`}
      >
        {words.map((word, index) => (
          <ComparedWord key={index} {...word} fontSize={fontSize} />
        ))}
      </View>
    </View>
  );
}
