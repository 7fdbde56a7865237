import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BookmarkSheet } from '@/components/bookmarks/BookmarkSheet';
import { useBookmarkSheet } from '@/components/bookmarks/useBookmarkSheet';
import { VersePickerSheet } from '@/components/picker/VersePickerSheet';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { useSheet } from '@/ui/useSheet';
import { listBookmarkItems } from './bookmarkFilter';
import { BookmarkList } from './BookmarkList';
import { ImportResultCard } from './ImportResultCard';
import { useBookmarkTransfer } from './useBookmarkTransfer';

export function BookmarkListScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const bookmarksByVerseId = useAppStore('bookmarks', (state) => state.bookmarksByVerseId);
  const currentSurah = useAppStore('position', (state) => state.position?.surah ?? 1);
  const items = useMemo(() => listBookmarkItems(bookmarksByVerseId), [bookmarksByVerseId]);
  const bookmarkSheet = useBookmarkSheet();
  const pickerSheet = useSheet();
  const transfer = useBookmarkTransfer();
  const addLabel = formatMessage('bookmarks.add');

  return (
    <Screen>
      <TopBar title={formatMessage('bookmarks.title')}>
        {items.length > 0 && (
          <IconButton
            icon={Plus}
            size={24}
            color="accent"
            label={addLabel}
            onPress={pickerSheet.open}
          />
        )}
      </TopBar>
      {transfer.importResult && (
        <ImportResultCard result={transfer.importResult} onDismiss={transfer.dismissImportResult} />
      )}
      {items.length > 0 ? (
        <BookmarkList
          items={items}
          transfer={transfer}
          onEdit={bookmarkSheet.openBookmark}
          onDelete={bookmarkSheet.confirmDeletion}
        />
      ) : (
        <ScrollView contentContainerClassName="grow justify-center">
          <EmptyState
            icon={BookmarkIcon}
            title={formatMessage('bookmarks.empty')}
            hint={formatMessage('bookmarks.emptyHint')}
          >
            <Button icon={Plus} label={addLabel} onPress={pickerSheet.open} />
            <Chip
              icon={FileDown}
              label={formatMessage('import.fromFile')}
              disabled={transfer.isBusy}
              onPress={transfer.startImport}
            />
          </EmptyState>
        </ScrollView>
      )}
      <VersePickerSheet
        control={pickerSheet}
        title={addLabel}
        submitLabel={formatMessage('bookmarks.addSubmit')}
        initialSurah={currentSurah}
        onSelect={bookmarkSheet.openBookmark}
      />
      <BookmarkSheet control={bookmarkSheet} />
    </Screen>
  );
}
