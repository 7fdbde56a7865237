import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadStores } from '../../../test/savedData/loadStores';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Scrolls through verses 1 to 5, one every 100 ms. */
async function scrollThroughVerses() {
  const { position, services } = await loadStores();
  for (let verse = 1; verse <= 5; verse += 1) {
    position.getState().savePosition({ surah: 2, verse, displayMode: 'both' });
    await vi.advanceTimersByTimeAsync(100);
  }
  const { entries, writtenKeys } = services.storage;
  const getStoredVerse = () => JSON.parse(entries.get('mathani/v1/position')).verse;
  return { position, writtenKeys, getStoredVerse };
}

it('updates the state on every change', async () => {
  const { position } = await scrollThroughVerses();
  expect(position.getState().position).toMatchObject({ surah: 2, verse: 5 });
});

it('writes only the first change within 2 seconds', async () => {
  const { writtenKeys, getStoredVerse } = await scrollThroughVerses();
  await vi.advanceTimersByTimeAsync(1499);
  expect(writtenKeys).toHaveLength(1);
  expect(getStoredVerse()).toBe(1);
});

it('writes the latest change when 2 seconds have passed', async () => {
  const { writtenKeys, getStoredVerse } = await scrollThroughVerses();
  await vi.advanceTimersByTimeAsync(1500);
  expect(writtenKeys).toHaveLength(2);
  expect(getStoredVerse()).toBe(5);
});

it('writes at once on flush', async () => {
  const { position, getStoredVerse } = await scrollThroughVerses();
  position.getState().flushPosition();
  await vi.advanceTimersByTimeAsync(0);
  expect(getStoredVerse()).toBe(5);
});

it('does not write a flushed position again', async () => {
  const { position, writtenKeys } = await scrollThroughVerses();
  position.getState().flushPosition();
  await vi.runAllTimersAsync();
  position.getState().flushPosition();
  await vi.runAllTimersAsync();
  expect(writtenKeys).toHaveLength(2);
});
