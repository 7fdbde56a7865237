import { getVerse } from '@mathani/content';
import { screen, within } from 'expo-router/testing-library';
import { pressControl, renderApp } from './renderApp';

const COMPARE_URL = '/compare?verse=28:20&other=36:20';

describe('Similar verses', () => {
  it('shows a pair with its percentage', async () => {
    await renderApp('/similar?verse=2:48');
    expect(within(screen.getByTestId('verse-row-2:123')).getByText('83%')).toBeOnTheScreen();
  });

  it('shows the percentage in Arabic digits', async () => {
    await renderApp('/similar?verse=2:48', { settings: { uiLanguage: 'ar' } });
    expect(screen.getByText('٨٣٪')).toBeOnTheScreen();
  });

  it('filters by scope', async () => {
    await renderApp('/similar?verse=2:48');
    await pressControl('Other surahs', 'radio');
    expect(screen.getByText('No similar verses in this scope')).toBeOnTheScreen();
    expect(screen.queryByTestId('verse-row-2:123')).toBeNull();
  });

  it('opens Compare from a row', async () => {
    await renderApp('/similar?verse=2:48');
    await pressControl('Compare with Al-Baqara 2:123');
    expect(screen).toHavePathname('/compare');
    expect(screen).toHaveSearchParams({ verse: '2:48', other: '2:123' });
  });
});

describe('Compare', () => {
  it('names the differences for a screen reader', async () => {
    await renderApp(COMPARE_URL);
    const movedWord = getVerse({ surah: 28, verse: 20 }).textAr.split(' ')[1];
    expect(screen.getAllByLabelText(new RegExp(`Moved: ${movedWord}$`))).toHaveLength(2);
  });

  it('plays and pauses a verse', async () => {
    await renderApp(COMPARE_URL);
    await pressControl('Play Al-Qasas 28:20');
    await pressControl('Pause Al-Qasas 28:20');
    expect(screen.getByRole('button', { name: 'Play Al-Qasas 28:20' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Go to the recitation, Al-Qasas 28:20')).toBeOnTheScreen();
  });
});
