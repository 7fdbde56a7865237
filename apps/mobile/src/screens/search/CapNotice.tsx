import { RESULT_ROW_LIMIT } from '@mathani/quran/search';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

export function CapNotice(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <View className="my-1 flex-row items-center gap-2.5 rounded-card bg-well px-3.5 py-2.5">
      <Icon icon={Info} size={18} color="secondary" />
      <Text variant="caption" color="secondary" className="flex-1">
        {formatMessage('search.capped', { count: RESULT_ROW_LIMIT })}
      </Text>
    </View>
  );
}
