import { getVerse } from '@mathani/content';
import {
  expectNoAxeViolations,
  getButton,
  goOffline,
  openTab,
  pressButton,
  readClipboard,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectVerseCentered, getByTestIdOnScreen } from './support/reader';
import {
  getQueryField,
  getResultList,
  getResultRow,
  getSurahGroup,
  getTotals,
  measureVisibleRows,
  openSearch,
  openVisibleRow,
  scrollList,
} from './support/results';

const getRecentQueries = (page) => page.getByTestId('query-choice');

test('acceptance check 1: Offline search', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();
  await goOffline(context);
  await openTab(page, 'Search');
  await getQueryField(page).pressSequentially('رحمة');

  await expect(getTotals(page)).toHaveText('79 verses in 33 surahs');
  await expect(getSurahGroup(page, 2)).toHaveText('Al-Baqara3 verses');
  await expect(getResultRow(page, '2:157').getByTestId('highlight')).toHaveText('وَرَحْمَةٌ');
});

test('acceptance check 2: Open from result', async ({ page }) => {
  await openSearch(page, 'رحمة');
  await getResultRow(page, '2:157').tap();
  await expectVerseCentered(page, '2:157');
});

test('acceptance check 3: Return to search', async ({ page }) => {
  await openSearch(page, 'mercy');
  const rows = await scrollList(getResultList(page), 5321);
  await openVisibleRow(page, rows);
  await pressButton(page, 'Back');

  await expect(getQueryField(page)).toHaveValue('mercy');
  expect(await measureVisibleRows(getResultList(page))).toEqual(rows);
});

test.describe('with Arabic as the default display mode', () => {
  test.use({ savedSettings: { defaultDisplay: 'ar' } });

  test('acceptance check 4: Result language', async ({ page }) => {
    await openSearch(page, 'رحمة');
    await expect(getResultRow(page, '2:157')).toBeVisible();
    await expect(page.getByTestId('verse-text-en')).toHaveCount(0);
    await selectOption(page, 'Show', 'Both');

    for (const { testId } of await measureVisibleRows(getResultList(page))) {
      await expect(page.getByTestId(testId).getByTestId('verse-text-ar')).toBeVisible();
      await expect(page.getByTestId(testId).getByTestId('verse-text-en')).toBeVisible();
    }
  });

  test('says when the match is in the hidden language', async ({ page }) => {
    await openSearch(page, 'spider');
    await expect(getResultRow(page, '29:41')).toContainText('The match is in the English text');
    await selectOption(page, 'Show', 'English');
    await expect(getResultRow(page, '29:41')).not.toContainText('The match is in');
  });
});

test('acceptance check 5: Invalid reference', async ({ page }) => {
  await openSearch(page);
  await selectOption(page, 'Match', 'Reference');
  await getQueryField(page).pressSequentially('2:300');
  await expect(page.getByRole('alert')).toHaveText('Verse must be 1–286');
  await expect(page.getByTestId(/^verse-row-/)).toHaveCount(0);
});

test('lists the verses of a reference', async ({ page }) => {
  await openSearch(page, '1');
  await selectOption(page, 'Match', 'Reference');
  await expect(getTotals(page)).toHaveText('7 verses in 1 surah');
});

test('requires adjacent words in phrase mode', async ({ page }) => {
  await openSearch(page, 'straight path');
  await expect(getTotals(page)).toHaveText('34 verses in 22 surahs');
  await selectOption(page, 'Match', 'Phrase');
  await expect(getTotals(page)).toHaveText('30 verses in 20 surahs');
});

test('leaves out longer words with Whole words', async ({ page }) => {
  await openSearch(page, 'camel');
  await expect(getTotals(page)).toHaveText('19 verses in 14 surahs');
  await page.getByRole('switch', { name: 'Whole words' }).click();
  await expect(getTotals(page)).toHaveText('9 verses in 7 surahs');
});

test('updates the highlights of a row that stays listed', async ({ page }) => {
  await openSearch(page, 'spider');
  await expect(page.getByTestId('highlight')).toHaveText(['spider', 'spider,']);
  await getQueryField(page).pressSequentially(' weakest');
  await expect(page.getByTestId('highlight')).toHaveText(['spider', 'weakest', 'spider,']);
});

test('starts the results of a new query at the top', async ({ page }) => {
  await openSearch(page, 'mercy');
  await scrollList(getResultList(page), 9000);
  await getQueryField(page).fill('Moses');
  await expect(getResultRow(page, '2:51')).toBeInViewport();
  await expect(page.getByRole('radiogroup', { name: 'Search in' })).toBeInViewport({ ratio: 1 });
});

test('asks for a second character', async ({ page }) => {
  await openSearch(page, 'm');
  await expect(page.getByText('Type at least 2 characters')).toBeVisible();
});

test('refuses a query of over 4,000 characters', async ({ page }) => {
  await openSearch(page, 'mercy '.repeat(700));
  await expect(page.getByRole('alert')).toHaveText('Search must be at most 4,000 characters');
});

test('hints at the scope when nothing matches', async ({ page }) => {
  await openSearch(page, 'zzzzqqqq');
  await expect(page.getByText('No verses found')).toBeVisible();
  await expect(page.getByText(/changing the scope/)).toBeVisible();
});

