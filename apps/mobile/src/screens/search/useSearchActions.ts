import { useRef } from 'react';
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
  const recordedRequest = useRef<SearchCriteria | null>(null);

  const finishSearch = (): void => {
    Keyboard.dismiss();
    const { request } = stores.search.getState();
    // Every scroll gesture finishes the search, and must not write to storage again.
    if (request === recordedRequest.current) return;
    recordedRequest.current = request;
    stores.searchHistory.getState().recordSearch(request);
  };

  const selectSearch = (criteria: Partial<SearchCriteria>): void => {
    stores.search.getState().updateCriteria(criteria);
    finishSearch();
  };

  return { finishSearch, selectSearch };
}
