import appConfig from '../apps/mobile/app.json';
import {
  expectNoAxeViolations,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectVerseCentered, getVerseCard, runVerseAction } from './support/reader';
import { openWithStorage, readStorage, SAMPLE_ENTRIES } from './support/savedData';

const LIGHT_THEME_TEXT_COLOR = 'rgb(31, 26, 20)';
const DARK_THEME_TEXT_COLOR = 'rgb(241, 237, 228)';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getSample = (page) => page.getByTestId('font-size-sample').getByTestId('verse-text-ar');
const getVerseText = (page, verseId, language) =>
  getVerseCard(page, verseId).getByTestId(`verse-text-${language}`);

test.describe('a change of language', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/settings');
    await selectOption(page, 'Language', 'العربية');
  });

  test('translates and mirrors the interface', async ({ page }) => {
    await expect(getHeading(page, 'الإعدادات')).toBeVisible();
    const firstTab = await page.getByRole('tab', { name: 'القراءة' }).boundingBox();
    const lastTab = await page.getByRole('tab', { name: 'المزيد' }).boundingBox();
    expect(firstTab.x).toBeGreaterThan(lastTab.x);
  });

  test('leaves each verse text in its own direction', async ({ page }) => {
    await page.goto('/surah/112');
    await expect(getVerseText(page, '112:1', 'ar')).toHaveCSS('direction', 'rtl');
    await expect(getVerseText(page, '112:1', 'en')).toHaveCSS('direction', 'ltr');
  });

  test('can be reversed', async ({ page }) => {
    await selectOption(page, 'اللغة', 'English');
    await expect(getHeading(page, 'Settings')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  });
});

test('the theme follows the system until one is chosen', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/settings');
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await selectOption(page, 'Theme', 'Light');
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
});

for (const [buttonName, limit] of [
  ['Larger text', 40],
  ['Smaller text', 16],
]) {
  test(`the sample follows the font size as far as ${limit}`, async ({ page }) => {
    await page.goto('/settings');
    for (let step = 0; step < 6; step += 1) await pressButton(page, buttonName);
    await expect(getSample(page)).toHaveCSS('font-size', `${limit}px`);
    await expect(getButton(page, buttonName)).toBeDisabled();
  });
}

test.describe('the default display mode', () => {
  test.beforeEach(async ({ page }) => {
    await openWithStorage(page, '/settings');
    await selectOption(page, 'Default display', 'English');
    await openTab(page, 'Read');
  });

  test('applies to a newly opened Reader', async ({ page }) => {
    await pressButton(page, /Al-Fatiha/);
    await expect(getVerseText(page, '1:1', 'en')).toBeVisible();
    await expect(getVerseText(page, '1:1', 'ar')).toBeHidden();
  });

  test('does not apply to Continue', async ({ page }) => {
    await pressButton(page, /Continue/);
    await expect(getVerseText(page, '18:46', 'ar')).toBeVisible();
  });
});

test('search history is cleared only after a confirmation', async ({ page }) => {
  await openWithStorage(page, '/settings');
  await pressButton(page, /^Clear search history/);
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, /2 recent searches/);
  await pressButton(page, 'Clear');
  await expect(getButton(page, /No recent searches/)).toBeDisabled();
  await expect.poll(() => readStorage(page, 'mathani/v1/search-history')).toBeNull();
});

test('a reload keeps settings, position, searches and bookmarks', async ({ page }) => {
  await page.goto('/settings');
  await selectOption(page, 'Theme', 'Dark');
  await pressButton(page, 'Larger text');
  await openTab(page, 'Search');
  await page.getByRole('textbox').fill('mercy');
  await page.keyboard.press('Enter');
  await openTab(page, 'Read');
  await pressButton(page, /Al-Baqara/);
  await runVerseAction(page, '2:1', 'Bookmark');
  await page.getByRole('textbox', { name: 'Note' }).fill('Start here');
  await pressButton(page, 'Done');

  await page.goto('/');
  await pressButton(page, /Continue/);
  await expectVerseCentered(page, '2:1');
  await expect(getVerseText(page, '2:1', 'ar')).toHaveCSS('font-size', '30px');
  await expect(getVerseText(page, '2:1', 'ar')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await openTab(page, 'Search');
  await expect(page.getByText('mercy', { exact: true })).toBeVisible();
  await openTab(page, 'More');
  await pressButton(page, /^Bookmarks/);
  await expect(page.getByText('Start here')).toBeVisible();
});

test('a write that exceeds the storage quota is shown and can be retried', async ({ page }) => {
  await page.goto('/settings');
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(length);
      } catch {
        // Over the quota: the next iteration tries half the length.
      }
    }
  });
  await selectOption(page, 'Theme', 'Dark');
  await expect(page.getByRole('alert')).toContainText('Your latest changes are not saved');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await pressButton(page, 'Retry');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await readStorage(page, 'mathani/v1/settings')).toContain('"theme":"dark"');
});

test('damaged data is reported, and the rest opens', async ({ page }) => {
  await openWithStorage(page, '/more', { ...SAMPLE_ENTRIES, 'mathani/v1/bookmarks/18': '{"id' });
  await expect(page.getByRole('alert')).toContainText('Some saved data is damaged');
  await expect(page.getByText('2 bookmarks')).toBeVisible();
});

test('About shows the version and the credits', async ({ page }) => {
  await page.goto('/about');
  const texts = [
    `Version ${appConfig.expo.version}`,
    'Tanzil Project',
    'Saheeh International',
    'al-Minshawi',
    'SIL Open Font License',
    'No scholar has reviewed them',
  ];
  for (const text of texts) await expect(page.getByText(text)).toBeVisible();
});

for (const savedSettings of [
  { uiLanguage: 'en', theme: 'light' },
  { uiLanguage: 'ar', theme: 'dark' },
]) {
  test.describe(`in ${savedSettings.uiLanguage}, ${savedSettings.theme}`, () => {
    test.use({ savedSettings });

    for (const url of ['/more', '/bookmarks', '/settings', '/about']) {
      test(`${url} has no accessibility violation`, async ({ page }) => {
        await page.goto(url);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expectNoAxeViolations(page);
      });
    }
  });
}
