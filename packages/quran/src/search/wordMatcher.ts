import { Clause, type FormMatch } from './clause';
import { endsWithTaMarbuta, foldDistinct, listLooseQueryKeys, listQueryKeys } from './folding';
import { SpellingTier } from './indexFormat';
import type { KeyEntry, TextIndex } from './textIndex';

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
        keys
          .findRowsContaining(key)
          .filter((keyIndex) => !endsWithTaMarbuta(word) || keys.get(keyIndex).endsWith(key)),
      )
      .flatMap((keyIndex) => this.index.getEntries(keyIndex))
      .filter(
        ({ tier, minPrefixLength }) => tier === SpellingTier.everyday && minPrefixLength === 0,
      );
    return this.listFormMatches(entries);
  }

  private lookUpWord(word: string, { tier, allowsParticles, allowsSuffix }: WordRules): Clause {
    const keys = tier === SpellingTier.loose ? listLooseQueryKeys(word) : listQueryKeys(word);
    const isPrefix = allowsSuffix && !endsWithTaMarbuta(word);
    const entries = keys
      .flatMap((key) => this.index.findEntries(key, isPrefix))
      .filter((entry) => entry.tier <= tier && (allowsParticles || !entry.isStem));
    return new Clause(this.index, [word], this.listFormMatches(entries));
  }

  private listFormMatches(entries: readonly KeyEntry[]): FormMatch[] {
    const formIds = new Set(entries.map(({ formId }) => formId));
    return Array.from(formIds, (formId) => ({
      formIds: [formId],
      spans: this.index.getFormSpans(formId),
    }));
  }
}
