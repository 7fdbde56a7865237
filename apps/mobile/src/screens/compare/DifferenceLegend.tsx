import { DIFFERENCE_KINDS, type VerseDiff } from '@mathani/quran/similarity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';
import { DifferenceSymbol } from './DifferenceSymbol';

interface DifferenceLegendProps {
  diff: VerseDiff;
  otherTitle: string;
}

/** Names the symbols that occur in `diff`. */
export function DifferenceLegend({ diff, otherTitle }: DifferenceLegendProps): ReactNode {
  const { formatMessage } = useLocale();
  const usedKinds = new Set([...diff.source.values(), ...diff.other.values()]);
  if (usedKinds.size === 0) {
    return <Text color="secondary">{formatMessage('compare.identical')}</Text>;
  }

  return (
    <View testID="difference-legend" className="flex-row flex-wrap gap-x-4 gap-y-2">
      {DIFFERENCE_KINDS.filter((kind) => usedKinds.has(kind)).map((kind) => (
        <View key={kind} className="max-w-full flex-row items-center gap-1.5">
          <DifferenceSymbol kind={kind} />
          <Text variant="caption" color="secondary" className="shrink">
            {formatMessage(`compare.${kind}`, { title: otherTitle })}
          </Text>
        </View>
      ))}
    </View>
  );
}
