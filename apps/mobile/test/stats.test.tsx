import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { pressControl, renderApp } from './renderApp';

// In a 390 px layout the plot holds 6 of the 114 columns.
const PLOT_WIDTH = 328;
const COLUMN_WIDTH = PLOT_WIDTH / 6;
const ARABIC = { settings: { uiLanguage: 'ar' } };

const getSlider = (name) => screen.getByRole('adjustable', { name });

const scrollColumns = (x) =>
  fireEvent.scroll(screen.getByTestId('bar-columns'), {
    nativeEvent: { contentOffset: { x }, layoutMeasurement: { width: PLOT_WIDTH } },
  });

it('opens at the totals of the whole Quran', async () => {
  await renderApp('/stats');
  expect(screen.getByTestId('total-surahCount')).toHaveTextContent('114Surahs');
  expect(screen.getByTestId('total-verseCount')).toHaveTextContent('6,236Verses');
});

it("opens a surah's stats from its bar", async () => {
  await renderApp('/stats');
  await pressControl('Surah 2, Al-Baqara: 6,117 words');
  expect(screen.getByTestId('total-verseCount')).toHaveTextContent('286Verses');
});

it('opens a link at the level of its verse', async () => {
  await renderApp('/verse-stats?verse=2:255');
  expect(screen.getByLabelText('Total: count 184, dots 68')).toBeOnTheScreen();
});

it('rejects a link to a verse that does not exist', async () => {
  await renderApp('/verse-stats?verse=2:300');
  expect(screen.getByText('This link leads nowhere')).toBeOnTheScreen();
});

it('lets a screen reader step through the line chart', async () => {
  await renderApp('/verse-stats?verse=2:255');
  fireEvent(getSlider('Selected verse'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(getSlider('Selected verse')).toHaveAccessibilityValue({ text: 'Verse 256 · 24 words' });
});

it('mounts the bars that scroll into view', async () => {
  await renderApp('/stats');
  scrollColumns(105 * COLUMN_WIDTH);
  expect(screen.getByRole('button', { name: /^Surah 108, .*: 10 words$/ })).toBeOnTheScreen();
});

it('reads x = 0 as the last surahs in an RTL layout', async () => {
  await renderApp('/stats', ARABIC);
  scrollColumns(0);
  expect(getSlider('السور المعروضة')).toHaveAccessibilityValue({ now: 109 });
});

it('pages towards x = 0 in an RTL layout', async () => {
  await renderApp('/stats', ARABIC);
  await pressControl('السور التالية');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: expect.closeTo(102 * COLUMN_WIDTH),
    animated: false,
  });
});
