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

/** The stored pairs, then the shared passages, with the weak ones behind a toggle. */
export function buildListItems(
  source: VerseLocation,
  scope: SimilarityScope,
  isExpanded: boolean,
): ListItem[] {
  const pairs = getSimilarVerses(source, scope);
  const passages = getSharedPassages(source, scope);
  const strong = passages.filter(({ isWeak }) => !isWeak);
  const weak = passages.filter(({ isWeak }) => isWeak);

  const items: ListItem[] = pairs.length > 0 ? pairs.map(createMatchItem) : [{ kind: 'noPairs' }];
  items.push({ kind: 'passagesHeading', strongCount: strong.length, weakCount: weak.length });
  items.push(...strong.map(createMatchItem));
  if (weak.length > 0) items.push({ kind: 'weakToggle', weakCount: weak.length, isExpanded });
  if (isExpanded) items.push(...weak.map(createMatchItem));
  return items;
}

export function getItemKey(item: ListItem): string {
  return item.kind === 'match' ? formatVerseId(item.match.location) : item.kind;
}
