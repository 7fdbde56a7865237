import { expect, type Page } from '@playwright/test';
import { dragFinger, pressButton } from './actions';

const CENTER_TOLERANCE_PX = 4;

/** Screens of other tabs stay in the DOM under `aria-hidden`. */
export const getByTestIdOnScreen = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).and(page.locator(':not([aria-hidden="true"] *)'));

export const getVerseCard = (page: Page, verseId: string) =>
  getByTestIdOnScreen(page, `verse-card-${verseId}`);

export async function getHighlightedVerseId(page: Page) {
  const card = getByTestIdOnScreen(page, /^verse-card-/).and(page.locator('[aria-current="true"]'));
  return (await card.getAttribute('data-testid'))?.replace('verse-card-', '');
}

/** The card's distance from the list's centre or, when it is taller than the list, from its top. */
export async function measureCenteringError(page: Page, verseId: string) {
  const card = await getVerseCard(page, verseId).boundingBox();
  const list = await getByTestIdOnScreen(page, 'verse-list').boundingBox();
  if (!card || !list) return Infinity;
  const expectedTop = list.y + Math.max(0, (list.height - card.height) / 2);
  return Math.abs(card.y - expectedTop);
}

export async function expectVerseCentered(page: Page, verseId: string) {
  await expect(getVerseCard(page, verseId)).toHaveAttribute('aria-current', 'true');
  await expect
    .poll(() => measureCenteringError(page, verseId))
    .toBeLessThanOrEqual(CENTER_TOLERANCE_PX);
}

/** Loads the app at a link to `verseId`. */
export async function openReaderAt(page: Page, verseId: string) {
  const [surah, verse] = verseId.split(':');
  await page.goto(`/surah/${surah}?verse=${verse}`);
  await expectVerseCentered(page, verseId);
}

export async function runVerseAction(page: Page, verseId: string, actionName: string | RegExp) {
  await getVerseCard(page, verseId).getByRole('button').last().click();
  await pressButton(page.getByRole('dialog'), actionName);
}

export const swipeLeft = (page: Page) => dragFinger(page, { x: 320, y: 400 }, { x: 80, y: 405 });
export const swipeRight = (page: Page) => dragFinger(page, { x: 80, y: 400 }, { x: 320, y: 405 });
