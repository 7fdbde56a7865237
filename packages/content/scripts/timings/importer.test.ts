import { expect, it } from 'vitest';
import { getSurah } from '../../src';
import { startTimingsServer } from '../../test/timingsServer';
import { fetchTimingTable } from './importer';

async function importSurah(surah, apiUrl, timeoutMs = 10_000) {
  const options = { apiUrl, timeoutMs, retryDelayMs: 0, onProgress: () => {} };
  return (await fetchTimingTable([getSurah(surah)], options))[surah];
}

it('leaves out the opening', async () => {
  const { apiUrl } = await startTimingsServer();
  expect(await importSurah(112, apiUrl)).toEqual({ starts: [1000, 2000, 3000, 4000], end: 5000 });
});

it('takes row 0 as verse 1 in surah 9, which has no opening', async () => {
  const { apiUrl } = await startTimingsServer();
  const { starts } = await importSurah(9, apiUrl);
  expect([starts[0], starts.length]).toEqual([0, 129]);
});

it('accepts an address with a trailing slash', async () => {
  const { apiUrl, requestUrls } = await startTimingsServer();
  await importSurah(1, `${apiUrl}/`);
  expect(requestUrls).toEqual(['/api/v3/ayat_timing?surah=1&read=112']);
});

it('succeeds when the fourth attempt does', async () => {
  const { apiUrl, requestUrls } = await startTimingsServer(({ rows, response }) =>
    requestUrls.length < 4 ? void response.writeHead(503).end() : rows,
  );
  expect((await importSurah(1, apiUrl)).starts).toHaveLength(7);
});

it('times out when the server does not answer', async () => {
  const { apiUrl } = await startTimingsServer(() => {});
  await expect(importSurah(1, apiUrl, 20)).rejects.toHaveProperty('cause.name', 'TimeoutError');
});

it.each([
  ['HTTP 500', ({ response }) => void response.writeHead(500).end()],
  ['not valid JSON', ({ response }) => void response.end('<html></html>')],
  ['fetch failed', ({ response }) => void response.destroy()],
  ['Expected Array', () => ({ error: 'unknown read' })],
  ['Expected number', ({ rows }) => rows.with(2, { start_time: null, end_time: 1 })],
])('names the cause "%s" of a failed request', async (expectedCause, handleRequest) => {
  const { apiUrl } = await startTimingsServer(handleRequest);
  await expect(importSurah(1, apiUrl)).rejects.toHaveProperty(
    'cause.message',
    expect.stringContaining(expectedCause),
  );
});

it.each([
  ['no rows', () => [], 'surah 1 has 0 verse timings, expected 7'],
  ['a missing verse', (rows) => rows.toSpliced(3, 1), 'surah 1 has 6 verse timings, expected 7'],
  ['an extra verse', (rows) => [...rows, rows[7]], 'surah 1 has 8 verse timings, expected 7'],
  [
    'a repeated start',
    (rows) => rows.with(3, rows[2]),
    'verse 1:2 starts at 2000 ms and ends at 2000 ms',
  ],
  [
    'an early end',
    (rows) => rows.with(7, { ...rows[7], end_time: 0 }),
    'verse 1:7 starts at 7000 ms',
  ],
])('rejects a response with %s', async (_, changeRows, expectedMessage) => {
  const { apiUrl } = await startTimingsServer(({ rows }) => changeRows(rows));
  await expect(importSurah(1, apiUrl)).rejects.toThrow(expectedMessage);
});
