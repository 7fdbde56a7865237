import {
  dragFinger,
  expectNoAxeViolations,
  getButton,
  goOffline,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect } from './support/fixtures';
import {
  expectVerseCentered,
  getByTestIdOnScreen,
  getVerseCard,
  openReaderAt,
  runVerseAction,
} from './support/reader';
import {
  CONNECTION_MESSAGE,
  downloadFirstSurah,
  getPlayBar,
  listSounds,
  test,
  waitForCenteredVerse,
  waitForSound,
} from './support/recitation';

// In the stand-in's timings, 2:282 starts at 696.56 s and lasts 10.2 s.
test.use({ entryPoint: 'dev' });

async function playFrom(page, verseId) {
  await openReaderAt(page, verseId);
  await pressButton(page, 'Play');
  return waitForSound(page);
}

test('acceptance check 6: Recitation follows the verse', async ({ page }) => {
  await playFrom(page, '1:1');
  const verse = await waitForCenteredVerse(page, 2);
  await waitForCenteredVerse(page, verse + 1);
  await expect(getPlayBar(page)).toContainText('Stand-in audio');
});

test('acceptance check 12: Offline audio download', async ({ page, context, audioHost }) => {
  await downloadFirstSurah(page);
  await goOffline(context);
  audioHost.behavior = 'refuse';

  await openTab(page, 'Read');
  await pressButton(page, /Al-Fatiha/);
  await pressButton(page, 'Play');
  expect((await waitForSound(page)).src).toMatch(/^blob:/);
  await waitForCenteredVerse(page, 2);

  await pressButton(page, 'Back');
  await pressButton(page, /Al-Baqara/);
  await pressButton(getPlayBar(page), 'Play');
  await expect(page.getByRole('alert')).toHaveText(CONNECTION_MESSAGE);
  expect(await listSounds(page)).toEqual([]);
});

test.describe('the play bar', () => {
  test('moves between verses in silence while nothing plays', async ({ page, audioHost }) => {
    await openReaderAt(page, '2:10');
    await pressButton(page, 'Next verse');
    await expectVerseCentered(page, '2:11');
    await pressButton(page, 'Previous verse');
    await expectVerseCentered(page, '2:10');
    expect(audioHost.requestedUrls).toEqual([]);
  });

  test('moves a paused recitation to the next verse, and resumes there', async ({ page }) => {
    const { startTime } = await playFrom(page, '2:282');
    await pressButton(page, 'Pause');
    await pressButton(page, 'Next verse');
    await expectVerseCentered(page, '2:283');
    expect(await listSounds(page)).toEqual([]);
    await pressButton(page, 'Play');
    expect((await waitForSound(page)).currentTime).toBeGreaterThan(startTime + 10);
  });

  test('starts at the verse of Play from here', async ({ page }) => {
    await openReaderAt(page, '2:282');
    await runVerseAction(page, '2:282', 'Play from here');
    expect((await waitForSound(page)).startTime).toBeCloseTo(696.56, 1);
    await expect(getPlayBar(page)).toContainText('Verse 282 of 286');
  });

  test('shows a pause from outside the app', async ({ page }) => {
    await playFrom(page, '2:1');
    await page.evaluate(() => window.audioElements.at(-1).pause());
    await expect(getButton(page, 'Play')).toBeVisible();
  });

  test('names the surah on the lock screen', async ({ page }) => {
    await playFrom(page, '2:1');
    expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toContain('Al-Baqara');
  });

  test('gives way to a slim bar in another tab, which leads back', async ({ page }) => {
    await playFrom(page, '2:1');
    await openTab(page, 'More');
    await expectNoAxeViolations(page);
    await pressButton(page, /^Go to the recitation, Al-Baqara 2:/);
    await expect(getButton(getPlayBar(page), 'Pause')).toBeVisible();
    await expect(page.getByTestId('now-playing-bar')).toBeHidden();
    expect(await listSounds(page)).toHaveLength(1);
  });
});

test.describe('following', () => {
  test('scrolls through a verse that is taller than the screen', async ({ page }) => {
    await playFrom(page, '2:282');
    const list = await getByTestIdOnScreen(page, 'verse-list').boundingBox();
    const card = getVerseCard(page, '2:282').and(page.locator('[aria-current="true"]'));
    await expect
      .poll(async () => (await card.boundingBox()).y, { intervals: [50] })
      .toBeLessThan(list.y - 200);
  });

  test('yields to a drag, and resumes from the button', async ({ page }) => {
    await playFrom(page, '87:1');
    await dragFinger(page, { x: 200, y: 600 }, { x: 200, y: 150 });
    await pressButton(page, 'Follow the recitation');
    await expect(page.getByRole('img', { name: 'Being recited' })).toBeInViewport();
    await expect(getButton(page, 'Follow the recitation')).toBeHidden();
  });

  test('resumes by itself after a drag', async ({ page }) => {
    await playFrom(page, '87:1');
    await dragFinger(page, { x: 200, y: 600 }, { x: 200, y: 150 });
    await expect(getButton(page, 'Follow the recitation')).toBeVisible();
    await expect(getButton(page, 'Follow the recitation')).toBeHidden();
    await expect(page.getByRole('img', { name: 'Being recited' })).toBeInViewport();
  });

  test('stops at a swipe to another surah, which Play then starts', async ({ page }) => {
    await playFrom(page, '2:5');
    await dragFinger(page, { x: 340, y: 400 }, { x: 40, y: 400 });
    await expectVerseCentered(page, '3:1');
    expect(await listSounds(page)).toEqual([]);
    await pressButton(page, 'Play');
    expect((await waitForSound(page)).startTime).toBe(0);
    await expect(getPlayBar(page)).toContainText('of 200');
  });
});

