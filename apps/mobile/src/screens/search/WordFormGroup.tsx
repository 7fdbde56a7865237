import type { WordForm } from '@mathani/quran/search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { WordFormChip } from './WordFormChip';

interface WordFormGroupProps {
  title: string;
  forms: readonly WordForm[];
}

/** Few enough that both groups fit on a phone's screen. A two-letter query can have 2,000 forms. */
const INITIAL_FORM_COUNT = 11;
const FORM_PAGE_SIZE = 100;

export function WordFormGroup({ title, forms }: WordFormGroupProps): ReactNode {
  const { formatMessage } = useLocale();
  const { setFormsEnabled } = useStores().search.getState();
  const [visibleCount, setVisibleCount] = useState(INITIAL_FORM_COUNT);
  if (forms.length === 0) return null;
  const areAllEnabled = forms.every(({ isEnabled }) => isEnabled);

  return (
    <View role="group" aria-label={title} className="mt-2 border-t border-rule">
      <View className="flex-row items-center gap-3">
        <Text role="heading" aria-level={2} variant="label" color="secondary" className="flex-1">
          {title}
        </Text>
        <Touchable
          onPress={() => setFormsEnabled(forms, !areAllEnabled)}
          className="min-h-touch justify-center"
        >
          <Text variant="label" color="accent">
            {formatMessage(areAllEnabled ? 'forms.excludeAll' : 'forms.includeAll')}
          </Text>
        </Touchable>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {forms.slice(0, visibleCount).map((form) => (
          <WordFormChip key={form.text} form={form} />
        ))}
        {forms.length > visibleCount && (
          <Chip
            tone="neutral"
            label={formatMessage('common.moreCount', { count: forms.length - visibleCount })}
            trailingIcon={ChevronDown}
            onPress={() => setVisibleCount(visibleCount + FORM_PAGE_SIZE)}
          />
        )}
      </View>
    </View>
  );
}
