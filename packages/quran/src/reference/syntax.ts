import { convertToAsciiDigits } from '../digits';
import { foldWord } from '../search/folding';
import { extractWords, removeInvisibleCharacters } from '../search/words';

/** Words that say what a name or a number is. Patterns apply to folded words. */
const LABEL_PATTERNS = {
  surah: /^(?:s(?:u|oo|ou)ra[ht]?|s(?:u|oo)ratu[lnrstdz]?|sourate|chapter|سور[هت])$/,
  verse: /^(?:verses?|aa?yaa?[ht]?s?|ayat[ue]l?|(?:ال)?ء?اي(?:ه|ت|ات|تان))$/,
  juz: /^(?:juzz?u?|juza|(?:si)?parah?|part|(?:ال)?جزء?|پاره)$/,
  page: /^(?:page|pg|(?:ال)?صفحه)$/,
};

/** Ignored beside a number. Elsewhere such a word may start a name, as "no" starts Noah. */
const FILLER_WORD =
  /^(?:quran|koran|qs?|s|ch|vv?|vs|from|to|no|number|https?|www|com|القران|رقم|من|الي)$/;

export type Label = keyof typeof LABEL_PATTERNS;

const LABELS = Object.keys(LABEL_PATTERNS) as Label[];

/** A hyphen is a minus sign only where it cannot separate two numbers. */
const NUMBER = /(?:^-|:-)?\d+/g;

const RANGE_SEPARATOR = /[-\u2010-\u2015\u2212~\u0640]|\.\.|\bto\b|[اإ]ل[ىي]/i;

export interface ReferenceSyntax {
  /** The words that are not labels. */
  nameWords: string[];
  labels: Label[];
  numbers: number[];
  /** The index in `numbers` of the last one that follows a dash or "to", or -1. */
  rangeEndIndex: number;
  startsWithNumber: boolean;
}

function findLabel(word: string): Label | undefined {
  const key = foldWord(word);
  return LABELS.find((label) => LABEL_PATTERNS[label].test(key));
}

/** "Of" is dropped so that "Verse of Light" and "Light Verse" are one name. */
export function listNameWords(text: string): string[] {
  return extractWords(text).filter((word) => word !== 'of' && !findLabel(word));
}

function listNameWordsBesideNumber(text: string): string[] {
  return listNameWords(text).filter((word) => !FILLER_WORD.test(foldWord(word)));
}

export function parseReferenceText(text: string): ReferenceSyntax {
  const plainText = convertToAsciiDigits(removeInvisibleCharacters(text).normalize('NFKC'));
  const numbers = (plainText.match(NUMBER) ?? []).map((match) => Number(match.replace(':', '')));
  const precedingTexts = plainText.split(/\d+/).slice(0, numbers.length);
  return {
    nameWords: numbers.length > 0 ? listNameWordsBesideNumber(text) : listNameWords(text),
    labels: extractWords(text).flatMap((word) => findLabel(word) ?? []),
    numbers,
    rangeEndIndex: precedingTexts
      .map(
        (gap, index) =>
          index > 0 && RANGE_SEPARATOR.test(gap) && listNameWordsBesideNumber(gap).length === 0,
      )
      .lastIndexOf(true),
    startsWithNumber: /^\s*\d/.test(plainText),
  };
}
