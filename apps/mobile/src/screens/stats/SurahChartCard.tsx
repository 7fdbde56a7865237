import { listSurahValues, type SurahMetric } from '@mathani/content/stats';
import { memo, type ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { SurahBarChart } from '@/ui/charts/SurahBarChart';
import { METRIC_UNIT_KEYS } from './metrics';
import { getCardContentWidth, SectionCard } from './SectionCard';

interface SurahChartCardProps {
  metric: SurahMetric;
  surah: number;
  isSurahHighlighted: boolean;
  width: number;
  onSelectSurah: (surah: number) => void;
}

export const SurahChartCard = memo(function SurahChartCard({
  metric,
  surah,
  isSurahHighlighted,
  width,
  onSelectSurah,
}: SurahChartCardProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <SectionCard
      title={formatMessage('stats.bySurah', { metric: formatMessage(`stats.${metric}`) })}
    >
      <SurahBarChart
        values={listSurahValues(metric)}
        width={getCardContentWidth(width)}
        formatValue={(count) => formatMessage(METRIC_UNIT_KEYS[metric], { count })}
        focusedSurah={surah}
        highlightedSurah={isSurahHighlighted ? surah : undefined}
        onSelectSurah={onSelectSurah}
      />
    </SectionCard>
  );
});
