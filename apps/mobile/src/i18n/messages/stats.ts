import type { MessageCatalog } from '../types';
import { LETTER_MESSAGES } from './letters';

export const STATS_MESSAGES = {
  ...LETTER_MESSAGES,

  'count.letters': {
    en: { one: '{count} letter', other: '{count} letters' },
    ar: {
      one: 'حرف واحد',
      two: 'حرفان',
      few: '{count} أحرف',
      many: '{count} حرفًا',
      other: '{count} حرف',
    },
  },
  'count.dots': {
    en: { one: '{count} dot', other: '{count} dots' },
    ar: {
      zero: 'بلا نقاط',
      one: 'نقطة واحدة',
      two: 'نقطتان',
      few: '{count} نقاط',
      other: '{count} نقطة',
    },
  },

  'stats.level': { en: 'Level', ar: 'المستوى' },
  'stats.level.verse': { en: 'Verse', ar: 'آية' },
  'stats.level.surah': { en: 'Surah', ar: 'سورة' },
  'stats.level.quran': { en: 'Whole Quran', ar: 'القرآن كله' },
  'stats.changeSurah': { en: 'Change surah: {title}', ar: 'تغيير السورة: {title}' },
  'stats.changeVerse': { en: 'Change verse: {title}', ar: 'تغيير الآية: {title}' },
  'stats.chooseVerse': { en: 'Choose a verse', ar: 'اختر آية' },
  'stats.show': { en: 'Show stats', ar: 'عرض الإحصاء' },

  'stats.surahCount': { en: 'Surahs', ar: 'السور' },
  'stats.verseCount': { en: 'Verses', ar: 'الآيات' },
  'stats.wordCount': { en: 'Words', ar: 'الكلمات' },
  'stats.letterCount': { en: 'Letters', ar: 'الحروف' },
  'stats.dotCount': { en: 'Dots', ar: 'النقاط' },

  'stats.metric': { en: 'Metric', ar: 'المقياس' },
  'stats.bySurah': { en: '{metric} in each surah', ar: '{metric} في كل سورة' },
  'stats.byVerse': { en: '{metric} in each verse', ar: '{metric} في كل آية' },

  'stats.longest': { en: 'Longest verse', ar: 'أطول آية' },
  'stats.shortest': { en: 'Shortest verse', ar: 'أقصر آية' },
  'stats.ties': {
    en: { one: 'tied with {count} other', other: 'tied with {count} others' },
    ar: {
      one: 'تساويها آية أخرى',
      two: 'تساويها آيتان أخريان',
      few: 'تساويها {count} آيات أخرى',
      other: 'تساويها {count} آية أخرى',
    },
  },

  'stats.letterTable': { en: 'Letter by letter', ar: 'حرفًا حرفًا' },
  'stats.letter': { en: 'Letter', ar: 'الحرف' },
  'stats.occurrences': { en: 'Count', ar: 'العدد' },
  'stats.total': { en: 'Total', ar: 'المجموع' },
  'stats.letterRow': {
    en: '{name}: count {letterCount}, dots {dotCount}',
    ar: '{name}: العدد {letterCount}، النقاط {dotCount}',
  },
  'stats.absentLetters': { en: 'Letters that do not occur', ar: 'حروف لم ترد' },

  'counting.title': { en: 'How we count', ar: 'طريقة العدّ' },
  'counting.introduction': {
    en: 'Published totals differ, because editions spell and divide words differently. We count the text that you read here: Tanzil’s Uthmani edition 1.1, in the reading of Hafs.',
    ar: 'تختلف الأعداد المنشورة لاختلاف الطبعات في رسم الكلمات وفصلها. ونحن نعدّ النص الذي تقرؤه هنا: نص «تنزيل» بالرسم العثماني، الإصدار ١٫١، برواية حفص.',
  },
  'counting.verseCount': {
    en: 'The basmala is the first verse of Al-Fatiha. Where it heads another surah, it is not counted. The longest and shortest verses are measured in letters.',
    ar: 'البسملة هي الآية الأولى من الفاتحة، ولا تُعدّ في أوائل السور الأخرى. ويُقاس طول الآية بعدد حروفها.',
  },
  'counting.wordCount': {
    en: 'Words are separated by spaces, so an attached particle is part of its word. Pause marks and the hizb and sajda signs are not words.',
    ar: 'الكلمة ما وقع بين مسافتين، فالواو والباء ونحوهما جزء من الكلمة المتصلة بها. ولا تُعدّ علامات الوقف والحزب والسجدة كلمات.',
  },
  'counting.letterCount': {
    en: 'Each written letter counts once, even with a shadda. Vowel marks and small letters, such as the dagger alef, do not count.',
    ar: 'يُعدّ الحرف المرسوم مرة واحدة وإن كان مشدّدًا. ولا تُعدّ الحركات ولا الحروف الصغيرة كالألف الخنجرية.',
  },
  'counting.dotCount': {
    en: 'Only the letters below have dots. This edition writes a final ya without them, so it is counted with alef maqsura.',
    ar: 'النقاط للحروف الآتية وحدها. والياء المتطرفة تُرسم في هذا النص بلا نقاط، فتُعدّ مع الألف المقصورة.',
  },

  'chart.surahAxis': { en: 'Surah', ar: 'سورة' },
  'chart.verseAxis': { en: 'Verse', ar: 'آية' },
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
