import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { getSurah } from '../src';

/** Rows of one second each, in the publisher's format: row 0 is the opening, which surah 9 lacks. */
function createRows(surah) {
  const rowCount = getSurah(surah).verseCount + (surah === 9 ? 0 : 1);
  return Array.from({ length: rowCount }, (_, index) => ({
    ayah: index,
    start_time: index * 1_000,
    end_time: (index + 1) * 1_000,
  }));
}

/**
 * Serves the timings API on loopback until the current test ends. `handleRequest` returns the rows
 * to send, or nothing if it answers by itself.
 */
export async function startTimingsServer(handleRequest = ({ rows }) => rows) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    const surah = Number(/surah=(\d+)/.exec(request.url)[1]);
    const rows = handleRequest({ surah, rows: createRows(surah), response });
    if (rows) response.end(JSON.stringify(rows));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { apiUrl: `http://127.0.0.1:${server.address().port}/api/v3`, requestUrls };
}
