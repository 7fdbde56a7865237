import { expect, it } from 'vitest';
import { loadStores } from '../../../test/savedData/loadStores';

async function recordQueries(queries: string[]) {
  const stores = await loadStores();
  for (const query of queries) {
    stores.searchHistory.getState().recordSearch({ query, scope: 'both', mode: 'words' });
  }
  const listQueries = () => stores.searchHistory.getState().entries.map(({ query }) => query);
  return { ...stores, listQueries };
}

it('keeps the 50 newest searches, newest first', async () => {
  const { listQueries } = await recordQueries(Array.from({ length: 60 }, (_, n) => `query ${n}`));
  expect(listQueries()).toHaveLength(50);
  expect([listQueries()[0], listQueries()[49]]).toEqual(['query 59', 'query 10']);
});

it('moves a repeated query to the top, whatever its case and spacing', async () => {
  const { listQueries } = await recordQueries(['straight path', 'mercy', ' Straight  path ']);
  expect(listQueries()).toEqual(['Straight path', 'mercy']);
});

it('keeps the latest scope and mode of a repeated query', async () => {
  const { searchHistory } = await recordQueries(['mercy']);
  searchHistory.getState().recordSearch({ query: 'mercy', scope: 'en', mode: 'phrase' });
  expect(searchHistory.getState().entries).toMatchObject([{ scope: 'en', mode: 'phrase' }]);
});

it('ignores a blank query', async () => {
  const { listQueries } = await recordQueries(['  ']);
  expect(listQueries()).toEqual([]);
});

it('removes one search by id', async () => {
  const { searchHistory, listQueries } = await recordQueries(['mercy', 'light']);
  searchHistory.getState().removeSearch(searchHistory.getState().entries[0].id);
  expect(listQueries()).toEqual(['mercy']);
});

it('leaves nothing in storage after clearing', async () => {
  const { searchHistory, services, flushWrites } = await recordQueries(['mercy']);
  await flushWrites();
  searchHistory.getState().clearHistory();
  await flushWrites();
  expect([...services.storage.entries]).toEqual([]);
});
