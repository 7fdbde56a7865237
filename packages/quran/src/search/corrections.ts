import { distance } from 'fastest-levenshtein';
import { foldWord } from './folding';
import { getEntryFormId, getEntryTier, isStemEntry, SpellingTier } from './indexFormat';
import type { TextIndex } from './textIndex';

interface Correction {
  text: string;
  score: number;
}

const MIN_CORRECTED_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/**
 * Relative likelihoods of a given typing error. There is one way to omit or swap letters at an
 * offset, but about 28 ways to add or mistype one, so each of those is rarer.
 */
const OMISSION_OR_SWAP_LIKELIHOOD = 1;
const WRONG_LETTER_LIKELIHOOD = 1 / 28;
const TWO_EDITS_LIKELIHOOD = 1 / 2000;

/** A stem that never stands alone may not be a word at all. */
const STEM_ONLY_WEIGHT = 0.1;

/** Levenshtein distance counts a swap of neighbouring letters as two edits. */
function isAdjacentSwap(typedKey: string, key: string): boolean {
  const offset = Array.from(key).findIndex((letter, index) => letter !== typedKey[index]);
  return (
    typedKey ===
    key.slice(0, offset) + key.charAt(offset + 1) + key.charAt(offset) + key.slice(offset + 2)
  );
}

function getErrorLikelihood(typedKey: string, key: string): number {
  const editCount = distance(typedKey, key);
  if (editCount === 1) {
    return key.length > typedKey.length ? OMISSION_OR_SWAP_LIKELIHOOD : WRONG_LETTER_LIKELIHOOD;
  }
  if (editCount !== 2) return 0;
  if (isAdjacentSwap(typedKey, key)) return OMISSION_OR_SWAP_LIKELIHOOD;
  return typedKey.length >= MIN_LENGTH_FOR_TWO_EDITS ? TWO_EDITS_LIKELIHOOD : 0;
}

function createCorrection(index: TextIndex, keyIndex: number, likelihood: number): Correction[] {
  const entries = index
    .getEntries(keyIndex)
    .filter((entry) => getEntryTier(entry) === SpellingTier.everyday);
  const wholeEntries = entries.filter((entry) => !isStemEntry(entry));
  const forms = (wholeEntries.length > 0 ? wholeEntries : entries)
    .map(getEntryFormId)
    .map((formId) => ({ formId, count: index.getFormSpans(formId).length }))
    .sort((first, second) => second.count - first.count);
  const [commonestForm] = forms;
  if (!commonestForm) return [];
  const formText = index.formTexts.get(commonestForm.formId);
  const score = likelihood * Math.sqrt(forms.reduce((total, { count }) => total + count, 0));
  return wholeEntries.length > 0
    ? [{ text: formText, score }]
    : [{ text: formText.slice(-index.keys.get(keyIndex).length), score: score * STEM_ONLY_WEIGHT }];
}

/** Words of the text that `word` may be a mistyping of, likeliest first. */
export function findCorrections(index: TextIndex, word: string): string[] {
  const typedKey = foldWord(word);
  if (typedKey.length < MIN_CORRECTED_LENGTH) return [];
  // One edit or swap leaves the text on one side of the middle letter intact.
  const middle = typedKey.length >> 1;
  const head = typedKey.slice(0, middle);
  const tail = typedKey.slice(middle + 1);
  const maxEditCount = typedKey.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const hasNearLength = (key: string): boolean =>
    Math.abs(key.length - typedKey.length) <= maxEditCount;
  const keyIndexes = new Set([
    ...index.keys.findRowsContaining(head, (key) => hasNearLength(key) && key.startsWith(head)),
    ...index.keys.findRowsContaining(tail, (key) => hasNearLength(key) && key.endsWith(tail)),
  ]);
  const candidates = Array.from(keyIndexes, (keyIndex) => ({
    keyIndex,
    likelihood: getErrorLikelihood(typedKey, index.keys.get(keyIndex)),
  })).filter(({ likelihood }) => likelihood > 0);
  const oneEditCandidates = candidates.filter(
    ({ likelihood }) => likelihood > TWO_EDITS_LIKELIHOOD,
  );
  const corrections = (oneEditCandidates.length > 0 ? oneEditCandidates : candidates)
    .flatMap(({ keyIndex, likelihood }) => createCorrection(index, keyIndex, likelihood))
    .sort((first, second) => second.score - first.score);
  return Array.from(new Set(corrections.map(({ text }) => text)));
}
