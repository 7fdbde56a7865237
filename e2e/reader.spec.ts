import { getVerse } from '@mathani/content';
import {
  dragFinger,
  getButton,
  openTab,
  pressButton,
  readClipboard,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectVerseCentered,
  getHighlightedVerseId,
  getVerseCard,
  openReaderAt,
  runVerseAction,
  swipeLeft,
  swipeRight,
} from './support/reader';

const readSavedPosition = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('mathani/v1/position')));

async function scrollToNextVerses(page) {
  const initialVerseId = await getHighlightedVerseId(page);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 900);
  await expect.poll(() => getHighlightedVerseId(page)).not.toBe(initialVerseId);
  return getHighlightedVerseId(page);
}

/** Records the card's centring error after every painted frame in which it is visible. */
function recordCenteringErrors(page, verseId) {
  return page.evaluateHandle((testId) => {
    const errors = [];
    const channel = new MessageChannel();
    channel.port1.onmessage = () => {
      requestAnimationFrame(() => channel.port2.postMessage(null));
      const card = document.querySelector(`[data-testid="${testId}"]`);
      if (!card?.checkVisibility({ opacityProperty: true })) return;
      const cardBox = card.getBoundingClientRect();
      const listBox = card.closest('[data-testid="verse-list"]').getBoundingClientRect();
      errors.push(
        Math.abs(cardBox.top - listBox.top - Math.max(0, (listBox.height - cardBox.height) / 2)),
      );
    };
    channel.port2.postMessage(null);
    return errors;
  }, `verse-card-${verseId}`);
}

/** Counts the frames in which the list is mounted but the card is not visible. */
function recordBlankFrames(page, verseId) {
  return page.evaluateHandle((testId) => {
    const frames = { count: 0 };
    const checkFrame = () => {
      const card = document.querySelector(`[data-testid="${testId}"]`);
      if (card?.checkVisibility({ opacityProperty: true })) return;
      if (document.querySelector('[data-testid="verse-list"]')) frames.count += 1;
      requestAnimationFrame(checkFrame);
    };
    checkFrame();
    return frames;
  }, `verse-card-${verseId}`);
}

async function goToVerse(page, surahQuery, verseText) {
  await pressButton(page, /^Go to verse/);
  await pressButton(page, /^Surah:/);
  await page.getByLabel('Surah name or number').fill(surahQuery);
  await page.keyboard.press('Enter');
  await page.getByLabel('Verse number').fill(verseText);
  await pressButton(page, 'Go');
}

test('acceptance check 7: surah swipe', async ({ page }) => {
  await openReaderAt(page, '2:5');
  await swipeLeft(page);
  await expectVerseCentered(page, '3:1');
});

test('acceptance check 10: copy', async ({ page }) => {
  const { textAr, textEn } = getVerse({ surah: 2, verse: 2 });
  await openReaderAt(page, '2:2');
  await getVerseCard(page, '2:2').click({ delay: 900 });
  await pressButton(page.getByRole('dialog'), 'Copy');
  await expect(page.getByRole('status')).toHaveText('Verse copied');
  expect(await readClipboard(page)).toBe(`${textAr}\n${textEn} (Al-Baqara 2:2)`);
});

test.describe('Read tab', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('opens a surah at verse 1', async ({ page }) => {
    await pressButton(page, /Al-Baqara Medinan · 286 verses البقرة/);
    await expectVerseCentered(page, '2:1');
  });

  test('opens a juz at its first verse', async ({ page }) => {
    await selectOption(page, 'Browse by', 'Juz');
    await pressButton(page, /Juz 3 /);
    await expectVerseCentered(page, '2:253');
  });

  test('goes to a verse typed in Arabic digits', async ({ page }) => {
    await goToVerse(page, 'kahf', '٤٦');
    await expectVerseCentered(page, '18:46');
  });

  test('rejects a verse number that is out of range', async ({ page }) => {
    await goToVerse(page, '2', '300');
    await expect(page.getByRole('alert')).toHaveText('Verse must be 1–286');
  });

  test('continues at the saved verse and display mode after a restart', async ({ page }) => {
    await goToVerse(page, '18', '46');
    await selectOption(page, 'Display language', 'English');
    await page.goto('/');
    await pressButton(page, /^Continue Al-Kahf Verse 46 of 110/);
    await expectVerseCentered(page, '18:46');
    await expect(page.getByTestId('verse-text-ar')).toHaveCount(0);
  });
});

