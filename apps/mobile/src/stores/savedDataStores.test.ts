import { describe, expect, it } from 'vitest';
import { createFakeSavedDataServices } from '../../test/savedData/fakeSavedDataServices';
import { buildBookmark, loadStores } from '../../test/savedData/loadStores';
import version1Entries from '../../test/savedData/storage-v1.json';
import { createSavedDataStores } from './savedDataStores';

const SURAH_2_KEY = 'mathani/v1/bookmarks/2';

const createServices = (overrides = {}) =>
  createFakeSavedDataServices({ ...version1Entries, ...overrides });
const listVerseIds = ({ bookmarks }) => Object.keys(bookmarks.getState().bookmarksByVerseId).sort();

function changeEveryRecord(stores) {
  stores.settings.getState().updateSettings({ fontSize: 20 });
  stores.position.getState().savePosition({ surah: 3, verse: 7, displayMode: 'en' });
  stores.searchHistory.getState().recordSearch({ query: 'light', scope: 'en', mode: 'words' });
  stores.bookmarks.getState().addBookmark('2:1');
}

describe('format version 1', () => {
  it('opens the committed sample', async () => {
    const stores = await loadStores(createServices());
    expect(stores.savedData.getState()).toMatchObject({ isLoaded: true, problem: null });
    expect(stores.settings.getState()).toMatchObject({
      uiLanguage: 'ar',
      defaultDisplay: 'ar',
      fontSize: 34,
      continueNextSurah: true,
      theme: 'dark',
    });
    expect(stores.position.getState().position).toMatchObject({ surah: 18, verse: 46 });
    expect(stores.searchHistory.getState().entries).toMatchObject([
      { query: 'الرحمة', scope: 'ar', mode: 'words' },
      { query: 'straight path', scope: 'en', mode: 'phrase' },
    ]);
    expect(listVerseIds(stores)).toEqual(['18:10', '2:255', '2:286']);
    expect(stores.bookmarks.getState().bookmarksByVerseId['18:10'].note).toBe('دعاء أصحاب الكهف');
  });

  it('keeps all four records across a restart', async () => {
    const first = await loadStores();
    changeEveryRecord(first);
    await first.flushWrites();
    const second = await loadStores(first.services);
    expect(second.settings.getState().fontSize).toBe(20);
    expect(second.position.getState().position).toMatchObject({ surah: 3, verse: 7 });
    expect(second.searchHistory.getState().entries).toMatchObject([{ query: 'light' }]);
    expect(listVerseIds(second)).toEqual(['2:1']);
  });

  it('writes nothing on launch', async () => {
    const { services } = await loadStores(createServices());
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('changes made before the first read', () => {
  it('are not written', async () => {
    const services = createServices();
    const stores = createSavedDataStores(services);
    changeEveryRecord(stores);
    expect(await stores.savedData.getState().flushWrites()).toBe(false);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  it('are applied on top of the stored records', async () => {
    const services = createServices();
    const stores = createSavedDataStores(services);
    const loading = stores.savedData.getState().load();
    changeEveryRecord(stores);
    await loading;
    const restarted = await loadStores(services);
    expect(restarted.settings.getState()).toMatchObject({ uiLanguage: 'ar', fontSize: 20 });
    expect(restarted.searchHistory.getState().entries).toHaveLength(3);
    expect(listVerseIds(restarted)).toEqual(['18:10', '2:1', '2:255', '2:286']);
  });
});

describe('damaged records', () => {
  const truncatedValue = version1Entries[SURAH_2_KEY].slice(0, -30);

  it('leave the other records under the same key readable', async () => {
    const stores = await loadStores(createServices({ [SURAH_2_KEY]: truncatedValue }));
    expect(listVerseIds(stores)).toEqual(['18:10', '2:255']);
    expect(stores.savedData.getState().problem).toBe('damagedRecords');
  });

  it.each([
    ['a verse that does not exist', buildBookmark('2:300')],
    ['a note over the limit', buildBookmark('2:3', 'a'.repeat(501))],
    ['a missing field', { verseId: '2:3' }],
    ['null', null],
  ])('include %s', async (_name, record) => {
    const stores = await loadStores(createServices({ [SURAH_2_KEY]: JSON.stringify(record) }));
    expect(listVerseIds(stores)).toEqual(['18:10']);
    expect(stores.savedData.getState().problem).toBe('damagedRecords');
  });

  it.each(['settings', 'position', 'search-history', 'bookmarks/2'])(
    'stay verbatim in %s when that key is written',
    async (name) => {
      const key = `mathani/v1/${name}`;
      const stores = await loadStores(createServices({ [key]: '{"note":"half a th' }));
      changeEveryRecord(stores);
      await stores.flushWrites();
      const lines = stores.services.storage.entries.get(key).split('\n');
      expect(lines).toEqual([expect.any(String), '{"note":"half a th']);
    },
  );

  it('are not reported again once acknowledged', async () => {
    const stores = await loadStores(createServices({ [SURAH_2_KEY]: truncatedValue }));
    stores.savedData.getState().acknowledgeProblem();
    await stores.flushWrites();
    const restarted = await loadStores(stores.services);
    expect(restarted.savedData.getState().problem).toBeNull();
  });
});

describe('data from a later version', () => {
  const laterEntries = { 'mathani/v2/bookmarks/2': '{"folders":[]}' };

  it('is reported', async () => {
    const { savedData } = await loadStores(createServices(laterEntries));
    expect(savedData.getState().problem).toBe('laterVersion');
  });

  it('is never overwritten', async () => {
    const stores = await loadStores(createServices(laterEntries));
    changeEveryRecord(stores);
    expect(await stores.flushWrites()).toBe(true);
    expect(Object.fromEntries(stores.services.storage.entries)).toMatchObject(laterEntries);
  });
});

describe('a key that cannot be read', () => {
  function loadWithUnreadableKey() {
    const services = createServices();
    services.storage.unreadableKeys.add(SURAH_2_KEY);
    return loadStores(services);
  }

  async function retryWithReadableKey(stores) {
    stores.services.storage.unreadableKeys.clear();
    await stores.savedData.getState().load();
  }

  it('is reported, and the other keys open', async () => {
    const stores = await loadWithUnreadableKey();
    expect(stores.savedData.getState()).toMatchObject({ isLoaded: true, problem: 'readFailure' });
    expect(listVerseIds(stores)).toEqual(['18:10']);
  });

  it('is not written', async () => {
    const stores = await loadWithUnreadableKey();
    stores.bookmarks.getState().addBookmark('2:1');
    expect(await stores.flushWrites()).toBe(false);
    expect(stores.services.storage.writtenKeys).toEqual([]);
  });

  it('is merged with later changes by a retry', async () => {
    const stores = await loadWithUnreadableKey();
    stores.bookmarks.getState().addBookmark('2:1');
    await retryWithReadableKey(stores);
    expect(stores.savedData.getState().problem).toBeNull();
    const restarted = await loadStores(stores.services);
    expect(listVerseIds(restarted)).toEqual(['18:10', '2:1', '2:255', '2:286']);
  });

  it('keeps both notes when the same verse was bookmarked again', async () => {
    const stores = await loadWithUnreadableKey();
    stores.bookmarks.getState().addBookmark('2:255');
    stores.bookmarks.getState().updateNote('2:255', 'second note');
    await retryWithReadableKey(stores);
    expect(stores.services.storage.entries.get(SURAH_2_KEY)).toMatch(/before sleep.*second note/s);
  });
});

describe('a database that cannot be opened', () => {
  it('starts with defaults and writes nothing', async () => {
    const services = createServices();
    services.storage.isListingFailing = true;
    const stores = await loadStores(services);
    changeEveryRecord(stores);
    await stores.flushWrites();
    expect(stores.savedData.getState()).toMatchObject({ isLoaded: true, problem: 'readFailure' });
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('a failed write', () => {
  async function failToWriteBookmark() {
    const stores = await loadStores();
    stores.services.storage.isWriteFailing = true;
    stores.bookmarks.getState().addBookmark('2:1');
    await stores.flushWrites();
    stores.services.storage.isWriteFailing = false;
    return stores;
  }

  it('is reported, and the change stays in memory', async () => {
    const stores = await failToWriteBookmark();
    expect(stores.savedData.getState().problem).toBe('writeFailure');
    expect(listVerseIds(stores)).toEqual(['2:1']);
  });

  it('is completed by a retry', async () => {
    const stores = await failToWriteBookmark();
    await stores.savedData.getState().load();
    expect(stores.savedData.getState().problem).toBeNull();
    expect(listVerseIds(await loadStores(stores.services))).toEqual(['2:1']);
  });

  it('is completed by the next write of any other key', async () => {
    const stores = await failToWriteBookmark();
    stores.settings.getState().updateSettings({ theme: 'dark' });
    await expect.poll(() => stores.services.storage.entries.has(SURAH_2_KEY)).toBe(true);
  });
});

it('writes a change that is made while the same key is being written', async () => {
  const stores = await loadStores();
  const { storage } = stores.services;
  const { setItem } = storage;
  storage.setItem = (key, value) => {
    stores.bookmarks.getState().addBookmark('2:2');
    return setItem(key, value);
  };
  stores.bookmarks.getState().addBookmark('2:1');
  expect(await stores.flushWrites()).toBe(true);
  expect(listVerseIds(await loadStores(stores.services))).toEqual(['2:1', '2:2']);
});

it('keeps a bookmark that another browser tab wrote under the same key', async () => {
  const firstTab = await loadStores();
  const secondTab = await loadStores(firstTab.services);
  firstTab.bookmarks.getState().addBookmark('2:1');
  await firstTab.flushWrites();
  secondTab.bookmarks.getState().addBookmark('2:2');
  await secondTab.flushWrites();
  expect(listVerseIds(await loadStores(firstTab.services))).toEqual(['2:1', '2:2']);
});
