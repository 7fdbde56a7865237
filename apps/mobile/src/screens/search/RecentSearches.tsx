import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import type { SearchHistoryEntry } from '@/stores/savedData/records';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { IconButton } from '@/ui/IconButton';
import { QueryChoice } from './QueryChoice';
import { SearchIntroduction } from './SearchIntroduction';
import { SectionLabel } from './SectionLabel';
import { useSearchActions } from './useSearchActions';

function RecentSearchRow({ id, query, scope, mode }: SearchHistoryEntry): ReactNode {
  const { formatMessage } = useLocale();
  const { selectSearch } = useSearchActions();
  const { removeSearch } = useStores().searchHistory.getState();
  const details = [
    ...(mode === 'words' ? [] : [formatMessage(`search.mode.${mode}`)]),
    ...(scope === 'both' || mode === 'ref' ? [] : [formatMessage(`display.${scope}`)]),
  ];

  return (
    <QueryChoice
      icon={History}
      query={query}
      detail={details.join(formatMessage('common.separator'))}
      onPress={() => selectSearch({ query, scope, mode })}
      trailing={
        <IconButton
          icon={X}
          size={18}
          color="secondary"
          label={formatMessage('search.removeRecent', { query })}
          onPress={() => removeSearch(id)}
          className="-me-3.5"
        />
      }
    />
  );
}

export const RecentSearches = memo(function RecentSearches(): ReactNode {
  const { formatMessage } = useLocale();
  const entries = useAppStore('searchHistory', (state) => state.entries);
  if (entries.length === 0) return <SearchIntroduction />;

  return (
    <>
      <SectionLabel>{formatMessage('search.recent')}</SectionLabel>
      {entries.map((entry) => (
        <RecentSearchRow key={entry.id} {...entry} />
      ))}
    </>
  );
});
