import { listVerseValues, type VerseMetric } from '@mathani/content/stats';
import type { VerseLocation } from '@mathani/quran';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { openReader } from '@/components/navigation';
import { SurahPickerSheet } from '@/components/picker/SurahPickerSheet';
import { useLocale } from '@/i18n/useLocale';
import { VerseLineChart } from '@/ui/charts/VerseLineChart';
import { Chip } from '@/ui/Chip';
import { useSheet } from '@/ui/useSheet';
import { METRIC_UNIT_KEYS } from './metrics';
import { getCardContentWidth, SectionCard } from './SectionCard';

interface VerseChartProps {
  metric: VerseMetric;
  location: VerseLocation;
  width: number;
  onChangeLocation: (location: VerseLocation) => void;
}

interface VerseChartCardProps extends VerseChartProps {
  hasSurahPicker: boolean;
}

const VerseChart = memo(function VerseChart({
  metric,
  location,
  width,
  onChangeLocation,
}: VerseChartProps): ReactNode {
  const { formatMessage } = useLocale();
  const { surah } = location;
  return (
    <VerseLineChart
      values={listVerseValues({ level: 'surah', surah }, metric)}
      width={getCardContentWidth(width)}
      formatValue={(count) => formatMessage(METRIC_UNIT_KEYS[metric], { count })}
      selectedVerse={location.verse}
      onSelectVerse={(verse) => onChangeLocation({ surah, verse })}
      onOpenSelectedVerse={() => openReader(location)}
    />
  );
});

export function VerseChartCard({ hasSurahPicker, ...chartProps }: VerseChartCardProps): ReactNode {
  const { metric, location, onChangeLocation } = chartProps;
  const { formatMessage, getSurahName } = useLocale();
  const pickerSheet = useSheet();
  const { surah } = location;

  return (
    <SectionCard
      title={formatMessage('stats.byVerse', { metric: formatMessage(`stats.${metric}`) })}
      accessory={
        hasSurahPicker && (
          <Chip
            label={getSurahName(surah)}
            aria-label={formatMessage('stats.changeSurah', { title: getSurahName(surah) })}
            trailingIcon={ChevronDown}
            onPress={pickerSheet.open}
          />
        )
      }
    >
      <VerseChart {...chartProps} />
      <SurahPickerSheet
        control={pickerSheet}
        onSelect={(selectedSurah) => onChangeLocation({ surah: selectedSurah, verse: 1 })}
      />
    </SectionCard>
  );
}
