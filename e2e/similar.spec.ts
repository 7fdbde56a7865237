import { getVerse } from '@mathani/content';
import { normalizeArabicText } from '@mathani/quran';
import {
  expectNoAxeViolations,
  getButton,
  goOffline,
  pressButton,
  readClipboard,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectVerseCentered,
  getByTestIdOnScreen,
  openReaderAt,
  runVerseAction,
} from './support/reader';

/** Tall enough for the list to render every row. */
const TALL_VIEWPORT = { width: 390, height: 9000 };
const COMPARE_URL = '/compare?verse=2:58&other=7:161';

const getRow = (page, verseId) => getByTestIdOnScreen(page, `verse-row-${verseId}`);
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const selectScope = (page, name) => selectOption(page, 'Scope', name);
const readNormalizedTexts = async (locator) =>
  (await locator.allTextContents()).map(normalizeArabicText);
const readMarkedWords = (page, verseId, kind) =>
  readNormalizedTexts(page.getByTestId(`compared-verse-${verseId}`).getByTestId(`word-${kind}`));

/** The rows whose badge matches `badgePattern`, from top to bottom. */
async function readRows(page, badgePattern) {
  const rows = await getByTestIdOnScreen(page, /^verse-row-/).evaluateAll((elements) =>
    elements.map((element) => ({
      surah: parseInt(element.dataset.testid.replace('verse-row-', '')),
      badge: element.querySelector('[data-testid="match-badge"]')?.textContent ?? '',
      top: element.getBoundingClientRect().top,
    })),
  );
  return rows
    .filter(({ badge, top }) => badgePattern.test(badge) && top >= 0)
    .sort((a, b) => a.top - b.top);
}

const readPairs = (page) => readRows(page, /%$/);
const readPassages = (page) => readRows(page, /words?$/);

test.describe('the whole list', () => {
  test.use({ viewport: TALL_VIEWPORT, savedSettings: { defaultDisplay: 'ar' } });

  test('acceptance check 8: Similar verses scope', async ({ page }) => {
    await openReaderAt(page, '101:3');
    await runVerseAction(page, '101:3', 'Similar verses');
    await expect.poll(() => readPairs(page)).toHaveLength(11);

    await selectScope(page, 'Other surahs');

    await expect
      .poll(async () => (await readPairs(page)).map(({ badge }) => badge))
      .toEqual([...Array(7).fill('56%'), ...Array(3).fill('46%')]);
    expect((await readRows(page, /./)).map(({ surah }) => surah)).not.toContain(101);
  });

  test('"This surah" lists only the pairs inside the surah', async ({ page }) => {
    await page.goto('/similar?verse=101:3');
    await selectScope(page, 'This surah');
    await expect.poll(() => readPairs(page)).toMatchObject([{ surah: 101, badge: '56%' }]);
  });

  test('shows the source, the pairs and the shared passages in that order', async ({ page }) => {
    await page.goto('/similar?verse=55:13');
    await expect.poll(() => readPairs(page)).toHaveLength(30);
    await expect(async () => {
      const pairs = await readPairs(page);
      const tops = [
        (await getRow(page, '55:13').boundingBox()).y,
        ...pairs.map(({ top }) => top),
        (await getHeading(page, 'Shared passages').boundingBox()).y,
        (await readPassages(page))[0].top,
      ];
      expect(tops).toEqual(tops.toSorted((a, b) => a - b));
    }).toPass();
  });

  test('keeps weak passages behind "Show more", with ten in all', async ({ page }) => {
    await page.goto('/similar?verse=28:20');
    await expect.poll(() => readPassages(page)).toHaveLength(1);
    await pressButton(page, 'Show more');
    await expect.poll(() => readPassages(page)).toHaveLength(10);
    await pressButton(page, 'Show less');
    await expect.poll(() => readPassages(page)).toHaveLength(1);
  });

  test('gives "This surah" its own ten passages', async ({ page }) => {
    await page.goto('/similar?verse=2:58');
    await selectScope(page, 'This surah');
    await pressButton(page, 'Show more');
    await expect
      .poll(async () => (await readPassages(page)).map(({ surah }) => surah))
      .toEqual(Array(10).fill(2));
  });
});

