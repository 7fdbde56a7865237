import { normalizeArabicText } from '../normalization';

const DAGGER_ALEF = /\u0670/g;
const FOLDABLE_LETTER = /[\u0670أإآؤئىة]/;

/** A final alef maqsura is written in everyday spelling too, so its dagger alef adds no letter. */
const FINAL_ALEF_MAQSURA = /[ىي]\u0670$|\u0670[ىي]$/;

/** A dagger alef, with the waw, ya or alef that carries it in words such as الصلوٰة and التورىٰة. */
const LONG_ALEF = /(?:و\u0670|\u0670و)(?:ا$|(?=ة))|[ىا]\u0670|\u0670ى?/g;

/** IndoPak texts put dagger alefs on the opening letters يس, حم and طه, which take no alef. */
const OPENING_LETTERS = /^([يحط])\u0670([سمه])\u0670?$/;

/**
 * The index key of a word from `extractWords`: the base normalization, with a dagger alef written
 * out and with one form for a hamza on waw, on ya or on the line.
 */
export function foldWord(word: string): string {
  if (!FOLDABLE_LETTER.test(word)) return word;
  const spelledWord = word
    .replace(OPENING_LETTERS, '$1$2')
    .replace(FINAL_ALEF_MAQSURA, 'ى')
    .replace(LONG_ALEF, 'ا');
  return normalizeArabicText(spelledWord).replace(/[ؤئ]/g, 'ء');
}

export function foldDistinct(words: readonly string[]): string[] {
  return Array.from(new Set(words.map(foldWord))).filter((key) => key !== '');
}

/** The keys that a query word stands for. A final يء is often typed as one letter, as in شئ. */
export function listQueryKeys(word: string): string[] {
  return word.endsWith('ئ') ? foldDistinct([word, `${word.slice(0, -1)}يء`]) : [foldWord(word)];
}

/** Other ways to spell a word, each applied on its own. */
const LOOSE_RESPELLINGS: readonly (readonly [RegExp, string])[] = [
  [DAGGER_ALEF, ''], // الرحمٰن
  [/وة$/, 'اة'], // الصلوة
  [/^اليل/, 'الليل'],
  [/اوو/, 'او'], // داوود
  [/او(?!و)/, 'اوو'], // داود
  [/ؤ|ء(?=و)/, 'ءو'], // رؤف
  [/ئ/g, 'يء'], // شئا
  [/[ىي]ء|ائ/g, 'ئ'], // امرىء, ملائه
  [/[ءؤئ]/g, 'ا'], // يسئلون
  [/ءا/g, 'ا'], // ءادم
  [/(.)[أإ]/g, '$1ء'], // يقرأون
  [/آ/g, 'ءا'], // سوآتهما
];

/**
 * Adds keys that may belong to another word, such as بأس for بئس, so they are tried only after
 * `listQueryKeys` finds nothing.
 */
export function listLooseQueryKeys(word: string): string[] {
  const respellings = LOOSE_RESPELLINGS.map(([pattern, letters]) => word.replace(pattern, letters));
  return foldDistinct([word, ...respellings.filter((respelling) => respelling !== word)]);
}

/** A respelling matches only a whole word: as a prefix, راف for رؤف would find رافعك. */
export function isPrefixKey(word: string, key: string): boolean {
  if (endsWithTaMarbuta(word)) return false;
  return key === word || key === foldWord(word) || key === foldWord(word.replace(DAGGER_ALEF, ''));
}

/** A final ة can only end a word, so such a query word is not a prefix. */
export function endsWithTaMarbuta(word: string): boolean {
  return word.endsWith('ة');
}

/** Leaves each hamza's bare seat, as in المومنون. Before a waw the usual seat is a waw. */
export function removeHamzas(word: string): string {
  return word.replace(/ؤ|ء(?=و)/g, 'و').replace(/ئ/g, 'ي');
}
