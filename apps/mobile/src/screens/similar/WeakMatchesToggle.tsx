import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface WeakMatchesToggleProps {
  weakCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function WeakMatchesToggle({
  weakCount,
  isExpanded,
  onChange,
}: WeakMatchesToggleProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="caption" color="secondary">
        {formatMessage('passages.weakCount', { count: weakCount })}
      </Text>
      <Chip
        label={formatMessage(isExpanded ? 'passages.showLess' : 'passages.showMore')}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={() => onChange(!isExpanded)}
      />
    </View>
  );
}
