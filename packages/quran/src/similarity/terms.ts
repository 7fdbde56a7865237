import { getElement } from '../arrays';
import { buildInvertedIndex } from './invertedIndex';
import { getBaseForm, getStem } from './stems';
import { listBigrams, listWords } from './words';

/** A word as the alignment sees it. Each rarity is the negative logarithm of a share of verses. */
export interface Term {
  wordIndex: number;
  formId: number;
  stemId: number;
  formRarity: number;
  stemRarity: number;
  /** The rarity of this word after the word before it, which is near 0 inside a set phrase. */
  continuationRarity: number;
}

interface KeyStatistics {
  id: number;
  rarity: number;
}

/** Replaces each key with an integer id, which is faster to compare, and its rarity. */
function computeKeyStatistics(keyLists: readonly (readonly string[])[]): KeyStatistics[][] {
  const index = buildInvertedIndex(keyLists.map((keys) => new Set(keys)));
  const statistics = new Map(
    [...index].map(([key, verseIndexes], id) => [
      key,
      { id, rarity: Math.log(keyLists.length / verseIndexes.length) },
    ]),
  );
  return keyLists.map((keys) => keys.flatMap((key) => statistics.get(key) ?? []));
}

/** The terms of each of `texts`, with rarities measured over all of `texts`. */
export function buildTermLists(texts: readonly string[]): Term[][] {
  const formLists = texts.map((text) => listWords(text).map((word) => getBaseForm(word.text)));
  const forms = computeKeyStatistics(formLists);
  const stems = computeKeyStatistics(formLists.map((verseForms) => verseForms.map(getStem)));
  const bigrams = computeKeyStatistics(formLists.map(listBigrams));

  return forms.map((verseForms, verseIndex) =>
    verseForms.map((form, wordIndex) => {
      const stem = getElement(getElement(stems, verseIndex), wordIndex);
      const bigramRarity = getElement(bigrams, verseIndex)[wordIndex - 1]?.rarity ?? form.rarity;
      const previousRarity = verseForms[wordIndex - 1]?.rarity ?? 0;
      return {
        wordIndex,
        formId: form.id,
        stemId: stem.id,
        formRarity: form.rarity,
        stemRarity: stem.rarity,
        continuationRarity: bigramRarity - previousRarity,
      };
    }),
  );
}
