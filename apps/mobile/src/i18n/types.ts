import type { Language } from '@mathani/quran';
import type { PluralCategory } from 'make-plural';

/** The form is selected by the `count` parameter, and a missing form falls back to `other`. */
type PluralForms = Partial<Record<PluralCategory, string>> & { other: string };

export type Message = Record<Language, string | PluralForms>;

export type MessageCatalog = Record<`${string}.${string}`, Message>;

/** Values for `{name}` placeholders. A number is formatted in the interface's digits. */
export type MessageParameters = Record<string, string | number>;
