import {
  expectNoAxeViolations,
  getButton,
  pressButton,
  readClipboard,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectVerseCentered } from './support/reader';
import {
  expectAtListTop,
  getQueryField,
  getResultList,
  getResultRow,
  getSurahGroup,
  getTotals,
  openSearch,
} from './support/results';

const getSuggestions = (page) => page.getByTestId('query-choice');

const getWordForm = (page, text) => page.getByRole('checkbox', { name: new RegExp(`^${text}:`) });

async function closeSheet(page) {
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('shows the first result under every tool without scrolling', async ({ page }) => {
  await openSearch(page, 'يوسف');
  for (const name of [/^Go to /, /^Topic: Joseph/, 'Word forms', 'Where it occurs']) {
    await expect(getButton(page, name)).toBeVisible();
  }
  await expect(getResultRow(page, '6:84').getByTestId('verse-text-ar')).toBeInViewport();
});

test('hides the tools that have nothing to offer', async ({ page }) => {
  await openSearch(page, 'weakest');
  await expect(page.getByText('1 occurrence')).toBeVisible();
  await expect(getButton(page, /^(Go to|Topic:|Word forms|Where it occurs)/)).toHaveCount(0);
});

test.describe('Go to', () => {
  for (const [query, verseId] of [
    ['2:255', '2:255'],
    ['kahf', '18:1'],
    ['البقرة ٢٥٥', '2:255'],
    ['juz 30', '78:1'],
    ['page 42', '2:253'],
    ['Ayat al-Kursi', '2:255'],
    ['آية الكرسي', '2:255'],
  ]) {
    test(`opens ${verseId} for ${query}`, async ({ page }) => {
      await openSearch(page, query);
      await pressButton(page, /^Go to /);
      await expectVerseCentered(page, verseId);
    });
  }

  test('is offered in every mode', async ({ page }) => {
    await openSearch(page, '2:255');
    for (const mode of ['Phrase', 'Reference', 'Words']) {
      await selectOption(page, 'Match', mode);
      await expect(getButton(page, 'Go to Al-Baqara 2:255')).toBeVisible();
    }
  });

  test('explains a reference that is out of range in words mode', async ({ page }) => {
    await openSearch(page, '2:300');
    await expect(page.getByText('Verse must be 1–286')).toBeVisible();
  });

  test('opens the topic that the query names', async ({ page }) => {
    await openSearch(page, 'fasting');
    await pressButton(page, /^Topic: Fasting/);
    await expect(page.getByRole('heading', { name: 'Fasting (Sawm) and Ramadan' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  });
});

test.describe('with no match', () => {
  test('suggests a correction without changing the query', async ({ page }) => {
    await openSearch(page, 'mercyy');
    await expect(page.getByText('No verses found')).toBeVisible();
    await expect(getSuggestions(page).first()).toHaveText('mercy');
    await expect(getQueryField(page)).toHaveValue('mercyy');
  });

  test('searches for the translation’s word in one tap', async ({ page }) => {
    await openSearch(page, 'musa');
    await pressButton(page, 'Moses 164 verses');
    await expect(getQueryField(page)).toHaveValue('Moses');
    await expect(getTotals(page)).toHaveText('164 verses in 34 surahs');
  });

  for (const [group, option, query, offer, totals] of [
    ['Search in', 'Arabic', 'mercy', 'Search both texts 143 verses', '143 verses in 40 surahs'],
    ['Match', 'Phrase', 'spider weakest', 'Search as words 1 verse', '1 verse in 1 surah'],
    ['Match', 'Reference', 'mercy', 'Search as words 143 verses', '143 verses in 40 surahs'],
  ]) {
    test(`offers a wider search than ${option} with its count`, async ({ page }) => {
      await openSearch(page, query);
      await selectOption(page, group, option);
      await pressButton(page, offer);
      await expect(getTotals(page)).toHaveText(totals);
    });
  }

  test('shows the five closest verses to a half-remembered one', async ({ page }) => {
    await openSearch(page, 'indeed with hardship comes ease');
    await expect(page.getByRole('heading', { name: 'Closest verses' })).toBeVisible();
    await expect(page.getByTestId('closest-verses').getByTestId(/^verse-row-/)).toHaveCount(5);
    await getResultRow(page, '94:6').tap();
    await expectVerseCentered(page, '94:6');
  });
});

test.describe('Word forms', () => {
  test('gives occurrences beside verses', async ({ page }) => {
    await openSearch(page, 'mercy');
    await expect(getTotals(page)).toHaveText('143 verses in 40 surahs');
    await expect(page.getByText('146 occurrences')).toBeVisible();
  });

  test('lists matched forms switched on and inner forms switched off', async ({ page }) => {
    await openSearch(page, 'علم');
    await pressButton(page, 'Word forms');
    await expect(getWordForm(page, 'العلم')).toBeChecked();
    await expect(getWordForm(page, 'يعلمون')).not.toBeChecked();
  });

  test('reveals the rarer forms on request', async ({ page }) => {
    await openSearch(page, 'علم');
    await pressButton(page, 'Word forms');
    await pressButton(page.getByRole('group', { name: 'Matched words' }), /^\d+ more$/);
    await expect(getWordForm(page, 'العلماء')).toBeChecked();
  });

  test('leaves a form out of the totals and of Copy all', async ({ page }) => {
    await openSearch(page, 'grateful');
    await pressButton(page, 'Word forms');
    await getWordForm(page, 'ungrateful').click();
    await getWordForm(page, 'grateful').click();
    await closeSheet(page);
    await expect(getTotals(page)).toHaveText('16 verses in 13 surahs');

    await pressButton(page, 'Copy all');
    await expect(page.getByRole('status')).toHaveText('16 verses copied');
    expect((await readClipboard(page)).split('\n\n')).toEqual(
      Array(16).fill(expect.stringContaining('ungrateful')),
    );
  });

  test('brings in every inner form in one tap', async ({ page }) => {
    await openSearch(page, 'grateful');
    await expect(getTotals(page)).toHaveText('56 verses in 33 surahs');
    await pressButton(page, 'Word forms');
    await pressButton(page, 'Include all');
    await expect(page.getByRole('dialog')).toContainText('70 verses · 76 occurrences');
  });
});

test.describe('Where it occurs', () => {
  async function openDistribution(page, query) {
    await openSearch(page, query);
    await pressButton(page, 'Where it occurs');
  }

  test('jumps to the group of a bar', async ({ page }) => {
    await openDistribution(page, 'Moses');
    await pressButton(page, /^Surah 7, .*: 21 verses$/);
    await expectAtListTop(getResultList(page), getSurahGroup(page, 7));
    await expect(getResultRow(page, '7:103')).toBeInViewport({ ratio: 1 });
  });

  test('narrows to a bar’s surah when the cap hides its group', async ({ page }) => {
    await openDistribution(page, 'the');
    await page.getByRole('slider').press('End');
    await pressButton(page, /^Surah 114, /);
    await expect(getTotals(page)).toHaveText('6 verses in 1 surah');
  });

  test('narrows to one surah until its filter is removed', async ({ page }) => {
    await openDistribution(page, 'Moses');
    await page.getByRole('radio', { name: 'Al-Baqara' }).click();
    await expect(getTotals(page)).toHaveText('14 verses in 1 surah');
    await pressButton(page, 'Remove filter: Only Al-Baqara');
    await expect(getTotals(page)).toHaveText('164 verses in 34 surahs');
  });

  for (const [revelation, verseCount, surahCount] of [
    ['Meccan', 139, 27],
    ['Medinan', 25, 7],
  ]) {
    test(`narrows to ${revelation} surahs`, async ({ page }) => {
      await openDistribution(page, 'Moses');
      await selectOption(page, 'Place of revelation', revelation);
      await pressButton(page, `Show ${verseCount} verses`);
      await expect(getTotals(page)).toHaveText(`${verseCount} verses in ${surahCount} surahs`);
    });
  }

  test('offers to clear filters that leave nothing', async ({ page }) => {
    await openDistribution(page, 'Joseph');
    await selectOption(page, 'Place of revelation', 'Medinan');
    await closeSheet(page);
    await expect(page.getByText('No verses found')).toBeVisible();
    await pressButton(page, 'Clear filters');
    await expect(getResultRow(page, '6:84')).toBeVisible();
  });
});

for (const [savedSettings, sheetNames] of [
  [{ uiLanguage: 'en', theme: 'light' }, ['Word forms', 'Where it occurs']],
  [{ uiLanguage: 'ar', theme: 'dark' }, ['صيغ الكلمة', 'مواضع الورود']],
]) {
  test.describe(`${savedSettings.uiLanguage}, ${savedSettings.theme}`, () => {
    test.use({ savedSettings });

    for (const sheetName of sheetNames) {
      test(`${sheetName} has no accessibility violations`, async ({ page }) => {
        await openSearch(page, 'علم');
        await pressButton(page, sheetName);
        await page.getByRole('heading', { name: sheetName }).hover();
        await expectNoAxeViolations(page);
      });
    }
  });
}
