import type { MessageCatalog } from '../types';

export const TOPICS_MESSAGES = {
  'topics.filter': { en: 'Find a topic', ar: 'ابحث عن موضوع' },
  'topics.headings': { en: 'All headings', ar: 'كل الأبواب' },
  'topics.count': {
    en: { one: '{count} topic', other: '{count} topics' },
    ar: {
      one: 'موضوع واحد',
      two: 'موضوعان',
      few: '{count} مواضيع',
      many: '{count} موضوعًا',
      other: '{count} موضوع',
    },
  },
  'topics.noMatch': { en: 'No topics found', ar: 'لا توجد مواضيع مطابقة' },
  'topics.noMatchHint': {
    en: 'Try another word in Arabic or English, or look for it in the verses.',
    ar: 'جرّب كلمة أخرى بالعربية أو الإنجليزية، أو ابحث عنها في الآيات.',
  },
  'topics.searchVerses': { en: 'Search the verses', ar: 'البحث في الآيات' },
  'topics.unknown': { en: 'There is no such topic.', ar: 'هذا الموضوع غير موجود.' },
  'topics.notice': {
    en: 'Topics were labelled by a language model as an aid to study. No scholar has reviewed them.',
    ar: 'صنّف هذه المواضيع نموذج لغوي لتكون عونًا على الدراسة، ولم يراجعها أحد من أهل العلم.',
  },
} satisfies MessageCatalog;
