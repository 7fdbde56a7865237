import { getVerseDivisions } from '@mathani/content';
import { getSimilarPairCount } from '@mathani/content/pairTable';
import { formatVerseId, type VerseLocation } from '@mathani/quran';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openSimilarVerses } from '@/components/navigation';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Rosette } from '@/ui/Rosette';
import { Text } from '@/ui/Text';
import type { VerseCardActions } from './VerseCard';

interface VerseCardHeaderProps extends VerseCardActions {
  location: VerseLocation;
  isRecited: boolean;
}

export function VerseCardHeader({
  location,
  isRecited,
  onOpenActions,
  onOpenBookmark,
}: VerseCardHeaderProps): ReactNode {
  const { formatMessage, formatVerseTitle } = useLocale();
  const verseId = formatVerseId(location);
  const isSaved = useAppStore('bookmarks', (state) => verseId in state.bookmarksByVerseId);
  const title = formatVerseTitle(location);
  const { juz, page, startsJuz, startsPage, hasSajda } = getVerseDivisions(location);
  const markers = [
    startsJuz && formatMessage('verse.juz', { juz }),
    startsPage && formatMessage('verse.page', { page }),
    hasSajda && formatMessage('reader.sajda'),
  ].filter(Boolean);

  return (
    <View className="-me-3 -ms-1 flex-row items-center">
      <Rosette number={location.verse} />
      <Text variant="caption" color="secondary" className="flex-1 px-2">
        {markers.join(formatMessage('common.separator'))}
      </Text>
      {isRecited && (
        <View accessible role="img" aria-label={formatMessage('reader.reciting')} className="px-3">
          <Icon icon={AudioLines} size={18} color="accent" />
        </View>
      )}
      {isSaved && (
        <IconButton
          icon={Bookmark}
          size={18}
          color="accent"
          isFilled
          label={formatMessage('reader.bookmarked', { title })}
          onPress={() => onOpenBookmark(location)}
        />
      )}
      {getSimilarPairCount(location) > 0 && (
        <IconButton
          icon={Columns2}
          size={17}
          color="secondary"
          label={formatMessage('reader.similar', { title })}
          onPress={() => openSimilarVerses(location)}
        />
      )}
      <IconButton
        icon={Ellipsis}
        size={20}
        color="secondary"
        label={formatMessage('reader.actions', { title })}
        onPress={() => onOpenActions(location)}
      />
    </View>
  );
}
