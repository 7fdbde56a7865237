import { fireEvent, screen } from 'expo-router/testing-library';
import { fireLayoutEvents, pressControl, renderApp } from './renderApp';

async function renderFilteredTopics(query) {
  await renderApp('/topics');
  fireEvent.changeText(screen.getByLabelText('Find a topic'), query);
  await fireLayoutEvents();
}

it('opens a topic that was found by its Arabic title', async () => {
  await renderFilteredTopics('الصيام');
  await pressControl(/^Fasting/);
  expect(screen).toHavePathname('/topic/fasting');
  expect(screen.getByRole('button', { name: 'Open Al-Baqara 2:183' })).toBeTruthy();
});

it('hands a filter with no topic over to Search', async () => {
  await renderFilteredTopics('weakest');
  await pressControl('Search the verses');
  expect(screen).toHavePathname('/search');
  expect(screen.getByText('1 verse in 1 surah')).toBeTruthy();
});

it('opens the Reader from a topic’s row', async () => {
  await renderApp('/topic/fasting');
  await pressControl('Open Al-Baqara 2:183');
  expect(screen.getSearchParams()).toMatchObject({ surah: '2', verse: '183' });
});

it('copies all of a topic’s verses', async () => {
  const { sharing } = await renderApp('/topic/fasting');
  await pressControl('Copy all');
  expect(sharing.copyText.mock.lastCall[0].split('\n\n')).toHaveLength(12);
});

it('shows a topic in Arabic', async () => {
  await renderApp('/topic/fasting', { settings: { uiLanguage: 'ar' } });
  expect(screen.getByRole('heading', { name: 'الصيام وشهر رمضان' })).toBeTruthy();
  expect(screen.getByText('١٢ آية في ٦ سور')).toBeTruthy();
});

it('explains a link to a topic that does not exist', async () => {
  await renderApp('/topic/unknown');
  expect(screen.getByText('There is no such topic.')).toBeTruthy();
});
