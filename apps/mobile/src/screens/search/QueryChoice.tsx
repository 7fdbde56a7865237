import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { detectLanguage } from '@/i18n/detectLanguage';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface QueryChoiceProps {
  icon: LucideIcon;
  query: string;
  detail: string;
  onPress: () => void;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
}

/** A recent or suggested query, set in its own language. */
export function QueryChoice({
  icon,
  query,
  detail,
  onPress,
  trailing,
}: QueryChoiceProps): ReactNode {
  return (
    <View className="flex-row items-center border-b border-rule">
      <Touchable onPress={onPress} className="min-h-touch flex-1 flex-row items-center gap-3 py-2">
        <Icon icon={icon} size={18} color="secondary" />
        <View className="flex-1 flex-row">
          <Text
            testID="query-choice"
            language={detectLanguage(query)}
            numberOfLines={2}
            className="shrink"
          >
            {query}
          </Text>
        </View>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}
