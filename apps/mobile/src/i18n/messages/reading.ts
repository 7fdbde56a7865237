import type { MessageCatalog } from '../types';

export const READING_MESSAGES = {
  'read.continue': { en: 'Continue', ar: 'متابعة القراءة' },
  'read.browseBy': { en: 'Browse by', ar: 'التصفح حسب' },
  'read.surahs': { en: 'Surahs', ar: 'السور' },
  'read.juz': { en: 'Juz', ar: 'الأجزاء' },

  'goTo.title': { en: 'Go to verse', ar: 'انتقل إلى آية' },
  'goTo.submit': { en: 'Go', ar: 'انتقال' },

  'reader.displayMode': { en: 'Display language', ar: 'لغة العرض' },
  'reader.bothShort': { en: 'Both', ar: 'معًا' },
  'reader.sajda': { en: 'Sajda', ar: 'سجدة' },
  'reader.nextSurah': { en: 'Next surah', ar: 'السورة التالية' },
  'reader.previousSurah': { en: 'Previous surah', ar: 'السورة السابقة' },
  'reader.end': { en: 'End of the Quran', ar: 'تمّ القرآن الكريم' },
  'reader.follow': { en: 'Follow the recitation', ar: 'متابعة التلاوة' },
  'reader.reciting': { en: 'Being recited', ar: 'تُتلى الآن' },
  'reader.bookmarked': { en: 'Edit the bookmark on {title}', ar: 'تعديل علامة {title}' },
  'reader.similar': { en: 'Verses similar to {title}', ar: 'متشابهات {title}' },
  'reader.actions': { en: 'Actions for {title}', ar: 'خيارات {title}' },

  'action.copy': { en: 'Copy', ar: 'نسخ' },
  'action.share': { en: 'Share', ar: 'مشاركة' },
  'action.bookmark': { en: 'Bookmark', ar: 'حفظ علامة' },
  'action.similar': { en: 'Similar verses', ar: 'الآيات المتشابهة' },
  'action.stats': { en: 'Stats', ar: 'الإحصاء' },
  'action.play': { en: 'Play from here', ar: 'التلاوة من هنا' },
  'action.noTimings': {
    en: 'No verse timings for this surah',
    ar: 'لا يتوفر توقيت لآيات هذه السورة',
  },
  'action.topics': { en: 'Topics of this verse', ar: 'مواضيع هذه الآية' },
} satisfies MessageCatalog;
