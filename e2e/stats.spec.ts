import {
  dragFinger,
  expectNoAxeViolations,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectVerseCentered, openReaderAt, runVerseAction } from './support/reader';

const getTotals = (page) => page.getByTestId(/^total-/);
const getBar = (page, surah) => getButton(page, new RegExp(`^(Surah|السورة) ${surah}[,،]`));
const getOverview = (page) => page.getByTestId('surah-bar-chart').getByRole('slider');
const getLineChart = (page) => page.getByTestId('verse-line-chart').getByRole('slider');
const getTicks = (page, chartId, tickId) => page.getByTestId(chartId).getByTestId(tickId);

async function getPointAt(locator, widthFraction) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * widthFraction, y: y + height / 2 };
}

async function tapAt(locator, widthFraction) {
  const { x, y } = await getPointAt(locator, widthFraction);
  await locator.page().touchscreen.tap(x, y);
}

async function chooseSurah(page, name) {
  await pressButton(page, /^Change surah/);
  await page.getByRole('dialog').getByLabel('Surah name or number').fill(name);
  await pressButton(page.getByRole('dialog'), new RegExp(name));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, `Change surah: ${name}`)).toBeVisible();
}

test('acceptance check 9: Stats', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Stats');
  await expect(page.getByRole('radio', { name: 'Whole Quran' })).toBeChecked();
  await expect(getTotals(page)).toHaveText([
    '114Surahs',
    '6,236Verses',
    '77,433Words',
    '325,386Letters',
    '150,465Dots',
  ]);

  await selectOption(page, 'Level', 'Surah');
  await chooseSurah(page, 'Al-Kahf');
  await expect(page.getByTestId('total-verseCount')).toHaveText('110Verses');
  await chooseSurah(page, 'Al-Fatiha');
  await expect(getTotals(page)).toHaveText(['7Verses', '29Words', '139Letters', '56Dots']);
});

test('the verse level counts the verse chosen in the picker', async ({ page }) => {
  await page.goto('/stats');
  await selectOption(page, 'Level', 'Verse');
  await pressButton(page, 'Change verse: Al-Fatiha 1:1');
  await page.getByLabel('Verse number').fill('7');
  await pressButton(page, 'Show stats');
  await expect(getTotals(page)).toHaveText(['1Verses', '9Words', '43Letters', '21Dots']);
  await expect(page.getByTestId('verse-row-1:7')).toBeVisible();
});

for (const level of ['Surah', 'Whole Quran']) {
  test(`the bar chart shows the verse's surah on changing to ${level}`, async ({ page }) => {
    await page.goto('/verse-stats?verse=55:13');
    await selectOption(page, 'Level', level);
    await page.getByTestId('bar-columns').scrollIntoViewIfNeeded();
    await expect(getBar(page, 55)).toBeInViewport({ ratio: 0.95 });
  });
}

test('the bar chart scrolls to a surah chosen in the picker', async ({ page }) => {
  await page.goto('/stats');
  await selectOption(page, 'Level', 'Surah');
  await chooseSurah(page, 'Al-Kahf');
  await page.getByTestId('bar-columns').scrollIntoViewIfNeeded();
  await expect(getBar(page, 18)).toBeInViewport({ ratio: 0.95 });
});

test("Stats in a verse's actions opens its level, and Back returns to the Reader", async ({
  page,
}) => {
  await openReaderAt(page, '2:255');
  await runVerseAction(page, '2:255', 'Stats');
  await expect(getTotals(page)).toHaveText(['1Verses', '50Words', '184Letters', '68Dots']);
  await pressButton(page, 'Back');
  await expectVerseCentered(page, '2:255');
});

test('the metric changes both charts', async ({ page }) => {
  await page.goto('/stats');
  await selectOption(page, 'Metric', 'Letters');
  await expect(getBar(page, 1)).toHaveAccessibleName('Surah 1, Al-Fatiha: 139 letters');
  await expect(getLineChart(page)).toHaveAttribute('aria-valuetext', 'Verse 1 · 19 letters');
});

