import { findExtremeVerses, type ExtremeVerse, type StatsScope } from '@mathani/content/stats';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openReader } from '@/components/navigation';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

function ExtremeVerseLink({ label, verse }: { label: string; verse: ExtremeVerse }): ReactNode {
  const { formatMessage, formatVerseTitle } = useLocale();
  const separator = formatMessage('common.separator');

  return (
    <Touchable
      onPress={() => openReader(verse.location)}
      className="flex-row items-center gap-3 py-3"
    >
      <View className="flex-1">
        <Text variant="caption" color="secondary">
          {label}
          {verse.tieCount > 0 && separator + formatMessage('stats.ties', { count: verse.tieCount })}
        </Text>
        <Text variant="rowTitle" color="accent">
          {formatVerseTitle(verse.location)}
        </Text>
        <Text variant="caption">
          {[
            formatMessage('count.letters', { count: verse.letterCount }),
            formatMessage('count.words', { count: verse.wordCount }),
          ].join(separator)}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="secondary" isDirectional />
    </Touchable>
  );
}

export function ExtremeVerses({ scope }: { scope: StatsScope }): ReactNode {
  const { formatMessage } = useLocale();
  const { longest, shortest } = findExtremeVerses(scope);
  return (
    <View className="rounded-card border border-rule bg-card px-4">
      <ExtremeVerseLink label={formatMessage('stats.longest')} verse={longest} />
      <View className="h-px bg-rule" />
      <ExtremeVerseLink label={formatMessage('stats.shortest')} verse={shortest} />
    </View>
  );
}
