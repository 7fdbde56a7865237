import type { LegendListRef } from '@legendapp/list/react-native';
import { getVerseIndex } from '@mathani/content';
import { formatVerseId } from '@mathani/quran';
import type { Highlights, SurahCount } from '@mathani/quran/search';
import { useMemo, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { SectionedList } from '../SectionedList';
import { listGroupedRows, type GroupedRow, type GroupedVerses } from './groupedRows';
import { ResultRow } from './ResultRow';

interface GroupedVerseListProps {
  listRef: RefObject<LegendListRef | null>;
  dataKey: string;
  verses: GroupedVerses;
  getHighlights?: ((verseIndex: number) => Highlights) | undefined;
  header: ReactNode;
  estimatedHeaderHeight: number;
  footer?: ReactNode;
  /** Called when the user scrolls the list, or opens or copies a verse. */
  onInteraction?: (() => void) | undefined;
}

const ESTIMATED_ROW_HEIGHT = 260;

export function getSurahHeadingKey(surah: number): string {
  return `surah-${surah}`;
}

function getRowKey(row: GroupedRow): string {
  return row.kind === 'heading' ? getSurahHeadingKey(row.surah) : formatVerseId(row.location);
}

function GroupHeading({ surah, count }: SurahCount): ReactNode {
  const { formatMessage, getSurahName } = useLocale();
  return (
    <View
      testID={`surah-group-${surah}`}
      className="flex-row items-center justify-between gap-3 bg-page px-gutter py-2"
    >
      <Text role="heading" aria-level={2} variant="label" color="secondary" className="shrink">
        {getSurahName(surah)}
      </Text>
      <Text variant="caption" color="secondary">
        {formatMessage('count.verses', { count })}
      </Text>
    </View>
  );
}

/** Verses under their surahs' headings, in the result language. */
export function GroupedVerseList({
  listRef,
  dataKey,
  verses,
  getHighlights,
  header,
  estimatedHeaderHeight,
  footer,
  onInteraction,
}: GroupedVerseListProps): ReactNode {
  const rows = useMemo(() => listGroupedRows(verses), [verses]);

  const renderRow = (row: GroupedRow): ReactNode =>
    row.kind === 'heading' ? (
      <GroupHeading surah={row.surah} count={row.count} />
    ) : (
      <View className="px-gutter pb-2">
        <ResultRow
          location={row.location}
          highlights={getHighlights?.(getVerseIndex(row.location))}
          isSurahNameHidden
          onOpen={onInteraction}
          onCopy={onInteraction}
        />
      </View>
    );

  return (
    <SectionedList
      testID="result-list"
      listRef={listRef}
      dataKey={dataKey}
      rows={rows}
      keyExtractor={getRowKey}
      renderRow={renderRow}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      estimatedHeaderSize={estimatedHeaderHeight}
      onUserScroll={() => onInteraction?.()}
      ListHeaderComponent={<View className="px-gutter">{header}</View>}
      ListFooterComponent={<View className="px-gutter pb-3">{footer}</View>}
    />
  );
}
