import type { VerseLocation } from '@mathani/quran';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { VerseRow } from '@/components/VerseRow';
import { detectLanguage } from '@/i18n/detectLanguage';
import { useLocale } from '@/i18n/useLocale';
import type { Bookmark } from '@/stores/savedData/records';
import { useAppStore } from '@/stores/useAppStore';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import type { BookmarkListItem } from './bookmarkFilter';
import { SwipeToDelete } from './SwipeToDelete';

export interface BookmarkCardActions {
  onEdit: (location: VerseLocation) => void;
  onDelete: (bookmark: Bookmark) => void;
}

interface BookmarkCardProps extends BookmarkCardActions {
  item: BookmarkListItem;
}

/** Keeps the note on screen under a long verse. */
const MAX_TOKEN_COUNT = 16;

export function BookmarkCard({ item, onEdit, onDelete }: BookmarkCardProps): ReactNode {
  const { bookmark, location } = item;
  const { formatMessage, formatVerseTitle } = useLocale();
  const displayMode = useAppStore('settings', (state) => state.defaultDisplay);
  const title = formatVerseTitle(location);
  const editNote = (): void => onEdit(location);
  const requestDeletion = (): void => onDelete(bookmark);

  // The whole note is a touch target, and its pencil is the button for screen readers and keyboards.
  const noteBlock = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={editNote}
      className="mb-1 mt-3 flex-row rounded-lg bg-well ps-3 active:opacity-60"
    >
      <Text
        language={detectLanguage(bookmark.note)}
        color={bookmark.note === '' ? 'secondary' : 'primary'}
        className="flex-1 self-center py-2.5"
      >
        {bookmark.note === '' ? formatMessage('note.add') : bookmark.note}
      </Text>
      <IconButton
        icon={Pencil}
        size={18}
        color="accent"
        label={formatMessage('note.edit', { title })}
        onPress={editNote}
      />
    </Pressable>
  );

  return (
    <View className="overflow-hidden px-gutter pb-3">
      <SwipeToDelete onSwipe={requestDeletion}>
        <VerseRow
          location={location}
          displayMode={displayMode}
          maxTokenCount={MAX_TOKEN_COUNT}
          accessory={
            <IconButton
              icon={Trash}
              size={18}
              color="secondary"
              label={formatMessage('bookmark.delete', { title })}
              onPress={requestDeletion}
            />
          }
          footer={noteBlock}
        />
      </SwipeToDelete>
    </View>
  );
}
