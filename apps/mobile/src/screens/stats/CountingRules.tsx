import { getDotCount } from '@mathani/quran';
import { TABLE_LETTERS } from '@mathani/quran/stats';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useSheet } from '@/ui/useSheet';
import { SURAH_METRICS } from './metrics';

/** The "How we count" button and its sheet. */
export function CountingRules(): ReactNode {
  const { formatMessage } = useLocale();
  const sheet = useSheet();
  const title = formatMessage('counting.title');

  return (
    <>
      <Chip icon={Info} label={title} onPress={sheet.open} />
      <Sheet control={sheet} title={title}>
        {/* The sheet has no control below its title, so the keyboard needs this stop to scroll it. */}
        <View tabIndex={0} className="gap-3">
          <Text>{formatMessage('counting.introduction')}</Text>
          {SURAH_METRICS.map((metric) => (
            <View key={metric}>
              <Text role="heading" weight="semibold">
                {formatMessage(`stats.${metric}`)}
              </Text>
              <Text color="secondary">{formatMessage(`counting.${metric}`)}</Text>
            </View>
          ))}
          <View className="gap-1 rounded-card bg-well px-4 py-2">
            {[1, 2, 3].map((count) => (
              <View key={count} className="flex-row items-center justify-between gap-3">
                <Text variant="label">{formatMessage('count.dots', { count })}</Text>
                <Text language="ar" className="shrink">
                  {TABLE_LETTERS.filter((letter) => getDotCount(letter) === count).join(' ')}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </Sheet>
    </>
  );
}
