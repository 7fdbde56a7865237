import type { Language } from '../types';
import { encodeAscending, encodeTable } from './encoding';
import { createKeyEntry, type EncodedIndex, type KeyProperties } from './indexFormat';
import { POSITIONS_PER_VERSE } from './spans';

export interface FormKey extends KeyProperties {
  key: string;
}

export interface IndexedForm {
  text: string;
  keys: FormKey[];
}

/** Consecutive words written as one. They may run on into the next token. */
export interface JoinedForm extends IndexedForm {
  /** The index in its token's `words` at which it starts. */
  wordIndex: number;
  wordCount: number;
}

/** One token of the shown text. */
export interface IndexedToken {
  /** None for a symbol, and several for يا joined to a name or for a hyphenated word. */
  words: IndexedForm[];
  joinedForms: JoinedForm[];
}

interface FormOccurrences extends IndexedForm {
  wordCount: number;
  positions: number[];
}

function encodeKeys(
  forms: readonly IndexedForm[],
): Pick<EncodedIndex, 'keyCount' | 'keys' | 'keyEntries'> {
  const entriesByKey = new Map<string, number[]>();
  forms.forEach(({ keys }, formId) => {
    for (const formKey of keys) {
      const entries = entriesByKey.get(formKey.key) ?? [];
      entriesByKey.set(formKey.key, [...entries, createKeyEntry(formId, formKey)]);
    }
  });
  const rows = Array.from(entriesByKey).sort(([first], [second]) => (first < second ? -1 : 1));
  return {
    keyCount: rows.length,
    keys: encodeTable(rows.map(([key]) => key)),
    keyEntries: encodeTable(rows.map(([, entries]) => encodeAscending(entries))),
  };
}

/** `verses` holds the tokens of each verse, by verse index. Runs in the content build only. */
export function buildIndex(
  language: Language,
  verses: readonly (readonly IndexedToken[])[],
): EncodedIndex {
  const occurrencesByForm = new Map<string, FormOccurrences>();
  const positionsAfterSymbols: number[] = [];
  const positionsInsideTokens: number[] = [];

  function addOccurrence(form: IndexedForm, position: number, wordCount: number): void {
    // One everyday word is several forms where the mushaf spells it in several ways.
    const identity = [form.text, ...form.keys.map(({ key }) => key)].join();
    const occurrences = occurrencesByForm.get(identity) ?? { ...form, wordCount, positions: [] };
    occurrences.positions.push(position);
    occurrencesByForm.set(identity, occurrences);
  }

  verses.forEach((tokens, verseIndex) => {
    let position = verseIndex * POSITIONS_PER_VERSE;
    for (const { words, joinedForms } of tokens) {
      if (words.length === 0) positionsAfterSymbols.push(position);
      for (const form of joinedForms)
        addOccurrence(form, position + form.wordIndex, form.wordCount);
      words.forEach((word, wordIndex) => {
        if (wordIndex > 0) positionsInsideTokens.push(position);
        addOccurrence(word, position++, 1);
      });
    }
    if (position >= (verseIndex + 1) * POSITIONS_PER_VERSE) {
      throw new RangeError(`verse index ${verseIndex} has ${POSITIONS_PER_VERSE} words or more`);
    }
  });

  // Sorted, the forms that share a prefix share a block.
  const forms = Array.from(occurrencesByForm)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, form]) => form);
  return {
    language,
    verseCount: verses.length,
    ...encodeKeys(forms),
    formTexts: encodeTable(forms.map(({ text }) => text)),
    formPositions: encodeTable(
      forms.map(({ wordCount, positions }) => `${wordCount}${encodeAscending(positions)}`),
    ),
    positionsAfterSymbols: encodeAscending(positionsAfterSymbols),
    positionsInsideTokens: encodeAscending(positionsInsideTokens),
  };
}
