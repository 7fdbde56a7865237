import type { WordFormAnalysis } from '@mathani/quran/search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale';
import { hasFormFilter } from '@/stores/searchStore';
import { useAppStore, useStores } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { SwitchRow } from '@/ui/SwitchRow';

interface WordOptionsProps {
  analysis: WordFormAnalysis | null;
  onOpenForms: () => void;
}

/** The Whole words switch and, when there is a choice of forms, the button that lists them. */
export function WordOptions({ analysis, onOpenForms }: WordOptionsProps): ReactNode {
  const { formatMessage } = useLocale();
  const wholeWords = useAppStore('search', ({ request }) => request.wholeWords);
  const isFiltered = useAppStore('search', ({ request }) => hasFormFilter(request.filters));
  const { updateCriteria } = useStores().search.getState();
  const forms = analysis?.forms ?? [];
  const hasChoice = forms.length > 1 || forms.some(({ isInner }) => isInner) || isFiltered;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <SwitchRow
        label={formatMessage('search.wholeWords')}
        isOn={wholeWords}
        onChange={(isOn) => updateCriteria({ wholeWords: isOn })}
      />
      {hasChoice && (
        <Chip
          tone={isFiltered ? 'solid' : 'neutral'}
          label={formatMessage('forms.title')}
          trailingIcon={ChevronDown}
          onPress={onOpenForms}
        />
      )}
    </View>
  );
}
