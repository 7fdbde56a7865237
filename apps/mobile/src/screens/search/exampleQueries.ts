import type { Language } from '@mathani/quran';
import type { SearchMode, SearchScope } from '@mathani/quran/search';

const EXAMPLE_QUERIES: Record<SearchMode, Record<Language, string[]>> = {
  words: { ar: ['رحمة', 'الصلاة'], en: ['patience'] },
  phrase: { ar: ['رب العالمين'], en: ['straight path'] },
  ref: { ar: ['٢:٢٥٥', 'الكهف', 'الجزء ٣٠'], en: ['2:255', 'Al-Kahf', 'Juz 30'] },
};

export function listExampleQueries(mode: SearchMode, scope: SearchScope): string[] {
  const queries = EXAMPLE_QUERIES[mode];
  return scope === 'both' ? [...queries.ar, ...queries.en] : queries[scope];
}
