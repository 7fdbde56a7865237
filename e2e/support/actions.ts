import AxeBuilder from '@axe-core/playwright';
import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 10;

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const pressButton = (scope: Page | Locator, name: string | RegExp) =>
  getButton(scope, name).click();

export const getOption = (page: Page, groupName: string, name: string) =>
  page
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name, exact: true });

export const selectOption = (page: Page, groupName: string, name: string) =>
  getOption(page, groupName, name).click();

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Drags one finger from `start` to `end` with real touch events. */
export async function dragFinger(page: Page, start: Point, end: Point) {
  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}

/** Chromium requests the favicon after the load event, and logs an error if it is offline by then. */
export async function goOffline(context: BrowserContext) {
  await context.route(/favicon\.ico/, (route) => route.fulfill({ status: 204 }));
  await context.setOffline(true);
}
