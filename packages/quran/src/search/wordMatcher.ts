import { Clause, type FormMatch } from './clause';
import {
  endsWithTaMarbuta,
  foldDistinct,
  isPrefixKey,
  listLooseQueryKeys,
  listQueryKeys,
} from './folding';
import {
  getEntryFormId,
  getEntryMinPrefixLength,
  getEntryTier,
  isStemEntry,
  SpellingTier,
} from './indexFormat';
import type { TextIndex } from './textIndex';

export interface WordRules {
  tier: SpellingTier;
  /** The word may follow attached particles. */
  allowsParticles: boolean;
  /** The word may be the start of a longer one. */
  allowsSuffix: boolean;
}

/** A cached clause takes about 1 kB. */
const MAX_CACHED_WORDS = 4000;

/** Looks query words up in one language's index, and caches the result of each. */
export class WordMatcher {
  private readonly clausesByWord = new Map<string, Clause[]>();

  constructor(readonly index: TextIndex) {}

  matchWord(word: string, rules: WordRules): Clause {
    let clauses = this.clausesByWord.get(word);
    if (!clauses) {
      if (this.clausesByWord.size >= MAX_CACHED_WORDS) this.clausesByWord.clear();
      clauses = [];
      this.clausesByWord.set(word, clauses);
    }
    const rulesId = rules.tier * 4 + (rules.allowsParticles ? 2 : 0) + (rules.allowsSuffix ? 1 : 0);
    return (clauses[rulesId] ??= this.lookUpWord(word, rules));
  }

  /**
   * Every single-word form whose everyday spelling contains `word`, at any offset. That includes
   * للصلاة for الصلاة, where the article has lost its alef.
   */
  matchInsideWords(word: string): FormMatch[] {
    const { keys } = this.index;
    const entries = foldDistinct([word, word.replace(/^الل?(?=.)/, 'لل')])
      .flatMap((key) =>
        keys.findRowsContaining(key, (row) => !endsWithTaMarbuta(word) || row.endsWith(key)),
      )
      .flatMap((keyIndex) => this.index.getEntries(keyIndex))
      .filter(
        (entry) =>
          getEntryTier(entry) === SpellingTier.everyday && getEntryMinPrefixLength(entry) === 0,
      );
    return this.listFormMatches(new Set(entries.map(getEntryFormId)));
  }

  private lookUpWord(word: string, { tier, allowsParticles, allowsSuffix }: WordRules): Clause {
    const keys = tier === SpellingTier.loose ? listLooseQueryKeys(word) : listQueryKeys(word);
    const formIds = new Set<number>();
    for (const key of keys) {
      this.index.forEachEntry(key, allowsSuffix && isPrefixKey(word, key), (entry) => {
        if (getEntryTier(entry) > tier || getEntryMinPrefixLength(entry) > key.length) return;
        if (allowsParticles || !isStemEntry(entry)) formIds.add(getEntryFormId(entry));
      });
    }
    return new Clause(this.index, [word], this.listFormMatches(formIds));
  }

  private listFormMatches(formIds: ReadonlySet<number>): FormMatch[] {
    const matches: FormMatch[] = [];
    formIds.forEach((formId) =>
      matches.push({ formIds: [formId], spans: this.index.getFormSpans(formId) }),
    );
    return matches;
  }
}
