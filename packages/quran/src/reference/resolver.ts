import { createLazyGetter } from '../search/lazy';
import { createTextMatcher } from '../search/textMatcher';
import type { Surah } from '../types';
import { createPassageFinder } from './namedPassages';
import { createNameKeys, hasCommonKey } from './nameKeys';
import { INVALID_REFERENCE, resolveDivision, resolveInSurah, resolveNumbers } from './ranges';
import { createSurahFinder, type NameMatchKind } from './surahNames';
import { parseReferenceText, type ReferenceSyntax } from './syntax';
import type { DivisionKind, QuranOutline, Reference, ReferenceOutcome } from './types';

export interface ReferenceResolver {
  /** For text that is meant as a reference, so an unfinished or misspelled name is accepted. */
  resolveReference: (text: string) => ReferenceOutcome;
  /** For text that may be an ordinary query, so only a complete name is accepted. */
  findGoToTargets: (query: string) => Reference[];
  /** Best match first. A blank query gives every surah. */
  filterSurahs: (query: string) => Surah[];
}

const DIVISION_KINDS: readonly DivisionKind[] = ['juz', 'page'];
const COMPLETE_NAME: readonly NameMatchKind[] = ['exact', 'regional'];
const MIN_PARTIAL_NAME_LENGTH = 3;

/** Shorter ordinary words collide with regional spellings: "then" with At-Tin, "nor" with An-Nur. */
const MIN_UNLABELLED_REGIONAL_LENGTH = 5;

/** Longer than any name with its labels and numbers. */
const MAX_REFERENCE_LENGTH = 120;

const NAMED_JUZ = [
  { number: 29, names: ['tabarak', 'تبارك'] },
  { number: 30, names: ['amma', 'عم'] },
];

function findNamedJuz(nameWords: readonly string[]): number | undefined {
  const { loose } = createNameKeys(nameWords);
  const isTyped = (name: string): boolean => hasCommonKey(createNameKeys([name]).loose, loose);
  return NAMED_JUZ.find(({ names }) => names.some(isTyped))?.number;
}

function findDivisionNumber(kind: DivisionKind, syntax: ReferenceSyntax): number | undefined {
  const { nameWords, numbers } = syntax;
  if (nameWords.length === 0) return numbers.length === 1 ? numbers[0] : undefined;
  return kind === 'juz' ? findNamedJuz(nameWords) : undefined;
}

/** The more a query looks like a reference, the more loosely its name may be spelled. */
function listGoToMatchKinds({
  nameWords,
  labels,
  numbers,
}: ReferenceSyntax): readonly NameMatchKind[] {
  if (labels.includes('surah')) return [...COMPLETE_NAME, 'misspelled'];
  if (numbers.length > 0) return COMPLETE_NAME;
  return nameWords.join('').length >= MIN_UNLABELLED_REGIONAL_LENGTH ? COMPLETE_NAME : ['exact'];
}

export function createReferenceResolver(outline: QuranOutline): ReferenceResolver {
  const { surahs } = outline;
  const getSurahFinder = createLazyGetter(() => createSurahFinder(surahs));
  const getPassageFinder = createLazyGetter(createPassageFinder);

  /** Resolves every form that does not contain a surah's name. */
  function resolveUnnamed(syntax: ReferenceSyntax): ReferenceOutcome | undefined {
    const { nameWords, labels, numbers } = syntax;
    const kind = DIVISION_KINDS.find((divisionKind) => labels.includes(divisionKind));
    if (kind) {
      const number = findDivisionNumber(kind, syntax);
      return number === undefined ? INVALID_REFERENCE : resolveDivision(outline, kind, number);
    }
    if (nameWords.length === 0) {
      const lacksSurah =
        numbers.length === 1 && labels.includes('verse') && !labels.includes('surah');
      return lacksSurah ? INVALID_REFERENCE : resolveNumbers(outline, syntax);
    }
    if (numbers.length > 0) return undefined;
    const reference = getPassageFinder()(nameWords, labels.includes('verse'));
    return reference && { reference };
  }

  function resolveReference(text: string): ReferenceOutcome {
    const syntax = parseReferenceText(text);
    const outcome = resolveUnnamed(syntax);
    if (outcome) return outcome;
    const mayBePartial = syntax.nameWords.join('').length >= MIN_PARTIAL_NAME_LENGTH;
    const matches = getSurahFinder()(
      syntax.nameWords,
      mayBePartial ? [...COMPLETE_NAME, 'prefix', 'misspelled'] : COMPLETE_NAME,
    );
    const [surah, ...otherSurahs] = matches.map(({ number }) => number);
    if (surah === undefined) return { error: { code: 'surahOutOfRange', max: surahs.length } };
    if (otherSurahs.length === 0) return resolveInSurah(outline, surah, syntax);
    return { error: { code: 'ambiguousSurah', surahs: [surah, ...otherSurahs] } };
  }

  function resolveCompleteNames(syntax: ReferenceSyntax): ReferenceOutcome[] {
    return getSurahFinder()(syntax.nameWords, listGoToMatchKinds(syntax)).map(({ number }) =>
      resolveInSurah(outline, number, syntax),
    );
  }

  function findGoToTargets(query: string): Reference[] {
    if (query.length > MAX_REFERENCE_LENGTH) return [];
    const syntax = parseReferenceText(query);
    const unnamedOutcome = resolveUnnamed(syntax);
    const outcomes = unnamedOutcome ? [unnamedOutcome] : resolveCompleteNames(syntax);
    return outcomes.flatMap((outcome) => ('reference' in outcome ? [outcome.reference] : []));
  }

  function filterByName(nameWords: readonly string[]): Surah[] {
    const findSurahs = getSurahFinder();
    const matchesText = createTextMatcher(nameWords.join(' '));
    const matches = new Set([
      ...findSurahs(nameWords, COMPLETE_NAME),
      ...findSurahs(nameWords, ['prefix']),
      ...surahs.filter(({ meaningEn }) => matchesText(meaningEn)),
    ]);
    return matches.size > 0
      ? Array.from(matches)
      : findSurahs(nameWords, ['regionalPrefix', 'misspelled']);
  }

  function filterSurahs(query: string): Surah[] {
    const { nameWords, numbers } = parseReferenceText(query);
    if (nameWords.length === 0 && numbers.length > 0) {
      return surahs.filter(({ number }) => String(number).startsWith(String(numbers[0])));
    }
    return nameWords.length === 0 ? [...surahs] : filterByName(nameWords);
  }

  return { resolveReference, findGoToTargets, filterSurahs };
}
