import { getSpanLength, getSpanPosition, sliceVerseSpans } from './spans';
import type { TextIndex } from './textIndex';
import {
  addSpanVerses,
  createVerseSet,
  intersectVerseSets,
  listVerses,
  type VerseSet,
} from './verseSet';

/** The occurrences of one word form or, in a phrase, of one sequence of forms. */
export interface FormMatch {
  formIds: readonly number[];
  spans: readonly number[];
}

/** Everything that one query word, or one phrase, matches in one language. */
export class Clause {
  readonly occurrenceCount: number;
  private verseSet: VerseSet | undefined;
  private verseIndexes: number[] | undefined;

  constructor(
    readonly index: TextIndex,
    readonly words: readonly string[],
    readonly matches: readonly FormMatch[],
  ) {
    this.occurrenceCount = matches.reduce((count, { spans }) => count + spans.length, 0);
  }

  getVerseSet(): VerseSet {
    if (!this.verseSet) {
      const verseSet = createVerseSet(this.index.verseCount);
      this.matches.forEach(({ spans }) => addSpanVerses(verseSet, spans));
      this.verseSet = verseSet;
    }
    return this.verseSet;
  }

  getVerseIndexes(): readonly number[] {
    return (this.verseIndexes ??= listVerses(this.getVerseSet()));
  }

  getFormText({ formIds }: FormMatch): string {
    return formIds.map((formId) => this.index.formTexts.get(formId)).join(' ');
  }

  /** May repeat a token index. */
  listTokenIndexes(verseIndex: number): number[] {
    return this.matches
      .flatMap(({ spans }) => sliceVerseSpans(spans, verseIndex))
      .flatMap((span) =>
        Array.from({ length: getSpanLength(span) }, (_, offset) =>
          this.index.getTokenIndex(getSpanPosition(span) + offset),
        ),
      );
  }
}

/** The verses that satisfy every clause. No clause gives no verse. */
export function intersectClauses(clauses: readonly Clause[]): readonly number[] {
  if (clauses.length < 2) return clauses[0]?.getVerseIndexes() ?? [];
  if (clauses.some(({ occurrenceCount }) => occurrenceCount === 0)) return [];
  return listVerses(clauses.map((clause) => clause.getVerseSet()).reduce(intersectVerseSets));
}