test('the Verses metric applies to the bar chart alone', async ({ page }) => {
  await page.goto('/stats');
  await selectOption(page, 'Metric', 'Verses');
  await expect(getBar(page, 2)).toHaveAccessibleName('Surah 2, Al-Baqara: 286 verses');
  await expect(page.getByRole('heading', { name: 'Words in each verse' })).toBeVisible();
});

test('a bar ends at the height that the axis gives its value', async ({ page }) => {
  await page.goto('/stats');
  await selectOption(page, 'Metric', 'Verses');
  const ticks = getTicks(page, 'surah-bar-chart', 'value-tick');
  await expect(ticks).toHaveText(['0', '100', '200', '300']);
  const tickBox = await ticks.nth(2).boundingBox();
  // Surah 3 has 200 verses.
  const barBox = await getBar(page, 3).locator('svg').boundingBox();
  expect(barBox.y).toBeCloseTo(tickBox.y + tickBox.height / 2, 0);
});

test('a swipe scrolls the bars, and the overview follows', async ({ page }) => {
  await page.goto('/stats');
  const columns = page.getByTestId('bar-columns');
  await dragFinger(page, await getPointAt(columns, 0.9), await getPointAt(columns, 0.1));
  await expect(getBar(page, 1)).not.toBeInViewport();
  await expect(getOverview(page)).not.toHaveAttribute('aria-valuenow', '1');
});

test('the buttons page through the surahs', async ({ page }) => {
  await page.goto('/stats');
  await expect(getButton(page, 'Earlier surahs')).toBeDisabled();
  await pressButton(page, 'Later surahs');
  await expect(getBar(page, 12)).toBeInViewport({ ratio: 0.95 });
  await expect(getOverview(page)).toHaveAttribute('aria-valuetext', /to Yusuf$/);
});

test('the keyboard reaches the last surah and opens its stats', async ({ page }) => {
  await page.goto('/stats');
  await getOverview(page).press('End');
  await expect(getBar(page, 114)).toBeInViewport();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(getTotals(page)).toHaveText(['6Verses', '20Words', '80Letters', '25Dots']);
});

test('a tap on the line chart shows a verse and its value, and leads to the Reader', async ({
  page,
}) => {
  await page.goto('/stats');
  await tapAt(getLineChart(page), 0.5);
  await pressButton(page, 'Read Verse 4 · 3 words');
  await expectVerseCentered(page, '1:4');
});

test('a drag along the line chart moves the selection', async ({ page }) => {
  await page.goto('/verse-stats?verse=2:1');
  const chart = getLineChart(page);
  await dragFinger(page, await getPointAt(chart, 0.2), await getPointAt(chart, 0.99));
  await expect(chart).toHaveAttribute('aria-valuetext', 'Verse 286 · 49 words');
});

test('the buttons and the arrow keys move the selection by one verse', async ({ page }) => {
  await page.goto('/verse-stats?verse=2:254');
  await pressButton(page, 'Select the next verse');
  await expect(page.getByTestId('total-wordCount')).toHaveText('50Words');
  await getLineChart(page).press('ArrowRight');
  await expect(page.getByTestId('total-wordCount')).toHaveText('24Words');
});

test('the longest and shortest verse open the Reader', async ({ page }) => {
  await page.goto('/stats');
  await pressButton(page, /^Longest verse/);
  await expectVerseCentered(page, '2:282');
  await pressButton(page, 'Back');
  await pressButton(page, /^Shortest verse/);
  await expectVerseCentered(page, '20:1');
});

