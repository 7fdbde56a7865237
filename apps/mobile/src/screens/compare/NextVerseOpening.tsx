import { getVerseIndex, getVerseLocation, getVerseText, VERSE_COUNT } from '@mathani/content';
import type { VerseLocation } from '@mathani/quran';
import { countOpeningTokens } from '@mathani/quran/similarity';
import type { ReactNode } from 'react';
import { openReader } from '@/components/navigation';
import { useRowFontSize } from '@/components/useRowFontSize';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { VerseText } from '@/ui/VerseText';

interface NextVerseOpeningProps {
  location: VerseLocation;
  comparedLocation: VerseLocation;
}

function getNextText(location: VerseLocation): string | undefined {
  const nextIndex = getVerseIndex(location) + 1;
  return nextIndex < VERSE_COUNT ? getVerseText(getVerseLocation(nextIndex), 'ar') : undefined;
}

/** The first words of the verse after `location`. Pressing them opens that verse in the Reader. */
export function NextVerseOpening({ location, comparedLocation }: NextVerseOpeningProps): ReactNode {
  const { formatMessage, formatVerseTitle, getSurahName } = useLocale();
  const fontSize = useRowFontSize();
  const title = formatVerseTitle(location);
  const nextText = getNextText(location);
  if (nextText === undefined) {
    return (
      <Text variant="caption" color="secondary" className="py-3">
        {formatMessage('compare.afterQuran', { title })}
      </Text>
    );
  }

  const next = getVerseLocation(getVerseIndex(location) + 1);
  const tokenCount = countOpeningTokens(nextText, getNextText(comparedLocation) ?? '');
  const captionKey = next.surah === location.surah ? 'compare.after' : 'compare.afterSurah';

  return (
    <Touchable onPress={() => openReader(next)} className="py-3">
      <Text variant="caption" color="secondary">
        {formatMessage(captionKey, { title, surah: getSurahName(next.surah) })}
      </Text>
      <VerseText language="ar" text={nextText} maxTokenCount={tokenCount} fontSize={fontSize} />
    </Touchable>
  );
}
