import { expect, it } from 'vitest';
import { createFakeSavedDataServices } from '../../../test/savedData/fakeSavedDataServices';
import { loadStores } from '../../../test/savedData/loadStores';

const DEFAULTS = {
  uiLanguage: 'en',
  defaultDisplay: 'both',
  fontSize: 28,
  continueNextSurah: false,
  theme: 'system',
};

async function loadSettings(storedValue: string) {
  const services = createFakeSavedDataServices({ 'mathani/v1/settings': storedValue });
  return (await loadStores(services)).settings.getState();
}

it('starts with the defaults', async () => {
  const { settings } = await loadStores();
  expect(settings.getState()).toMatchObject(DEFAULTS);
});

it('resets only the invalid field of a damaged record', async () => {
  const settings = await loadSettings('{"uiLanguage":"ar","fontSize":400,"theme":"dark"}');
  expect(settings).toMatchObject({ uiLanguage: 'ar', fontSize: 28, theme: 'dark' });
});

it.each(['', 'null', '7', '"text"', '{"uiLang'])('uses the defaults for %j', async (value) => {
  expect(await loadSettings(value)).toMatchObject(DEFAULTS);
});

it.each([15, 41, 20.5])('rejects font size %d', async (fontSize) => {
  const { settings } = await loadStores();
  expect(() => settings.getState().updateSettings({ fontSize })).toThrow();
  expect(settings.getState().fontSize).toBe(28);
});
