import { act } from 'expo-router/testing-library';
import * as header from '@/screens/reader/VerseCardHeader';
import { advanceTimers, pressControl, renderApp } from './renderApp';

// Every render of a card renders its header.
const renderHeader = jest.spyOn(header, 'VerseCardHeader');

/** Plays surah 1, whose first verse ends at 6 s, and lists the verses rendered during `durationMs`. */
async function listRenderedVerses(durationMs) {
  const { audioPlayer } = await renderApp('/surah/1');
  await pressControl('Play');
  renderHeader.mockClear();
  await act(() => audioPlayer.advanceTime(durationMs));
  await advanceTimers();
  return [...new Set(renderHeader.mock.calls.map(([{ location }]) => location.verse))].sort();
}

it('renders no card while the recitation stays in one verse', async () => {
  expect(await listRenderedVerses(3000)).toEqual([]);
});

it('renders only two cards when the recitation reaches the next verse', async () => {
  expect(await listRenderedVerses(7000)).toEqual([1, 2]);
});