test.describe('centring', () => {
  for (const verseId of ['1:1', '2:1', '2:252', '2:282', '2:286', '9:1', '26:226', '108:3']) {
    test(`opens at ${verseId} with no frame off centre`, async ({ page }) => {
      await page.goto('/');
      const errors = await recordCenteringErrors(page, verseId);
      await goToVerse(page, ...verseId.split(':'));
      await expectVerseCentered(page, verseId);
      // The rows around the viewport mount within these frames.
      await page.waitForFunction(({ length }) => length >= 30, errors);
      expect(Math.max(...(await errors.jsonValue()))).toBeLessThanOrEqual(4);
    });

    test(`keeps ${verseId} centred in every frame of a display mode change`, async ({ page }) => {
      await openReaderAt(page, verseId);
      const errors = await recordCenteringErrors(page, verseId);
      for (const displayMode of ['English', 'Arabic', 'Both']) {
        await selectOption(page, 'Display language', displayMode);
        await expectVerseCentered(page, verseId);
      }
      expect((await errors.jsonValue()).filter((error) => error > 4)).toEqual([]);
    });
  }

  test('centres the verse reached by scrolling after a display mode change', async ({ page }) => {
    await openReaderAt(page, '2:40');
    const verseId = await scrollToNextVerses(page);
    await selectOption(page, 'Display language', 'English');
    await expectVerseCentered(page, verseId);
  });

  test('keeps the verse centred when the window is resized', async ({ page }) => {
    await openReaderAt(page, '2:252');
    for (const [width, height] of [
      [844, 390],
      [1024, 1100],
      [320, 568],
    ]) {
      await page.setViewportSize({ width, height });
      await expectVerseCentered(page, '2:252');
    }
  });

  test('keeps the verse centred after a visit to another tab', async ({ page }) => {
    await openReaderAt(page, '2:252');
    await openTab(page, 'More');
    await openTab(page, 'Read');
    await expectVerseCentered(page, '2:252');
  });

  test('keeps the verse centred when the font size changes under another screen', async ({
    page,
  }) => {
    await openReaderAt(page, '2:100');
    await runVerseAction(page, '2:100', 'Stats');
    await openTab(page, 'More');
    await pressButton(page, /^Settings/);
    await getButton(page, 'Smaller text').click({ clickCount: 3 });
    await openTab(page, 'Read');
    await pressButton(page, 'Back');
    await expectVerseCentered(page, '2:100');
  });

  test('never jumps forward while scrolling back from the longest verse', async ({ page }) => {
    const getHighlightedVerse = async () =>
      Number((await getHighlightedVerseId(page)).split(':')[1]);
    await openReaderAt(page, '2:282');
    await page.mouse.move(195, 400);
    for (let step = 0; step < 8; step += 1) {
      const previousVerse = await getHighlightedVerse();
      await page.mouse.wheel(0, -1200);
      await expect.poll(getHighlightedVerse).toBeLessThan(previousVerse);
    }
  });

  test('goes back to the opening verse after scrolling away from it', async ({ page }) => {
    await openReaderAt(page, '2:40');
    await scrollToNextVerses(page);
    await goToVerse(page, '2', '40');
    await expectVerseCentered(page, '2:40');
  });
});

test.describe('rows', () => {
  for (const verseId of ['1:1', '18:1', '7:50']) {
    test(`shows ${verseId} within 5 frames in a tall window`, async ({ page }) => {
      await page.setViewportSize({ width: 1024, height: 1366 });
      await page.goto('/');
      const frames = await recordBlankFrames(page, verseId);
      await goToVerse(page, ...verseId.split(':'));
      await expectVerseCentered(page, verseId);
      expect((await frames.jsonValue()).count).toBeLessThanOrEqual(5);
    });
  }

  test('mounts cards below the viewport before the user scrolls', async ({ page }) => {
    await openReaderAt(page, '1:1');
    await expect(getVerseCard(page, '1:4')).toBeAttached();
    await expect(getVerseCard(page, '1:4')).not.toBeInViewport();
  });

  for (const [edge, scrollDistance, expectedVerseId] of [
    ['start', -5000, '108:1'],
    ['end', 5000, '108:3'],
  ]) {
    test(`highlights ${expectedVerseId} at the ${edge} of the list`, async ({ page }) => {
      await openReaderAt(page, '108:2');
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, scrollDistance);
      await expect.poll(() => getHighlightedVerseId(page)).toBe(expectedVerseId);
    });
  }
});

