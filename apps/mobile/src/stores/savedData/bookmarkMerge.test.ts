import { expect, it } from 'vitest';
import { buildBookmark } from '../../../test/savedData/loadStores';
import { mergeBookmarks } from './bookmarkMerge';

const EMPTY_REPORT = {
  addedBookmarkCount: 0,
  addedNoteCount: 0,
  keptNoteCount: 0,
  unchangedCount: 0,
};

const mergeNotes = (existingNote: string, importedNote: string) =>
  mergeBookmarks({ '1:1': buildBookmark('1:1', existingNote) }, [
    buildBookmark('1:1', importedNote),
  ]);

it('adds a bookmark on a new verse', () => {
  const imported = buildBookmark('1:1', 'imported');
  expect(mergeBookmarks({}, [imported])).toEqual({
    changedBookmarks: [imported],
    report: { ...EMPTY_REPORT, addedBookmarkCount: 1 },
  });
});

it('gives the imported note to a bookmark that has none', () => {
  expect(mergeNotes('', 'imported')).toMatchObject({
    changedBookmarks: [{ note: 'imported' }],
    report: { ...EMPTY_REPORT, addedNoteCount: 1 },
  });
});

it('keeps an existing note that differs', () => {
  expect(mergeNotes('existing', 'imported')).toEqual({
    changedBookmarks: [],
    report: { ...EMPTY_REPORT, keptNoteCount: 1 },
  });
});

it.each(['existing', ''])('changes nothing when the imported note is %j', (importedNote) => {
  expect(mergeNotes('existing', importedNote)).toEqual({
    changedBookmarks: [],
    report: { ...EMPTY_REPORT, unchangedCount: 1 },
  });
});

it('adds one bookmark for a verse that the file lists twice', () => {
  const imported = [buildBookmark('1:1', 'first'), buildBookmark('1:1', 'second')];
  expect(mergeBookmarks({}, imported).changedBookmarks).toEqual([imported[0]]);
});