test('gives the true total and a notice past 2,000 rows', async ({ page }) => {
  await openSearch(page, 'the');
  await expect(getTotals(page)).toHaveText('5,181 verses in 112 surahs');
  await expect(page.getByText(/first 2,000 verses.*Refine your search/).first()).toBeInViewport();
});

test.describe('copying', () => {
  test('copies the exact text of one row with its reference', async ({ page }) => {
    const { textAr, textEn } = getVerse({ surah: 29, verse: 41 });
    await openSearch(page, 'spider');
    await pressButton(page, /^Copy .* 29:41$/);
    await expect(page.getByRole('status')).toHaveText('Verse copied');
    expect(await readClipboard(page)).toBe(`${textAr}\n${textEn} (Al-Ankabut 29:41)`);
  });

  test('copies every result in the result language, joined by blank lines', async ({ page }) => {
    await openSearch(page, '112:1-2');
    await selectOption(page, 'Match', 'Reference');
    await selectOption(page, 'Show', 'English');
    await pressButton(page, 'Copy all');
    await expect(page.getByRole('status')).toHaveText('2 verses copied');
    expect(await readClipboard(page)).toBe(
      'Say, "He is Allah, [who is] One, (Al-Ikhlas 112:1)\n\n' +
        'Allah, the Eternal Refuge. (Al-Ikhlas 112:2)',
    );
  });

  test('warns when Copy all stops at 200 verses', async ({ page }) => {
    await openSearch(page, 'the');
    await pressButton(page, 'Copy all');
    await expect(page.getByRole('status')).toHaveText(
      'Only the first 200 of 5,181 verses were copied',
    );
    expect((await readClipboard(page)).split('\n\n')).toHaveLength(200);
  });
});

test.describe('the Search tab tapped twice', () => {
  test('returns from the Reader to the same position', async ({ page }) => {
    await openSearch(page, 'mercy');
    const rows = await scrollList(getResultList(page), 2500);
    await openVisibleRow(page, rows);
    await openTab(page, 'Search');
    await openTab(page, 'Search');
    expect(await measureVisibleRows(getResultList(page))).toEqual(rows);
  });

  test('returns from another tab while the Reader is open', async ({ page }) => {
    await openSearch(page, 'spider');
    await getResultRow(page, '29:41').tap();
    await expectVerseCentered(page, '29:41');
    await openTab(page, 'Topics');
    await openTab(page, 'Search');
    await openTab(page, 'Search');
    await expect(getQueryField(page)).toHaveValue('spider');
    await expect(getByTestIdOnScreen(page, 'verse-list')).toHaveCount(0);
  });
});

test.describe('recent searches', () => {
  async function submitQueries(page, queries) {
    for (const query of queries) {
      await getQueryField(page).fill(query);
      await getQueryField(page).press('Enter');
    }
    await pressButton(page, 'Clear');
  }

  test('lists submitted searches, newest first and without repeats', async ({ page }) => {
    await openSearch(page);
    await submitQueries(page, ['mercy', 'رحمة', 'Mercy ']);
    await expect(getRecentQueries(page)).toHaveText(['Mercy', 'رحمة']);
  });

  test('records a search whose result was opened, and none that was only typed', async ({
    page,
  }) => {
    await openSearch(page, 'spider');
    await getResultRow(page, '29:41').tap();
    await pressButton(page, 'Back');
    await pressButton(page, 'Clear');
    await getQueryField(page).pressSequentially('mercy');
    await pressButton(page, 'Clear');
    await expect(getRecentQueries(page)).toHaveText(['spider']);
  });

  test('repeats a search with its mode after a restart', async ({ page }) => {
    await openSearch(page);
    await selectOption(page, 'Match', 'Phrase');
    await submitQueries(page, ['straight path']);
    await page.reload();
    await getRecentQueries(page).click();
    await expect(getTotals(page)).toHaveText('30 verses in 20 surahs');
  });

  test('removes one search', async ({ page }) => {
    await openSearch(page);
    await submitQueries(page, ['mercy', 'camel']);
    await pressButton(page, 'Remove mercy');
    await expect(getRecentQueries(page)).toHaveText(['camel']);
  });
});

test.describe('on a small phone with the keyboard open', () => {
  test.use({ viewport: { width: 320, height: 330 } });

  test('collapses the options to show a result while typing', async ({ page }) => {
    await openSearch(page, 'weakest');
    await expect(getResultRow(page, '29:41').getByTestId('verse-text-ar')).toBeInViewport();
  });

  test('brings the options back', async ({ page }) => {
    await openSearch(page, 'weakest');
    await pressButton(page, 'Search options');
    await expect(page.getByRole('radiogroup', { name: 'Search in' })).toBeInViewport();
  });
});

test('opens a result with the keyboard alone', async ({ page }) => {
  await openSearch(page, 'weakest');
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(getButton(page, /^Open .* 29:41$/)).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await page.keyboard.press('Enter');
  await expectVerseCentered(page, '29:41');
});

for (const savedSettings of [
  { uiLanguage: 'en', theme: 'light' },
  { uiLanguage: 'ar', theme: 'dark' },
]) {
  test.describe(`${savedSettings.uiLanguage}, ${savedSettings.theme}`, () => {
    test.use({ savedSettings });

    test('has no accessibility violations', async ({ page }) => {
      await openSearch(page);
      await expectNoAxeViolations(page);
      await getQueryField(page).fill('الصلاة');
      await expect(getResultRow(page, '2:3')).toBeVisible();
      await expectNoAxeViolations(page);
    });
  });
}
