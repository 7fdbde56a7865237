import type { StoreApi } from 'zustand/vanilla';
import type { SavedDataServices } from '@/services/savedData';
import { createBookmarksStore, type BookmarksState } from './savedData/bookmarksStore';
import { startLayoutDirectionSync } from './savedData/layoutDirectionSync';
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

export function createSavedDataStores(services: SavedDataServices): SavedDataStores {
  const { storage, generateId, layoutDirection } = services;
  const repository = createRepository(storage);
  const stores = {
    savedData: createSavedDataStore(repository),
    settings: createSettingsStore(repository),
    position: createPositionStore(repository),
    searchHistory: createSearchHistoryStore(repository, generateId),
    bookmarks: createBookmarksStore(repository, services),
  };
  if (layoutDirection) startLayoutDirectionSync(repository, stores.settings, layoutDirection);
  return stores;
}
