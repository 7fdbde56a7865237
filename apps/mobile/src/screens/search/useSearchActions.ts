import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { SearchCriteria } from '@/stores/searchStore';
import { useStores } from '@/stores/useAppStore';

interface SearchActions {
  /** Closes the keyboard and records the search. Typing alone never finishes a search. */
  finishSearch: () => void;
  /** Runs a search that was chosen from a list, and so is finished at once. */
  selectSearch: (criteria: Partial<SearchCriteria>) => void;
}

export function useSearchActions(): SearchActions {
  const stores = useStores();

  const finishSearch = useCallback(() => {
    Keyboard.dismiss();
    const { query, scope, mode } = stores.search.getState().request;
    stores.searchHistory.getState().recordSearch({ query, scope, mode });
  }, [stores]);

  const selectSearch = (criteria: Partial<SearchCriteria>): void => {
    stores.search.getState().updateCriteria(criteria);
    finishSearch();
  };

  return { finishSearch, selectSearch };
}
