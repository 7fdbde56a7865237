import type { SurahMetric } from '@mathani/content/stats';
import type { VerseLocation } from '@mathani/quran';
import { Activity, useDeferredValue, useState, type ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { Selector } from '@/ui/Selector';
import { SURAH_METRICS, VERSE_METRICS } from './metrics';
import { SurahChartCard } from './SurahChartCard';
import type { StatsLevel } from './useStatsScope';
import { VerseChartCard } from './VerseChartCard';

interface StatsChartsProps {
  level: StatsLevel;
  location: VerseLocation;
  width: number;
  onChangeLocation: (location: VerseLocation) => void;
  onSelectSurah: (surah: number) => void;
}

/** The metric selector and the charts, starting with the chart that breaks the level down. */
export function StatsCharts({
  level,
  location,
  width,
  onChangeLocation,
  onSelectSurah,
}: StatsChartsProps): ReactNode {
  const { formatMessage } = useLocale();
  const [selectedMetric, setSelectedMetric] = useState<SurahMetric>('wordCount');
  const isQuran = level === 'quran';
  const verseMetric = selectedMetric === 'verseCount' ? 'wordCount' : selectedMetric;
  const metric = isQuran ? selectedMetric : verseMetric;

  // The second chart starts below the fold, so it renders after the first paint.
  const deferredVerseMetric = useDeferredValue(verseMetric);
  const deferredLevel = useDeferredValue(level);
  const deferredSurah = useDeferredValue(location.surah);

  const surahChart = (
    <Activity key="surahs" mode={level === 'verse' ? 'hidden' : 'visible'}>
      <SurahChartCard
        metric={isQuran ? metric : deferredVerseMetric}
        surah={deferredSurah}
        isSurahHighlighted={!isQuran && deferredLevel === 'surah'}
        width={width}
        onSelectSurah={onSelectSurah}
      />
    </Activity>
  );
  const verseChart = (
    <VerseChartCard
      key="verses"
      metric={isQuran ? deferredVerseMetric : verseMetric}
      location={location}
      hasSurahPicker={isQuran}
      width={width}
      onChangeLocation={onChangeLocation}
    />
  );

  return (
    <>
      <Selector
        label={formatMessage('stats.metric')}
        options={(isQuran ? SURAH_METRICS : VERSE_METRICS).map((value) => ({
          value,
          label: formatMessage(`stats.${value}`),
        }))}
        value={metric}
        onChange={setSelectedMetric}
      />
      {isQuran ? [surahChart, verseChart] : [verseChart, surahChart]}
    </>
  );
}
