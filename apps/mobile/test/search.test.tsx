import { getVerse } from '@mathani/content';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions, Keyboard } from 'react-native';
import { fireLayoutEvents, pressControl, renderApp } from './renderApp';

const getQueryField = () => screen.getByLabelText(/^(Search the Quran|ابحث في القرآن)$/);

async function enterQuery(query) {
  fireEvent.changeText(getQueryField(), query);
  await fireLayoutEvents();
}

async function renderSearch(query, options = {}) {
  const services = await renderApp('/search', options);
  await enterQuery(query);
  return services;
}

it('shows results while typing', async () => {
  await renderSearch('weakest');
  expect(screen.getByText('1 verse in 1 surah')).toBeTruthy();
  expect(screen.getByTestId('highlight')).toHaveTextContent('weakest');
});

it('gives the totals in Arabic', async () => {
  await renderSearch('الصلاة', { settings: { uiLanguage: 'ar' } });
  expect(screen.getByText('٦١ آية في ٢٨ سورة')).toBeTruthy();
});

it('keeps the query after Back from the Reader', async () => {
  await renderSearch('weakest');
  await pressControl('Open Al-Ankabut 29:41');
  expect(screen).toHavePathname('/surah/29');
  await pressControl('Back');
  expect(getQueryField()).toHaveDisplayValue('weakest');
});

it('opens a row that stayed listed while the query changed', async () => {
  await renderSearch('weakes');
  await enterQuery('weakest');
  await pressControl('Open Al-Ankabut 29:41');
  expect(screen).toHavePathname('/surah/29');
});

it('rejects a verse that is out of range', async () => {
  await renderSearch('2:300');
  await pressControl('Reference', 'radio');
  expect(screen.getByRole('alert')).toHaveTextContent('Verse must be 1–286');
});

it('copies all results in the result language', async () => {
  const { sharing } = await renderSearch('weakest', { settings: { defaultDisplay: 'ar' } });
  await pressControl('Copy all');
  expect(sharing.copyText).toHaveBeenCalledWith(
    `${getVerse({ surah: 29, verse: 41 }).textAr} (Al-Ankabut 29:41)`,
  );
});

it('records a submitted search, and not the queries typed before it', async () => {
  await renderSearch('mer');
  await enterQuery('mercy');
  fireEvent(getQueryField(), 'submitEditing');
  await pressControl('Clear');
  expect(screen.getByTestId('query-choice')).toHaveTextContent('mercy');
});

it('records no submitted query that is too short', async () => {
  await renderSearch('m');
  fireEvent(getQueryField(), 'submitEditing');
  await pressControl('Clear');
  expect(screen.queryByText('Recent searches')).toBeNull();
});

it('runs a suggestion', async () => {
  await renderSearch('musa');
  await pressControl(/^Moses/);
  expect(screen.getByText('164 verses in 34 surahs')).toBeTruthy();
});

it('leaves out a word form', async () => {
  await renderSearch('camel');
  await pressControl('Word forms');
  await pressControl('camels: 10 occurrences', 'checkbox');
  await pressControl('Close');
  expect(screen.getByText('9 verses in 7 surahs')).toBeTruthy();
});

it('narrows the results to Medinan surahs', async () => {
  await renderSearch('Moses');
  await pressControl('Where it occurs');
  await pressControl('Medinan', 'radio');
  await pressControl('Show 25 verses');
  expect(screen.getByText('25 verses in 7 surahs')).toBeTruthy();
});

describe('with the keyboard open', () => {
  const isVisible = jest.spyOn(Keyboard, 'isVisible');
  const metrics = jest.spyOn(Keyboard, 'metrics');
  afterAll(() => [isVisible, metrics].forEach((spy) => spy.mockRestore()));

  it.each([
    { remainingHeight: 310, selectorCount: 0 },
    { remainingHeight: 510, selectorCount: 3 },
  ])(
    'shows $selectorCount selectors in $remainingHeight points',
    async ({ remainingHeight, selectorCount }) => {
      isVisible.mockReturnValue(true);
      metrics.mockReturnValue({ height: Dimensions.get('window').height - remainingHeight });
      await renderSearch('mercy');
      expect(screen.queryAllByLabelText(/^(Search in|Match|Show)$/)).toHaveLength(selectorCount);
    },
  );
});
