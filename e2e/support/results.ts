import { expect, type Locator, type Page } from '@playwright/test';
import { expectVerseCentered, getByTestIdOnScreen } from './reader';

export const getQueryField = (page: Page) => page.getByRole('textbox');

export const getResultList = (page: Page) => getByTestIdOnScreen(page, 'result-list');

export const getTotals = (page: Page) => getByTestIdOnScreen(page, 'result-totals');

export const getSurahGroup = (page: Page, surah: number) =>
  getByTestIdOnScreen(page, `surah-group-${surah}`);

export const getResultRow = (page: Page, verseId: string) =>
  getByTestIdOnScreen(page, `verse-row-${verseId}`);

/** Loads the Search tab and enters `query`. */
export async function openSearch(page: Page, query = '') {
  await page.goto('/search');
  await getQueryField(page).fill(query);
}

/** The verse and topic rows that are in view, from the top, once they have stopped moving. */
export async function measureVisibleRows(list: Locator) {
  const measure = () =>
    list.evaluate((element) => {
      const bounds = element.getBoundingClientRect();
      return [...element.querySelectorAll<HTMLElement>('[data-testid*="-row-"]')]
        .map((row) => ({ testId: row.dataset.testid, box: row.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > bounds.top && box.top < bounds.bottom)
        .map(({ testId, box }) => ({ testId, top: box.top }))
        .sort((first, second) => first.top - second.top);
    });

  let rows = [];
  await expect(async () => {
    const previousRows = rows;
    rows = await measure();
    expect(rows).not.toEqual([]);
    expect(rows).toEqual(previousRows);
  }).toPass({ intervals: [300] });
  return rows;
}

/** Scrolls with the mouse wheel, and returns the rows that are then in view. */
export async function scrollList(list: Locator, distance: number) {
  const [firstRow] = await measureVisibleRows(list);
  await list.hover();
  await list.page().mouse.wheel(0, distance);
  await expect(list.getByTestId(firstRow.testId)).not.toBeInViewport();
  return measureVisibleRows(list);
}

/** Taps the row in the middle of the screen by its position, since `click` would scroll the list. */
export async function openVisibleRow(page: Page, rows) {
  const row = rows.findLast(({ top }) => top < 400);
  await page.touchscreen.tap(195, Math.max(row.top + 20, 380));
  await expectVerseCentered(page, row.testId.replace('verse-row-', ''));
}

export async function expectAtListTop(list: Locator, heading: Locator) {
  const getDistance = async () => (await heading.boundingBox()).y - (await list.boundingBox()).y;
  await expect.poll(getDistance).toBeCloseTo(0, 0);
}
