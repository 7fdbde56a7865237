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
import { openReaderAt, runVerseAction } from './support/reader';
import {
  expectAtListTop,
  getQueryField,
  getResultList,
  getResultRow,
  getSurahGroup,
  getTotals,
  measureVisibleRows,
  openVisibleRow,
  scrollList,
} from './support/results';

const getTopicList = (page) => page.getByTestId('topic-list');

const getTopicRow = (page, topicId) => page.getByTestId(`topic-row-${topicId}`);

test('opens a topic’s verses, grouped by surah, while offline', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();
  await goOffline(context);
  await openTab(page, 'Topics');
  await getQueryField(page).fill('fasting');
  await pressButton(page, 'Fasting (Sawm) and Ramadan 12 verses');

  await expect(getTotals(page)).toHaveText('12 verses in 6 surahs');
  await expect(getSurahGroup(page, 2)).toHaveText('Al-Baqara6 verses');
  await expect(getResultRow(page, '2:183')).toContainText('decreed upon you is fasting');
});

test.describe('the list of topics', () => {
  test.beforeEach(({ page }) => page.goto('/topics'));

  test('jumps to a heading and back to all headings', async ({ page }) => {
    await pressButton(page, 'Prophets');
    await expectAtListTop(getTopicList(page), page.getByTestId('topic-heading-prophets'));
    await expect(page.getByText('Prophets and messengers and their mission')).toBeInViewport();
    await pressButton(page.getByTestId('topic-heading-prophets'), 'All headings');
    await expect(page.getByRole('group', { name: 'All headings' })).toBeInViewport({ ratio: 1 });
  });

  for (const query of ['Jonah', 'yunus', 'يونس', 'يُونُسَ', 'یونس']) {
    test(`finds Jonah by ${query}`, async ({ page }) => {
      await getQueryField(page).fill(query);
      await expect(getTopicRow(page, 'jonah')).toBeInViewport();
      await expect(getTopicRow(page, 'oneness')).toHaveCount(0);
    });
  }

  test('hands a filter with no topic over to Search', async ({ page }) => {
    await getQueryField(page).fill('weakest');
    await expect(page.getByText('No topics found')).toBeVisible();
    await pressButton(page, 'Search the verses');
    await expect(getResultRow(page, '29:41')).toBeVisible();
  });

  test('closes a Reader in the Search tab when it hands a filter over', async ({ page }) => {
    await openTab(page, 'Search');
    await getQueryField(page).fill('2:255');
    await pressButton(page, /^Go to /);
    await openTab(page, 'Topics');
    await getQueryField(page).fill('weakest');
    await pressButton(page, 'Search the verses');
    await expect(getResultRow(page, '29:41')).toBeInViewport();
    await expect(page.getByTestId('verse-list')).toHaveCount(0);
  });

  test('keeps its position after Back', async ({ page }) => {
    const rows = await scrollList(getTopicList(page), 4321);
    await page.getByTestId(rows[4].testId).tap();
    await pressButton(page, 'Back');
    expect(await measureVisibleRows(getTopicList(page))).toEqual(rows);
  });

  test('ends with the note on how topics were labelled', async ({ page }) => {
    const note = page.getByText(
      'Topics were labelled by a language model as an aid to study. No scholar has reviewed them.',
    );
    // Rows are measured as they appear, so the end of the list can move.
    await expect(async () => {
      await note.scrollIntoViewIfNeeded();
      await expect(note).toBeInViewport({ timeout: 500 });
    }).toPass();
  });
});

test.describe('a topic', () => {
  test.beforeEach(({ page }) => page.goto('/topic/jonah'));

  test('opens the Reader from a row, and keeps its position after Back', async ({ page }) => {
    const rows = await scrollList(getResultList(page), 2345);
    await openVisibleRow(page, rows);
    await pressButton(page, 'Back');
    expect(await measureVisibleRows(getResultList(page))).toEqual(rows);
  });

  test('shows and copies a row in the result language', async ({ page }) => {
    await selectOption(page, 'Show', 'English');
    await expect(page.getByTestId('verse-text-ar')).toHaveCount(0);
    await pressButton(page, 'Copy An-Nisa 4:163');
    await expect(page.getByRole('status')).toHaveText('Verse copied');
    expect(await readClipboard(page)).toMatch(/^Indeed, We have revealed.* \(An-Nisa 4:163\)$/);
  });

  test('copies all of its verses', async ({ page }) => {
    await pressButton(page, 'Copy all');
    await expect(page.getByRole('status')).toHaveText('18 verses copied');
    expect((await readClipboard(page)).split('\n\n')).toHaveLength(18);
  });
});

test('opens a topic from a verse’s actions', async ({ page }) => {
  await openReaderAt(page, '2:183');
  await runVerseAction(page, '2:183', 'Fasting (Sawm) and Ramadan');
  await expect(getTotals(page)).toHaveText('12 verses in 6 surahs');
});

test('reveals the remaining topics of a verse that has many', async ({ page }) => {
  await openReaderAt(page, '2:255');
  await runVerseAction(page, '2:255', /^\d+ more$/);
  await expect(getButton(page, 'Oneness of God (Tawhid)')).toBeVisible();
});

test('explains a link to a topic that does not exist', async ({ page }) => {
  await page.goto('/topic/unknown');
  await expect(page.getByText('There is no such topic.')).toBeVisible();
});

for (const [savedSettings, expectedRow] of [
  [{ uiLanguage: 'en', theme: 'light' }, 'Jonah (Yunus)18 verses'],
  [{ uiLanguage: 'ar', theme: 'dark' }, 'يونس عليه السلام١٨ آية'],
]) {
  test.describe(`${savedSettings.uiLanguage}, ${savedSettings.theme}`, () => {
    test.use({ savedSettings });

    test('lists topics in the interface language', async ({ page }) => {
      await page.goto('/topics');
      await getQueryField(page).fill('Jonah');
      await expect(getTopicRow(page, 'jonah')).toHaveText(expectedRow);
    });

    test('has no accessibility violations', async ({ page }) => {
      await page.goto('/topics');
      await expect(getTopicRow(page, 'oneness')).toBeVisible();
      await expectNoAxeViolations(page);
      await getTopicRow(page, 'oneness').click();
      await expect(getTotals(page)).toBeVisible();
      await expectNoAxeViolations(page);
    });
  });
}
