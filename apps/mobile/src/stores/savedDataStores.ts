import type { StoreApi } from 'zustand/vanilla';
import type { SavedDataServices } from '@/services/savedData';
import { createBookmarksStore, type BookmarksState } from './savedData/bookmarksStore';
import { createPositionStore, type PositionState } from './savedData/positionStore';
import { createRepository } from './savedData/repository';
import { createSavedDataStore, type SavedDataState } from './savedData/savedDataStore';
import { createSearchHistoryStore, type SearchHistoryState } from './savedData/searchHistoryStore';
import { createSettingsStore, type SettingsState } from './savedData/settingsStore';

export interface SavedDataStores {
  savedData: StoreApi<SavedDataState>;
  settings: StoreApi<SettingsState>;
  position: StoreApi<PositionState>;
  searchHistory: StoreApi<SearchHistoryState>;
  bookmarks: StoreApi<BookmarksState>;
}

export function createSavedDataStores({ storage, generateId }: SavedDataServices): SavedDataStores {
  const repository = createRepository(storage);
  return {
    savedData: createSavedDataStore(repository),
    settings: createSettingsStore(repository),
    position: createPositionStore(repository),
    searchHistory: createSearchHistoryStore(repository, generateId),
    bookmarks: createBookmarksStore(repository, generateId),
  };
}
