import { getVerseId, VERSE_COUNT } from '@mathani/content';
import { readFileSync } from 'node:fs';
import sampleFile from '../apps/mobile/test/savedData/bookmarks-v1.json';
import {
  dragFinger,
  expectNoAxeViolations,
  getButton,
  openTab,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  expectVerseCentered,
  getByTestIdOnScreen,
  openReaderAt,
  runVerseAction,
} from './support/reader';
import { openWithStorage, readStorage, SAMPLE_ENTRIES } from './support/savedData';

const getRow = (page, verseId) => getByTestIdOnScreen(page, `verse-row-${verseId}`);
const getNoteField = (page) => page.getByRole('textbox', { name: 'Note', exact: true });
const getConfirmation = (page) => page.getByRole('dialog', { name: 'Delete this bookmark?' });

async function openEmptyNote(page) {
  await openReaderAt(page, '112:1');
  await runVerseAction(page, '112:1', 'Bookmark');
}

async function addByReference(page, surahName, verse) {
  await pressButton(page, 'Add a bookmark');
  await pressButton(page, /^Surah:/);
  await page.getByRole('textbox', { name: 'Surah name or number' }).fill(surahName);
  await pressButton(page.getByRole('dialog'), new RegExp(surahName));
  await page.getByRole('textbox', { name: 'Verse number' }).fill(verse);
  await pressButton(page, 'Add');
}

