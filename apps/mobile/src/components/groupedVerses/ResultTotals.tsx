import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { useVerseSharing } from '../useVerseSharing';
import type { GroupedVerses } from './groupedRows';
import { useResultLanguage } from './useResultLanguage';

interface ResultTotalsProps {
  verses: GroupedVerses;
  /** Rendered under the totals. */
  detail?: ReactNode;
  /** Rendered before Copy all. */
  accessory?: ReactNode;
  onCopy?: () => void;
}

/** The number of verses and surahs, and Copy all. */
export function ResultTotals({ verses, detail, accessory, onCopy }: ResultTotalsProps): ReactNode {
  const { formatMessage } = useLocale();
  const { copyVerses } = useVerseSharing();
  const resultLanguage = useResultLanguage();

  const copyAll = (): void => {
    copyVerses(verses.locations, resultLanguage, verses.total);
    onCopy?.();
  };

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1">
      <View className="min-w-[110px] flex-1 py-1">
        <Text testID="result-totals" aria-live="polite" variant="label">
          {formatMessage('results.totals', {
            verses: formatMessage('count.verses', { count: verses.total }),
            count: verses.surahCounts.length,
          })}
        </Text>
        {detail}
      </View>
      {accessory}
      <Chip icon={Copy} label={formatMessage('copy.all')} onPress={copyAll} />
    </View>
  );
}
