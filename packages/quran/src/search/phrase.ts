import { getElement } from '../arrays';
import { Clause, type FormMatch } from './clause';
import { joinAdjacentSpans } from './spans';
import type { WordMatcher, WordRules } from './wordMatcher';

/** The longest Arabic word, with its particles and dagger alefs. */
const MAX_WORD_LENGTH = 12;

/** These do not connect to the next letter, so a missing space after one is hard to see. */
const ENDS_UNCONNECTED = /[اأإآدذرزوة]$/;

/** Shorter text splits into words by accident: منال is not من آل. */
const MIN_FREELY_SPLIT_LENGTH = 6;

/** Trying every offset of a longer text is slow. */
const MAX_FREELY_SPLIT_LENGTH = 40;

function joinMatches(
  leftMatches: readonly FormMatch[],
  rightMatches: readonly FormMatch[],
): FormMatch[] {
  const joinedMatches: FormMatch[] = [];
  leftMatches.forEach((left) => {
    rightMatches.forEach((right) => {
      const spans = joinAdjacentSpans(left.spans, right.spans);
      if (spans.length > 0)
        joinedMatches.push({ formIds: left.formIds.concat(right.formIds), spans });
    });
  });
  return joinedMatches;
}

/** `rules` apply to the phrase's two ends. `words` must not be empty. */
export function matchPhrase(
  matcher: WordMatcher,
  words: readonly string[],
  rules: WordRules,
): Clause {
  const clauses = words.map((word, index) =>
    matcher.matchWord(word, {
      tier: rules.tier,
      allowsParticles: rules.allowsParticles && index === 0,
      allowsSuffix: rules.allowsSuffix && index === words.length - 1,
    }),
  );
  // Growing outwards from the rarest word keeps every intermediate result small.
  const counts = clauses.map(({ occurrenceCount }) => occurrenceCount);
  const rarestIndex = counts.indexOf(Math.min(...counts));
  let { matches } = getElement(clauses, rarestIndex);
  for (let index = rarestIndex + 1; index < clauses.length; index++) {
    matches = joinMatches(matches, getElement(clauses, index).matches);
  }
  for (let index = rarestIndex - 1; index >= 0; index--) {
    matches = joinMatches(getElement(clauses, index).matches, matches);
  }
  return new Clause(matcher.index, words, matches);
}

/**
 * Matches consecutive whole words that spell `words` when spaces are ignored. That finds words
 * typed as one (عبدالله), and words that IndoPak texts break with a space (ذٰ لِكَ).
 */
export function matchIgnoringSpaces(
  matcher: WordMatcher,
  words: readonly string[],
  rules: WordRules,
): Clause {
  const letters = words.join('');
  const splitsFreely =
    letters.length >= MIN_FREELY_SPLIT_LENGTH && letters.length <= MAX_FREELY_SPLIT_LENGTH;
  let offset = 0;
  const typedEndOffsets = new Set(words.map(({ length }) => (offset += length)));
  const matchesByEndOffset = new Map<number, readonly FormMatch[]>();

  for (let start = 0; start < letters.length; start++) {
    const precedingMatches = matchesByEndOffset.get(start);
    if (start > 0 && !precedingMatches) continue;
    const wordRules = {
      tier: rules.tier,
      allowsParticles: rules.allowsParticles && start === 0,
      allowsSuffix: false,
    };
    for (let end = start + 1; end <= Math.min(start + MAX_WORD_LENGTH, letters.length); end++) {
      const word = letters.slice(start, end);
      if (!splitsFreely && !typedEndOffsets.has(end) && !ENDS_UNCONNECTED.test(word)) continue;
      const wordMatches = matcher.matchWord(word, wordRules).matches;
      const matches = precedingMatches ? joinMatches(precedingMatches, wordMatches) : wordMatches;
      if (matches.length > 0) {
        matchesByEndOffset.set(end, matches.concat(matchesByEndOffset.get(end) ?? []));
      }
    }
  }
  return new Clause(matcher.index, words, matchesByEndOffset.get(letters.length) ?? []);
}
