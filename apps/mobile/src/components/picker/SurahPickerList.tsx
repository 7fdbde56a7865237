import { LegendList } from '@legendapp/list/react-native';
import { filterSurahs } from '@mathani/content/references';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { EmptyState } from '@/ui/EmptyState';
import { QueryField } from '@/ui/QueryField';
import { LIST_KEYBOARD_PROPS } from '../listKeyboardProps';
import { NUMBERED_ROW_MIN_HEIGHT } from '../NumberedRow';
import { SurahRow } from '../SurahRow';

/** The surahs under a filter field, for a full-height sheet. */
export function SurahPickerList({ onSelect }: { onSelect: (surah: number) => void }): ReactNode {
  const { formatMessage } = useLocale();
  const [query, setQuery] = useState('');
  const surahs = useMemo(() => filterSurahs(query), [query]);

  const selectFirstMatch = (): void => {
    if (query.trim() !== '' && surahs[0]) onSelect(surahs[0].number);
  };

  return (
    <>
      <QueryField
        label={formatMessage('picker.filter')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectFirstMatch}
        autoFocus
        className="px-gutter pb-1 pt-1"
      />
      <LegendList
        key={query}
        data={surahs}
        keyExtractor={(surah) => String(surah.number)}
        renderItem={({ item }) => <SurahRow surah={item} onPress={() => onSelect(item.number)} />}
        estimatedItemSize={NUMBERED_ROW_MIN_HEIGHT}
        recycleItems
        {...LIST_KEYBOARD_PROPS}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={formatMessage('picker.noMatch')}
            hint={formatMessage('picker.noMatchHint')}
          />
        }
      />
    </>
  );
}
