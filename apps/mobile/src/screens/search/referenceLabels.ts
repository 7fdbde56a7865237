import type { Reference, VerseRange } from '@mathani/quran/reference';
import type { Locale } from '@/i18n/locale';

interface ReferenceLabels {
  title: string;
  detail?: string;
}

/** `range` must lie within one surah. */
function formatRange({ start, end }: VerseRange, locale: Locale): string {
  const title = locale.formatVerseTitle(start);
  return end.verse === start.verse ? title : `${title}–${locale.formatNumber(end.verse)}`;
}

export function describeReference(reference: Reference, locale: Locale): ReferenceLabels {
  const { formatMessage, formatVerseTitle } = locale;
  const { start, end } = reference;
  switch (reference.kind) {
    case 'surah':
      return {
        title: formatMessage('search.surah', { name: locale.getSurahName(start.surah) }),
        detail: formatMessage('count.verses', { count: end.verse }),
      };
    case 'verses':
      return { title: formatRange(reference, locale) };
    case 'juz':
      return {
        title: formatMessage('verse.juz', { juz: reference.number }),
        detail: formatVerseTitle(start),
      };
    case 'page':
      return {
        title: formatMessage('verse.page', { page: reference.number }),
        detail: formatVerseTitle(start),
      };
    case 'named':
      return {
        title: locale.getTitle({ titleAr: reference.nameAr, titleEn: reference.nameEn }),
        detail: locale.formatReference(start),
      };
  }
}
