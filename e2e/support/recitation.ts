import { expect, type Page } from '@playwright/test';
import { pressButton } from './actions';
import { startAudioHost } from './audioHost';
import { test as base } from './fixtures';
import { getByTestIdOnScreen, getHighlightedVerseId, measureCenteringError } from './reader';

export const CONNECTION_MESSAGE = 'Recitation needs a connection or a download';

export const test = base.extend({
  audioHost: [
    async ({ context, expectedErrors }, use) => {
      expectedErrors.push(/^Failed to load resource.*\.mp3$/);
      // expo-audio does not attach its media elements to the document.
      await context.addInitScript(() => {
        window.audioElements = [];
        window.Audio = class extends Audio {
          constructor(source) {
            super(source);
            window.audioElements.push(this);
          }
        };
      });
      const host = await startAudioHost(context);
      await use(host);
      host.close();
    },
    { auto: true },
  ],
});

/** The media elements that are not paused. */
export const listSounds = (page: Page) =>
  page.evaluate(() =>
    window.audioElements
      .filter(({ paused, src }) => src && !paused)
      .map(({ src, currentTime, playbackRate, played }) => ({
        src,
        currentTime,
        playbackRate,
        startTime: played.length > 0 ? played.start(0) : null,
      })),
  );

export const getPlayBar = (page: Page) => getByTestIdOnScreen(page, 'play-bar');

export const getDownloadRow = (page: Page, surah: number) => page.getByTestId(`download-${surah}`);

/** Waits until exactly one sound is playing and its position advances, then returns it. */
export async function waitForSound(page: Page) {
  const isAdvancing = ({ startTime, currentTime }) => startTime !== null && currentTime > startTime;
  await expect
    .poll(async () => (await listSounds(page)).map(isAdvancing), { intervals: [50] })
    .toEqual([true]);
  return (await listSounds(page))[0];
}

/** Waits until a verse from `minVerse` on is highlighted and centred, then returns its number. */
export async function waitForCenteredVerse(page: Page, minVerse: number) {
  let verse = 0;
  await expect(async () => {
    const verseId = await getHighlightedVerseId(page);
    verse = Number(verseId.split(':')[1]);
    expect(verse).toBeGreaterThanOrEqual(minVerse);
    expect(await measureCenteringError(page, verseId)).toBeLessThanOrEqual(4);
  }).toPass({ intervals: [50], timeout: 30_000 });
  return verse;
}

export async function downloadFirstSurah(page: Page) {
  await page.goto('/downloads');
  await pressButton(page, 'Download Al-Fatiha');
  await expect(getDownloadRow(page, 1)).toContainText('Downloaded · 18 KB');
}

/** Every Cache Storage entry, as `<cache name>/<file name>`. */
export const listStoredFiles = (page: Page) =>
  page.evaluate(async () => {
    const paths = [];
    for (const name of await caches.keys()) {
      const requests = await (await caches.open(name)).keys();
      paths.push(...requests.map(({ url }) => name + new URL(url).pathname));
    }
    return paths;
  });
