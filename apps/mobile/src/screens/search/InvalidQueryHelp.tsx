import { searchQuran } from '@mathani/content/search';
import type { SearchError } from '@mathani/quran/search';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import type { FilteredRequest } from '@/stores/searchStore';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { AlternativeRow } from './AlternativeRow';
import { formatSearchError, isIncompleteQuery } from './errorMessages';
import { useSearchActions } from './useSearchActions';

interface InvalidQueryHelpProps {
  request: FilteredRequest;
  error: SearchError;
}

const MAX_SURAH_CHOICES = 12;

function countWordMatches(request: FilteredRequest): number {
  const outcome = searchQuran({ ...request, mode: 'words' });
  return 'error' in outcome ? 0 : outcome.total;
}

/** What to do about a query that could not be run. */
export function InvalidQueryHelp({ request, error }: InvalidQueryHelpProps): ReactNode {
  const locale = useLocale();
  const { selectSearch } = useSearchActions();
  const total = useMemo(() => countWordMatches(request), [request]);
  const surahs = error.code === 'ambiguousSurah' ? error.surahs.slice(0, MAX_SURAH_CHOICES) : [];

  return (
    <>
      <Text aria-live="polite" color="secondary" align="center" className="pb-2 pt-5">
        {isIncompleteQuery(error)
          ? formatSearchError(error, locale)
          : locale.formatMessage(`search.hint.${request.mode}`)}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2 pb-2">
        {surahs.map(locale.getSurahName).map((name) => (
          <Chip key={name} label={name} onPress={() => selectSearch({ query: name })} />
        ))}
      </View>
      {total > 0 && (
        <AlternativeRow request={request} alternative={{ ...request, mode: 'words', total }} />
      )}
    </>
  );
}
