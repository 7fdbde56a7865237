import { getVerse } from '@mathani/content';
import type { VerseLocation } from '@mathani/quran';
import { DIFFERENCE_KINDS, type WordDifferences } from '@mathani/quran/similarity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openReader } from '@/components/navigation';
import { useRowFontSize } from '@/components/useRowFontSize';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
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
  const { formatMessage, formatVerseTitle, isRtl } = useLocale();
  const fontSize = useRowFontSize();
  const { id, textAr } = getVerse(location);
  const title = formatVerseTitle(location);
  const words = listMarkedWords(textAr, differences);

  const spokenDifferences = DIFFERENCE_KINDS.flatMap((kind) => {
    const texts = words.filter((word) => word.kind === kind).map(({ text }) => text);
    const label = formatMessage(`compare.${kind}`, { title: otherTitle });
    return texts.length > 0 ? [`${label}: ${texts.join(' ')}`] : [];
  });

  return (
    <View testID={`compared-verse-${id}`} className="rounded-card border border-rule bg-card pb-5">
      <View className="flex-row items-center pe-1 ps-4">
        <Touchable
          aria-label={formatMessage('verse.open', { title })}
          onPress={() => openReader(location)}
          className="min-h-touch flex-1 justify-center"
        >
          <Text variant="label" color="accent">
            {title}
          </Text>
        </Touchable>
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
