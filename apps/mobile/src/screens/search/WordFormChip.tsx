import type { WordForm } from '@mathani/quran/search';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function WordFormChip({ form }: { form: WordForm }): ReactNode {
  const { text, language, occurrenceCount, isEnabled } = form;
  const { formatMessage, formatNumber } = useLocale();
  const { setFormsEnabled } = useStores().search.getState();
  const occurrences = formatMessage('search.occurrences', { count: occurrenceCount });
  const color = isEnabled ? 'accent' : 'secondary';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isEnabled}
      aria-label={`${text}: ${occurrences}`}
      onPress={() => setFormsEnabled([form], !isEnabled)}
      className="min-h-touch max-w-full justify-center rounded-full py-1"
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-full border pe-3 ps-2.5 ${isEnabled ? 'border-tint bg-tint' : 'border-rule bg-card'}`}
      >
        <Icon icon={isEnabled ? Check : Plus} size={14} color={color} />
        <Text language={language} weight="semibold" color={color} className="shrink">
          {text}
        </Text>
        <Text variant="caption" color="secondary" className="ms-0.5">
          {formatNumber(occurrenceCount)}
        </Text>
      </View>
    </Touchable>
  );
}
