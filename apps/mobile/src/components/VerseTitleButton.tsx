import type { VerseLocation } from '@mathani/quran';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface VerseTitleButtonProps {
  location: VerseLocation;
  /** The accessible name still includes the surah's name. */
  isSurahNameHidden?: boolean;
  onPress: () => void;
}

/** The title of a verse's card, which opens the verse. */
export function VerseTitleButton({
  location,
  isSurahNameHidden = false,
  onPress,
}: VerseTitleButtonProps): ReactNode {
  const { formatMessage, formatReference, formatVerseTitle } = useLocale();
  const title = formatVerseTitle(location);
  return (
    <Touchable
      aria-label={formatMessage('verse.open', { title })}
      onPress={onPress}
      className="min-h-touch flex-1 justify-center"
    >
      <Text variant="label" color="accent">
        {isSurahNameHidden ? formatReference(location) : title}
      </Text>
    </Touchable>
  );
}
