import { diffArrays } from 'diff';
import { getBaseForm, getStem } from './stems';
import { listWords } from './words';

/** `missing` words are only in the source verse, and `added` words only in the other verse. */
export const DIFFERENCE_KINDS = ['changed', 'moved', 'missing', 'added'] as const;

export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

/** The words of one verse that differ, by token index. */
export type WordDifferences = ReadonlyMap<number, DifferenceKind>;

export interface VerseDiff {
  source: WordDifferences;
  other: WordDifferences;
}

interface ComparableWord {
  tokenIndex: number;
  spelling: string;
  stem: string;
}

/** A word outside the common subsequence. A *hunk* lies between two common runs. */
interface UnmatchedWord extends ComparableWord {
  hunkIndex: number;
  kind: DifferenceKind | null;
}

/**
 * Marks that the mushaf adds or omits because of the neighbouring word: the shadda of an assimilated
 * first letter, the sukun, the madda, the small meem, and a final long vowel in small script.
 */
const CONTEXTUAL_MARKS = /^(.)\u0651|[\u0670\u06E5\u06E6](?=\u0653?$)|[\u0652\u0653\u06E2\u06ED]/g;

/** Each rule pairs up the words that the rules before it have left. */
const PAIRING_RULES: readonly {
  kind: DifferenceKind;
  isPair: (a: UnmatchedWord, b: UnmatchedWord) => boolean;
}[] = [
  { kind: 'changed', isPair: (a, b) => a.stem === b.stem && a.hunkIndex === b.hunkIndex },
  { kind: 'moved', isPair: (a, b) => a.spelling === b.spelling },
  { kind: 'changed', isPair: (a, b) => a.stem === b.stem },
];

function listComparableWords(textAr: string): ComparableWord[] {
  return listWords(textAr).map(({ tokenIndex, text }) => ({
    tokenIndex,
    spelling: text.replace(CONTEXTUAL_MARKS, '$1'),
    stem: getStem(getBaseForm(text)),
  }));
}

function findUnmatchedWords(
  sourceText: string,
  otherText: string,
): Record<keyof VerseDiff, UnmatchedWord[]> {
  const changes = diffArrays(listComparableWords(sourceText), listComparableWords(otherText), {
    comparator: (a, b) => a.spelling === b.spelling,
  });
  const source: UnmatchedWord[] = [];
  const other: UnmatchedWord[] = [];
  let hunkIndex = 0;
  for (const { value, added, removed } of changes) {
    if (added || removed) {
      (added ? other : source).push(...value.map((word) => ({ ...word, hunkIndex, kind: null })));
    } else {
      hunkIndex += 1;
    }
  }
  return { source, other };
}

/** An unpaired word is `changed` where the opposite verse has an unpaired word in the same hunk. */
function classifyWords(
  words: readonly UnmatchedWord[],
  oppositeWords: readonly UnmatchedWord[],
  oneSidedKind: DifferenceKind,
): WordDifferences {
  const replacedHunks = new Set(
    oppositeWords.filter(({ kind }) => kind === null).map(({ hunkIndex }) => hunkIndex),
  );
  return new Map(
    words.map(({ tokenIndex, hunkIndex, kind }) => [
      tokenIndex,
      kind ?? (replacedHunks.has(hunkIndex) ? 'changed' : oneSidedKind),
    ]),
  );
}

/** Compares two shown Arabic texts word by word. A different vowel makes a word `changed`. */
export function diffVerses(sourceText: string, otherText: string): VerseDiff {
  const { source, other } = findUnmatchedWords(sourceText, otherText);
  for (const { kind, isPair } of PAIRING_RULES) {
    for (const word of source.filter((sourceWord) => sourceWord.kind === null)) {
      const partner = other.find((otherWord) => otherWord.kind === null && isPair(word, otherWord));
      if (!partner) continue;
      word.kind = kind;
      partner.kind = kind;
    }
  }
  return {
    source: classifyWords(source, other, 'missing'),
    other: classifyWords(other, source, 'added'),
  };
}
