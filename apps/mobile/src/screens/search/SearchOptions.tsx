import type { SearchMode } from '@mathani/quran/search';
import { memo, type ReactNode } from 'react';
import { ResultLanguageSelector } from '@/components/groupedVerses/ResultLanguageSelector';
import { LabelledSelector } from '@/components/LabelledSelector';
import { useDisplayOptions } from '@/components/useDisplayOptions';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore, useStores } from '@/stores/useAppStore';

const SEARCH_MODES: readonly SearchMode[] = ['words', 'phrase', 'ref'];

export const SearchOptions = memo(function SearchOptions(): ReactNode {
  const { formatMessage } = useLocale();
  const scopeOptions = useDisplayOptions();
  const scope = useAppStore('search', ({ request }) => request.scope);
  const mode = useAppStore('search', ({ request }) => request.mode);
  const { updateCriteria } = useStores().search.getState();

  return (
    <>
      <LabelledSelector
        label={formatMessage('search.scope')}
        options={scopeOptions}
        value={scope}
        onChange={(value) => updateCriteria({ scope: value })}
      />
      <LabelledSelector
        label={formatMessage('search.mode')}
        options={SEARCH_MODES.map((value) => ({
          value,
          label: formatMessage(`search.mode.${value}`),
        }))}
        value={mode}
        onChange={(value) => updateCriteria({ mode: value })}
      />
      <ResultLanguageSelector />
    </>
  );
});
