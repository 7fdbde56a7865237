import type { SearchFilters } from '@mathani/quran/search';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupedVerses } from '@/components/groupedVerses/groupedRows';
import { ResultTotals } from '@/components/groupedVerses/ResultTotals';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useSearchActions } from './useSearchActions';

interface MatchSummaryProps {
  verses: GroupedVerses;
  /** Undefined while the user is typing. */
  occurrenceCount: number | undefined;
  onOpenDistribution: () => void;
}

/** Keeps the height of the line, so that the results do not move when the count arrives. */
const BLANK_LINE = '\u00A0';

function formatSurahFilter(
  { surah, revelation }: SearchFilters,
  locale: Locale,
): string | undefined {
  if (surah !== undefined) {
    return locale.formatMessage('filter.surah', { name: locale.getSurahName(surah) });
  }
  return revelation && locale.formatMessage(`filter.${revelation}`);
}

export function MatchSummary({
  verses,
  occurrenceCount,
  onOpenDistribution,
}: MatchSummaryProps): ReactNode {
  const locale = useLocale();
  const { formatMessage } = locale;
  const { mode, filters } = useAppStore('search', (state) => state.request);
  const { updateFilters } = useStores().search.getState();
  const { finishSearch } = useSearchActions();
  const filterLabel = formatSurahFilter(filters, locale);

  const occurrences = (
    <Text variant="caption" color="secondary">
      {occurrenceCount === undefined
        ? BLANK_LINE
        : formatMessage('search.occurrences', { count: occurrenceCount })}
    </Text>
  );

  const distributionButton = (
    <Touchable
      aria-label={formatMessage('distribution.title')}
      onPress={onOpenDistribution}
      className="h-touch w-touch items-center justify-center rounded-full"
    >
      <View className="h-9 w-10 items-center justify-center rounded-full bg-tint">
        <Icon icon={ChartColumn} size={18} color="accent" />
      </View>
    </Touchable>
  );

  return (
    <>
      <ResultTotals
        verses={verses}
        detail={mode !== 'ref' && occurrences}
        accessory={
          (verses.surahCounts.length > 1 || filterLabel !== undefined) && distributionButton
        }
        onCopy={finishSearch}
      />
      {filterLabel !== undefined && (
        <Chip
          tone="solid"
          label={filterLabel}
          aria-label={formatMessage('filter.remove', { name: filterLabel })}
          trailingIcon={X}
          onPress={() => updateFilters({ surah: undefined, revelation: undefined })}
          className="self-start"
        />
      )}
    </>
  );
}
