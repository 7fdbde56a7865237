import type { Revelation } from '@mathani/quran';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupedVerses } from '@/components/groupedVerses/groupedRows';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { Selector } from '@/ui/Selector';
import { Sheet } from '@/ui/Sheet';
import type { SheetControl } from '@/ui/useSheet';
import { SurahDistribution } from './SurahDistribution';

interface DistributionSheetProps {
  control: SheetControl;
  verses: GroupedVerses;
  onScrollToSurah: (surah: number) => void;
}

/** Where it occurs: the results by surah, and the filters by surah and place of revelation. */
export function DistributionSheet({
  control,
  verses,
  onScrollToSurah,
}: DistributionSheetProps): ReactNode {
  const { formatMessage } = useLocale();
  const revelation = useAppStore('search', ({ request }) => request.filters.revelation ?? 'all');
  const { updateFilters } = useStores().search.getState();

  const selectRevelation = (value: Revelation | 'all'): void =>
    updateFilters({ revelation: value === 'all' ? undefined : value, surah: undefined });

  const selectSurah = (surah: number | undefined): void => {
    updateFilters({ surah });
    control.close();
  };

  const showGroup = (surah: number): void => {
    // The cap or the filter by one surah can leave a group out of the list.
    const isListed = verses.locations.some((location) => location.surah === surah);
    // A closing sheet returns focus to its button, which would scroll the list back to the top.
    if (isListed) control.closeAndRun(() => onScrollToSurah(surah));
    else selectSurah(surah);
  };

  return (
    <Sheet control={control} title={formatMessage('distribution.title')} isFullHeight>
      <Selector
        label={formatMessage('distribution.revelation')}
        value={revelation}
        onChange={selectRevelation}
        options={[
          { value: 'all', label: formatMessage('distribution.all') },
          { value: 'meccan', label: formatMessage('revelation.meccan') },
          { value: 'medinan', label: formatMessage('revelation.medinan') },
        ]}
        className="mx-gutter"
      />
      <SurahDistribution key={revelation} onSelectBar={showGroup} onSelectSurah={selectSurah} />
      <View className="border-t border-rule px-gutter py-3">
        <Button
          label={formatMessage('filter.showVerses', { count: verses.total })}
          disabled={verses.total === 0}
          onPress={control.close}
        />
      </View>
    </Sheet>
  );
}
