import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useLocale } from '@/i18n/useLocale';
import { DEFAULT_CRITERIA } from '@/stores/searchStore';
import { useStores } from '@/stores/useAppStore';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function NoTopicsFound({ query }: { query: string }): ReactNode {
  const { formatMessage } = useLocale();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { updateCriteria } = useStores().search.getState();

  const openSearch = (): void => {
    updateCriteria({ ...DEFAULT_CRITERIA, query });
    // `router.navigate` would push a second Search screen over a Reader that is open in that tab.
    navigation.navigate('(search)', { screen: 'search', pop: true });
  };

  return (
    <EmptyState
      icon={SearchX}
      title={formatMessage('topics.noMatch')}
      hint={formatMessage('topics.noMatchHint')}
    >
      <Button
        tone="tinted"
        icon={Search}
        label={formatMessage('topics.searchVerses')}
        onPress={openSearch}
      />
    </EmptyState>
  );
}
