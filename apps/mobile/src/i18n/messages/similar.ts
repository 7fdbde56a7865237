import type { MessageCatalog } from '../types';

export const SIMILAR_MESSAGES = {
  'similar.expand': { en: 'Show the whole verse', ar: 'عرض الآية كاملة' },
  'similar.collapse': { en: 'Show only the beginning', ar: 'عرض أول الآية فقط' },
  'similar.scope': { en: 'Scope', ar: 'النطاق' },
  'similar.thisSurah': { en: 'This surah', ar: 'هذه السورة' },
  'similar.otherSurahs': { en: 'Other surahs', ar: 'السور الأخرى' },
  'similar.wholeQuran': { en: 'Whole Quran', ar: 'القرآن كله' },
  'similar.percentage': { en: '{percentage}%', ar: '{percentage}٪' },
  'similar.empty': {
    en: 'No similar verses in this scope',
    ar: 'لا توجد آيات متشابهة في هذا النطاق',
  },
  'similar.elsewhere': {
    en: {
      one: 'The whole Quran has {count} similar verse.',
      other: 'The whole Quran has {count} similar verses.',
    },
    ar: {
      one: 'في القرآن كله آية واحدة مشابهة.',
      two: 'في القرآن كله آيتان مشابهتان.',
      few: 'في القرآن كله {count} آيات مشابهة.',
      other: 'في القرآن كله {count} آية مشابهة.',
    },
  },

  'passages.title': { en: 'Shared passages', ar: 'مقاطع مشتركة' },
  'passages.description': {
    en: 'Other verses that share a run of wording with this one.',
    ar: 'آيات أخرى تشترك مع هذه الآية في جزء من لفظها.',
  },
  'passages.onlyWeak': {
    en: 'The remaining verses in this scope share only a few common words with this one.',
    ar: 'لا تشترك بقية آيات هذا النطاق مع هذه الآية إلا في كلمات قليلة شائعة.',
  },
  'passages.empty': {
    en: 'No shared passages in this scope.',
    ar: 'لا توجد مقاطع مشتركة في هذا النطاق.',
  },
  'passages.showMore': { en: 'Show more', ar: 'عرض المزيد' },
  'passages.showLess': { en: 'Show less', ar: 'عرض أقل' },
  'passages.weakCount': {
    en: { one: '{count} weaker match', other: '{count} weaker matches' },
    ar: {
      one: 'آية واحدة أقل شبهًا',
      two: 'آيتان أقل شبهًا',
      few: '{count} آيات أقل شبهًا',
      other: '{count} آية أقل شبهًا',
    },
  },

  'compare.title': { en: 'Compare', ar: 'مقارنة' },
  'compare.with': { en: 'Compare with {title}', ar: 'مقارنة مع {title}' },
  'compare.added': { en: 'Added in {title}', ar: 'زيادة في {title}' },
  'compare.missing': { en: 'Missing from {title}', ar: 'لم يرد في {title}' },
  'compare.changed': { en: 'Changed', ar: 'اختلاف في اللفظ' },
  'compare.moved': { en: 'Moved', ar: 'تقديم وتأخير' },
  'compare.identical': {
    en: 'The two verses are the same, word for word.',
    ar: 'الآيتان متطابقتان في اللفظ.',
  },
  'compare.play': { en: 'Play {title}', ar: 'تشغيل تلاوة {title}' },
  'compare.pause': { en: 'Pause {title}', ar: 'إيقاف تلاوة {title} مؤقتًا' },
  'compare.next': { en: 'How the next verse begins', ar: 'مطلع الآية التالية' },
  'compare.after': { en: 'After {title}', ar: 'بعد {title}' },
  'compare.afterSurah': {
    en: '{title} ends its surah. Next is {surah}',
    ar: '{title} آخر السورة، وتليها سورة {surah}',
  },
  'compare.afterQuran': {
    en: '{title} is the last verse of the Quran',
    ar: '{title} آخر آية في المصحف',
  },
  'compare.translation': { en: 'Translation', ar: 'ترجمة المعاني' },
} satisfies MessageCatalog;
