import { LegendList } from '@legendapp/list/react-native';
import { SURAHS } from '@mathani/content';
import { searchQuran } from '@mathani/content/search';
import type { SearchRequest, SurahCount } from '@mathani/quran/search';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { MeasuredView } from '@/ui/charts/MeasuredView';
import { SurahBarChart } from '@/ui/charts/SurahBarChart';
import { Text } from '@/ui/Text';
import { SURAH_CHOICE_MIN_HEIGHT, SurahChoice } from './SurahChoice';
import { SectionLabel } from './SectionLabel';

interface SurahDistributionProps {
  onSelectBar: (surah: number) => void;
  /** Called with undefined when the selected surah is pressed again. */
  onSelectSurah: (surah: number | undefined) => void;
}

/** Ignores the filter by one surah, so that another surah can still be chosen. */
function countBySurah(request: SearchRequest): readonly SurahCount[] {
  const outcome = searchQuran({ ...request, filters: { ...request.filters, surah: undefined } });
  return 'error' in outcome ? [] : outcome.surahCounts;
}

/** The chart of matching verses by surah, above the list that narrows the results to one surah. */
export function SurahDistribution({
  onSelectBar,
  onSelectSurah,
}: SurahDistributionProps): ReactNode {
  const { formatMessage } = useLocale();
  const request = useAppStore('search', (state) => state.request);
  const selectedSurah = request.filters.surah;
  const surahCounts = useMemo(() => countBySurah(request), [request]);
  const countsBySurah = new Map(surahCounts.map(({ surah, count }) => [surah, count]));

  if (surahCounts.length === 0) {
    return (
      <Text color="secondary" align="center" className="flex-1 px-gutter py-8">
        {formatMessage('distribution.empty')}
      </Text>
    );
  }

  return (
    <LegendList
      data={surahCounts}
      keyExtractor={({ surah }) => String(surah)}
      renderItem={({ item: { surah, count } }) => (
        <SurahChoice
          surah={surah}
          count={count}
          isSelected={surah === selectedSurah}
          onPress={() => onSelectSurah(surah === selectedSurah ? undefined : surah)}
        />
      )}
      estimatedItemSize={SURAH_CHOICE_MIN_HEIGHT}
      recycleItems
      style={{ flex: 1 }}
      ListHeaderComponent={
        <View className="px-gutter">
          <Text variant="caption" color="secondary" className="py-2">
            {formatMessage('distribution.chartHint')}
          </Text>
          <MeasuredView>
            {(width) => (
              <SurahBarChart
                values={SURAHS.map(({ number }) => countsBySurah.get(number) ?? 0)}
                width={width}
                formatValue={(count) => formatMessage('count.verses', { count })}
                onSelectSurah={onSelectBar}
                focusedSurah={selectedSurah ?? 1}
                highlightedSurah={selectedSurah}
              />
            )}
          </MeasuredView>
          <SectionLabel>{formatMessage('distribution.narrow')}</SectionLabel>
        </View>
      }
    />
  );
}
