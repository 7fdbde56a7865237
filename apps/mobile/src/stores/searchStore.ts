import type { DisplayMode } from '@mathani/quran';
import type { SearchFilters, SearchMode, SearchScope, WordForm } from '@mathani/quran/search';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SearchCriteria {
  query: string;
  scope: SearchScope;
  mode: SearchMode;
  wholeWords: boolean;
}

export interface FilteredRequest extends SearchCriteria {
  filters: SearchFilters;
}

export interface SearchState {
  request: FilteredRequest;
  /** Null until the user chooses one, so that it follows the default display mode. */
  resultLanguage: DisplayMode | null;
  /** Where the list was when the screen last lost focus. A new request resets it. */
  scrollOffset: number;
  /** A change drops the filters, which were chosen from the previous results. */
  updateCriteria: (patch: Partial<SearchCriteria>) => void;
  updateFilters: (patch: SearchFilters) => void;
  clearFilters: () => void;
  setFormsEnabled: (forms: readonly WordForm[], isEnabled: boolean) => void;
  setResultLanguage: (resultLanguage: DisplayMode) => void;
  saveScrollOffset: (scrollOffset: number) => void;
}

export const DEFAULT_CRITERIA: SearchCriteria = {
  query: '',
  scope: 'both',
  mode: 'words',
  wholeWords: false,
};

export function hasFormFilter({ excludedForms = [], includedForms = [] }: SearchFilters): boolean {
  return excludedForms.length > 0 || includedForms.length > 0;
}

export function hasSurahFilter({ surah, revelation }: SearchFilters): boolean {
  return surah !== undefined || revelation !== undefined;
}

function setMembership(
  texts: readonly string[] | undefined,
  forms: readonly WordForm[],
  isMember: boolean,
): string[] {
  const members = new Set(texts);
  for (const { text } of forms) {
    if (isMember) members.add(text);
    else members.delete(text);
  }
  return Array.from(members);
}

export function createSearchStore(): StoreApi<SearchState> {
  return createStore<SearchState>((set, get) => {
    const updateRequest = (patch: Partial<FilteredRequest>): void =>
      set({ request: { ...get().request, ...patch }, scrollOffset: 0 });

    return {
      request: { ...DEFAULT_CRITERIA, filters: {} },
      resultLanguage: null,
      scrollOffset: 0,
      updateCriteria: (patch) => {
        const names = Object.keys(patch) as (keyof SearchCriteria)[];
        const isChanged = names.some((name) => patch[name] !== get().request[name]);
        if (isChanged) updateRequest({ ...patch, filters: {} });
      },
      updateFilters: (patch) => updateRequest({ filters: { ...get().request.filters, ...patch } }),
      clearFilters: () => updateRequest({ filters: {} }),
      setFormsEnabled: (forms, isEnabled) => {
        const { excludedForms, includedForms } = get().request.filters;
        const matchedForms = forms.filter(({ isInner }) => !isInner);
        const innerForms = forms.filter(({ isInner }) => isInner);
        get().updateFilters({
          excludedForms: setMembership(excludedForms, matchedForms, !isEnabled),
          includedForms: setMembership(includedForms, innerForms, isEnabled),
        });
      },
      setResultLanguage: (resultLanguage) => set({ resultLanguage }),
      saveScrollOffset: (scrollOffset) => set({ scrollOffset }),
    };
  });
}
