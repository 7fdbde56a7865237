import type { SurahMetric, VerseMetric } from '@mathani/content/stats';
import type { MessageKey } from '@/i18n/messages';

export const VERSE_METRICS: readonly VerseMetric[] = ['wordCount', 'letterCount', 'dotCount'];
export const SURAH_METRICS: readonly SurahMetric[] = ['verseCount', ...VERSE_METRICS];

/** The message that gives a `count` of each metric with its unit. */
export const METRIC_UNIT_KEYS = {
  verseCount: 'count.verses',
  wordCount: 'count.words',
  letterCount: 'count.letters',
  dotCount: 'count.dots',
} satisfies Record<SurahMetric, MessageKey>;
