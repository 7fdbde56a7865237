import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MessageKey } from '@/i18n/messages';
import { useLocale } from '@/i18n/useLocale';
import { Text } from '@/ui/Text';

interface PassageCounts {
  strongCount: number;
  weakCount: number;
}

function selectCaptionKey({ strongCount, weakCount }: PassageCounts): MessageKey {
  if (strongCount > 0) return 'passages.description';
  return weakCount > 0 ? 'passages.onlyWeak' : 'passages.empty';
}

export function PassagesHeading(counts: PassageCounts): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <View className="mt-2 border-t border-rule pt-4">
      <Text role="heading" variant="rowTitle">
        {formatMessage('passages.title')}
      </Text>
      <Text variant="caption" color="secondary">
        {formatMessage(selectCaptionKey(counts))}
      </Text>
    </View>
  );
}
