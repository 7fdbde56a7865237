import type { Page } from '@playwright/test';
import version1Entries from '../../apps/mobile/test/savedData/storage-v1.json';

/** Bookmarks on 2:255, 2:286 and 18:10, two searches and a position, with default settings. */
export const SAMPLE_ENTRIES = { ...version1Entries, 'mathani/v1/settings': '{}' };

/** Puts `entries` in storage before the app first starts, then opens `url`. */
export async function openWithStorage(page: Page, url: string, entries = SAMPLE_ENTRIES) {
  await page.goto('/metadata.json');
  await page.evaluate((values) => Object.assign(localStorage, values), entries);
  await page.goto(url);
}

export const readStorage = (page: Page, key: string) =>
  page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
