import { getVerse } from '@mathani/content';
import { fireEvent, screen } from 'expo-router/testing-library';
import { pressControl, renderApp } from './renderApp';

const readSavedPosition = ({ storage }) =>
  JSON.parse(storage.entries.get('mathani/v1/position') ?? 'null');

it('opens a surah from the Read tab', async () => {
  await renderApp();
  await pressControl(/Al-Fatiha/);
  expect(screen.getByText(getVerse({ surah: 1, verse: 1 }).textAr)).toBeTruthy();
});

it('saves the position when a surah is opened from the Read tab', async () => {
  const services = await renderApp();
  await pressControl(/Al-Baqara/);
  expect(readSavedPosition(services)).toMatchObject({ surah: 2, verse: 1, displayMode: 'both' });
});

it('saves no position when a link opens the Reader', async () => {
  const services = await renderApp('/surah/112?verse=2');
  expect(readSavedPosition(services)).toBeNull();
});

it('rejects a verse number that is out of range', async () => {
  await renderApp();
  await pressControl('Go to verse');
  fireEvent.changeText(screen.getByLabelText('Verse number'), '٨');
  expect(screen.getByText('Verse must be 1–7')).toBeTruthy();
});

it('hides the Arabic text in English mode', async () => {
  await renderApp('/surah/112');
  await pressControl('English', 'radio');
  expect(screen.queryByTestId('verse-text-ar')).toBeNull();
  expect(screen.getByText('Allah, the Eternal Refuge.')).toBeTruthy();
});

it('shares a verse once the actions sheet has closed', async () => {
  const { sharing } = await renderApp('/surah/112?display=en');
  await pressControl('Actions for Al-Ikhlas 112:2');
  await pressControl('Share');
  expect(sharing.shareText).toHaveBeenCalledWith('Allah, the Eternal Refuge. (Al-Ikhlas 112:2)');
});

it('returns to the Read tab from a deep link', async () => {
  await renderApp('/surah/112');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

it('disables Play from here for a verse whose start time is unknown', async () => {
  const { audioSource } = await renderApp('/surah/112');
  audioSource.getTimings = () => null;
  await pressControl('Actions for Al-Ikhlas 112:2');
  expect(screen.getByRole('button', { name: /Play from here/ })).toBeDisabled();
});
