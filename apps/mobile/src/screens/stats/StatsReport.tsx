import type { VerseLocation } from '@mathani/quran';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { MeasuredView } from '@/ui/charts/MeasuredView';
import { Selector } from '@/ui/Selector';
import { ScopeDetails } from './ScopeDetails';
import { ScopePicker } from './ScopePicker';
import { StatsCharts } from './StatsCharts';
import { TotalCards } from './TotalCards';
import { useStatsScope, type StatsLevel } from './useStatsScope';

interface StatsReportProps {
  initialLevel: StatsLevel;
  initialLocation: VerseLocation;
}

const LEVELS: readonly StatsLevel[] = ['verse', 'surah', 'quran'];

export function StatsReport({ initialLevel, initialLocation }: StatsReportProps): ReactNode {
  const { formatMessage } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const [level, setLevel] = useState(initialLevel);
  // One location serves the surah level, the verse level and the line chart's selection.
  const [location, setLocation] = useState(initialLocation);
  const scope = useStatsScope(level, location);

  const openSurahStats = useCallback((surah: number): void => {
    setLevel('surah');
    setLocation({ surah, verse: 1 });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const renderSections = (width: number): ReactNode => (
    <>
      <Selector
        label={formatMessage('stats.level')}
        options={LEVELS.map((value) => ({ value, label: formatMessage(`stats.level.${value}`) }))}
        value={level}
        onChange={setLevel}
      />
      {level !== 'quran' && (
        <ScopePicker level={level} location={location} onChange={setLocation} />
      )}
      <TotalCards scope={scope} />
      <StatsCharts
        level={level}
        location={location}
        width={width}
        onChangeLocation={setLocation}
        onSelectSurah={openSurahStats}
      />
      <ScopeDetails scope={scope} />
    </>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-gutter pb-6"
    >
      <MeasuredView className="gap-2">{renderSections}</MeasuredView>
    </ScrollView>
  );
}