async function importFile(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import/);
  const file = {
    name: 'bookmarks.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}

async function swipeRow(page, verseId, offsetX) {
  const { x, y, width } = await getRow(page, verseId).boundingBox();
  const start = { x: x + width / 2, y: y + 100 };
  await dragFinger(page, start, { x: start.x + offsetX, y: start.y });
}

test('acceptance check 11: bookmarks', async ({ page }) => {
  await openEmptyNote(page);
  await pressButton(page, 'Done');
  await openTab(page, 'More');
  await pressButton(page, /^Bookmarks/);

  await pressButton(page, 'Edit the note on Al-Ikhlas 112:1');
  await getNoteField(page).fill('Memorize this week');
  await pressButton(page, 'Done');
  await expect(getRow(page, '112:1')).toContainText('Memorize this week');

  await pressButton(page, 'Delete the bookmark on Al-Ikhlas 112:1');
  await pressButton(getConfirmation(page), 'Delete');
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
});

test.describe('adding', () => {
  test('marks the verse card', async ({ page }) => {
    await openEmptyNote(page);
    await pressButton(page, 'Done');
    await expect(getButton(page, 'Edit the bookmark on Al-Ikhlas 112:1')).toBeVisible();
  });

  test('works by reference from the list', async ({ page }) => {
    await page.goto('/bookmarks');
    await addByReference(page, 'Al-Mulk', '٢');
    await pressButton(page, 'Done');
    await expect(getRow(page, '67:2')).toBeVisible();
  });

  test('opens the existing bookmark of the same verse', async ({ page }) => {
    await openWithStorage(page, '/bookmarks');
    await addByReference(page, 'Al-Kahf', '10');
    await expect(getNoteField(page)).toHaveValue('دعاء أصحاب الكهف');
    await expect(page.getByText('3 bookmarks').last()).toBeVisible();
  });
});

test.describe('a note', () => {
  const DISMISSALS = {
    'the backdrop': (page) => page.mouse.click(195, 60),
    'the close button': (page) => pressButton(page, 'Close'),
    Escape: (page) => page.keyboard.press('Escape'),
  };

  for (const [name, dismissSheet] of Object.entries(DISMISSALS)) {
    test(`is kept when the sheet is dismissed by ${name}`, async ({ page }) => {
      await openEmptyNote(page);
      await getNoteField(page).click();
      await getNoteField(page).fill('Unfinished');
      await dismissSheet(page);
      await expect(page.getByRole('dialog')).toBeHidden();
      await pressButton(page, 'Edit the bookmark on Al-Ikhlas 112:1');
      await expect(getNoteField(page)).toHaveValue('Unfinished');
    });
  }

  test('is saved while the sheet is still open', async ({ page }) => {
    await openEmptyNote(page);
    await getNoteField(page).fill('Unfinished');
    await expect.poll(() => readStorage(page, 'mathani/v1/bookmarks/112')).toContain('Unfinished');
  });

  test('over the limit is neither truncated nor dismissed', async ({ page }) => {
    await openEmptyNote(page);
    await getNoteField(page).fill('a'.repeat(501));
    await pressButton(page, 'Close');
    await expect(page.getByRole('alert')).toContainText('up to 500 characters');
    await getNoteField(page).press('Backspace');
    await expect(page.getByText('500 / 500')).toBeVisible();
    await expect.poll(() => readStorage(page, 'mathani/v1/bookmarks/112')).toMatch(/"a{500}"/);
  });

  test('reads in its own direction', async ({ page }) => {
    await openWithStorage(page, '/bookmarks');
    await expect(page.getByText('Recite before sleep')).toHaveCSS('direction', 'ltr');
    await page.getByRole('textbox').fill('18:10');
    await expect(page.getByText('دعاء أصحاب الكهف')).toHaveCSS('direction', 'rtl');
  });
});

test.describe('the list', () => {
  test.beforeEach(({ page }) => openWithStorage(page, '/bookmarks'));

  test('opens the Reader', async ({ page }) => {
    await pressButton(page, 'Open Al-Baqara 2:255');
    await expectVerseCentered(page, '2:255');
  });

  test('filters by note', async ({ page }) => {
    await page.getByRole('textbox').fill('اصحاب');
    await expect(page.getByText('1 of 3')).toBeVisible();
    await expect(getRow(page, '18:10')).toBeInViewport();
  });

  test('says when nothing matches the filter', async ({ page }) => {
    await page.getByRole('textbox').fill('zzzz');
    await expect(page.getByText('No bookmarks match')).toBeVisible();
  });

  test('deletes by swipe after a confirmation', async ({ page }) => {
    await swipeRow(page, '2:255', -150);
    await pressButton(getConfirmation(page), 'Delete');
    await expect(getRow(page, '2:255')).toBeHidden();
    await expect(getRow(page, '2:286')).toBeInViewport();
  });

  test('keeps the bookmark when the confirmation is cancelled', async ({ page }) => {
    await swipeRow(page, '2:255', -150);
    await pressButton(getConfirmation(page), 'Cancel');
    await expect(getConfirmation(page)).toBeHidden();
    await expect(getRow(page, '2:255')).toBeInViewport({ ratio: 1 });
  });

  test('does not open the Reader after a swipe with a mouse', async ({ page }) => {
    await getRow(page, '2:255').hover({ position: { x: 300, y: 100 } });
    const { y } = await getRow(page, '2:255').boundingBox();
    await page.mouse.down();
    await page.mouse.move(120, y + 100, { steps: 10 });
    await page.mouse.up();
    await pressButton(getConfirmation(page), 'Cancel');
    await expect(page).toHaveURL(/\/bookmarks$/);
  });

  test('opens the Reader on a tap that follows a short swipe', async ({ page }) => {
    await swipeRow(page, '2:255', -60);
    await pressButton(page, 'Open Al-Baqara 2:255');
    await expectVerseCentered(page, '2:255');
  });

  test('has no accessibility violation, with or without the note sheet', async ({ page }) => {
    await expect(getRow(page, '2:255')).toBeVisible();
    await expectNoAxeViolations(page);
    await pressButton(page, 'Edit the note on Al-Baqara 2:255');
    await getNoteField(page).click();
    await expectNoAxeViolations(page);
  });
});

test('the swipe is mirrored in the Arabic interface', async ({ page }) => {
  const entries = { ...SAMPLE_ENTRIES, 'mathani/v1/settings': '{"uiLanguage":"ar"}' };
  await openWithStorage(page, '/bookmarks', entries);
  await swipeRow(page, '2:255', 150);
  await expect(page.getByRole('dialog')).toContainText('ستُحذف علامة البقرة ٢:٢٥٥ مع ملاحظتها');
});

test.describe('files', () => {
  test('an export restores a deleted bookmark', async ({ page }) => {
    await openWithStorage(page, '/bookmarks');
    const download = page.waitForEvent('download');
    await pressButton(page, 'Export');
    const exportedBytes = readFileSync(await (await download).path());
    await pressButton(page, 'Delete the bookmark on Al-Baqara 2:255');
    await pressButton(getConfirmation(page), 'Delete');
    await expect(getRow(page, '2:255')).toBeHidden();

    await importFile(page, exportedBytes);
    await expect(page.getByRole('alert')).toContainText(/Bookmarks added\s*1\s*Already saved\s*2/);
    await expect(getRow(page, '2:255')).toContainText('Recite before sleep');
  });

  const REFUSED_FILES = {
    'is damaged': JSON.stringify(sampleFile).slice(0, 300),
    'not a Mathani bookmarks file': '{"name":"other"}',
    'later version': JSON.stringify({ ...sampleFile, version: 2 }),
    'larger than 16 MB': JSON.stringify(sampleFile).padEnd(17 * 1024 * 1024),
  };

  for (const [cause, content] of Object.entries(REFUSED_FILES)) {
    test(`a refused file changes nothing: ${cause}`, async ({ page }) => {
      await page.goto('/bookmarks');
      await importFile(page, content);
      await expect(page.getByRole('alert')).toContainText(cause);
      await expect(page.getByText('No bookmarks yet')).toBeVisible();
    });
  }

  test('a full note on every verse survives a reload, and few rows are mounted', async ({
    page,
  }) => {
    const bookmarks = Array.from({ length: VERSE_COUNT }, (_, verseIndex) => ({
      ...sampleFile.bookmarks[0],
      id: crypto.randomUUID(),
      verseId: getVerseId(verseIndex),
      note: 'كلمة '.repeat(100),
    }));
    await page.goto('/bookmarks');
    await importFile(page, JSON.stringify({ ...sampleFile, bookmarks }));
    await expect(page.getByRole('alert')).toContainText('6,236');
    await page.reload();
    await expect(page.getByText('6,236 bookmarks').last()).toBeVisible();
    await expect(getRow(page, '1:1')).toBeVisible();
    expect(await page.getByTestId(/^verse-row-/).count()).toBeLessThan(20);
  });
});
