import {
  getSharedPassages,
  getSimilarVerses,
  type SharedPassage,
  type SimilarVerse,
} from '@mathani/content/similar';
import { formatVerseId, type VerseLocation } from '@mathani/quran';
import type { SimilarityScope } from '@mathani/quran/similarity';

export type ListItem =
  | { kind: 'match'; match: SimilarVerse | SharedPassage }
  | { kind: 'noPairs' }
  | { kind: 'passagesHeading'; strongCount: number; weakCount: number }
  | { kind: 'weakToggle'; weakCount: number; isExpanded: boolean };

const createMatchItem = (match: SimilarVerse | SharedPassage): ListItem => ({
  kind: 'match',
  match,
});

export function buildPairItems(source: VerseLocation, scope: SimilarityScope): ListItem[] {
  const pairs = getSimilarVerses(source, scope);
  return pairs.length > 0 ? pairs.map(createMatchItem) : [{ kind: 'noPairs' }];
}

/** The shared passages, with the weak ones behind a toggle. */
export function buildPassageItems(
  source: VerseLocation,
  scope: SimilarityScope,
  isExpanded: boolean,
): ListItem[] {
  const passages = getSharedPassages(source, scope);
  const strong = passages.filter(({ isWeak }) => !isWeak);
  const weak = passages.filter(({ isWeak }) => isWeak);

  const items: ListItem[] = [
    { kind: 'passagesHeading', strongCount: strong.length, weakCount: weak.length },
    ...strong.map(createMatchItem),
  ];
  if (weak.length > 0) items.push({ kind: 'weakToggle', weakCount: weak.length, isExpanded });
  if (isExpanded) items.push(...weak.map(createMatchItem));
  return items;
}

export function getItemKey(item: ListItem): string {
  return item.kind === 'match' ? formatVerseId(item.match.location) : item.kind;
}
