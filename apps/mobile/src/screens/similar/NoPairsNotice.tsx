import { getSimilarPairCount } from '@mathani/content/pairTable';
import type { VerseLocation } from '@mathani/quran';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { RosetteFrame } from '@/ui/Rosette';
import { Text } from '@/ui/Text';

/** Shorter than `EmptyState`, so that the shared passages under it stay in view. */
export function NoPairsNotice({ source }: { source: VerseLocation }): ReactNode {
  const { formatMessage } = useLocale();
  const count = getSimilarPairCount(source);
  return (
    <View className="flex-row items-center gap-3 py-1">
      <RosetteFrame size={44}>
        <Icon icon={Columns2} size={16} color="accent" />
      </RosetteFrame>
      <View aria-live="polite" className="flex-1">
        <Text>{formatMessage('similar.empty')}</Text>
        {count > 0 && (
          <Text variant="caption" color="secondary">
            {formatMessage('similar.elsewhere', { count })}
          </Text>
        )}
      </View>
    </View>
  );
}
