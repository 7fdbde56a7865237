import { describe, expect, it } from 'vitest';
import { createSearchStore, hasFormFilter } from './searchStore';

const createForm = (text: string, isInner: boolean) =>
  ({ text, language: 'en', occurrenceCount: 1, isInner, isEnabled: !isInner }) as const;

const MATCHED_FORM = createForm('believe', false);
const INNER_FORM = createForm('disbelieve', true);

function createFilteredStore() {
  const store = createSearchStore();
  store.getState().updateCriteria({ query: 'believe' });
  store.getState().updateFilters({ revelation: 'meccan' });
  store.getState().saveScrollOffset(900);
  return store;
}

describe('search store', () => {
  it.each([{ query: 'mercy' }, { scope: 'en' }, { mode: 'phrase' }, { wholeWords: true }] as const)(
    'drops the filters and the scroll offset on %o',
    (patch) => {
      const store = createFilteredStore();
      store.getState().updateCriteria(patch);
      expect(store.getState().request.filters).toEqual({});
      expect(store.getState().scrollOffset).toBe(0);
    },
  );

  it('keeps the filters when the selected option is chosen again', () => {
    const store = createFilteredStore();
    store.getState().updateCriteria({ mode: 'words' });
    expect(store.getState().request.filters).toEqual({ revelation: 'meccan' });
  });

  it('keeps the request when the result language changes', () => {
    const store = createFilteredStore();
    const { request } = store.getState();
    store.getState().setResultLanguage('en');
    expect(store.getState().request).toBe(request);
  });

  it('excludes a disabled matched form and includes an enabled inner form', () => {
    const store = createFilteredStore();
    store.getState().setFormsEnabled([MATCHED_FORM], false);
    store.getState().setFormsEnabled([INNER_FORM], true);
    expect(store.getState().request.filters).toEqual({
      revelation: 'meccan',
      excludedForms: ['believe'],
      includedForms: ['disbelieve'],
    });
  });

  it.each([MATCHED_FORM, INNER_FORM])('has no form filter after $text is toggled twice', (form) => {
    const store = createSearchStore();
    store.getState().setFormsEnabled([form], !form.isEnabled);
    store.getState().setFormsEnabled([form], form.isEnabled);
    expect(hasFormFilter(store.getState().request.filters)).toBe(false);
  });
});