test.describe('the end of a surah', () => {
  test('stops the recitation when the switch is off', async ({ page }) => {
    await playFrom(page, '1:7');
    await expect(getButton(page, 'Play')).toBeVisible();
    await expectVerseCentered(page, '1:7');
    expect(await listSounds(page)).toEqual([]);
  });

  test('takes the Reader into the next surah when the switch is on', async ({ page }) => {
    await openReaderAt(page, '1:7');
    await page.getByRole('switch', { name: 'Continue into next surah' }).click();
    await pressButton(page, 'Play');
    await expect(getPlayBar(page)).toContainText('of 286');
    await waitForCenteredVerse(page, 2);
    expect(await listSounds(page)).toHaveLength(1);
  });
});

test.describe('repeat and speed', () => {
  test('repeats a verse at 1.5× without reaching the next one', async ({ page }) => {
    const { startTime: nextVerseStart } = await playFrom(page, '112:3');
    await openReaderAt(page, '112:2');
    await pressButton(page, /^Repeat and speed/);
    await selectOption(page, 'Speed', '1.5×');
    await pressButton(page, 'Start repeating');
    expect((await waitForSound(page)).playbackRate).toBe(1.5);
    const playedEnd = await page.evaluate(async () => {
      const element = window.audioElements.at(-1);
      await new Promise((resolve) => element.addEventListener('seeked', resolve));
      return element.played.end(0);
    });
    expect(playedEnd).toBeLessThan(nextVerseStart);
    await expect(getButton(page, 'Play')).toBeVisible();
    await expectVerseCentered(page, '112:2');
  });

  test('names the bounds of a verse that is out of range', async ({ page }) => {
    await openReaderAt(page, '1:3');
    await pressButton(page, /^Repeat and speed/);
    await page.getByRole('textbox', { name: 'To verse' }).fill('8');
    await expect(page.getByRole('alert')).toHaveText('Must be 3–7');
    await expect(getButton(page, 'Start repeating')).toBeDisabled();
    await expectNoAxeViolations(page);
  });
});

test.describe('a faulty stream', () => {
  for (const behavior of ['refuse', 404, 500, 'html']) {
    test(`shows the connection message for "${behavior}", and reading goes on`, async ({
      page,
      audioHost,
    }) => {
      audioHost.behavior = behavior;
      await openReaderAt(page, '1:1');
      await pressButton(page, 'Play');
      await expect(page.getByRole('alert')).toHaveText(CONNECTION_MESSAGE);
      await pressButton(page, 'Next verse');
      await expectVerseCentered(page, '1:2');
    });
  }

  test('shows a spinner, then the message, when the host hangs', async ({ page, audioHost }) => {
    audioHost.behavior = 'hang';
    await openReaderAt(page, '1:1');
    await pressButton(page, 'Play');
    await expect(page.getByTestId('playback-spinner')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(CONNECTION_MESSAGE, { timeout: 60_000 });
    await expect(page.getByTestId('playback-spinner')).toBeHidden();
    await expectNoAxeViolations(page);
  });

  test('resumes at the same verse after it dies midway', async ({ page, audioHost }) => {
    audioHost.behavior = 'stall';
    await playFrom(page, '2:143');
    audioHost.behavior = 'refuse';
    audioHost.dropConnections();
    await expect(page.getByRole('alert')).toHaveText(CONNECTION_MESSAGE, { timeout: 70_000 });
    const [, verse] = /Verse (\d+)/.exec(await getPlayBar(page).innerText());

    audioHost.behavior = 'serve';
    await pressButton(page, 'Play');
    const { startTime } = await waitForSound(page);
    expect(startTime).toBe((await playFrom(page, `2:${verse}`)).startTime);
  });
});

test.describe('the real recording', () => {
  test.use({ entryPoint: 'production' });

  // The short clip matches no real timings, so this holds with and without the imported table.
  test('plays from the start, without following, when no timings fit', async ({
    page,
    audioHost,
    expectedErrors,
  }) => {
    expectedErrors.push(/^external request to .*\/002\.mp3$/);
    expect((await playFrom(page, '2:10')).startTime).toBe(0);
    await expect(page.getByRole('alert')).toContainText('without following');
    await expect(getButton(page, 'Next verse')).toBeDisabled();
    await expect(page.getByRole('img', { name: 'Being recited' })).toBeHidden();
    expect(audioHost.requestedUrls[0]).toBe(
      'https://cdn.mp3quran.net/audio/muhammad-minshawi/r1/002.mp3',
    );
  });
});
