import { expectNoAxeViolations, getButton, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectVerseCentered, getVerseCard, openReaderAt } from './support/reader';

const SCREEN_URLS = [
  '/',
  '/surah/74',
  '/search',
  '/topics',
  '/topic/fasting',
  '/similar?verse=2:48',
  '/compare?verse=2:58&other=7:161',
  '/stats',
  '/verse-stats?verse=2:255',
  '/more',
  '/bookmarks',
  '/settings',
  '/downloads',
  '/about',
  '/no/such/screen',
];
const MAX_TAB_PRESSES = 60;

async function expectAccessibleLayout(page) {
  await expectNoAxeViolations(page);
  expect(await page.evaluate(() => document.body.scrollWidth)).toBe(page.viewportSize().width);
}

async function focusWithTabKey(page, locator) {
  const isFocused = () => locator.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_PRESSES && !(await isFocused()); count += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

for (const [width, savedSettings] of [
  [390, { uiLanguage: 'en', theme: 'light' }],
  [320, { uiLanguage: 'ar', theme: 'dark', fontSize: 40 }],
]) {
  test.describe(`${savedSettings.uiLanguage}, ${savedSettings.theme}, ${width} px`, () => {
    test.use({ savedSettings, viewport: { width, height: 844 } });

    for (const url of SCREEN_URLS) {
      test(`${url} has no WCAG AA violation or overflow`, async ({ page }) => {
        await page.goto(url, { waitUntil: 'networkidle' });
        await expect(page.getByRole('tablist')).toBeVisible();
        await expectAccessibleLayout(page);
      });
    }

    test('the verse actions have no WCAG AA violation or overflow', async ({ page }) => {
      await openReaderAt(page, '2:183');
      await getVerseCard(page, '2:183').getByRole('button').last().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessibleLayout(page);
    });
  });
}

test('an inactive tab has no focusable control', async ({ page }) => {
  await openReaderAt(page, '2:1');
  await openTab(page, 'More');
  await expectNoAxeViolations(page);
});

test.describe('keyboard', () => {
  test('opens a surah with Enter', async ({ page }) => {
    await page.goto('/');
    await focusWithTabKey(page, getButton(page, /Al-Baqara/));
    await page.keyboard.press('Enter');
    await expectVerseCentered(page, '2:1');
  });

  test('selects an option with Space', async ({ page }) => {
    await openReaderAt(page, '2:1');
    const option = page.getByRole('radio', { name: 'English' });
    await focusWithTabKey(page, option);
    await page.keyboard.press('Space');
    await expect(option).toBeChecked();
  });

  test('closes a sheet with Escape and returns the focus', async ({ page }) => {
    await openReaderAt(page, '2:1');
    const actionsButton = getButton(page, 'Actions for Al-Baqara 2:1');
    await focusWithTabKey(page, actionsButton);
    await page.keyboard.press('Enter');
    await focusWithTabKey(page, getButton(page, 'Copy'));
    await page.keyboard.press('Escape');
    await expect(actionsButton).toBeFocused();
  });
});

test('a sheet does not slide when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  const headingTops = await page.evaluateHandle(() => {
    const tops = new Set();
    new MutationObserver(() => {
      const heading = document.querySelector('[aria-modal] [role="heading"]');
      if (heading) tops.add(heading.getBoundingClientRect().top);
    }).observe(document.body, { subtree: true, attributes: true });
    return tops;
  });
  await pressButton(page, 'Go to verse');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await headingTops.evaluate((tops) => tops.size)).toBe(1);
});
