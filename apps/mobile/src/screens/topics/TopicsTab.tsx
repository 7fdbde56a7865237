import type { LegendListRef } from '@legendapp/list/react-native';
import type { Topic, TopicHeading } from '@mathani/content/topics';
import { filterTopicHeadings } from '@mathani/content/topicSearch';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionedList } from '@/components/SectionedList';
import { useLocale } from '@/i18n/useLocale';
import { QueryField } from '@/ui/QueryField';
import { Screen } from '@/ui/Screen';
import { TabHeading } from '@/ui/TabHeading';
import { Text } from '@/ui/Text';
import { HeadingGrid } from './HeadingGrid';
import { HeadingRow } from './HeadingRow';
import { NoTopicsFound } from './NoTopicsFound';
import { TOPIC_ROW_MIN_HEIGHT, TopicRow } from './TopicRow';

type IndexRow = { kind: 'heading'; entry: TopicHeading } | { kind: 'topic'; entry: Topic };

const ESTIMATED_GRID_HEIGHT = 440;

function listIndexRows(query: string): IndexRow[] {
  return filterTopicHeadings(query).flatMap((heading): IndexRow[] => [
    { kind: 'heading', entry: heading },
    ...heading.topics.map((topic): IndexRow => ({ kind: 'topic', entry: topic })),
  ]);
}

function getRowKey({ kind, entry }: IndexRow): string {
  return `${kind}-${entry.id}`;
}

export function TopicsTab(): ReactNode {
  const { formatMessage } = useLocale();
  const listRef = useRef<LegendListRef>(null);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => listIndexRows(query), [query]);
  const isFiltered = query.trim() !== '';

  const scrollToHeading = (heading: TopicHeading): void => {
    const key = getRowKey({ kind: 'heading', entry: heading });
    void listRef.current?.scrollToKey({ key, animated: false });
  };

  const scrollToGrid = (): void => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const renderRow = (row: IndexRow): ReactNode =>
    row.kind === 'heading' ? (
      <HeadingRow heading={row.entry} onShowHeadings={isFiltered ? undefined : scrollToGrid} />
    ) : (
      <TopicRow topic={row.entry} />
    );

  return (
    <Screen>
      <TabHeading title={formatMessage('tab.topics')} />
      <QueryField
        label={formatMessage('topics.filter')}
        value={query}
        onChangeText={setQuery}
        className="px-gutter pb-1"
      />
      <SectionedList
        testID="topic-list"
        listRef={listRef}
        dataKey={query}
        estimatedHeaderSize={ESTIMATED_GRID_HEIGHT}
        rows={rows}
        keyExtractor={getRowKey}
        renderRow={renderRow}
        estimatedItemSize={TOPIC_ROW_MIN_HEIGHT}
        ListHeaderComponent={
          <>
            {!isFiltered && <HeadingGrid onSelect={scrollToHeading} />}
            {rows.length === 0 && <NoTopicsFound query={query} />}
          </>
        }
        ListFooterComponent={
          <View className="px-8 py-6">
            <Text variant="caption" color="secondary" align="center">
              {formatMessage('topics.notice')}
            </Text>
          </View>
        }
      />
    </Screen>
  );
}
