import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { getButton, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { runVerseAction } from './support/reader';

const APP_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
const BUILD_DIRECTORY = path.join(APP_DIRECTORY, 'dist/web');
const CLIP_PATH = path.join(APP_DIRECTORY, 'dev/audio/clips/ticks-45s.mp3');
const AUDIO_URL = 'https://cdn.mp3quran.net/audio/muhammad-minshawi/r1/001.mp3';

/** For each route file, a URL that opens it and a text that shows that it has rendered. */
const SCREENS = {
  '+not-found': ['/no-such-screen', 'This link leads nowhere'],
  '[surah]': ['/surah/112', 'the Eternal Refuge'],
  '[topicId]': ['/topic/jonah', 'Jonah'],
  about: ['/about', 'Tanzil Project'],
  bookmarks: ['/bookmarks', 'No bookmarks yet'],
  compare: ['/compare?verse=2:58&other=7:161', 'Compare'],
  downloads: ['/downloads', 'Download all'],
  index: ['/', 'Al-Fatiha'],
  more: ['/more', 'Settings'],
  search: ['/search', 'Phrase'],
  settings: ['/settings', 'Arabic font size'],
  similar: ['/similar?verse=2:48', '2:123'],
  stats: ['/stats', '77,433'],
  topics: ['/topics', 'Prophets'],
  'verse-stats': ['/verse-stats?verse=2:255', '184'],
};

/** Collects every request that is not a page load or a plain GET of one of the build's files. */
function recordForeignRequests(page, baseURL) {
  const foreignRequests = [];
  page.on('websocket', (socket) => foreignRequests.push(`WebSocket ${socket.url()}`));
  page.context().on('request', (request) => {
    const { origin, pathname, search } = new URL(request.url());
    const isBuildFile =
      !search && existsSync(path.join(BUILD_DIRECTORY, decodeURIComponent(pathname)));
    const isOwnRequest =
      origin === baseURL &&
      request.method() === 'GET' &&
      (isBuildFile || request.isNavigationRequest());
    if (!isOwnRequest) foreignRequests.push(`${request.method()} ${request.url()}`);
  });
  return foreignRequests;
}

test('SCREENS covers every route', () => {
  const routeNames = readdirSync(path.join(APP_DIRECTORY, 'app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => path.basename(file, '.tsx'));
  expect(Object.keys(SCREENS).sort()).toEqual(routeNames.sort());
});

test("no screen requests anything but the app's own files", async ({ page, baseURL }) => {
  test.slow();
  const foreignRequests = recordForeignRequests(page, baseURL);
  for (const [url, text] of Object.values(SCREENS)) {
    await page.goto(url, { waitUntil: 'networkidle' });
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
  expect(foreignRequests).toEqual([]);
});

test('a search, a copy and a note make no request', async ({ page, baseURL }) => {
  const foreignRequests = recordForeignRequests(page, baseURL);
  await page.goto('/search');
  await page.getByRole('textbox').fill('drowsiness');
  await pressButton(page, 'Open Al-Baqara 2:255');
  await runVerseAction(page, '2:255', 'Copy');
  await runVerseAction(page, '2:255', 'Bookmark');
  await page.getByRole('textbox', { name: 'Note' }).fill('A private note');
  await pressButton(page, 'Done');
  await openTab(page, 'More');
  await expect(page.getByText('1 bookmark')).toBeVisible();
  expect(foreignRequests).toEqual([]);
});

test('Play requests only the audio file', async ({ page, baseURL, expectedErrors }) => {
  expectedErrors.push(/external request to .*\/001\.mp3$/);
  await page.route(AUDIO_URL, (route) => route.fulfill({ path: CLIP_PATH }));
  const foreignRequests = recordForeignRequests(page, baseURL);
  await page.goto('/surah/1', { waitUntil: 'networkidle' });
  expect(foreignRequests).toEqual([]);

  await pressButton(page, 'Play');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByText('Loading…')).toBeHidden();
  expect([...new Set(foreignRequests)]).toEqual([`GET ${AUDIO_URL}`]);
});
