import { parseVerseId } from '@mathani/quran';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { NoteSheet } from './NoteSheet';
import type { BookmarkSheetControl } from './useBookmarkSheet';

/** Edits a bookmark's note, or confirms its deletion. */
export function BookmarkSheet({ control }: { control: BookmarkSheetControl }): ReactNode {
  const { bookmark, noteSheet, deletionSheet, confirmDeletion } = control;
  const { formatMessage, formatVerseTitle } = useLocale();
  const stores = useStores();
  if (!bookmark) return null;

  const title = formatVerseTitle(parseVerseId(bookmark.verseId));
  const deletionMessageKey =
    bookmark.note === '' ? 'bookmark.deleteMessage' : 'bookmark.deleteMessageWithNote';

  const deleteBookmark = (): void => {
    stores.bookmarks.getState().removeBookmark(bookmark.verseId);
    stores.toast.getState().showToast(formatMessage('bookmark.deleted'));
  };

  return (
    <>
      <NoteSheet
        key={noteSheet.openCount}
        control={noteSheet}
        title={title}
        verseId={bookmark.verseId}
        initialNote={bookmark.note}
        onDelete={(note) => confirmDeletion({ ...bookmark, note })}
      />
      <ConfirmationSheet
        control={deletionSheet}
        title={formatMessage('bookmark.deleteTitle')}
        message={formatMessage(deletionMessageKey, { title })}
        confirmLabel={formatMessage('common.delete')}
        onConfirm={deleteBookmark}
      />
    </>
  );
}
