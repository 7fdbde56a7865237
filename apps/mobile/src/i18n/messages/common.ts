import type { MessageCatalog } from '../types';

export const COMMON_MESSAGES = {
  'app.name': { en: 'Mathani', ar: 'مثاني' },

  'tab.read': { en: 'Read', ar: 'القراءة' },
  'tab.search': { en: 'Search', ar: 'البحث' },
  'tab.topics': { en: 'Topics', ar: 'المواضيع' },
  'tab.stats': { en: 'Stats', ar: 'الإحصاء' },
  'tab.more': { en: 'More', ar: 'المزيد' },

  'common.back': { en: 'Back', ar: 'رجوع' },
  'common.cancel': { en: 'Cancel', ar: 'إلغاء' },
  'common.clear': { en: 'Clear', ar: 'مسح' },
  'common.close': { en: 'Close', ar: 'إغلاق' },
  'common.delete': { en: 'Delete', ar: 'حذف' },
  'common.moreCount': { en: '{count} more', ar: 'المزيد ({count})' },
  'common.retry': { en: 'Retry', ar: 'إعادة المحاولة' },
  // A middle dot next to Arabic digits reads as a zero.
  'common.separator': { en: ' · ', ar: '، ' },

  'count.verses': {
    en: { one: '{count} verse', other: '{count} verses' },
    ar: {
      zero: 'لا آيات',
      one: 'آية واحدة',
      two: 'آيتان',
      few: '{count} آيات',
      other: '{count} آية',
    },
  },
  'count.words': {
    en: { one: '{count} word', other: '{count} words' },
    ar: {
      zero: 'لا كلمات',
      one: 'كلمة واحدة',
      two: 'كلمتان',
      few: '{count} كلمات',
      other: '{count} كلمة',
    },
  },

  'display.ar': { en: 'Arabic', ar: 'العربية' },
  'display.en': { en: 'English', ar: 'الإنجليزية' },
  'display.both': { en: 'Both', ar: 'كلتاهما' },

  'revelation.meccan': { en: 'Meccan', ar: 'مكية' },
  'revelation.medinan': { en: 'Medinan', ar: 'مدنية' },

  'verse.number': { en: 'Verse {verse}', ar: 'الآية {verse}' },
  'verse.position': { en: 'Verse {verse} of {verseCount}', ar: 'الآية {verse} من {verseCount}' },
  'verse.juz': { en: 'Juz {juz}', ar: 'الجزء {juz}' },
  'verse.page': { en: 'Page {page}', ar: 'الصفحة {page}' },
  'verse.open': { en: 'Open {title}', ar: 'فتح {title}' },
  'verse.copy': { en: 'Copy {title}', ar: 'نسخ {title}' },
  'verse.outOfRange': {
    en: 'Verse must be 1–{verseCount}',
    ar: 'يجب أن يكون رقم الآية من ١ إلى {verseCount}',
  },
  'surah.outOfRange': { en: 'Surah must be 1–114', ar: 'يجب أن يكون رقم السورة من ١ إلى ١١٤' },

  'copy.all': { en: 'Copy all', ar: 'نسخ الكل' },
  'copy.done': {
    en: { one: 'Verse copied', other: '{count} verses copied' },
    ar: {
      one: 'نُسخت الآية',
      two: 'نُسخت آيتان',
      few: 'نُسخت {count} آيات',
      other: 'نُسخت {count} آية',
    },
  },
  'copy.truncated': {
    en: 'Only the first {count} of {total} verses were copied',
    ar: 'نُسخت أول {count} آية فقط من أصل {total}',
  },
  'copy.failed': { en: 'Could not copy to the clipboard', ar: 'تعذّر النسخ إلى الحافظة' },
  'share.copiedInstead': {
    en: 'Sharing is not available here, so the verse was copied',
    ar: 'المشاركة غير متاحة هنا، فنُسخت الآية',
  },

  'picker.surah': { en: 'Surah', ar: 'السورة' },
  'picker.chooseSurah': { en: 'Choose a surah', ar: 'اختر سورة' },
  'picker.filter': { en: 'Surah name or number', ar: 'اسم السورة أو رقمها' },
  'picker.noMatch': { en: 'No surah found', ar: 'لا توجد سورة مطابقة' },
  'picker.noMatchHint': {
    en: 'Try another spelling, or a number from 1 to 114.',
    ar: 'جرّب كتابة أخرى، أو رقمًا من ١ إلى ١١٤.',
  },
  'picker.verse': { en: 'Verse number', ar: 'رقم الآية' },
  'picker.verseRange': { en: '1–{verseCount}', ar: 'من ١ إلى {verseCount}' },

  'notFound.title': { en: 'This link leads nowhere', ar: 'هذا الرابط غير صحيح' },
  'notFound.hint': {
    en: 'Check the link, or choose a surah from the list.',
    ar: 'تحقّق من الرابط، أو اختر سورة من القائمة.',
  },
  'notFound.action': { en: 'Back to the surahs', ar: 'العودة إلى السور' },

  'crash.title': { en: 'This screen stopped working', ar: 'توقفت هذه الشاشة عن العمل' },
  'crash.hint': {
    en: 'Your bookmarks, settings and reading position are safe.',
    ar: 'علاماتك وإعداداتك وموضع قراءتك محفوظة.',
  },
} satisfies MessageCatalog;
