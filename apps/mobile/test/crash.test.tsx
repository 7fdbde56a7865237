import { screen } from 'expo-router/testing-library';
import { pressControl, renderApp } from './renderApp';

jest.mock('@/screens/reader/Reader', () => ({
  Reader: () => {
    throw new Error('simulated render failure');
  },
}));

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await pressControl(/Al-Baqara/);
});

it('replaces a crashed screen with a message', () => {
  expect(screen.getByText('This screen stopped working')).toBeTruthy();
});

it('goes back from a crashed screen with the saved position intact', async () => {
  await pressControl('Back');
  expect(screen.getByText(/Verse 1 of 286/)).toBeTruthy();
});
