import type { LegendListRef } from '@legendapp/list/react-native';
import { prepareSearch } from '@mathani/content/search';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { getSurahHeadingKey, GroupedVerseList } from '@/components/groupedVerses/GroupedVerseList';
import { usePreload } from '@/components/usePreload';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Screen } from '@/ui/Screen';
import { useSheet, type SheetControl } from '@/ui/useSheet';
import { CapNotice } from './CapNotice';
import { DistributionSheet } from './DistributionSheet';
import { formatSearchError, isIncompleteQuery } from './errorMessages';
import { MatchSummary } from './MatchSummary';
import { OutcomeHeader } from './OutcomeHeader';
import { QueryBar } from './QueryBar';
import { RecentSearches } from './RecentSearches';
import { SearchOptions } from './SearchOptions';
import { useScrollRestoration } from './useScrollRestoration';
import { useSearchActions } from './useSearchActions';
import { useSearchOutcome } from './useSearchOutcome';
import { useWordForms } from './useWordForms';
import { WordFormsSheet } from './WordFormsSheet';
import { WordOptions } from './WordOptions';

const ESTIMATED_HEADER_HEIGHT = 240;

export function SearchTab(): ReactNode {
  const locale = useLocale();
  const request = useAppStore('search', (state) => state.request);
  const outcome = useSearchOutcome(request);
  const analysis = useWordForms(request);
  const { finishSearch } = useSearchActions();
  const formsSheet = useSheet();
  const distributionSheet = useSheet();
  const [areOptionsCollapsed, setAreOptionsCollapsed] = useState(false);
  const listRef = useRef<LegendListRef>(null);
  useScrollRestoration(listRef);
  usePreload(prepareSearch);
  const { error } = outcome;

  const expandOptions = (): void => {
    Keyboard.dismiss();
    setAreOptionsCollapsed(false);
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const scrollToSurah = (surah: number): void => {
    void listRef.current?.scrollToKey({ key: getSurahHeadingKey(surah), animated: false });
  };

  const submitQuery = (): void => {
    if (!error) finishSearch();
  };

  const openSheet = (sheet: SheetControl): void => {
    finishSearch();
    sheet.open();
  };

  const header = (
    <>
      {!areOptionsCollapsed && <SearchOptions />}
      {!areOptionsCollapsed && request.mode !== 'ref' && (
        <WordOptions analysis={analysis} onOpenForms={() => openSheet(formsSheet)} />
      )}
      {request.query.trim() === '' ? (
        <RecentSearches />
      ) : (
        <OutcomeHeader request={request} outcome={outcome}>
          <MatchSummary
            verses={outcome}
            occurrenceCount={analysis?.occurrenceCount}
            onOpenDistribution={() => openSheet(distributionSheet)}
          />
          {outcome.isCapped && <CapNotice />}
        </OutcomeHeader>
      )}
    </>
  );

  return (
    <Screen>
      <QueryBar
        error={error && !isIncompleteQuery(error) ? formatSearchError(error, locale) : undefined}
        areOptionsCollapsed={areOptionsCollapsed}
        onCollapseOptions={() => setAreOptionsCollapsed(true)}
        onExpandOptions={expandOptions}
        onSubmit={submitQuery}
      />
      <GroupedVerseList
        listRef={listRef}
        dataKey={JSON.stringify(request)}
        verses={outcome}
        getHighlights={outcome.getHighlights}
        header={header}
        estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
        footer={outcome.isCapped && <CapNotice />}
        onInteraction={outcome.total > 0 ? finishSearch : undefined}
      />
      {analysis && <WordFormsSheet {...analysis} control={formsSheet} verseCount={outcome.total} />}
      <DistributionSheet
        control={distributionSheet}
        verses={outcome}
        onScrollToSurah={scrollToSurah}
      />
    </Screen>
  );
}