test.describe('Similar verses', () => {
  test("opens from a verse's mark in the Reader, offline", async ({ page, context }) => {
    await openReaderAt(page, '2:48');
    await goOffline(context);
    await pressButton(page, 'Verses similar to Al-Baqara 2:48');
    await expect(getRow(page, '2:123').getByTestId('match-badge')).toHaveText('83%');
  });

  test('highlights the shared words of a pair', async ({ page }) => {
    await page.goto('/similar?verse=44:3');
    const highlights = getRow(page, '97:1').getByTestId('highlight');
    await expect.poll(() => readNormalizedTexts(highlights)).toEqual(['انا انزلنه في ليله']);
  });

  test('highlights the run of a passage and gives its length', async ({ page }) => {
    await page.goto('/similar?verse=28:20');
    const row = getRow(page, '36:20');
    await expect(row.getByTestId('match-badge')).toHaveText('7 words');
    expect(await readNormalizedTexts(row.getByTestId('highlight'))).toEqual([
      'وجاء من اقصا المدينه رجل يسعي قال',
    ]);
  });

  test('says when a scope is empty, and that another has results', async ({ page }) => {
    await page.goto('/similar?verse=55:13');
    await selectScope(page, 'Other surahs');
    await expect(page.getByText('No similar verses in this scope')).toBeVisible();
    await expect(page.getByText('The whole Quran has 30 similar verses.')).toBeVisible();
  });

  test('adds the passages on a slow CPU without hanging', async ({ page, context }) => {
    const client = await context.newCDPSession(page);
    for (const rate of [1.5, 2, 3, 4]) {
      await client.send('Emulation.setCPUThrottlingRate', { rate });
      await page.goto('/similar?verse=103:1');
      await expect(page.getByText('No shared passages in this scope.')).toBeVisible();
    }
  });

  test('says when a verse has no shared passage', async ({ page }) => {
    await page.goto('/similar?verse=103:1');
    await expect(page.getByText('No shared passages in this scope.')).toBeVisible();
    await expect(getButton(page, 'Show more')).toHaveCount(0);
  });

  test('collapses a long source until it is expanded', async ({ page }) => {
    await page.goto('/similar?verse=2:282');
    const scopes = page.getByRole('radiogroup', { name: 'Scope' });
    await expect(scopes).toBeInViewport();
    await pressButton(page, 'Show the whole verse');
    await expect(scopes).not.toBeInViewport();
  });

  test('copies a row with its reference', async ({ page }) => {
    await page.goto('/similar?verse=2:48');
    await pressButton(page, 'Copy Al-Baqara 2:123');
    await expect(page.getByText('Verse copied')).toBeVisible();
    const { textAr, textEn } = getVerse({ surah: 2, verse: 123 });
    expect(await readClipboard(page)).toBe(`${textAr}\n${textEn} (Al-Baqara 2:123)`);
  });

  test('opens a row in the Reader, and keeps the scope on Back', async ({ page }) => {
    await page.goto('/similar?verse=44:3');
    await selectScope(page, 'Other surahs');
    await getRow(page, '97:1').getByTestId('verse-text-ar').click();
    await expectVerseCentered(page, '97:1');
    await pressButton(page, 'Back');
    await expect(page.getByRole('radio', { name: 'Other surahs' })).toBeChecked();
  });

  test('keeps its scroll position on Back from Compare', async ({ page }) => {
    await page.goto('/similar?verse=55:13');
    await getRow(page, '55:16').hover();
    const lastRow = getRow(page, '55:77');
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(lastRow).toBeInViewport({ timeout: 500 });
    }).toPass();
    await pressButton(lastRow, /^Compare/);
    await expect(getHeading(page, 'Compare')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(lastRow).toBeInViewport();
  });

  test('works by keyboard', async ({ page }) => {
    await page.goto('/similar?verse=44:3');
    await page.getByRole('radio', { name: 'Other surahs' }).press('Space');
    await expect(page.getByRole('radio', { name: 'Other surahs' })).toBeChecked();
    await getButton(page, 'Copy Al-Qadr 97:1').press('Tab');
    await page.keyboard.press('Enter');
    await expect(getHeading(page, 'Compare')).toBeVisible();
  });
});

