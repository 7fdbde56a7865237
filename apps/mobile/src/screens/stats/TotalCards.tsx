import { getTotal, type StatsScope, type SurahMetric } from '@mathani/content/stats';
import { SURAH_COUNT } from '@mathani/quran';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { SURAH_METRICS, VERSE_METRICS } from './metrics';

type CardMetric = SurahMetric | 'surahCount';

/** In a narrower window, four numbers at the title size do not fit one row. */
const MIN_TITLE_WINDOW_WIDTH = 360;

export const TotalCards = memo(function TotalCards({ scope }: { scope: StatsScope }): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const numberVariant = useWindowDimensions().width < MIN_TITLE_WINDOW_WIDTH ? 'body' : 'title';
  const rows: (readonly CardMetric[])[] =
    scope.level === 'quran' ? [['surahCount', 'verseCount'], VERSE_METRICS] : [SURAH_METRICS];

  // A card is as wide as its text needs, so a row wraps before a number does.
  return rows.map((metrics, rowIndex) => (
    <View key={rowIndex} className="flex-row flex-wrap gap-2">
      {metrics.map((metric) => (
        <View
          key={metric}
          accessible
          testID={`total-${metric}`}
          className="grow rounded-card border border-rule bg-card px-1.5 py-2.5"
        >
          <Text variant={numberVariant} weight="semibold" align="center">
            {formatNumber(metric === 'surahCount' ? SURAH_COUNT : getTotal(scope, metric))}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {formatMessage(`stats.${metric}`)}
          </Text>
        </View>
      ))}
    </View>
  ));
});
