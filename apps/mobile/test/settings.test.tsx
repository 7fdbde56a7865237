import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { pressControl, renderApp } from './renderApp';

it.each([
  ['/more', /^Bookmarks/, '/bookmarks'],
  ['/more', /^Settings/, '/settings'],
  ['/more', /^About/, '/about'],
  ['/settings', /^Downloads/, '/downloads'],
])('on %s, %s opens %s', async (initialUrl, name, expectedPathname) => {
  await renderApp(initialUrl);
  await pressControl(name);
  expect(screen).toHavePathname(expectedPathname);
});

it('reloads once, right to left, when Arabic is chosen', async () => {
  const layoutDirection = {
    isRightToLeft: false,
    setRightToLeftForNextLoad: jest.fn(),
    reloadApp: jest.fn(),
  };
  await renderApp('/settings', { layoutDirection });
  await pressControl('العربية', 'radio');
  expect(layoutDirection.setRightToLeftForNextLoad).toHaveBeenLastCalledWith(true);
  expect(layoutDirection.reloadApp).toHaveBeenCalledTimes(1);
});

it('shows a failed write until a retry succeeds', async () => {
  const { storage } = await renderApp('/settings');
  storage.isWriteFailing = true;
  await pressControl('Larger text');
  await pressControl('Retry');
  expect(screen.getByText(/changes are not saved/)).toBeTruthy();

  storage.isWriteFailing = false;
  await pressControl('Retry');
  expect(screen.queryByText(/changes are not saved/)).toBeNull();
});

it('shows data from a later version until it is acknowledged', async () => {
  await renderApp('/more', { storageEntries: { 'mathani/v2/settings': '{}' } });
  expect(screen.getByText(/A later version of Mathani/)).toBeTruthy();
  await pressControl('OK');
  expect(screen.queryByText(/A later version of Mathani/)).toBeNull();
});

it('links to Tanzil from About', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/about');
  await pressControl('tanzil.net', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://tanzil.net');
});