test.describe('Compare', () => {
  test('opens from a pair, and marks a different vowel as changed', async ({ page }) => {
    await page.goto('/similar?verse=44:3');
    await pressButton(page, 'Compare with Al-Qadr 97:1');
    await expect.poll(() => readMarkedWords(page, '97:1', 'changed')).toEqual(['ليله', 'القدر']);
  });

  test('opens from a passage, and marks a moved word in both verses', async ({ page }) => {
    await page.goto('/similar?verse=28:20');
    await pressButton(getRow(page, '36:20'), /^Compare/);
    await expect.poll(() => readMarkedWords(page, '28:20', 'moved')).toEqual(['رجل']);
    expect(await readMarkedWords(page, '36:20', 'moved')).toEqual(['رجل']);
  });

  test('marks a word that only the source has as missing', async ({ page }) => {
    await page.goto(COMPARE_URL);
    await expect.poll(() => readMarkedWords(page, '2:58', 'missing')).toEqual(['رغدا']);
    await expect(page.getByTestId('difference-legend')).toContainText(/Missing from .* 7:161/);
  });

  test('marks a word that only the other verse has as added', async ({ page }) => {
    await page.goto('/compare?verse=7:161&other=2:58');
    await expect.poll(() => readMarkedWords(page, '2:58', 'added')).toEqual(['رغدا']);
    await expect(page.getByTestId('difference-legend')).toContainText('Added in Al-Baqara 2:58');
  });

  test('gives each kind of difference its own symbol', async ({ page }) => {
    const readSymbol = (kind) =>
      page.getByTestId(`word-${kind}`).locator('svg').first().innerHTML();
    await page.goto(COMPARE_URL);
    const symbols = await Promise.all(['changed', 'moved', 'missing'].map(readSymbol));
    await page.goto('/compare?verse=7:161&other=2:58');
    expect(new Set([...symbols, await readSymbol('added')]).size).toBe(4);
  });

  test('shows the text unaltered, with its pause and section marks', async ({ page }) => {
    await page.goto('/compare?verse=6:151&other=17:31');
    const words = page.getByTestId('compared-verse-6:151').getByTestId(/^word-/);
    await expect
      .poll(async () => (await words.allTextContents()).join(' ').replaceAll('\u00A0', ' '))
      .toBe(getVerse({ surah: 6, verse: 151 }).textAr);
  });

  test('says when the verses are identical', async ({ page }) => {
    await page.goto('/compare?verse=2:1&other=3:1');
    await expect(page.getByText('The two verses are the same, word for word.')).toBeVisible();
  });

  test('shows how each next verse begins', async ({ page }) => {
    await page.goto(COMPARE_URL);
    await expect
      .poll(() => readNormalizedTexts(getButton(page, /^After /).getByTestId('verse-text-ar')))
      .toEqual(['فبدل الذين ظلموا قولا غير …', 'فبدل الذين ظلموا منهم قولا …']);
  });

  test('opens a next verse in the Reader', async ({ page }) => {
    await page.goto(COMPARE_URL);
    await pressButton(page, /^After Al-Baqara 2:58/);
    await expectVerseCentered(page, '2:59');
  });

  test('says when a verse ends its surah or the Quran', async ({ page }) => {
    await page.goto('/compare?verse=113:5&other=114:6');
    await expect(page.getByText('Al-Falaq 113:5 ends its surah. Next is An-Nas')).toBeVisible();
    await expect(page.getByText('An-Nas 114:6 is the last verse of the Quran')).toBeVisible();
  });
});

test.describe('playback from Compare', () => {
  test.use({ entryPoint: 'dev' });

  test('plays either verse', async ({ page }) => {
    await page.goto('/compare?verse=44:3&other=97:1');
    await pressButton(page, /^Play .* 44:3$/);
    await expect(getButton(page, /^Go to the recitation, .* 44:([4-9]|\d\d)$/)).toBeVisible();
    await pressButton(page, 'Play Al-Qadr 97:1');
    await expect(getButton(page, /^Go to the recitation, Al-Qadr 97:/)).toBeVisible();
  });

  test('explains a failure when offline', async ({ page, context, expectedErrors }) => {
    expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
    await page.goto(COMPARE_URL);
    await expect(getHeading(page, 'Compare')).toBeVisible();
    await goOffline(context);
    await pressButton(page, 'Play Al-Baqara 2:58');
    await expect(page.getByText('Recitation needs a connection or a download')).toBeVisible();
  });
});

for (const url of [
  '/similar',
  '/similar?verse=2:300',
  '/compare?verse=2:58',
  '/compare?verse=x&other=1:1',
]) {
  test(`reports ${url} as a bad link`, async ({ page }) => {
    await page.goto(url);
    await expect(page.getByText('This link leads nowhere')).toBeVisible();
  });
}

for (const uiLanguage of ['en', 'ar']) {
  for (const theme of ['light', 'dark']) {
    test.describe(`${uiLanguage}, ${theme}`, () => {
      test.use({ savedSettings: { uiLanguage, theme }, viewport: { width: 320, height: 2400 } });

      test('Similar verses has no axe violation', async ({ page }) => {
        await page.goto('/similar?verse=2:48');
        await expect(getRow(page, '2:123')).toBeVisible();
        await expectNoAxeViolations(page);
      });

      test('Compare has no axe violation', async ({ page }) => {
        await page.goto(COMPARE_URL);
        await expect(page.getByTestId('difference-legend')).toBeVisible();
        await expectNoAxeViolations(page);
      });
    });
  }

  test.describe(uiLanguage, () => {
    test.use({ savedSettings: { uiLanguage } });

    test('Compare lays words out from right to left', async ({ page }) => {
      await page.goto(COMPARE_URL);
      const words = page.getByTestId(/^word-/);
      const first = await words.nth(0).boundingBox();
      const second = await words.nth(1).boundingBox();
      expect(second.x).toBeLessThan(first.x);
    });
  });
}
