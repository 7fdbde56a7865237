import { isValidLocation, isValidVerseId } from '@mathani/content';
import type { VerseId } from '@mathani/quran';
import * as v from 'valibot';

export const MIN_FONT_SIZE = 16;
export const MAX_FONT_SIZE = 40;
export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so that an emoji outside the BMP is one character and not two. */
export function countCharacters(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;
}

const languageChoiceSchema = v.picklist(['ar', 'en', 'both']);
const idSchema = v.pipe(v.string(), v.uuid());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const settingsSchema = v.object({
  uiLanguage: v.optional(v.picklist(['ar', 'en']), 'en'),
  defaultDisplay: v.optional(languageChoiceSchema, 'both'),
  fontSize: v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(MIN_FONT_SIZE), v.maxValue(MAX_FONT_SIZE)),
    28,
  ),
  continueNextSurah: v.optional(v.boolean(), false),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
});

export const readingPositionSchema = v.pipe(
  v.object({
    surah: v.number(),
    verse: v.number(),
    displayMode: languageChoiceSchema,
    updatedAt: timestampSchema,
  }),
  v.check((position) => isValidLocation(position)),
);

export const searchHistoryEntrySchema = v.object({
  id: idSchema,
  query: v.pipe(v.string(), v.nonEmpty()),
  scope: languageChoiceSchema,
  mode: v.picklist(['words', 'phrase', 'ref']),
  createdAt: timestampSchema,
});

export const bookmarkSchema = v.object({
  id: idSchema,
  verseId: v.pipe(v.string(), v.check(isValidVerseId)),
  note: v.pipe(
    v.string(),
    v.check((note) => countCharacters(note) <= MAX_NOTE_LENGTH),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** What the user has already been told, so that a notice does not return on every launch. */
export const acknowledgementSchema = v.object({
  damagedRecordCount: v.number(),
  formatVersion: v.number(),
});

/** The direction that the last reload was meant to apply. */
export const reloadAttemptSchema = v.object({ isRightToLeft: v.boolean() });

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ReadingPosition = v.InferOutput<typeof readingPositionSchema>;
export type SearchHistoryEntry = v.InferOutput<typeof searchHistoryEntrySchema>;
export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
export type BookmarksByVerseId = Readonly<Record<VerseId, Bookmark>>;
