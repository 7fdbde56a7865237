import { expect, it } from 'vitest';
import { createFakeSavedDataServices } from '../../../test/savedData/fakeSavedDataServices';
import { loadStores } from '../../../test/savedData/loadStores';

/** Simulates a phone across launches. `storedSettingsAtReload` has one element per reload. */
function createPhone({ isSystemRightToLeft = false, ignoresPreference = false } = {}) {
  const services = createFakeSavedDataServices();
  const { storage } = services;
  const phone = {
    storage,
    isNextLoadRightToLeft: isSystemRightToLeft,
    storedSettingsAtReload: [],
    async launchApp() {
      const layoutDirection = {
        isRightToLeft: phone.isNextLoadRightToLeft,
        setRightToLeftForNextLoad(isRightToLeft) {
          if (!ignoresPreference) phone.isNextLoadRightToLeft = isRightToLeft;
        },
        async reloadApp() {
          phone.storedSettingsAtReload.push(storage.entries.get('mathani/v1/settings'));
        },
      };
      return loadStores({ ...services, layoutDirection });
    },
  };
  return phone;
}

async function changeLanguage(stores, uiLanguage) {
  stores.settings.getState().updateSettings({ uiLanguage });
  await stores.flushWrites();
}

it('does not reload when the direction already matches', async () => {
  const phone = createPhone();
  await phone.launchApp();
  expect(phone.storedSettingsAtReload).toEqual([]);
});

it('saves the language before it reloads', async () => {
  const phone = createPhone();
  await changeLanguage(await phone.launchApp(), 'ar');
  expect(phone.isNextLoadRightToLeft).toBe(true);
  expect(phone.storedSettingsAtReload).toEqual([expect.stringContaining('"uiLanguage":"ar"')]);
});

it('reloads once for each change of language', async () => {
  const phone = createPhone();
  for (const uiLanguage of ['ar', 'en', 'ar']) {
    await changeLanguage(await phone.launchApp(), uiLanguage);
  }
  await phone.launchApp();
  expect(phone.storedSettingsAtReload).toHaveLength(3);
});

it('lays English out left to right on the first launch of an Arabic-language phone', async () => {
  const phone = createPhone({ isSystemRightToLeft: true });
  await phone.launchApp();
  await phone.launchApp();
  expect(phone.isNextLoadRightToLeft).toBe(false);
  expect(phone.storedSettingsAtReload).toHaveLength(1);
});

it('does not reload again when the reload had no effect', async () => {
  const phone = createPhone({ ignoresPreference: true });
  await changeLanguage(await phone.launchApp(), 'ar');
  await phone.launchApp();
  await phone.launchApp();
  expect(phone.storedSettingsAtReload).toHaveLength(1);
});

it('does not reload when the language changes back before the write ends', async () => {
  const phone = createPhone();
  const stores = await phone.launchApp();
  await Promise.all([changeLanguage(stores, 'ar'), changeLanguage(stores, 'en')]);
  expect(phone.storedSettingsAtReload).toEqual([]);
});

it('postpones the reload until a failed write has been retried', async () => {
  const phone = createPhone();
  const stores = await phone.launchApp();
  phone.storage.isWriteFailing = true;
  await changeLanguage(stores, 'ar');
  expect(phone.storedSettingsAtReload).toEqual([]);

  phone.storage.isWriteFailing = false;
  await stores.savedData.getState().load();
  expect(phone.storedSettingsAtReload).toHaveLength(1);
});
