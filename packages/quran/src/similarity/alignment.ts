import type { Term } from './terms';

/** The matched words of two verses, as indexes into their term lists. */
export interface Alignment {
  score: number;
  wordIndexesA: number[];
  wordIndexesB: number[];
}

/** Two words that have the same stem, as the last link of the best chain that ends in them. */
interface Link {
  indexA: number;
  indexB: number;
  isExact: boolean;
  score: number;
  previous: Link | null;
}

/** The cost of each word that is skipped inside a run. */
const GAP_PENALTY = 1.5;
const OPENING_BONUS = 4;

function containsIndexB(chain: Link | null, indexB: number): boolean {
  return chain !== null && (chain.indexB === indexB || containsIndexB(chain.previous, indexB));
}

function createLink(termA: Term, termB: Term, earlierLinks: readonly Link[]): Link {
  const indexA = termA.wordIndex;
  const indexB = termB.wordIndex;
  const isExact = termA.formId === termB.formId;
  const weight = isExact ? termA.formRarity : termA.stemRarity;
  const bonus = Math.max(0, OPENING_BONUS - GAP_PENALTY * Math.max(indexA, indexB));
  const link: Link = { indexA, indexB, isExact, score: weight + bonus, previous: null };

  for (const previous of earlierLinks) {
    const stepA = indexA - previous.indexA;
    // A negative step follows words whose order differs between the two verses.
    const stepB = indexB - previous.indexB;
    const gapLength = Math.max(stepA, Math.abs(stepB)) - 1;
    // Without this discount, long set phrases would outrank shorter and rarer runs.
    const continuesPhrase = stepA === 1 && stepB === 1 && isExact && previous.isExact;
    const gain = continuesPhrase ? (weight + termA.continuationRarity) / 2 : weight;
    const score = previous.score + gain - GAP_PENALTY * gapLength;
    if (score > link.score && stepA > 0 && !containsIndexB(previous, indexB)) {
      link.score = score;
      link.previous = previous;
    }
  }
  return link;
}

function isInGap(index: number, runIndexes: readonly number[]): boolean {
  return (
    !runIndexes.includes(index) &&
    runIndexes.some((runIndex) => runIndex < index) &&
    runIndexes.some((runIndex) => runIndex > index)
  );
}

function traceAlignment(lastLink: Link | null, links: readonly Link[]): Alignment {
  const wordIndexesA: number[] = [];
  const wordIndexesB: number[] = [];
  for (let link = lastLink; link; link = link.previous) {
    wordIndexesA.push(link.indexA);
    wordIndexesB.push(link.indexB);
  }
  // The best chain can skip a common word beside a moved one, although both runs contain it.
  for (const { indexA, indexB } of links) {
    if (isInGap(indexA, wordIndexesA) && isInGap(indexB, wordIndexesB)) {
      wordIndexesA.push(indexA);
      wordIndexesB.push(indexB);
    }
  }
  return { score: lastLink?.score ?? 0, wordIndexesA, wordIndexesB };
}

/**
 * Returns a function that finds the best local alignment of a verse with `termsB`. Rare shared
 * words raise an alignment's score, and gaps between them lower it.
 */
export function createAligner(termsB: readonly Term[]): (termsA: readonly Term[]) => Alignment {
  // An array is read several times faster than a Map, and this lookup dominates the build time.
  const stemIdLimit = Math.max(...termsB.map(({ stemId }) => stemId)) + 1;
  const termsByStemId = new Array<Term[] | null>(stemIdLimit).fill(null);
  for (const term of termsB) (termsByStemId[term.stemId] ??= []).push(term);

  return (termsA) => {
    const links: Link[] = [];
    let best: Link | null = null;
    for (const termA of termsA) {
      const matches = termsByStemId[termA.stemId];
      if (!matches) continue;
      for (const termB of matches) {
        const link = createLink(termA, termB, links);
        links.push(link);
        if (!best || link.score > best.score) best = link;
      }
    }
    return traceAlignment(best, links);
  };
}