test.describe('moving between surahs', () => {
  test('keeps the display mode', async ({ page }) => {
    await openReaderAt(page, '3:1');
    await selectOption(page, 'Display language', 'Arabic');
    await swipeRight(page);
    await expectVerseCentered(page, '2:1');
    await expect(page.getByTestId('verse-text-en')).toHaveCount(0);
  });

  for (const [verseId, outwardSwipe, inwardSwipe, expectedVerseId] of [
    ['1:1', swipeRight, swipeLeft, '2:1'],
    ['114:1', swipeLeft, swipeRight, '113:1'],
  ]) {
    test(`ignores a swipe beyond ${verseId}`, async ({ page }) => {
      await openReaderAt(page, verseId);
      await outwardSwipe(page);
      await inwardSwipe(page);
      await expectVerseCentered(page, expectedVerseId);
    });
  }

  test('treats a diagonal drag as scrolling', async ({ page }) => {
    await openReaderAt(page, '2:1');
    await dragFinger(page, { x: 300, y: 620 }, { x: 150, y: 120 });
    await expect.poll(() => getHighlightedVerseId(page)).toMatch(/^2:(?!1$)/);
  });

  test('returns with one Back after several swipes', async ({ page }) => {
    await page.goto('/');
    await pressButton(page, /Al-Fatiha/);
    for (const surah of [1, 2, 3]) {
      await expectVerseCentered(page, `${surah}:1`);
      await swipeLeft(page);
    }
    await expectVerseCentered(page, '4:1');
    await pressButton(page, 'Back');
    await expect(getButton(page, /^Continue An-Nisa/)).toBeVisible();
  });

  test('opens the next surah from the card after the last verse', async ({ page }) => {
    await openReaderAt(page, '108:3');
    await pressButton(page, /Next surah Al-Kafirun/);
    await expectVerseCentered(page, '109:1');
  });

  test.describe('in the Arabic interface', () => {
    test.use({ savedSettings: { uiLanguage: 'ar' } });

    test('opens the next surah on a swipe to the right', async ({ page }) => {
      await openReaderAt(page, '2:1');
      await swipeRight(page);
      await expectVerseCentered(page, '3:1');
    });
  });
});

test.describe('reading position', () => {
  test('is not saved when a verse is only looked up', async ({ page }) => {
    await openReaderAt(page, '2:40');
    await selectOption(page, 'Display language', 'English');
    await expectVerseCentered(page, '2:40');
    await pressButton(page, 'Back');
    expect(await readSavedPosition(page)).toBeNull();
  });

  test('is saved at once on leaving', async ({ page }) => {
    await openReaderAt(page, '2:40');
    await scrollToNextVerses(page);
    const verseId = await scrollToNextVerses(page);
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Mathani' })).toBeVisible();
    const { surah, verse } = await readSavedPosition(page);
    expect(`${surah}:${verse}`).toBe(verseId);
  });
});

test.describe('sharing', () => {
  test('copies the verse where there is no share sheet', async ({ page }) => {
    await page.addInitScript(() => delete Navigator.prototype.share);
    await openReaderAt(page, '112:2');
    await runVerseAction(page, '112:2', 'Share');
    await expect(page.getByRole('status')).toContainText('the verse was copied');
    expect(await readClipboard(page)).toContain('(Al-Ikhlas 112:2)');
  });

  test('does nothing when the share is cancelled', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.share = async ({ text }) => {
        window.sharedText = text;
        throw new DOMException('Share canceled', 'AbortError');
      };
    });
    await openReaderAt(page, '112:2');
    await runVerseAction(page, '112:2', 'Share');
    await expect.poll(() => page.evaluate(() => window.sharedText)).toContain('(Al-Ikhlas 112:2)');
    expect(await page.getByRole('status').count()).toBe(0);
  });
});

for (const [surah, basmalaCount] of [
  [1, 0],
  [2, 1],
  [9, 0],
]) {
  test(`heads surah ${surah} with ${basmalaCount} basmala`, async ({ page }) => {
    await openReaderAt(page, `${surah}:1`);
    await expect(page.getByTestId('basmala')).toHaveCount(basmalaCount);
  });
}

for (const [url, message] of [
  ['/surah/115', 'Surah must be 1–114'],
  ['/surah/2?verse=300', 'Verse must be 1–286'],
  ['/no/such/screen', 'This link leads nowhere'],
]) {
  test(`offers a way back from the invalid link ${url}`, async ({ page }) => {
    await page.goto(url);
    await expect(page.getByText(message)).toBeVisible();
    await pressButton(page, 'Back to the surahs');
    await expect(getButton(page, /Al-Fatiha/)).toBeVisible();
  });
}