test('Back from the Reader keeps the position of both charts', async ({ page }) => {
  await page.goto('/stats');
  await chooseSurah(page, 'Al-Kahf');
  await getOverview(page).press('End');
  await getLineChart(page).press('End');
  await pressButton(page, /^Read Verse 110/);
  await expectVerseCentered(page, '18:110');
  await pressButton(page, 'Back');
  await expect(getLineChart(page)).toHaveAttribute('aria-valuenow', '110');
  await page.getByTestId('bar-columns').scrollIntoViewIfNeeded();
  await expect(getBar(page, 114)).toBeInViewport();
});

test('the letter table adds up to the cards', async ({ page }) => {
  await page.goto('/stats');
  await expect(page.getByRole('row').last().getByRole('cell')).toHaveText(['325,386', '150,465']);
  const sumColumn = async (column) => {
    const texts = await page.locator(`[role="cell"]:nth-child(${column})`).allTextContents();
    return texts.slice(0, -1).reduce((total, text) => total + Number(text.replace(',', '')), 0);
  };
  expect([await sumColumn(2), await sumColumn(3)]).toEqual([325386, 150465]);
});

test('"How we count" names the edition', async ({ page }) => {
  await page.goto('/stats');
  await pressButton(page, 'How we count');
  await expect(page.getByRole('dialog')).toContainText('Uthmani edition 1.1');
});

test.describe('on a 320 px screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('surah 108 is a full touch target that opens its stats', async ({ page }) => {
    await page.goto('/stats');
    await tapAt(getOverview(page), 107.5 / 114);
    await page.getByTestId('bar-columns').scrollIntoViewIfNeeded();
    await expect(getBar(page, 108)).toBeInViewport({ ratio: 0.95 });
    expect((await getBar(page, 108).boundingBox()).width).toBeGreaterThanOrEqual(48);

    await getBar(page, 108).tap();
    await expect(getTotals(page)).toHaveText(['3Verses', '10Words', '42Letters', '18Dots']);
    await expect(getButton(page, /^Change surah/)).toBeInViewport();
    await expect(getTicks(page, 'verse-line-chart', 'verse-tick')).toHaveText(['1', '2', '3']);
  });

  for (const level of ['Verse', 'Surah', 'Whole Quran']) {
    test(`the ${level} level has no accessibility violation`, async ({ page }) => {
      await page.goto('/stats');
      await selectOption(page, 'Level', level);
      await expectNoAxeViolations(page);
    });
  }
});

test.describe('in Arabic and the dark theme', () => {
  test.use({ savedSettings: { uiLanguage: 'ar', theme: 'dark' } });

  test('the axes use Arabic digits', async ({ page }) => {
    await page.goto('/stats');
    await expect(getTicks(page, 'surah-bar-chart', 'value-tick').last()).toHaveText('٨٬٠٠٠');
    await expect(getTicks(page, 'verse-line-chart', 'verse-tick')).toHaveText([...'١٢٣٤٥٦٧']);
  });

  test('the bar chart runs from right to left', async ({ page }) => {
    await page.goto('/stats');
    await expect(getBar(page, '١')).toBeInViewport();
    await tapAt(getOverview(page), 0.01);
    await expect(getBar(page, '١١٤')).toBeInViewport({ ratio: 0.95 });
    const lastBox = await getBar(page, '١١٤').boundingBox();
    expect(lastBox.x).toBeLessThan((await getBar(page, '١١٣').boundingBox()).x);
  });

  test('the line chart runs from right to left', async ({ page }) => {
    await page.goto('/stats');
    await tapAt(getLineChart(page), 0.02);
    await expect(getLineChart(page)).toHaveAttribute('aria-valuetext', 'الآية ٧، ٩ كلمات');
    const marker = await getPointAt(page.getByTestId('verse-marker'), 0.5);
    const tick = await getPointAt(getTicks(page, 'verse-line-chart', 'verse-tick').last(), 0.5);
    expect(marker.x).toBeCloseTo(tick.x, 0);
  });

  test('the screen has no accessibility violation', async ({ page }) => {
    await page.goto('/stats');
    await expect(getOverview(page)).toBeVisible();
    await expectNoAxeViolations(page);
  });
});
