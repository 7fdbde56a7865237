import { convertToAsciiDigits } from '../digits';
import type { ReferenceResolver } from '../reference/resolver';
import { extractQueryWords, extractWords, removeInvisibleCharacters } from './words';

const DIGIT = /[\d٠-٩۰-۹]/;
const VOWEL_SIGN = /[\u064B-\u0652]/;

/** Stands where a citation was, so that it still separates two pasted verses. */
const END_OF_VERSE = ' ۝ ';

const SOURCE_CREDIT = /https?:\/\/\S+|sah(?:ee|i)h international/gi;

/** Where sites and apps put a citation. The first group of each pattern is the candidate. */
const CITATION_PATTERNS = [
  /^(.+)$/gm,
  /[([]([^()[\]]+)[)\]]/g,
  /[﴾﴿}»"”.—–|]([^﴾﴿}»"”.—–|\n]+)$/gm,
  /(?:^|\s)((?:sura[ht]? )?[a-z][\w'’-]* \(?\d+:\d+\)?)/gi,
];

const VERSE_SEPARATOR = /۝|[([{﴾﴿]\s*\d+\s*[)\]}﴾﴿]|[\s\u200F]\d+(?=\s+[ء-ي۞ٱ])/;
const BASMALA_HEADING = /^بسم الل\u0670?ه الرحم\u0670?ن الرحيم /;

/** Removes references such as "(Al-Baqara 2:255)" and "[البقرة: ٢٥٥]" from beside pasted text. */
export function removeCitations(
  query: string,
  findGoToTargets: ReferenceResolver['findGoToTargets'],
): string {
  if (!DIGIT.test(query)) return query;
  // A vowelled word before a number is the end of a verse, even if a surah is named after it.
  const isCitation = (text: string): boolean =>
    DIGIT.test(text) &&
    (text.includes(':') || !VOWEL_SIGN.test(text)) &&
    findGoToTargets(text).length > 0;
  const plainQuery = convertToAsciiDigits(removeInvisibleCharacters(query));
  const uncitedQuery = CITATION_PATTERNS.reduce(
    (text, pattern) =>
      text.replace(pattern, (match, candidate: string) =>
        isCitation(candidate) ? END_OF_VERSE : match,
      ),
    plainQuery.replace(SOURCE_CREDIT, ''),
  );
  return extractWords(uncitedQuery).length > 0 ? uncitedQuery : plainQuery;
}

/** `text` must come from `removeCitations`. */
export function hadCitation(text: string): boolean {
  return text.includes(END_OF_VERSE);
}

/** The words of each verse in `text`, without the basmala that vowelled texts put before verse 1. */
export function splitPastedVerses(text: string): string[][] {
  return text
    .split(VERSE_SEPARATOR)
    .map((verseText) => extractQueryWords(verseText).join(' '))
    .map((words) => (VOWEL_SIGN.test(text) ? words.replace(BASMALA_HEADING, '') : words))
    .filter((words) => words !== '')
    .map((words) => words.split(' '));
}
