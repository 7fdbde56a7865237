import { normalizeArabicText } from '../normalization';

/**
 * No word begins with a sukun or a shadda, so the ف of فَضْل and of فَضَّلَ is a root letter. The
 * jussive لْ is the exception.
 */
const CONJUNCTION = /^[وف]\u064E(?!.\u0651|[^ل]\u0652)/;

/** The name of God, alone or after a preposition. Its ال and ه are not affixes. */
const DIVINE_NAME = /^(?:[بت]?ا)?لله$/;

interface StemmingRule {
  pattern: RegExp;
  /** The rule is skipped when it would leave fewer letters than this. */
  minLength: number;
}

const STEMMING_RULES: readonly StemmingRule[] = [
  // Attached prepositions and the article.
  { pattern: /^(?:[بك]?ال|لل|[بل])/, minLength: 3 },
  // Pronoun, plural and case endings.
  { pattern: /(?:[كه]ما?|هن|ها|نا|ني|وا|ون|ين|تم|[هكيات])$/, minLength: 2 },
  // Prefixes of the imperfect.
  { pattern: /^[يت]/, minLength: 2 },
  // Long vowels and hamzas, which vary between the forms of a root.
  { pattern: /(?!^)[اويءئؤ]/g, minLength: 3 },
  { pattern: /^[اء]/, minLength: 3 },
];

/** The normalized form of the shown word `text`, without a leading و or ف. */
export function getBaseForm(text: string): string {
  return normalizeArabicText(text.replace(CONJUNCTION, ''));
}

/** A light stem that is equal for most inflections of a word, such as ينفعكم and نفعا. */
export function getStem(baseForm: string): string {
  if (DIVINE_NAME.test(baseForm)) return 'الله';
  return STEMMING_RULES.reduce((stem, { pattern, minLength }) => {
    const shortened = stem.replace(pattern, '');
    return shortened.length >= minLength ? shortened : stem;
  }, baseForm);
}
