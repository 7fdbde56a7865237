import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordsUpdate } from './collection';
import { searchHistoryEntrySchema, type SearchHistoryEntry } from './records';
import type { Repository } from './repository';
import { SEARCH_HISTORY_KEY } from './storageKeys';

const MAX_ENTRY_COUNT = 50;

export interface SearchHistoryState {
  /** Newest first. */
  entries: readonly SearchHistoryEntry[];
  /** A repeated query replaces its older entry, whatever its case, spacing, scope or mode. */
  recordSearch(search: Pick<SearchHistoryEntry, 'query' | 'scope' | 'mode'>): void;
  removeSearch(id: string): void;
  clearHistory(): void;
}

export function createSearchHistoryStore(
  repository: Repository,
  generateId: () => string,
): StoreApi<SearchHistoryState> {
  const collection = repository.openCollection(SEARCH_HISTORY_KEY, searchHistoryEntrySchema);

  function updateEntries(update: RecordsUpdate<SearchHistoryEntry>): void {
    collection.updateRecords(update);
    store.setState({ entries: collection.records });
  }

  const store = createStore<SearchHistoryState>(() => ({
    entries: [],
    recordSearch({ query: typedQuery, scope, mode }) {
      const query = typedQuery.trim().replace(/\s+/g, ' ');
      if (query === '') return;
      const entry = { id: generateId(), query, scope, mode, createdAt: new Date().toISOString() };
      updateEntries((entries) => {
        const others = entries.filter((other) => other.query.toLowerCase() !== query.toLowerCase());
        return [entry, ...others].slice(0, MAX_ENTRY_COUNT);
      });
    },
    removeSearch: (id) => updateEntries((entries) => entries.filter((entry) => entry.id !== id)),
    clearHistory: () => updateEntries(() => []),
  }));
  repository.addReadListener(() => store.setState({ entries: collection.records }));
  return store;
}
