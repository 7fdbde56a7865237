import { getVerseLocation } from '@mathani/content';
import { resolveReference } from '@mathani/content/references';
import { getSearchHelp } from '@mathani/content/search';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ResultRow } from '@/components/groupedVerses/ResultRow';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/useLocale';
import type { FilteredRequest } from '@/stores/searchStore';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { AlternativeRow } from './AlternativeRow';
import { formatSearchError } from './errorMessages';
import { QueryChoice } from './QueryChoice';
import { SectionLabel } from './SectionLabel';
import { useSearchActions } from './useSearchActions';

interface NoVersesFoundProps {
  request: FilteredRequest;
  hasGoToRows: boolean;
}

/** Any unknown word fails as a surah's name, so only these errors show that a reference was meant. */
const REFERENCE_ERROR_CODES = ['verseOutOfRange', 'juzOutOfRange', 'pageOutOfRange'];

function formatHint(query: string, locale: Locale): string {
  const outcome = resolveReference(query);
  return 'error' in outcome && REFERENCE_ERROR_CODES.includes(outcome.error.code)
    ? formatSearchError(outcome.error, locale)
    : locale.formatMessage('search.noMatchHint');
}

/** The message for an unfiltered search with no match, and the ways on from it. */
export const NoVersesFound = memo(function NoVersesFound({
  request,
  hasGoToRows,
}: NoVersesFoundProps): ReactNode {
  const locale = useLocale();
  const { formatMessage } = locale;
  const { finishSearch, selectSearch } = useSearchActions();
  const { suggestions, alternatives, closestVerses } = useMemo(
    () => getSearchHelp(request),
    [request],
  );
  const title = formatMessage('search.noMatch');
  const hint = formatHint(request.query, locale);

  if (!hasGoToRows && suggestions.length + alternatives.length + closestVerses.length === 0) {
    return <EmptyState icon={SearchX} title={title} hint={hint} />;
  }

  return (
    <>
      <View className="py-2">
        <Text aria-live="polite" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      </View>
      {alternatives.map((alternative, index) => (
        <AlternativeRow key={index} request={request} alternative={alternative} />
      ))}
      {suggestions.length > 0 && <SectionLabel>{formatMessage('search.didYouMean')}</SectionLabel>}
      {suggestions.map(({ query, total }) => (
        <QueryChoice
          key={query}
          icon={Search}
          query={query}
          detail={formatMessage('count.verses', { count: total })}
          onPress={() => selectSearch({ query })}
        />
      ))}
      {closestVerses.length > 0 && (
        <View testID="closest-verses" className="gap-2">
          <SectionLabel>{formatMessage('search.closest')}</SectionLabel>
          {closestVerses.map(({ verseIndex, highlights }) => (
            <ResultRow
              key={verseIndex}
              location={getVerseLocation(verseIndex)}
              highlights={highlights}
              onOpen={finishSearch}
              onCopy={finishSearch}
            />
          ))}
        </View>
      )}
    </>
  );
});
