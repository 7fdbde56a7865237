import type { Language } from '../types';

/** Anything but printable ASCII and the Arabic letters of an Arabic keyboard. */
const UNUSUAL_CHARACTER = /[^ -~ء-غف-ي]/;
const APOSTROPHES = /['`´‘’‛′\u02B9-\u02BF]/g;

/** Soft hyphen, direction and zero-width controls, private-use glyphs and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\uFE00-\uFE0F\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\uE000-\uF8FF\uFEFF]/g;

/** NFKD would turn these into spaces or words: spacing vowel signs, and the honorifics ﷺ and ﷻ. */
const DECORATIVE_FORMS = /[\uFC5E-\uFC63\uFDFA\uFDFB\uFE70-\uFE7F]/g;

/** King Fahd Complex fonts draw a free-standing ligature of this range as a verse number. */
const VERSE_NUMBER_GLYPH = /\s[\uFC00-\uFD1D](?=\s|$)/g;

/** Urdu fonts draw ﷲ without its alef, so Urdu text puts one before it. */
const ALLAH_LIGATURE = /[ا\uFE8D]?\uFDF2/g;

const BASMALA_LIGATURE = /\uFDFD/g;
const BASMALA = 'بسم الله الرحمن الرحيم';

const LATIN_ACCENTS = /[\u0300-\u036F]/g;

/** Vowel signs, Quranic annotation and tatweel. The dagger alef (U+0670) stands for a letter. */
const SILENT_MARKS =
  /[\u0610-\u061A\u064B-\u065F\u06D6-\u06DC\u06DF-\u06E8\u06EA-\u06ED\u0898-\u089F\u08CA-\u08FF\u0640]/g;

/** A combining hamza that NFC does not compose, with its seat where it has one. */
const SEATED_HAMZA = /[ىیٮ][\u064B-\u0651]*[\u0654\u0655]|[وي][\u064B-\u0651\u0656]*\u0655/g;
const UNSEATED_HAMZA = /[\u0654\u0655\u0674]/g;

/** Inside a word, a small ya or waw stands for a letter; at its end, for a lengthened vowel. */
const MEDIAL_SMALL_YA = /[\u06E7\u06E6](?=[\u064B-\u0653]*[ء-ي])/g;
const MEDIAL_SMALL_WAW = /\u06E5(?=[\u064B-\u0653]*[ء-ي])/g;

/** Persian, Urdu and font-specific letters, with the Arabic letter that each stands for. */
const LETTER_SUBSTITUTIONS: readonly (readonly [RegExp, string])[] = [
  [/[کڪګ]/g, 'ك'],
  [/[یېۍے]/g, 'ي'],
  [/ٮ/g, 'ى'],
  [/ۓ/g, 'ئ'],
  [/[ہھەۀۂ]/g, 'ه'],
  [/ۃ/g, 'ة'],
  [/ں/g, 'ن'],
  [/[ٱٳ\u0870-\u0882]/g, 'ا'],
  [/ٲ/g, '\u0670'],
];

/** Letters of other scripts form words too, so that they fail to match instead of being ignored. */
const WORD =
  /[a-z\u00DF-\u00F6\u00F8-\u024F\u0370-\u05FF\u0904-\u1FFF\u3040-\uD7A3]+|[\u0670ء-ي\u0671-\u06D3]+/g;

/** Alef wasla, dagger alef, and the signs that only mushaf orthographies use. */
const MUSHAF_MARK =
  /[\u0656-\u065E\u0670\u06DF-\u06E8\u06EA-\u06ED\u08F0-\u08F3]|[\u066E\u0671\u0672\uFB50\uFB51]/;

export function hasMushafMarks(text: string): boolean {
  return MUSHAF_MARK.test(text);
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

function standardizeCharacters(text: string): string {
  if (!UNUSUAL_CHARACTER.test(text)) return text;
  const unnumberedText = hasMushafMarks(text) ? text.replace(VERSE_NUMBER_GLYPH, ' ') : text;
  const composedText = removeInvisibleCharacters(unnumberedText)
    .replace(DECORATIVE_FORMS, '')
    .replace(ALLAH_LIGATURE, 'الله')
    .replace(BASMALA_LIGATURE, ` ${BASMALA} `)
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(SEATED_HAMZA, 'ئ')
    .replace(UNSEATED_HAMZA, 'ء')
    .replace(MEDIAL_SMALL_YA, 'ي')
    .replace(MEDIAL_SMALL_WAW, 'و')
    .replace(SILENT_MARKS, '');
  return LETTER_SUBSTITUTIONS.reduce(
    (result, [pattern, letter]) => result.replace(pattern, letter),
    composedText,
  );
}

/**
 * Splits typed or pasted text into lowercase words without vowel signs, accents, digits or
 * punctuation. A word keeps its hamza seats, ة, ى and dagger alefs: see `foldWord`.
 */
export function extractWords(text: string): string[] {
  return standardizeCharacters(text.replace(APOSTROPHES, '')).toLowerCase().match(WORD) ?? [];
}

/** Persian, Urdu and IndoPak texts write the conjunction و apart; the Quran's text never does. */
export function extractQueryWords(query: string): string[] {
  const words = extractWords(query);
  if (!words.includes('و')) return words;
  return words
    .join(' ')
    .replace(/(^| )و (?=[ء-ي])/g, '$1و')
    .split(' ');
}

/** `word` must come from `extractWords`, which never mixes scripts in a word. */
export function getWordLanguage(word: string): Language {
  return word >= '\u0600' && word < '\u0700' ? 'ar' : 'en';
}

export function joinHyphenatedWords(text: string): string {
  return text.replace(/\b[-\u2010\u2011]\b/g, '');
}

/** Counts what a reader sees as characters: a letter with its vowel signs is one. */
export function countVisibleCharacters(text: string): number {
  return standardizeCharacters(text).trim().length;
}
