import { expectNoAxeViolations, getButton, pressButton } from './support/actions';
import { expect } from './support/fixtures';
import { downloadFirstSurah, getDownloadRow, listStoredFiles, test } from './support/recitation';

test.use({ entryPoint: 'dev' });

async function startDownloadAll(page) {
  await page.goto('/downloads');
  await pressButton(page, 'Download all');
  await expect(page.getByRole('dialog')).toContainText('about 29 hours of audio');
  await pressButton(page.getByRole('dialog'), 'Download');
}

test.describe('a failed download', () => {
  for (const [behavior, expectedMessage] of [
    [404, 'Failed. Check your connection'],
    [500, 'Failed. Check your connection'],
    ['cut', 'Failed. Check your connection'],
    ['stall', 'Failed. Check your connection'],
    ['html', 'Failed. No audio came back'],
  ]) {
    test(`leaves no file after "${behavior}", and succeeds on Retry`, async ({
      page,
      audioHost,
    }) => {
      audioHost.behavior = behavior;
      await page.goto('/downloads');
      await pressButton(page, 'Download Al-Fatiha');
      await expect(getDownloadRow(page, 1)).toContainText(expectedMessage, { timeout: 60_000 });
      expect(await listStoredFiles(page)).toEqual([]);

      audioHost.behavior = 'serve';
      await pressButton(page, 'Retry Al-Fatiha');
      await expect(getDownloadRow(page, 1)).toContainText('Downloaded · 18 KB');
    });
  }

  test('names a full disk as the cause', async ({ page, context, baseURL }) => {
    await page.goto('/more');
    const client = await context.newCDPSession(page);
    await client.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 100_000 });
    await page.goto('/downloads');
    await pressButton(page, 'Download Al-Baqara');
    await expect(getDownloadRow(page, 2)).toContainText('Failed. Free some space');
    await expect(getButton(page, 'Retry Al-Baqara')).toBeVisible();
    expect(await listStoredFiles(page)).toEqual([]);
  });
});

test.describe('Download all', () => {
  test('goes on after one failure', async ({ page, audioHost }) => {
    audioHost.behavior = 'stall';
    await startDownloadAll(page);
    await expect(getDownloadRow(page, 1)).toContainText('Downloading · 50%');
    audioHost.behavior = 'serve';
    audioHost.dropConnections();
    await expect(page.getByText('113 of 114 surahs')).toBeVisible({ timeout: 60_000 });
    await expect(getDownloadRow(page, 1)).toContainText('Failed');
    await expectNoAxeViolations(page);
  });

  test('resumes from the byte at which it was paused', async ({ page, audioHost }) => {
    audioHost.behavior = 'stall';
    await startDownloadAll(page);
    await expect(getDownloadRow(page, 1)).toContainText('Downloading · 50%');
    await pressButton(page, 'Pause all');
    await expect(getDownloadRow(page, 1)).toContainText('Paused · 50%');
    audioHost.behavior = 'serve';
    await pressButton(page, 'Resume');
    await expect(getDownloadRow(page, 1)).toContainText('Downloaded · 18 KB');
    expect(audioHost.ranges[1]).toBe('bytes=9000-');
  });

  test('leaves nothing behind when it is cancelled', async ({ page, audioHost }) => {
    audioHost.behavior = 'stall';
    await startDownloadAll(page);
    await expect(getDownloadRow(page, 2)).toContainText('Waiting');
    await pressButton(page, 'Cancel all');
    await expect(getDownloadRow(page, 1)).toContainText('Not downloaded');
    await expect(getDownloadRow(page, 2)).toContainText('Not downloaded');
    expect(await listStoredFiles(page)).toEqual([]);
  });
});

test.describe('stored files', () => {
  test('are kept under the id of their recording, across a restart', async ({ page }) => {
    await downloadFirstSurah(page);
    await page.reload();
    await expect(page.getByText('18 KB used')).toBeVisible();
    expect(await listStoredFiles(page)).toEqual(['recitation/stand-in/001.mp3']);
  });

  for (const buttonName of ['Delete Al-Fatiha', 'Delete all downloads']) {
    test(`are removed by "${buttonName}", after a confirmation`, async ({ page }) => {
      await downloadFirstSurah(page);
      await pressButton(page, buttonName);
      await pressButton(page.getByRole('dialog'), 'Delete');
      await expect(page.getByText('No downloads yet')).toBeVisible();
      expect(await listStoredFiles(page)).toEqual([]);
    });
  }

  test('do not include a download that a restart interrupted', async ({ page, audioHost }) => {
    audioHost.behavior = 'stall';
    await startDownloadAll(page);
    await expect(getDownloadRow(page, 1)).toContainText('Downloading · 50%');
    await page.reload();
    await expect(getDownloadRow(page, 1)).toContainText('Not downloaded');
  });

  test('do not include a file that was removed outside the app', async ({ page }) => {
    await downloadFirstSurah(page);
    await page.evaluate(() => caches.delete('recitation/stand-in'));
    await page.reload();
    await expect(getDownloadRow(page, 1)).toContainText('Not downloaded');
  });
});
