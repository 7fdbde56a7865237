import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { detectLanguage } from '@/i18n/detectLanguage';
import { useLocale } from '@/i18n/useLocale';
import { useAppStore } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { listExampleQueries } from './exampleQueries';
import { useSearchActions } from './useSearchActions';

/** Shown for an empty query until there are recent searches. */
export function SearchIntroduction(): ReactNode {
  const { language, formatMessage } = useLocale();
  const { scope, mode } = useAppStore('search', (state) => state.request);
  const { selectSearch } = useSearchActions();

  return (
    <EmptyState
      icon={Search}
      title={formatMessage('search.title')}
      hint={formatMessage(`search.hint.${mode}`)}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {listExampleQueries(mode, mode === 'ref' ? language : scope).map((query) => (
          <Chip
            key={query}
            label={query}
            language={detectLanguage(query)}
            onPress={() => selectSearch({ query })}
          />
        ))}
      </View>
    </EmptyState>
  );
}
