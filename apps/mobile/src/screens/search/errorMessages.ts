import type { SearchError } from '@mathani/quran/search';
import type { Locale } from '@/i18n/locale';

/** True for a query that is probably still being typed, which gets a hint and not an alert. */
export function isIncompleteQuery({ code }: SearchError): boolean {
  return code === 'queryTooShort' || code === 'ambiguousSurah' || code === 'invalidReference';
}

export function formatSearchError(error: SearchError, { formatMessage }: Locale): string {
  switch (error.code) {
    case 'queryTooShort':
      return formatMessage('search.tooShort', { count: error.minLength });
    case 'queryTooLong':
      return formatMessage('search.tooLong', { count: error.maxLength });
    case 'surahOutOfRange':
      return formatMessage('surah.outOfRange');
    case 'verseOutOfRange':
      return formatMessage('verse.outOfRange', { verseCount: error.max });
    case 'juzOutOfRange':
    case 'pageOutOfRange':
      return formatMessage(`search.${error.code}`, { max: error.max });
    case 'ambiguousSurah':
    case 'invalidReference':
      return formatMessage(`search.${error.code}`);
  }
}
