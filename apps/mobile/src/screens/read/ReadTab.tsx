import { LegendList } from '@legendapp/list/react-native';
import { getJuzStart, getSurah, JUZ_COUNT } from '@mathani/content';
import { listNumbersUpTo, SURAH_COUNT, type VerseLocation } from '@mathani/quran';
import Locate from 'lucide-react-native/icons/locate';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openReader } from '@/components/navigation';
import { NUMBERED_ROW_MIN_HEIGHT } from '@/components/NumberedRow';
import { VersePickerSheet } from '@/components/picker/VersePickerSheet';
import { SurahRow } from '@/components/SurahRow';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { Selector } from '@/ui/Selector';
import { TabHeading } from '@/ui/TabHeading';
import { useSheet } from '@/ui/useSheet';
import { ContinueReadingCard } from './ContinueReadingCard';
import { JuzRow } from './JuzRow';

interface ListRow {
  kind: 'surahs' | 'juz';
  number: number;
}

const LIST_ROWS: Record<ListRow['kind'], ListRow[]> = {
  surahs: listNumbersUpTo(SURAH_COUNT).map((number) => ({ kind: 'surahs', number })),
  juz: listNumbersUpTo(JUZ_COUNT).map((number) => ({ kind: 'juz', number })),
};

export function ReadTab(): ReactNode {
  const { formatMessage } = useLocale();
  const stores = useStores();
  const goToSheet = useSheet();
  const [listKind, setListKind] = useState<ListRow['kind']>('surahs');

  const startReading = (location: VerseLocation): void => {
    const displayMode = stores.settings.getState().defaultDisplay;
    stores.position.getState().savePosition({ ...location, displayMode });
    openReader(location);
  };

  const renderRow = ({ item: { kind, number } }: { item: ListRow }): ReactNode =>
    kind === 'surahs' ? (
      <SurahRow
        surah={getSurah(number)}
        onPress={() => startReading({ surah: number, verse: 1 })}
      />
    ) : (
      <JuzRow juz={number} onPress={() => startReading(getJuzStart(number))} />
    );

  return (
    <Screen>
      <TabHeading title={formatMessage('app.name')}>
        <Chip icon={Locate} label={formatMessage('goTo.title')} onPress={goToSheet.open} />
      </TabHeading>
      <LegendList
        data={LIST_ROWS[listKind]}
        keyExtractor={({ kind, number }) => `${kind}-${number}`}
        renderItem={renderRow}
        estimatedItemSize={NUMBERED_ROW_MIN_HEIGHT}
        recycleItems
        ListHeaderComponent={
          <View className="gap-2 px-gutter pt-1">
            <ContinueReadingCard />
            <Selector
              label={formatMessage('read.browseBy')}
              value={listKind}
              onChange={setListKind}
              options={[
                { value: 'surahs', label: formatMessage('read.surahs') },
                { value: 'juz', label: formatMessage('read.juz') },
              ]}
            />
          </View>
        }
      />
      <VersePickerSheet
        control={goToSheet}
        title={formatMessage('goTo.title')}
        submitLabel={formatMessage('goTo.submit')}
        initialSurah={stores.position.getState().position?.surah ?? 1}
        onSelect={startReading}
      />
    </Screen>
  );
}
