import { LegendList } from '@legendapp/list/react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LIST_KEYBOARD_PROPS } from '@/components/listKeyboardProps';
import { useDelayedValue } from '@/components/useDelayedValue';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { QueryField } from '@/ui/QueryField';
import { Text } from '@/ui/Text';
import { BookmarkCard, type BookmarkCardActions } from './BookmarkCard';
import { filterBookmarkItems, type BookmarkListItem } from './bookmarkFilter';
import type { BookmarkTransfer } from './useBookmarkTransfer';

interface BookmarkListProps extends BookmarkCardActions {
  items: BookmarkListItem[];
  transfer: BookmarkTransfer;
}

const ESTIMATED_CARD_HEIGHT = 240;

export function BookmarkList({ items, transfer, ...cardActions }: BookmarkListProps): ReactNode {
  const { formatMessage } = useLocale();
  const [query, setQuery] = useState('');
  const delayedQuery = useDelayedValue(query);
  const matches = useMemo(() => filterBookmarkItems(items, delayedQuery), [items, delayedQuery]);
  const countKey = matches.length < items.length ? 'bookmarks.matchCount' : 'bookmarks.count';

  const toolbar = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1 px-gutter py-1">
      <Text variant="label" aria-live="polite">
        {formatMessage(countKey, { count: matches.length, total: items.length })}
      </Text>
      <View className="shrink flex-row flex-wrap gap-x-1">
        <Chip
          icon={FileDown}
          label={formatMessage('import.action')}
          disabled={transfer.isBusy}
          onPress={transfer.startImport}
        />
        <Chip
          icon={FileUp}
          label={formatMessage('export.action')}
          disabled={transfer.isBusy}
          onPress={transfer.startExport}
        />
      </View>
    </View>
  );

  return (
    <>
      <QueryField
        label={formatMessage('bookmarks.filter')}
        value={query}
        onChangeText={setQuery}
        className="px-gutter pb-1"
      />
      <LegendList
        // A new query starts at the top.
        key={delayedQuery}
        data={matches}
        keyExtractor={({ bookmark }) => bookmark.verseId}
        renderItem={({ item }) => <BookmarkCard item={item} {...cardActions} />}
        estimatedItemSize={ESTIMATED_CARD_HEIGHT}
        recycleItems
        {...LIST_KEYBOARD_PROPS}
        ListHeaderComponent={toolbar}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={formatMessage('bookmarks.noMatch')}
            hint={formatMessage('bookmarks.noMatchHint')}
          />
        }
      />
    </>
  );
}
