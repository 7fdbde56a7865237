import { getVerseLocation, getVerseText, VERSE_COUNT } from '../src';

/** Every verse's text in `language`, indexed by verse index. */
export const listVerseTexts = (language) =>
  Array.from({ length: VERSE_COUNT }, (_, index) =>
    getVerseText(getVerseLocation(index), language),
  );
