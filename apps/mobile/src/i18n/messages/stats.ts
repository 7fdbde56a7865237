import type { MessageCatalog } from '../types';

export const STATS_MESSAGES = {
  // Arabic has no one-letter abbreviation for a thousand, and its zeros are narrow.
  'chart.thousands': { en: '{thousands}k', ar: '{value}' },
  'chart.bar': {
    en: 'Surah {surah}, {name}: {valueText}',
    ar: 'السورة {surah}، {name}: {valueText}',
  },
  'chart.overview': { en: 'Surahs in view', ar: 'السور المعروضة' },
  'chart.surahRange': { en: '{first} to {last}', ar: 'من {first} إلى {last}' },
  'chart.previousSurahs': { en: 'Earlier surahs', ar: 'السور السابقة' },
  'chart.nextSurahs': { en: 'Later surahs', ar: 'السور التالية' },
  'chart.selectedVerse': { en: 'Selected verse', ar: 'الآية المحددة' },
  'chart.previousVerse': { en: 'Select the previous verse', ar: 'تحديد الآية السابقة' },
  'chart.nextVerse': { en: 'Select the next verse', ar: 'تحديد الآية التالية' },
  'chart.openVerse': { en: 'Read {selectionText}', ar: 'قراءة {selectionText}' },
} satisfies MessageCatalog;
