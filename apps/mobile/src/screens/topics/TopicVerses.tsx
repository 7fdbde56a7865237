import type { LegendListRef } from '@legendapp/list/react-native';
import type { Topic } from '@mathani/content/topics';
import { parseVerseId } from '@mathani/quran';
import { useMemo, useRef, type ReactNode } from 'react';
import { groupVerses } from '@/components/groupedVerses/groupedRows';
import { GroupedVerseList } from '@/components/groupedVerses/GroupedVerseList';
import { ResultLanguageSelector } from '@/components/groupedVerses/ResultLanguageSelector';
import { ResultTotals } from '@/components/groupedVerses/ResultTotals';
import { TopBar } from '@/components/TopBar';
import { useLocale } from '@/i18n/useLocale';
import { Screen } from '@/ui/Screen';

const ESTIMATED_HEADER_HEIGHT = 96;

export function TopicVerses({ topic }: { topic: Topic }): ReactNode {
  const { getTitle } = useLocale();
  const listRef = useRef<LegendListRef>(null);
  const verses = useMemo(() => groupVerses(topic.verseIds.map(parseVerseId)), [topic]);

  return (
    <Screen>
      <TopBar title={getTitle(topic)} />
      <GroupedVerseList
        listRef={listRef}
        dataKey={topic.id}
        verses={verses}
        estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
        header={
          <>
            <ResultLanguageSelector />
            <ResultTotals verses={verses} />
          </>
        }
      />
    </Screen>
  );
}
