// A passage is stored as two base-36 numbers: a fixed-width header that packs the verse index, the
// first word index and the weak flag, then a bit mask of the shared words from that first word on.
import { getElement } from '../arrays';
import type { Passage } from './passages';

const RADIX = 36;
const HEADER_LENGTH = 4;
/** The word count of the longest verse, 2:282. */
const MAX_WORD_COUNT = 128;

function encodePassage({ verseIndex, wordIndexes, isWeak }: Passage): string {
  const start = getElement(wordIndexes, 0);
  const header = (verseIndex * MAX_WORD_COUNT + start) * 2 + Number(isWeak);
  const mask = wordIndexes.reduce((sum, wordIndex) => sum + 2 ** (wordIndex - start), 0);
  if (!Number.isSafeInteger(mask)) {
    throw new RangeError(`wordIndexes of verseIndex ${verseIndex} span more than 53 words`);
  }
  return header.toString(RADIX).padStart(HEADER_LENGTH, '0') + mask.toString(RADIX);
}

function decodePassage(code: string): Passage {
  const header = parseInt(code.slice(0, HEADER_LENGTH), RADIX);
  const bits = [...parseInt(code.slice(HEADER_LENGTH), RADIX).toString(2)].reverse();
  const position = Math.floor(header / 2);
  const start = position % MAX_WORD_COUNT;
  return {
    verseIndex: Math.floor(position / MAX_WORD_COUNT),
    wordIndexes: bits.flatMap((bit, offset) => (bit === '1' ? [start + offset] : [])),
    isWeak: header % 2 === 1,
  };
}

export function encodePassages(passages: readonly Passage[]): string {
  return passages.map(encodePassage).join(' ');
}

export function decodePassages(encoded: string): Passage[] {
  return encoded === '' ? [] : encoded.split(' ').map(decodePassage);
}
