import type { MessageCatalog } from '../types';

export const SEARCH_MESSAGES = {
  'search.title': { en: 'Search the Quran', ar: 'ابحث في القرآن' },
  'search.options': { en: 'Search options', ar: 'خيارات البحث' },
  'search.scope': { en: 'Search in', ar: 'البحث في' },
  'search.mode': { en: 'Match', ar: 'المطابقة' },
  'search.mode.words': { en: 'Words', ar: 'كلمات' },
  'search.mode.phrase': { en: 'Phrase', ar: 'عبارة' },
  'search.mode.ref': { en: 'Reference', ar: 'موضع آية' },
  'search.wholeWords': { en: 'Whole words', ar: 'كلمات كاملة' },
  'search.placeholder.words': { en: 'A word, surah or topic', ar: 'كلمة أو سورة أو موضوع' },
  'search.placeholder.phrase': { en: 'An exact phrase', ar: 'عبارة بنصّها' },
  'search.placeholder.ref': { en: 'A reference, like 2:255', ar: 'موضع آية، مثل ٢:٢٥٥' },
  'search.hint.words': {
    en: 'Find the verses that hold all of your words, with or without diacritics.',
    ar: 'اعثر على الآيات التي تجمع كلماتك، ولا حاجة إلى كتابة التشكيل.',
  },
  'search.hint.phrase': {
    en: 'Find the verses that hold your words together and in order.',
    ar: 'اعثر على الآيات التي ترد فيها كلماتك متتالية.',
  },
  'search.hint.ref': {
    en: 'Enter a surah’s name or number, then a verse if you wish.',
    ar: 'اكتب اسم السورة أو رقمها، ثم رقم الآية إن شئت.',
  },
  'search.recent': { en: 'Recent searches', ar: 'عمليات البحث الأخيرة' },
  'search.removeRecent': { en: 'Remove {query}', ar: 'حذف {query}' },

  'search.tooShort': {
    en: 'Type at least {count} characters',
    ar: { two: 'اكتب حرفين على الأقل', other: 'اكتب {count} أحرف على الأقل' },
  },
  'search.tooLong': {
    en: 'Search must be at most {count} characters',
    ar: 'يجب ألا يزيد نص البحث على {count} حرف',
  },
  'search.juzOutOfRange': { en: 'Juz must be 1–{max}', ar: 'يجب أن يكون رقم الجزء من ١ إلى {max}' },
  'search.pageOutOfRange': {
    en: 'Page must be 1–{max}',
    ar: 'يجب أن يكون رقم الصفحة من ١ إلى {max}',
  },
  'search.ambiguousSurah': { en: 'Several surahs match', ar: 'أكثر من سورة تطابق هذا الاسم' },
  'search.invalidReference': {
    en: 'Enter a reference such as 2:255',
    ar: 'اكتب موضع الآية، مثل ٢:٢٥٥',
  },

  'search.goTo': { en: 'Go to {title}', ar: 'انتقل إلى {title}' },
  'search.surah': { en: '{name}', ar: 'سورة {name}' },
  'search.topic': { en: 'Topic: {title}', ar: 'موضوع: {title}' },
  'search.occurrences': {
    en: { one: '{count} occurrence', other: '{count} occurrences' },
    ar: {
      zero: 'لم ترد',
      one: 'وردت مرة واحدة',
      two: 'وردت مرتين',
      few: 'وردت {count} مرات',
      other: 'وردت {count} مرة',
    },
  },
  'search.capped': {
    en: 'Only the first {count} verses are shown. Refine your search to see the rest.',
    ar: 'تُعرض أول {count} آية فقط. ضيّق بحثك لترى البقية.',
  },

  'search.noMatch': { en: 'No verses found', ar: 'لم يُعثر على آيات' },
  'search.noMatchHint': {
    en: 'Try changing the scope, or check the spelling.',
    ar: 'جرّب تغيير نطاق البحث، أو تحقّق من الإملاء.',
  },
  'search.didYouMean': { en: 'Did you mean', ar: 'هل تقصد' },
  'search.closest': { en: 'Closest verses', ar: 'أقرب الآيات' },
  'search.widen.scope': { en: 'Search both texts', ar: 'ابحث في النصّين' },
  'search.widen.mode': { en: 'Search as words', ar: 'ابحث بالكلمات' },
  'search.widen.wholeWords': { en: 'Turn off Whole words', ar: 'أوقف «كلمات كاملة»' },

  'results.language': { en: 'Show', ar: 'العرض' },
  'results.totals': {
    en: { one: '{verses} in {count} surah', other: '{verses} in {count} surahs' },
    ar: {
      one: '{verses} في سورة واحدة',
      two: '{verses} في سورتين',
      few: '{verses} في {count} سور',
      other: '{verses} في {count} سورة',
    },
  },
  'results.hiddenMatch.ar': {
    en: 'The match is in the Arabic text',
    ar: 'المطابقة في النص العربي',
  },
  'results.hiddenMatch.en': {
    en: 'The match is in the English text',
    ar: 'المطابقة في الترجمة الإنجليزية',
  },

  'forms.title': { en: 'Word forms', ar: 'صيغ الكلمة' },
  'forms.matched': { en: 'Matched words', ar: 'الصيغ المطابقة' },
  'forms.inner': { en: 'Inside other words', ar: 'داخل كلمات أخرى' },
  'forms.includeAll': { en: 'Include all', ar: 'تضمين الكل' },
  'forms.excludeAll': { en: 'Exclude all', ar: 'استبعاد الكل' },

  'distribution.title': { en: 'Where it occurs', ar: 'مواضع الورود' },
  'distribution.revelation': { en: 'Place of revelation', ar: 'مكان النزول' },
  'distribution.all': { en: 'All surahs', ar: 'كل السور' },
  'distribution.chartHint': {
    en: 'Tap a bar to jump to that surah’s verses.',
    ar: 'اضغط عمود السورة للانتقال إلى آياتها.',
  },
  'distribution.narrow': { en: 'Narrow to one surah', ar: 'حصر النتائج في سورة' },
  'distribution.empty': {
    en: 'It does not occur in these surahs.',
    ar: 'لا نتائج في هذه السور.',
  },

  'filter.surah': { en: 'Only {name}', ar: 'سورة {name} فقط' },
  'filter.meccan': { en: 'Only Meccan surahs', ar: 'السور المكية فقط' },
  'filter.medinan': { en: 'Only Medinan surahs', ar: 'السور المدنية فقط' },
  'filter.remove': { en: 'Remove filter: {name}', ar: 'إلغاء التصفية: {name}' },
  'filter.clear': { en: 'Clear filters', ar: 'إلغاء التصفية' },
  'filter.noMatchHint': {
    en: 'Your filters leave out every match.',
    ar: 'التصفية الحالية تستبعد كل النتائج.',
  },
  'filter.showVerses': {
    en: { one: 'Show {count} verse', other: 'Show {count} verses' },
    ar: {
      zero: 'لا آيات',
      one: 'عرض آية واحدة',
      two: 'عرض آيتين',
      few: 'عرض {count} آيات',
      other: 'عرض {count} آية',
    },
  },
} satisfies MessageCatalog;
