import { expect, it } from 'vitest';
import { buildBookmark } from '../../../test/savedData/loadStores';
import { filterBookmarkItems, listBookmarkItems } from './bookmarkFilter';

const items = listBookmarkItems({
  '112:1': buildBookmark('112:1', 'Memorized in 2026 🌙'),
  '18:10': buildBookmark('18:10', 'دُعاء أصحاب الكهف، لمكتبتي'),
  '2:255': buildBookmark('2:255', 'Recite on Friday’s café walk. Compare 3:2.'),
  '2:3': buildBookmark('2:3'),
});

it.each([
  ['a blank query, in the order of the Quran', ' ', ['2:3', '2:255', '18:10', '112:1']],
  ['words of a note in any order and case', 'CAFE friday', ['2:255']],
  ['an Arabic note without its marks and hamza', 'دعاء اصحاب', ['18:10']],
  ['an Arabic note typed on a Persian keyboard', 'مکتبتی', ['18:10']],
  ['a number in a note in either script', '٢٠٢٦', ['112:1']],
  ['an emoji in a note', '🌙', ['112:1']],
  ['a reference in a note', '3:2', ['2:255']],
  ['a reference', '2:3', ['2:3']],
  ['a reference in Arabic digits', '١٨:١٠', ['18:10']],
  ['a surah name', 'al baqarah', ['2:3', '2:255']],
  ['the start of a surah name', 'Ikh', ['112:1']],
  ['a word of the translation', 'drowsiness', ['2:255']],
  ['a word of the verse in everyday spelling', 'الصلاة', ['2:3']],
  ['a verse past the row limit of a search', 'is', ['2:255', '112:1']],
  ['nothing for an absent word', 'zzzz', []],
  ['nothing for a verse that does not exist', '2:300', []],
])('matches %s', (_name, query, expectedVerseIds) => {
  const verseIds = filterBookmarkItems(items, query).map(({ bookmark }) => bookmark.verseId);
  expect(verseIds).toEqual(expectedVerseIds);
});
